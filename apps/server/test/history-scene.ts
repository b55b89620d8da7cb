import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, vi } from 'vitest';
import { startTestServer, type TestServer } from './harness';
import { newVenue, ok } from './people';

export const iso = (at) => new Date(at).toISOString();

/** A server for this file, on a clock that stands still until a test sets it. */
export function useHistoryServer() {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterEach(() => vi.restoreAllMocks());
  afterAll(() => server.close());

  return async function openVenue(openedAt, settings = {}, plan = 'pro') {
    const clock = vi.spyOn(Date, 'now');
    const setTime = (at) => clock.mockReturnValue(new Date(at).getTime());
    setTime(openedAt);
    const { owner, venue } = await newVenue(server, settings);
    const { api } = owner;
    const upgrade = () =>
      ok(api.verifyReceipt({ venueId: venue.id, receipt: `stand-in:${randomUUID()}` }));
    if (plan === 'pro') await upgrade();

    async function deliver(press, deviceId = 'main') {
      const presses = [{ id: randomUUID(), ...press }];
      return (await ok(api.pressBatch(venue, { deviceId, presses }))).results[0];
    }

    return {
      server,
      owner,
      venue,
      api,
      setTime,
      upgrade,
      deliver,
      async pressAt(at, delta, deviceId?) {
        setTime(at);
        return deliver({ kind: delta > 0 ? 'in' : 'out', delta }, deviceId);
      },
      async resetAt(at) {
        setTime(at);
        return (await ok(api.reset(venue))).session;
      },
      report: (sessionId, query?) => ok(api.getSessionReport({ id: venue.id, sessionId }, query)),
      day: (date) => ok(api.getAnalytics(venue, { from: date, to: date })),
    };
  };
}
