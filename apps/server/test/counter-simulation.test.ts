import { HOUR_MS } from '@vqc/models/limits';
import { afterAll, test, vi } from 'vitest';
import { startTestServer } from './harness';
import { newPass, newVenue, ok } from './people';
import { NIGHT_MS, simulate } from './simulation/simulate';
import { trueTally } from './simulation/true-tally';

// `npm run simulate` runs thousands. FIRST_SEED=17 SEEDS=1 runs one again.
const { SEEDS = 100, FIRST_SEED = 1 } = process.env;
const seeds = Array.from({ length: Number(SEEDS) }, (_, index) => Number(FIRST_SEED) + index);

// True time passes only when a night says so. Timers and sockets stay real.
vi.useFakeTimers({ toFake: ['Date', 'performance'] });
const wait = (ms) => vi.advanceTimersByTime(ms);
const server = await startTestServer();
afterAll(server.close);

/** On one night in three the server's clock jumps. On the others a pass runs out, and a day may close. */
async function setScene(seed) {
  await server.advance(Date.now() - server.now());
  const { owner, venue } = await newVenue(server);
  const scene = { server, venue, api: owner.api, wait, jumping: 'server' };
  if (seed % 3 === 0) return scene;

  const closesAt = (Math.ceil(Date.now() / HOUR_MS) + 1) * HOUR_MS;
  wait(closesAt + NIGHT_MS / 4 - HOUR_MS - Date.now());
  const pass = await newPass(server, owner, venue, { hours: 1 });
  wait(closesAt - NIGHT_MS / 2 + 1500 - Date.now());
  await ok(owner.api.reset(venue));
  const daily = { dailyClose: seed % 3 === 1, dayStartHour: new Date(closesAt).getUTCHours() };
  const changed = await ok(owner.api.changeVenue(venue, daily));
  return { ...scene, venue: changed, pass, jumping: 'phones', closesAt };
}

test.for(seeds)(
  'five devices count each press once, in its place, seed %i',
  async (seed, { expect }) => {
    const scene = await setScene(seed);
    const { api, venue, pass, closesAt } = scene;
    const { made, corrections, tabs } = await simulate(seed, scene);
    try {
      await ok(api.settleExits(venue, { apply: true }));
      const final = await ok(api.getVenue(venue));
      const sessions = (await ok(api.listSessions(venue))).sessions
        .filter(({ startedAt }) => startedAt >= venue.sessionStartedAt)
        .sort((a, b) => a.startedAt.localeCompare(b.startedAt));

      const tooLate = tabs
        .flatMap(({ device }) => (device.isPass ? device.made : []))
        .filter(({ trueAt }) => trueAt >= Date.parse(pass.expiresAt));
      const inTime = made.filter((press) => !tooLate.includes(press));
      const undone = new Set(inTime.map(({ undoes }) => undoes?.id));
      const standing = inTime.filter(({ id, undoes }) => !undoes && !undone.has(id));
      // A day that the server knew no press of was closed without a record.
      const hasClosed = sessions.some(({ endedAt }) => Date.parse(endedAt) === closesAt);
      expect([
        ...sessions.map(({ entries, exits, presentAtEnd }) => ({
          entries,
          exits,
          present: presentAtEnd,
        })),
        { entries: final.sessionEntries, exits: final.sessionExits, present: final.present },
      ]).toEqual(
        trueTally([
          ...standing.map(({ trueAt, delta }) => ({ at: trueAt, delta })),
          ...corrections,
          ...(hasClosed ? [{ at: closesAt, ends: true }] : []),
        ]),
      );
      const isLeftOpen = ({ trueAt }) =>
        trueAt >= Date.parse(final.sessionStartedAt) && trueAt < closesAt;
      if (venue.dailyClose) expect(standing.filter(isLeftOpen)).toEqual([]);

      const members = tabs.filter(({ device }) => !device.isPass);
      const settled = { present: final.present, entries: final.sessionEntries, pending: [] };
      const shown = () => members.map(({ presses }) => presses.getState());
      await expect.poll(shown).toMatchObject(members.map(() => settled));
      const stored = () => tabs.flatMap(({ device }) => [...device.items.keys()]);
      await expect.poll(() => stored().filter((key) => key.includes('presses'))).toEqual([]);
    } finally {
      for (const tab of tabs) tab.kill();
      await api.changeVenue(venue, { dailyClose: false });
    }
  },
);
