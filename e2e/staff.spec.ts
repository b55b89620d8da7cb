import {
  expect,
  expectAccessible,
  newMember,
  newVenue,
  ok,
  pressByKeyboard,
  readQr,
  screenOf,
  tabTo,
  test,
  typeByKeyboard,
} from './support';
import { button } from './support/by-name';
import { tab } from './support/queue-locators';

const DAY_MS = 86_400_000;

test('an invite is made and used by keyboard alone, survives sign-in and works once', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server);
  const admin = await device({
    user: owner,
    path: screenOf(venue, 'staff'),
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await pressByKeyboard(button(admin.page, 'Invite'));
  await tabTo(admin.page.getByRole('radio', { name: 'Staff' }));
  await pressByKeyboard(button(admin.page, 'Create invite'));
  await expect(admin.page.getByText('Copied')).toBeVisible();
  const [{ code, link }] = (await ok(owner.api.listInvites(venue))).invites;
  expect(await admin.page.evaluate('navigator.clipboard.readText()')).toContain(link);
  const qr = admin.page.getByRole('img', { name: 'QR code of the invite' });
  await expect.poll(() => readQr(qr)).toBe(link);
  await expectAccessible(admin.page);
  await pressByKeyboard(button(admin.page, 'Done'));
  await expect(button(admin.page, 'Invite')).toBeFocused();

  const { page } = await device({ path: '/app' });
  await pressByKeyboard(button(page, 'I have an invite'));
  await typeByKeyboard(page.getByLabel('Invite code'), code.slice(1));
  await expect(page.getByText('The code needs 8 characters, and this has 7')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('ControlOrMeta+a');
  await typeByKeyboard(page.getByLabel('Invite code'), code.toLowerCase().replace(/^..../, ' $&-'));
  await expect(page.getByText('Sign in to accept your invite')).toBeVisible();
  await page.reload();
  const signInCode = server.nextCode('sam@example.com');
  await typeByKeyboard(page.getByLabel('Email'), 'sam@example.com');
  await typeByKeyboard(page.getByLabel('One-time code'), await signInCode);
  await pressByKeyboard(button(page, 'Join venue'));
  await expect(button(page, '+1 in')).toBeVisible();
  await expect(button(admin.page, 'Remove sam@example.com')).toBeVisible();

  const late = await device({ user: await server.signIn(), path: link });
  await expect(late.page.getByText('This invite cannot be used')).toBeVisible();
  await expectAccessible(late.page);
});

test('a withdrawn invite is refused on the empty Venue list', async ({ server, device }) => {
  const { owner, venue } = await newVenue(server);
  const { code } = await ok(owner.api.createInvite(venue, { role: 'staff' }));
  const admin = await device({ user: owner, path: screenOf(venue, 'staff') });
  await button(admin.page, `Withdraw ${code}`).click();
  await expect(admin.page.getByText(code)).toHaveCount(0);

  const { page } = await device({ user: await server.signIn(), path: '/app' });
  await page.getByLabel('Invite code').fill(code);
  await button(page, 'Continue').click();
  await expect(page.getByText('This invite cannot be used')).toBeVisible();
});

test('a role change shows at once, and staff reach no administrator screen', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server);
  const member = await newMember(server, owner, venue);
  const { page } = await device({ user: member });
  for (const screen of ['staff', 'plan', 'edit']) {
    await page.goto(screenOf(venue, screen));
    await expect(page).toHaveURL(/\/counter$/);
  }
  await expect(tab(page, 'Staff')).toHaveCount(0);

  const admin = await device({ user: owner, path: screenOf(venue, 'staff') });
  await button(admin.page, `Change role of ${owner.email}`).click();
  await button(admin.page, 'Make staff').click();
  await expect(admin.page.getByRole('alert')).toContainText('administrator');
  await expectAccessible(admin.page);
  await button(admin.page, 'Cancel').click();

  await button(admin.page, `Change role of ${member.email}`).click();
  await button(admin.page, 'Make administrator').click();
  await server.run('plan', 'grant', owner.email);
  await tab(page, 'Staff').click();
  await button(page, `Change role of ${owner.email}`).click();
  await expect(page.getByText('The venue drops to Free')).toBeVisible();
  await button(page, 'Make staff').click();
  await expect(admin.page).toHaveURL(/\/counter$/);
  await expect(tab(admin.page, 'Staff')).toHaveCount(0);
});

