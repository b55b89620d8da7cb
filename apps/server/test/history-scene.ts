import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, vi } from 'vitest';
import { catchUpHistory } from '../src/features/history/upkeep';
import { startTestServer, type TestServer } from './harness';
import { newVenue, ok } from './people';

export const iso = (at) => new Date(at).toISOString();
export const codeOf = async (call) => (await call)[0]?.code;
export const pluck = (rows, field) => rows.map((row) => row[field]);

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
      /** Counts any number of people in or out, and returns the last press's result. */
      async pressAt(at, people, deviceId?) {
        setTime(at);
        const kind = people > 0 ? 'in' : 'out';
        for (let left = Math.abs(people); ; left -= 20) {
          const delta = Math.sign(people) * Math.min(20, left);
          const result = await deliver({ kind, delta }, deviceId);
          if (left <= 20) return result;
        }
      },
      recountAt(at, present) {
        setTime(at);
        return ok(api.recount(venue, { present, deviceId: 'main' }));
      },
      changeAt(at, changes) {
        setTime(at);
        return ok(api.changeVenue(venue, changes));
      },
      sumUp: () => catchUpHistory(server.running.context, Infinity),
      list: async (query?) => (await ok(api.listSessions(venue, query))).sessions,
      summary: (query?) => ok(api.getSessionSummary(venue, query)),
      async resetAt(at) {
        setTime(at);
        return (await ok(api.reset(venue))).session;
      },
      report: (sessionId, query?) => ok(api.getSessionReport({ id: venue.id, sessionId }, query)),
      day: (date) => ok(api.getAnalytics(venue, { from: date, to: date })),
    };
  };
}
