import { DAY_MS, HOUR_MS, MINUTE_MS } from '@vqc/models/limits';
import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from './harness';
import { ok } from './people';
import { type LineScene, leave, openLine, read } from './queue-scene';
import { rawStream } from './real-server';

const server = await startTestServer({ frozenAt: Date.now() });
afterAll(() => server.close());

const reset = ({ api, venue }: LineScene) => ok(api.reset(venue));
const endLine = ({ api, venue }: LineScene) => ok(api.endLine(venue));

test('the board shows every called group', async () => {
  const line = await openLine(server, { groupSize: 1 });
  await line.fill(25);
  for (let calls = 0; calls < 25; calls++) await line.call();
  const { called } = await line.board();
  expect([called.length, called.at(-1)?.numbers]).toEqual([25, [1]]);
});

test('the board and no-shows are told that the line has ended, until it opens again', async () => {
  const line = await openLine(server);
  const [absent] = await line.parties(1);
  await line.noShow(absent);
  const board = await rawStream(server.url, line.venue, line.boardKey);
  const guest = await rawStream(server.url, line.venue, absent.token);
  await expect.poll(() => guest.events.at(-1)?.ticket).toMatchObject({ lineEnded: false });

  await endLine(line);
  await expect.poll(() => board.events.at(-1)).toMatchObject({ lineEnded: true });
  await expect.poll(() => guest.events.at(-1)?.ticket).toMatchObject({ lineEnded: true });
  await line.set({ queueOpen: true });
  await expect.poll(() => board.events.at(-1)).toMatchObject({ lineEnded: false });
  expect((await read(absent)).lineEnded).toBe(true);
});

describe('the missed tickets', () => {
  async function missTwelve() {
    const line = await openLine(server, { groupSize: 11 });
    await line.fill(11);
    const [absent, gone] = await line.parties(1, 1);
    await line.call();
    await server.advance(5 * MINUTE_MS);
    await server.advance(MINUTE_MS);
    await line.noShow(absent);
    await leave(gone);
    await server.advance(MINUTE_MS);
    return line;
  }

  test('are all listed, newest first', async () => {
    const line = await missTwelve();
    expect(await line.numbers('missed')).toEqual([12, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
  });

  test.each([
    ['a reset', reset],
    ['End line', endLine],
    ['a night with neither', () => server.advance(18 * HOUR_MS)],
  ])("are last night's after %s", async (_, closeUp) => {
    const line = await missTwelve();
    await closeUp(line);
    expect(await line.numbers('missed')).toEqual([]);
  });
});

describe('the next night', () => {
  test('opening the queue brings back how it was run, but no hold or notice', async () => {
    const run = { callAhead: true, maxWaiting: 40, maxPartySize: 4 };
    const line = await openLine(server, run);
    await ok(line.api.changeQueue(line.venue, { held: true, notice: 'Rain' }));
    await line.fill(2);
    await reset(line);
    expect(await line.now()).toMatchObject({ autoCall: false, callAhead: false, held: true });
    await endLine(line);
    await server.advance(DAY_MS);

    expect(await line.set({ queueOpen: true })).toMatchObject({
      ...run,
      autoCall: true,
      queueBelowCapacity: true,
      held: false,
      notice: null,
    });
  });

  test('a line that was left open and empty runs on as it was', async () => {
    const line = await openLine(server, { autoCall: true });
    await ok(line.api.changeQueue(line.venue, { held: true, notice: 'Rain' }));
    await reset(line);
    expect(await line.now()).toMatchObject({ autoCall: true, held: false, notice: null });
  });

  test('calling by hand is remembered too', async () => {
    const line = await openLine(server, { autoCall: true });
    await line.set({ autoCall: false, queueBelowCapacity: false });
    await endLine(line);
    expect(await line.set({ queueOpen: true })).toMatchObject({
      autoCall: false,
      queueBelowCapacity: false,
      gateChosen: true,
    });
  });
});