test('a device that was away learns of its removal, and can be invited again', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server);
  const member = await newMember(server, owner, venue);
  const { page } = await device({ user: member, path: '/app/venues' });
  await expect(page.getByRole('button', { name: venue.name })).toBeVisible();
  await expect(button(page, '+ New venue')).toHaveCount(0);
  await page.goto('about:blank');

  const admin = await device({ user: owner, path: screenOf(venue, 'staff') });
  await button(admin.page, `Remove ${member.email}`).click();
  await expectAccessible(admin.page);
  await button(admin.page, 'Remove').click();
  await expect(admin.page.getByText(member.email)).toHaveCount(0);
  await page.goto('/app/venues');
  await expect(page.getByText(`Access removed: ${venue.name}`)).toBeVisible();
  await expect(page.getByText('No venues yet')).toBeVisible();
  await expectAccessible(page);

  await page
    .getByLabel('Invite code')
    .fill((await ok(owner.api.createInvite(venue, { role: 'staff' }))).link);
  await button(page, 'Continue').click();
  await button(page, 'Join venue').click();
  await button(page, '+1 in').click();
  await expect.poll(async () => (await ok(owner.api.getVenue(venue))).present).toBe(1);
});

test('a real server says that purchases are not set up, and shows a granted plan', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server);
  await newMember(server, owner, venue);
  const { page } = await device({ user: owner, path: screenOf(venue, 'staff') });
  await button(page, 'Invite').click();
  await button(page, 'Create invite').click();
  await expect(page.getByText('The free plan has 2 members')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'See plans').click();
  await expect(page.getByText('Purchases are not set up')).toBeVisible();
  await expect(button(page, 'Upgrade to Pro')).toHaveCount(0);
  await expectAccessible(page);
  await server.run('plan', 'grant', owner.email);
  await expect(page.getByText('2 of unlimited')).toBeVisible();
});

test.describe('on the stand-in', () => {
  test.use({ command: 'demo' });

  test('the venue limit leads to Plan, which upgrades, restores and runs out', async ({
    server,
    device,
  }) => {
    const { owner, venue } = await newVenue(server);
    const { page } = await device({ user: owner, path: '/app/venues' });
    await button(page, '+ New venue').click();
    await expect(page.getByText('The free plan has 1 venue')).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveCount(0);
    await expectAccessible(page);
    await button(page, 'See plans').click();
    await button(page, 'Restore purchases').click();
    await expect(page.getByText('No earlier purchase was found')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Upgrade to Pro').click();
    // The toast lies over Back, and must let a tap through.
    await expect(page.getByText('This venue is on Pro')).toHaveCSS('pointer-events', 'none');
    await expect(page.getByText('Full history', { exact: true })).toBeVisible();
    const restored = page.waitForResponse('**/billing/verify');
    await button(page, 'Restore purchases').click();
    expect(await (await restored).json()).toEqual({ plan: 'pro' });

    await button(page, 'Back').click();
    await page.getByLabel('Name').fill('Annex');
    await page.getByLabel('Max capacity').fill('40');
    await button(page, 'Create venue').click();
    await expect(page.getByText('40 free')).toBeVisible();

    await server.advance(31 * DAY_MS);
    await page.goto(screenOf(venue, 'plan'));
    await expect(page.getByText(/Pro ended on/)).toBeVisible();
    await expect(page.getByText('2 of 1')).toBeVisible();
    await expectAccessible(page);
  });
});
