import { DOOR_SILENT_AFTER_MS, MINUTE_MS } from '@vqc/models/limits';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from './harness';
import { ok } from './people';
import { openLine } from './queue-scene';

const server = await startTestServer({ frozenAt: Date.now() });
afterAll(() => server.close());

async function fullVenue() {
  const line = await openLine(server, { maxCapacity: 10, maxPartySize: 2, groupSize: 2 });
  await line.count(10);
  await line.parties(2, 1, 1);
  await line.set({ queueBelowCapacity: false });
  expect(await line.set({ autoCall: true })).toMatchObject({ queueBelowCapacity: true });
  return line;
}

test('it calls when a whole group fits, and then all who remain', async () => {
  const line = await fullVenue();
  await line.count(-2);
  expect(await line.numbers('called')).toEqual([]);
  await line.count(-1);
  expect(await line.numbers('called')).toEqual([1, 2]);
  await line.count(-1);
  expect(await line.numbers('called')).toEqual([1, 2, 3]);
});

test('it waits while a door is silent', async () => {
  const line = await fullVenue();
  await server.advance(DOOR_SILENT_AFTER_MS);
  await ok(line.api.press(line.venue, { delta: -5, kind: 'out', deviceId: 'other-door' }));
  expect(await line.numbers('called')).toEqual([]);

  await ok(line.api.changeDoor({ id: line.venue.id, deviceId: 'test-door' }, { signOff: true }));
  await expect.poll(() => line.numbers('called')).toEqual([1, 2, 3]);
});

test('it is turned off by a reset, which calls nobody into the empty count', async () => {
  const line = await fullVenue();
  await ok(line.api.reset(line.venue));
  expect(await line.now()).toMatchObject({ autoCall: false, waiting: 3 });
});

test.each([
  { maxCapacity: 12, sizes: [2, 4, 3, 2, 2], called: [1, 2, 3, 4] },
  { maxCapacity: 4, sizes: [1, 1, 1, 1, 1], called: [1, 2, 3, 4] },
  { maxCapacity: 4, sizes: [6, 2, 2], called: [2, 3] },
])(
  'it calls $called of the group $sizes, which is too large for $maxCapacity',
  async ({ maxCapacity, sizes, called }) => {
    const line = await openLine(server, { maxCapacity, groupSize: 5, maxPartySize: 6 });
    await line.parties(...sizes);
    await line.set({ autoCall: true });
    expect(await line.numbers('called')).toEqual(called);
  },
);

test('with room for everyone, it calls only as fast as the doors scan', async () => {
  const line = await openLine(server, { maxCapacity: 3000, groupSize: 10, arrivalWindowMin: 10 });
  const guests = await line.parties(...Array(400).fill(1));
  await line.set({ autoCall: true });
  for (let minute = 0; minute < 12; minute += 1) {
    const called = await line.numbers('called');
    expect(called.length).toBeGreaterThanOrEqual(20);
    expect(called.length).toBeLessThanOrEqual(120);
    for (const number of called.slice(0, 20)) {
      await server.advance(MINUTE_MS / 20);
      expect((await line.scan(guests[number - 1])).result).toBe('admit');
    }
  }
});

test('calling ahead summons guests for the exits to come, and plain calling does not', async () => {
  const calledWith = async (calling) => {
    const line = await openLine(server, { maxCapacity: 20, groupSize: 1 });
    await line.count(20);
    await line.fill(30);
    await line.set(calling);
    await line.count(-10);
    return (await line.now()).calledPeople;
  };
  expect(await calledWith({ autoCall: true })).toBe(10);
  expect(await calledWith({ callAhead: true })).toBeGreaterThan(12);
});
