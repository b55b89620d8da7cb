import { palettes } from '../packages/ui/src/palette';
import {
  expect,
  expectAccessible,
  newMember,
  newVenue,
  ok,
  pressByKeyboard,
  screenOf,
  tabTo,
  test,
  typeByKeyboard,
} from './support';
import { button, heading } from './support/by-name';

test('an owner signs in, creates a venue and edits it, by keyboard alone', async ({
  server,
  device,
}) => {
  const { page } = await device({ path: '/app' });
  const { keyboard } = page;

  await pressByKeyboard(button(page, 'I run a venue'));
  await expect(page.getByLabel('Email')).toBeFocused();
  const code = server.nextCode('ada@example.com');
  await keyboard.type(' Ada@Example.com \n');
  await expect(page.getByLabel('One-time code')).toBeFocused();
  await expect(page.getByText('its terminal shows the code')).toBeVisible();
  await expect(page.getByText('ada@example.com', { exact: true })).toBeVisible();
  await keyboard.type(`${(await code).replace(/^.../, '$& ')}\n`);
  await expect(heading(page, 'No venues yet')).toBeVisible();

  await pressByKeyboard(button(page, 'Create a venue'));
  await typeByKeyboard(page.getByLabel('Name'), 'Dock 21');
  await expect(
    page.getByText('Max capacity must be a whole number from 1 to 100000'),
  ).toBeVisible();
  await pressByKeyboard(
    page.getByRole('button', { name: /^More settings The day starts at 06:00/ }),
  );
  await expect(page.getByLabel('Time zone')).toBeFocused();
  await keyboard.press('ControlOrMeta+a');
  await keyboard.type('muni');
  await expectAccessible(page);
  await pressByKeyboard(page.getByRole('button', { name: /^Munich, Germany/ }));
  await expect(page.getByLabel('Time zone')).toBeFocused();
  await expect(page.getByText(/^It is \d\d:\d\d in Europe\/Berlin/)).toBeVisible();
  await typeByKeyboard(page.getByLabel('Max capacity'), '١٢٠');
  await expect(page.getByText('120 free')).toBeVisible();

  await pressByKeyboard(page.getByRole('tab', { name: 'Settings' }));
  await tabTo(page.getByRole('radio', { name: '+ only' }));
  await keyboard.press('Space');
  await pressByKeyboard(page.getByRole('button', { name: 'Edit venue' }));
  await typeByKeyboard(page.getByLabel('Max capacity'), '90');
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
  await expectAccessible(page);

  await page.getByLabel('Email').fill('ada@example.com');
  await page.route('**/auth/request-code', () => {}, { times: 1 });
  await button(page, 'Send code').click();
  await expect(button(page, 'Send code')).toHaveAttribute('aria-busy', 'true');
  await expectAccessible(page);
  await expect(page.getByText('The server took too long')).toBeVisible({ timeout: 30_000 });

  await context.setOffline(true);
  await button(page, 'Try again').click();
  await expect(page.getByText('No connection')).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(false);
  const code = server.nextCode('ada@example.com');
  await button(page, 'Try again').click();
  await page.getByLabel('One-time code').fill((await code) === '111111' ? '222222' : '111111');
  const refusal = page.waitForResponse('**/auth/verify');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText((await (await refusal).json()).message);
  await expectAccessible(page);
});

test('a screen says when its figures are loading or cannot be had, and tries again', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server);
  const other = await newVenue(server);
  const { code } = await ok(other.owner.api.createInvite(other.venue, { role: 'staff' }));
  const { page } = await device({ user: owner, serviceWorkers: 'block' });
  for (const [path, call, sign] of [
    ['/app/venues', /:\d+\/venues$/, 'in line'],
    [`/app/invite/${code}`, /\/invites\//, 'You are invited to'],
    [screenOf(venue, 'staff'), /\/members$/, 'Open invites'],
    [screenOf(venue, 'plan'), /:\d+\/venues\/.*\/plan$/, 'Current plan'],
    [screenOf(venue, 'edit'), /\/venue-form-\w+\.js/, 'Max capacity'],
    [screenOf(venue, 'analytics'), /\/analytics\?/, 'Nothing counted'],
  ]) {
    const held = [];
    await page.route(call, (route) => held.push(route));
    await page.goto(path, { waitUntil: 'commit' });
    await expect.poll(() => held.length).toBeGreaterThan(0);
    await expect(page.getByText('Loading')).toBeVisible();
    if (path === '/app/venues') await expectAccessible(page);
    await page.route(call, (route) => route.abort());
    await Promise.all(held.map((route) => route.abort()));
    await expect(heading(page, 'No connection')).toBeVisible();
    await expectAccessible(page);
    await page.unroute(call);
    await button(page, 'Try again').dispatchEvent('click');
    await expect(page.getByText(sign)).toBeVisible();
  }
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
  await expectAccessible(page);
  await button(page.getByRole('dialog'), 'Sign out everywhere').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect(lost.page.getByText('You were signed out')).toBeVisible();
  await expectAccessible(lost.page);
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
  await expectAccessible(page);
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
  await expectAccessible(page);
  await ok(member.api.deleteAccount());
  await confirm.click();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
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
  await expect(heading(page, 'This screen did not open')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Try again').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(/Sign in|Virtual Queue Counter/);
});

test('icons follow a change of theme that a render happens to see first', async ({ device }) => {
  const { page, context } = await device();
  await context.addInitScript(() => {
    const { get } = Object.getOwnPropertyDescriptor(MediaQueryList.prototype, 'matches');
    const read = new Set();
    Object.defineProperty(MediaQueryList.prototype, 'matches', {
      get() {
        read.add(this);
        return get.call(this);
      },
    });
    setInterval(() => [...read].map((query) => query.matches));
  });
  await page.goto('/app');
  const icon = button(page, 'Join a line').locator('path');
  for (const colorScheme of ['dark', 'light', 'dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expect(icon).toHaveAttribute('stroke', palettes[colorScheme].ink);
  }
});
