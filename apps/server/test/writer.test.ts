import { randomUUID } from 'node:crypto';
import { connect } from 'node:net';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { once } from '../src/core/once';
import { refused } from '../src/core/refusals';
import { startTestServer } from './harness';
import { count, newVenue, ok } from './people';
import { openLine } from './queue-scene';

const server = await startTestServer();
afterAll(() => server.close());

const WRITES = {
  'the count': (draft) => draft.setCounter(99, 99, 0),
  'a setting': (draft) => draft.setVenue({ name: 'Changed' }),
  'a row of its own': ({ commit, venue }) =>
    commit.trx.updateTable('venues').set({ name: 'Changed' }).where('id', '=', venue.id).execute(),
};

test.each(Object.entries(WRITES))(
  'a command refused after writing %s leaves nothing, and those beside it count once',
  async (_, write) => {
    const { owner, venue } = await newVenue(server);
    const { writer } = server.running.context;
    const addOne = () =>
      writer.run(venue.id, (draft) => {
        const { present, entries, exits } = draft.state.counter;
        draft.setCounter(present + 1, entries + 1, exits);
      });
    const regret = () =>
      writer.run(venue.id, async (draft) => {
        await write(draft);
        throw refused('second_thoughts', 'No');
      });

    const outcomes = await Promise.allSettled([addOne(), regret(), addOne()]);
    expect(outcomes.map((outcome) => outcome.reason?.code)).toEqual([
      undefined,
      'second_thoughts',
      undefined,
    ]);
    const expected = { name: venue.name, present: 2 };
    expect(await ok(owner.api.getVenue(venue))).toMatchObject(expected);
    await server.restart();
    await expect.poll(async () => (await owner.api.getVenue(venue))[1]).toMatchObject(expected);
  },
);

test('an action refused after writing gets the same refusal when its id comes again', async () => {
  const { owner, venue } = await newVenue(server);
  const write = (command) => server.running.context.writer.run(venue.id, command);
  const id = randomUUID();
  const first = once(write, 'trial', id, (draft) => {
    draft.setCounter(99, 99, 0);
    throw refused('second_thoughts', 'No');
  });
  await expect(first).rejects.toMatchObject({ code: 'second_thoughts' });
  await expect(once(write, 'trial', id, () => 'done')).rejects.toMatchObject({
    code: 'second_thoughts',
  });
  expect((await ok(count(owner.api, venue, 1))).present).toBe(1);
});

test('a line of several pages comes back whole after a restart, with the first command in it', async () => {
  const line = await openLine(server);
  for (let joined = 0; joined < 1100; joined += 100) {
    await Promise.all(
      Array.from({ length: 100 }, () => ok(line.owner.api.issueTicket(line.venue, {}))),
    );
  }
  await server.restart();
  const { writer, mirror } = server.running.context;
  await writer.run(line.venue.id, (draft) =>
    draft.changeTickets(draft.state.line.slice(700, 701), { status: 'left', endedAt: draft.now }),
  );
  const numbers = (await mirror.read(line.venue.id)).line.slice(0).map(({ number }) => number);
  expect(numbers).toEqual(Array.from({ length: 1100 }, (_, index) => index + 1).toSpliced(700, 1));
});

test('commits that never pause do not hold a crowd to one connection each', async () => {
  const { venue } = await newVenue(server);
  const { app, context } = server.running;
  // However slow this machine is, the writer's patience does not run out.
  const clock = vi.spyOn(performance, 'now').mockReturnValue(performance.now());
  let accepted = 0;
  app.server.on('connection', () => accepted++);
  const crowd = Array.from({ length: 100 }, () => connect(app.server.address().port, '127.0.0.1'));
  onTestFinished(() => {
    clock.mockRestore();
    for (const wire of crowd) wire.destroy();
  });

  let commits = 0;
  for (; accepted < crowd.length; commits++) await context.writer.run(venue.id, () => {});
  expect(commits).toBeLessThan(20);
});
