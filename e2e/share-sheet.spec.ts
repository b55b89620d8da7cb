import { expect, newVenue, screenOf, test } from './support';

test("an invite goes to the browser's share sheet, and is copied if that is refused", async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const { page } = await device({ user: owner, permissions, path: screenOf(venue, 'staff') });
  // Chromium on Linux has no share sheet. This one is closed by its user, and then refuses.
  await page.evaluate(() => {
    const failures = ['AbortError', 'NotAllowedError'];
    window.shared = [];
    navigator.share = async ({ text }) => {
      throw new DOMException('', failures[window.shared.push(text) - 1]);
    };
    return navigator.clipboard.writeText('untouched');
  });
  const clipboard = () => page.evaluate('navigator.clipboard.readText()');

  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await page.getByRole('button', { name: 'Create invite' }).click();
  await expect.poll(() => page.evaluate('shared')).toEqual([expect.stringContaining('/invite/')]);
  expect(await clipboard()).toBe('untouched');

  await page.getByRole('dialog').getByRole('button', { name: 'Share invite' }).click();
  await expect.poll(clipboard).toContain('/invite/');
});
