import { expect, newVenue, screenOf, test } from './support';

const BUDGET_BYTES = 350_000;

test('a first visit can count after less than 350 kB, fonts and headers included', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server);
  // The service worker fetches the other screens later, and counting does not wait for it.
  const { page } = await device({ user: owner, serviceWorkers: 'block' });
  await page.goto(screenOf(venue, 'counter'));
  await page.getByRole('button', { name: '+1 in' }).click();
  await expect(page.getByTestId('count')).toHaveText('1');

  const bytes = await page.evaluate(async () => {
    await document.fonts.ready;
    const loads = [
      ...performance.getEntriesByType('navigation'),
      ...performance.getEntriesByType('resource'),
    ];
    return (loads as PerformanceResourceTiming[]).reduce((sum, load) => sum + load.transferSize, 0);
  });
  console.log(`First load to a usable Counter: ${bytes} bytes`);
  expect(bytes).toBeLessThan(BUDGET_BYTES);
});
