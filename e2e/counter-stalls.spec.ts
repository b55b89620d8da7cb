import { count, expect, newVenue, ok, screenOf, signedIn } from './support';
import { counterOn, expectLive } from './support/counter';
import { guestTest as test } from './support/guests';

/** Six are inside, and the signal of a door in the cellar has just stalled. */
async function stallCellar({ server, device, link }) {
  const { owner, venue } = await newVenue(server, { queueOpen: true });
  await ok(count(owner.api, venue, 6));
  const path = link.url + screenOf(venue, 'counter');
  const door = counterOn(
    await device({ ...signedIn(link.url, owner), path, serviceWorkers: 'block' }),
  );
  await expectLive(door.page);
  await door.page.waitForLoadState('networkidle');
  link.set('stalled');
  return { ...door, api: owner.api, venue };
}

test('presses that stall across a reset stay in the old night', async ({
  server,
  device,
  link,
}) => {
  const { api, venue, press, figure } = await stallCellar({ server, device, link });
  await press(...Array(10).fill(1));
  await expect(figure).toHaveText('16');
  await ok(api.reset(venue));
  link.set('good');
  await expect
    .poll(async () => (await ok(api.listSessions(venue))).sessions)
    .toMatchObject([{ entries: 16 }]);
  await expect(figure).toHaveText('0');
});

test('a head count that stalls keeps those who came in meanwhile, and is too late to cancel', async ({
  server,
  device,
  link,
}) => {
  const { api, venue, page, button, figure } = await stallCellar({ server, device, link });
  await button('Recount').tap();
  await page.getByLabel('People inside').fill('20');
  await button('Set the count').tap();
  await link.holding('/recount');
  await button('Cancel').tap();
  await expect(page.getByText(/^Too late to cancel/)).toBeVisible();
  await ok(count(api, venue, 6));
  link.set('good');
  await expect(figure).toHaveText('26');
});

test('a reset that is cancelled while it waits ends neither the night nor the line', async ({
  server,
  device,
  link,
}) => {
  const { api, venue, page, press, button } = await stallCellar({ server, device, link });
  await press(1);
  await button('Reset').tap();
  await page.getByRole('switch', { name: 'End the line too' }).tap();
  await button('Reset to 0').tap();
  await button('Cancel').tap();
  link.set('good');
  await expect.poll(async () => (await ok(api.getVenue(venue))).present).toBe(7);
  await press(1);
  await expect
    .poll(() => ok(api.getVenue(venue)))
    .toMatchObject({ present: 8, sessionId: venue.sessionId, queueOpen: true });
});
