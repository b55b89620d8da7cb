import { count, expect, newMember, newVenue, ok, screenOf, test } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('an owner signs in, creates a venue and edits it, by keyboard alone', async ({
  server,
  device,
}) => {
  const { page } = await device({ path: '/app' });
  const { keyboard } = page;
  async function reach(target) {
    await target.waitFor();
    await expect(async () => {
      await keyboard.press('Tab');
      await expect(target).toBeFocused({ timeout: 50 });
    }).toPass({ intervals: [0], timeout: 30_000 });
  }
  async function enter(target, text = '') {
    await reach(target);
    await keyboard.type(text);
    await keyboard.press('Enter');
  }

  await enter(button(page, 'I run a venue'));
  await expect(page.getByLabel('Email')).toBeFocused();
  const code = server.nextCode('ada@example.com');
  await keyboard.type(' Ada@Example.com \n');
  await expect(page.getByLabel('One-time code')).toBeFocused();
  await expect(page.getByText(/its terminal shows the code for ada@example\.com/)).toBeVisible();
  await keyboard.type(`${(await code).replace(/^.../, '$& ')}\n`);
  await expect(heading(page, 'No venues yet')).toBeVisible();

  await enter(button(page, 'Create a venue'));
  await enter(page.getByLabel('Name'), 'Dock 21');
  await expect(
    page.getByText('Max capacity must be a whole number from 1 to 100000'),
  ).toBeVisible();
  await enter(page.getByLabel('Max capacity'), '١٢٠');
  await expect(page.getByText('120 free')).toBeVisible();

  await enter(page.getByRole('tab', { name: 'Settings' }));
  await reach(page.getByRole('radio', { name: '+ only' }));
  await keyboard.press('Space');
  await enter(page.getByRole('button', { name: 'Edit venue' }));
  await enter(page.getByLabel('Max capacity'), '90');
  await expect(page.getByText('90 free')).toBeVisible();
  await page.goto('/app');
  await expect(button(page, '+1 in')).toBeVisible();
  await expect(button(page, '−1 out')).toHaveCount(0);
});

test('Sign in shows progress, a time-out, no connection and a refusal', async ({
  server,
  device,
}) => {
  const { page, context } = await device({ path: '/app/sign-in', serviceWorkers: 'block' });
  await page.getByLabel('Email').fill('ada');
  await button(page, 'Send code').click();
  await expect(page.getByText('Type an address like name@example.com')).toBeVisible();

  await page.getByLabel('Email').fill('ada@example.com');
  await page.route('**/auth/request-code', () => {}, { times: 1 });
  await button(page, 'Send code').click();
  await expect(button(page, 'Send code')).toHaveAttribute('aria-busy', 'true');
  await expect(page.getByText('The server took too long')).toBeVisible({ timeout: 30_000 });

  await context.setOffline(true);
  await button(page, 'Try again').click();
  await expect(page.getByText('No connection')).toBeVisible();

  await context.setOffline(false);
  const code = server.nextCode('ada@example.com');
  await button(page, 'Try again').click();
  await page.getByLabel('One-time code').fill((await code) === '111111' ? '222222' : '111111');
  const refusal = page.waitForResponse('**/auth/verify');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText((await (await refusal).json()).message);
});

test('the Venue list is live, and offline shows the last known figures as such', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server, { maxCapacity: 5 });
  const { page } = await device({ user: owner, path: '/app' });
  const card = page.getByRole('button', { name: venue.name });
  await expect(card).toContainText('Live');
  await ok(count(owner.api, venue, 7));
  await expect(card).toContainText('Over by 2');
  await server.program.stop();
  await expect(card).toContainText(/7inside.*Not live/);
});

test('a form asks before losing what was typed, and saves only what changed', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server);
  const { page } = await device({ user: owner, path: screenOf(venue, 'edit') });
  await page.getByLabel('Name').fill('Renamed');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await ok(owner.api.changeVenue(venue, { maxCapacity: 7 }));
  await button(page, 'Save').click();
  await expect(page.getByText('7 free')).toBeVisible();
  expect(await ok(owner.api.getVenue(venue))).toMatchObject({ name: 'Renamed', maxCapacity: 7 });
});

test('signing out everywhere returns the lost phone to Sign in', async ({ server, device }) => {
  const { owner, venue } = await newVenue(server);
  const lost = await device({
    user: await server.signIn(owner.email),
    path: screenOf(venue, 'counter'),
  });
  await expect(lost.page.getByText('Live', { exact: true })).toBeVisible();
  const { page } = await device({ user: owner, path: screenOf(venue, 'settings') });
  await button(page, 'Sign out everywhere').click();
  await button(page.getByRole('dialog'), 'Sign out everywhere').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect(lost.page.getByText('You were signed out')).toBeVisible();
  expect(await page.evaluate('JSON.stringify(localStorage)')).not.toContain(venue.name);
});

test('signing out with pending presses asks first', async ({ server, device }) => {
  const { owner, venue } = await newVenue(server);
  const { page } = await device({
    user: owner,
    path: screenOf(venue, 'counter'),
    serviceWorkers: 'block',
  });
  await page.route('**/count/batch', (route) => route.abort());
  await button(page, '+1 in').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 press not sent yet');
  await button(page, 'Sign out anyway').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect.poll(async () => (await owner.api.listVenues())[0]?.status).toBe(401);
});

test('an account is deleted only once that leaves nobody without an administrator', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server);
  const member = await newMember(server, owner, venue);
  const { page } = await device({ user: owner, path: '/app/venues' });
  await button(page, 'Delete my account').click();
  const confirm = button(page.getByRole('dialog'), 'Delete my account');
  await confirm.click();
  await expect(page.getByRole('alert')).toContainText('administrator');
  await ok(member.api.deleteAccount());
  await confirm.click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  expect((await owner.api.listVenues())[0]?.status).toBe(401);
});

test('a wrong address, and a screen that cannot be fetched, each offer a way on', async ({
  device,
}) => {
  const { page } = await device({ path: '/app/nowhere', serviceWorkers: 'block' });
  await button(page, 'Go to the start').click();
  await page.route('**/sign-in-*.js', (route) => route.abort(), { times: 1 });
  await button(page, 'I run a venue').click();
  await button(page, 'Try again').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(/Sign in|Virtual Queue Counter/);
});
