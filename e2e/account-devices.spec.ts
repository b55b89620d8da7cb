import { expect, newPerson, newVenue, screenOf, test } from './support';
import { button, heading } from './support/by-name';
import { expectLive } from './support/counter';

async function askForCode(server, page, email) {
  const code = server.nextCode(email);
  await page.getByLabel('Email').fill(email);
  await button(page, 'Send code').click();
  await expect(page.getByLabel('One-time code')).toBeVisible();
  return code;
}

async function enterCode(page, code) {
  await page.getByLabel('One-time code').fill(code);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Your venues')).toBeVisible();
}

test('a code is still good after a reload and a resend that failed', async ({ server, device }) => {
  const { page } = await device({ path: '/app/sign-in', serviceWorkers: 'block' });
  await page.getByLabel('Email').fill('fay@gmailcom');
  await button(page, 'Send code').click();
  await expect(page.getByText('Type an address like name@example.com')).toBeVisible();
  const code = await askForCode(server, page, 'fay@gmail.com');
  await page.reload();
  await page.route('**/auth/request-code', (route) => route.abort());
  await button(page, 'Send a new code').click();
  await expect(page.getByText('No connection')).toBeVisible();
  await enterCode(page, code);
});

test('a sign-out with no signal reaches every tab and then the server, and leaves no names', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server);
  const { page, context } = await device({
    user: owner,
    path: '/app/venues',
    serviceWorkers: 'block',
  });
  const otherTab = await context.newPage();
  await otherTab.goto(screenOf(venue, 'counter'));
  await Promise.all([page, otherTab].map(expectLive));

  await context.route('**/auth/sign-out', (route) => route.abort());
  await button(page, 'Sign out').click();
  for (const tab of [page, otherTab]) await expect(heading(tab, 'Sign in')).toBeVisible();
  await otherTab.close();
  const status = async () => (await owner.api.listVenues())[0]?.status ?? 200;
  expect(await status()).toBe(200);
  await context.unrouteAll();
  await page.reload();
  await expect.poll(status).toBe(401);

  await enterCode(page, await askForCode(server, page, 'next@example.com'));
  await expect(heading(page, 'No venues yet')).toBeVisible();
  const stored = await page.evaluate('JSON.stringify(localStorage) + document.body.innerText');
  for (const trace of [venue.name, owner.token]) expect(stored).not.toContain(trace);
});

test('the 401 of a tab that slept through a new sign-in leaves that sign-in alone', async ({
  server,
  device,
}) => {
  const user = await newPerson(server);
  const { page, context } = await device({ user, path: '/app/venues', serviceWorkers: 'block' });
  const asleep = await context.newPage();
  await asleep.addInitScript(() =>
    addEventListener('storage', (event) => event.stopImmediatePropagation()),
  );
  const held = [];
  await asleep.route(`${server.url}/venues`, (route) => held.push(route), { times: 1 });
  await asleep.goto('/app/venues');
  await expect.poll(() => held).toHaveLength(1);

  await button(page, 'Sign out').click();
  await enterCode(page, await askForCode(server, page, 'next@example.com'));
  await held[0].continue();
  await expect(asleep.getByText('next@example.com')).toBeVisible();
  await page.reload();
  await expect(page.getByText('next@example.com')).toBeVisible();
});
