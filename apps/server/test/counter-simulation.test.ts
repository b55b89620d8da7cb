import { afterAll, test } from 'vitest';
import { startTestServer } from './harness';
import { newVenue, ok } from './people';
import { simulate } from './simulation/simulate';

// `npm run simulate` runs thousands. FIRST_SEED=17 SEEDS=1 runs one again.
const { SEEDS = 100, FIRST_SEED = 1 } = process.env;
const seeds = Array.from({ length: Number(SEEDS) }, (_, index) => Number(FIRST_SEED) + index);

const server = await startTestServer();
afterAll(server.close);

const sum = (items, amountOf) => items.reduce((total, item) => total + amountOf(item), 0);

test.concurrent.for(seeds)(
  'five devices count each press once, seed %i',
  async (seed, { expect }) => {
    const { owner, venue } = await newVenue(server);
    const { made, answers, tabs } = await simulate(seed, owner.api, venue);
    try {
      const final = await ok(owner.api.getVenue(venue));
      const { sessions } = await ok(owner.api.listSessions(venue));

      const shown = () => tabs.map(({ presses }) => presses.getState());
      const settled = { present: final.present, entries: final.sessionEntries, pending: [] };
      await expect.poll(shown).toMatchObject(tabs.map(() => settled));
      const stored = () => tabs.flatMap(({ device }) => [...device.items.keys()]);
      await expect.poll(() => stored().filter((key) => key.includes('presses'))).toEqual([]);

      expect([...answers.keys()].sort()).toEqual(made.map(({ id }) => id).sort());
      const undone = new Set(made.map(({ undoes }) => undoes?.id));
      const standing = made.filter(({ id, undoes }) => !undoes && !undone.has(id));
      expect({
        entries: final.sessionEntries + sum(sessions, ({ entries }) => entries),
        exits: final.sessionExits + sum(sessions, ({ exits }) => exits),
      }).toEqual({
        entries: sum(standing, ({ delta }) => Math.max(0, delta)),
        exits: sum(standing, ({ id }) => Math.max(0, -answers.get(id).delta)),
      });
    } finally {
      for (const tab of tabs) tab.kill();
    }
  },
);
