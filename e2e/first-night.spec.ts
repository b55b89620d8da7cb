// The README's first night, through the screens alone.
import { expect, expectAccessible, readQr, test } from './support';
import { counterOn, expectLive } from './support/counter';
import { heading, joinLine, position, readTicketQr } from './support/guests';
import { button, tab } from './support/queue-locators';

async function signIn(page, server, email) {
  const code = server.nextCode(email);
  await page.getByLabel('Email').fill(email);
  await button(page, 'Send code').click();
  await page.getByLabel('One-time code').fill(await code);
  await button(page, 'Sign in').click();
}

async function addressIn(page, name) {
  const qr = page.getByRole('img', { name });
  await expect.poll(() => readQr(qr)).toMatch(/^http/);
  return readQr(qr);
}

test('an owner, a second door and three guests get through a night', async ({
  server,
  device,
  camera,
}) => {
  const main = counterOn(await device({ path: '/' }));
  const owner = main.page;
  await button(owner, 'I run a venue').click();
  await signIn(owner, server, 'owner@example.com');
  await button(owner, 'Create a venue').click();
  await owner.getByLabel('Name').fill('The Cellar');
  await owner.getByLabel('Max capacity').fill('3');
  await owner.getByLabel('Group size').fill('1');
  await button(owner, 'Create venue').click();

  await tab(owner, 'Staff').click();
  await button(owner, 'Invite').click();
  await button(owner, 'Create invite').click();
  const side = counterOn(await device({ path: await addressIn(owner, 'QR code of the invite') }));
  await button(owner, 'Done').click();
  await signIn(side.page, server, 'door@example.com');
  await button(side.page, 'Join venue').click();
  await expectLive(side.page);
  await tab(owner, 'Counter').click();
  await Promise.all([main.press(1), side.press(1, 1)]);
  await expect(main.circle).toContainText('Full');

  await tab(owner, 'Queue').click();
  await button(owner, 'Open queue').click();
  await button(owner, 'Only while full').click();
  await button(owner, 'Show the QR').click();
  const path = await addressIn(owner, 'QR to join the line');
  await button(owner, 'Close').click();
  const guests = [];
  while (guests.length < 3) {
    guests.push((await device({ path })).page);
    await joinLine(guests.at(-1));
  }

  await side.press(-1);
  await button(owner, 'Call next group').click();
  await expect(heading(guests[0], 'It’s your turn')).toBeVisible();
  await expect(position(guests[2], 2)).toBeVisible();
  await main.button('Scan').click();
  camera.show(await readTicketQr(guests[0]));
  await expect(heading(owner, 'Admit #001')).toBeVisible();
  await owner.keyboard.press('Escape');
  await expect(side.figure).toHaveText('3');
  await main.button('Back').click();

  await side.button('Reset').click();
  await expect(side.button('Reset to 0')).toBeVisible();
  await expect(side.page.getByRole('switch')).toHaveCount(0);
  await side.button('Cancel').click();
  await tab(owner, 'Counter').click();
  await main.button('Reset').click();
  await owner.getByRole('switch', { name: 'End the line too' }).click();
  await expectAccessible(owner);
  await main.button('Reset to 0').click();
  await expect(heading(guests[2], 'The line has ended')).toBeVisible();
  await expect(side.figure).toHaveText('0');

  await tab(owner, 'Analytics').click();
  await tab(owner, 'Sessions').click();
  await expect(owner.getByRole('row', { name: /Entries 4, Exits 1, Peak 3/ })).toBeVisible();
});
