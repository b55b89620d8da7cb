import { expect, newVenue, screenOf, test } from './support';
import { FIRST_LOAD_BUDGETS, watchFirstLoad } from './support/first-load';

for (const [encoding, budget] of Object.entries(FIRST_LOAD_BUDGETS)) {
  test(`with ${encoding}, a first visit has a live Counter within ${budget} bytes`, async ({ server, device }) => {
    const { owner, venue } = await newVenue(server);
    // The service worker fetches the other screens later, and counting does not wait for it.
    const { page } = await device({ user: owner, insecure: encoding === 'gzip', serviceWorkers: 'block' });
    const { bytes } = await watchFirstLoad(page, screenOf(venue, 'counter'));
    expect(bytes).toBeGreaterThan(budget / 2);
    expect(bytes).toBeLessThanOrEqual(budget);
  });
}
