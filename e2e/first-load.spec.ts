import { expect, newVenue, screenOf, test } from './support';
import { FIRST_LOAD_BUDGETS, weighFirstLoad } from './support/first-load';
import { INSECURE_HOST } from './support/watch';

for (const [encoding, budget] of Object.entries(FIRST_LOAD_BUDGETS)) {
  test(`with ${encoding}, a first visit has a live Counter within ${budget} bytes`, async ({
    server,
    device,
  }) => {
    const { owner, venue } = await newVenue(server);
    // The service worker fetches the other screens later, and counting does not wait for it.
    const { page } = await device({
      user: owner,
      insecure: encoding === 'gzip',
      serviceWorkers: 'block',
    });
    const origin =
      encoding === 'gzip' ? server.url.replace('127.0.0.1', INSECURE_HOST) : server.url;
    const bytes = await weighFirstLoad(page, origin, screenOf(venue, 'counter'));
    expect(bytes).toBeGreaterThan(budget / 2);
    expect(bytes).toBeLessThanOrEqual(budget);
  });
}
