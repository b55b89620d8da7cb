import { SAMPLE_EMAIL } from '../apps/server/src/app/demo/seed';
import { palettes } from '../packages/ui/src/palette';
import { expect, expectAccessible, newPerson, newVenue, ok, screenOf, test } from './support';

test.use({ command: 'demo' });

const looks = {
  dark: { colorScheme: 'dark' },
  light: { colorScheme: 'light' },
  'narrow with text at 200%': { viewport: { width: 320, height: 640 }, textScale: 2 },
  tablet: { colorScheme: 'light', viewport: { width: 1024, height: 768 } },
};

/** Text that sticks out of the window, unless it sits in something that scrolls sideways. */
function textOffScreen() {
  const scrollsSideways = (node) =>
    node !== null &&
    (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrollsSideways(node.parentElement));
  return [...document.querySelectorAll('[dir="auto"]:not(:empty), button')]
    .filter((node) => {
      const { left, right, width } = node.getBoundingClientRect();
      return width > 0 && (left < -1 || right > innerWidth + 1) && !scrollsSideways(node);
    })
    .map((node) => node.textContent);
}

/** Steps through the app, and checks each screen and sheet once `sign` shows that it has loaded. */
function tour(page, textScale = 1) {
  const find = (name, role = 'button') => page.getByRole(role, { name }).first();

  async function check(name, sign) {
    await expect(sign.filter({ visible: true }).first()).toBeVisible();
    await page.evaluate(`document.documentElement.style.fontSize = '${textScale * 100}%'`);
    await test.step(name, () => expectAccessible(page));
    expect.soft(await page.evaluate(textOffScreen), name).toEqual([]);
    if (process.env.SCREENSHOTS) {
      await page.screenshot({
        path: `${process.env.SCREENSHOTS}/${test.info().titlePath[1]}/${name}.png`,
      });
    }
  }

  return {
    check,
    find,
    async visit(name, path, text) {
      await page.goto(path);
      await check(name, page.getByText(text));
    },
    async sheet(name) {
      await find(name).click();
      await check(`${name} sheet`, page.getByRole('dialog'));
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toHaveCount(0);
    },
  };
}

for (const [look, { textScale, ...options }] of Object.entries(looks)) {
  test.describe(look, () => {
    test('the screens before a venue', async ({ server, device }) => {
      const { owner, venue } = await newVenue(server, {
        queueOpen: true,
        queueBelowCapacity: true,
      });
      const { code } = await ok(owner.api.createInvite(venue, { role: 'staff' }));
      const { page } = await device(options);
      const { check, find, sheet, visit } = tour(page, textScale);

      await visit('Welcome', '/app', 'I run a venue');
      await sheet('I have an invite');
      await visit('Not found', '/app/nowhere', 'Wrong door');
      await visit('Sign in', `/app/invite/${code}`, 'Send code');
      await page.getByLabel('Email').fill('a.rather.long.address@example.com');
      await find('Send code').click();
      await check('Sign-in code', page.getByLabel('One-time code'));
      await page.getByLabel('One-time code').fill('000000');
      await find('Sign in').click();
      await check('Join venue', find('Join venue'));
      await visit('No venues', '/app/venues', 'No venues yet');
      await find('Create a venue').click();
      await find('Create venue').click();
      await check('New venue', page.getByRole('alert'));

      await visit('Join a line', '/app/join', 'Find the line');
      await visit('Customer Join', `/app/j/${venue.joinCode}`, 'Join line');
      await find('Join line').click();
      await check('Ticket', find('Ticket QR code', 'img'));
      await ok(owner.api.callGroup(venue));
      await check('Called ticket', page.getByRole('timer'));
    });

    test("a venue's screens", async ({ server, device }) => {
      const owner = await newPerson(server, SAMPLE_EMAIL);
      const [venue] = (await ok(owner.api.listVenues())).venues;
      const [session] = (await ok(owner.api.listSessions(venue))).sessions;
      await ok(owner.api.createInvite(venue, { role: 'admin' }));
      const { page } = await device({ user: owner, ...options });
      const { check, find, sheet, visit } = tour(page, textScale);
      const tab = async (name, sign) => {
        await find(name, 'tab').click();
        await check(name, sign);
        await expect(page.getByTestId('count')).toBeHidden();
      };

      await visit('Venues', '/app/venues', 'Live');
      await visit('Counter', screenOf(venue, 'counter'), 'Live');
      for (const name of ['Doors', 'Recount', 'Reset']) await sheet(name);
      await tab('Queue', find('Call next group'));
      for (const name of ['Line settings', 'Venue QR']) await sheet(name);
      await tab('Analytics', page.getByRole('table'));
      await tab('Sessions', find('Sessions', 'table'));
      await tab('Staff', find('Withdraw'));
      for (const name of ['Invite', 'Change role']) await sheet(name);
      await tab('Settings', page.getByLabel('Door name'));
      await sheet('Delete my account');
      await page.goto(screenOf(venue, `sessions/${session.id}`));
      await check('Session', find('Name and note'));
      await visit('Edit venue', screenOf(venue, 'edit'), 'Max capacity');
      await visit('Plan', screenOf(venue, 'plan'), 'Current plan');
      await visit('Scan', screenOf(venue, 'scan'), 'Scan');
    });
  });
}

test('drawings follow a change of theme while the app is open', async ({ device }) => {
  const { page } = await device({ path: '/app' });
  const icon = page.getByRole('button', { name: 'Join a line' }).locator('path');
  await expect(icon).toHaveAttribute('stroke', palettes.dark.ink);
  await page.emulateMedia({ colorScheme: 'light' });
  await expect(icon).toHaveAttribute('stroke', palettes.light.ink);
});
