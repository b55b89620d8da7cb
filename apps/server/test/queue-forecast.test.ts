import { MINUTE_MS } from '@vqc/models/limits';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from './harness';
import { openLine, read } from './queue-scene';

const server = await startTestServer({ frozenAt: Date.parse('2027-01-09T21:00:00Z') });
afterAll(() => server.close());

const STAY_MIN = 30;
const minutesTo = (time) => (Date.parse(time) - server.now()) / MINUTE_MS;

/** A gallery for 60, where two come in each minute and everyone stays half an hour. */
async function openGallery() {
  const line = await openLine(server, { maxCapacity: 60, groupSize: 2 });
  const guests = [];
  let minute = 0;
  async function playMinute() {
    minute += 1;
    await server.advance(MINUTE_MS);
    if (minute <= STAY_MIN) return line.count(2);
    for (const number of await line.numbers('called')) await line.scan(guests[number - 1]);
    await line.count(-2);
    return line.call();
  }
  while (minute < STAY_MIN) await playMinute();
  guests.push(...(await line.parties(...Array(120).fill(1))));
  while (minute < STAY_MIN + 20) await playMinute();
  return { line, playMinute, last: guests.at(-1) };
}

test('there is no forecast until the doors have been open a while', async () => {
  const line = await openLine(server, { maxCapacity: 20 });
  await line.count(20);
  expect((await line.join()).ticket).toMatchObject({
    turnAt: null,
    lookAgainAt: null,
    estimatedWaitMin: 5,
  });
  expect((await line.figures()).turnAt).toBeNull();
});

test('a guest is told their turn to within 15%, and may look away until shortly before it', async () => {
  const { playMinute, last } = await openGallery();
  let ticket = await read(last);
  const [told, away] = [minutesTo(ticket.turnAt), minutesTo(ticket.lookAgainAt)];
  let waited = 0;
  for (; ticket.status === 'waiting'; waited += 1) {
    if (ticket.position <= 2) expect(ticket.lookAgainAt).toBeNull();
    await playMinute();
    ticket = await read(last);
  }
  expect(waited).toBe(40);
  expect(Math.abs(told - waited)).toBeLessThanOrEqual(0.15 * waited);
  expect(away).toBeGreaterThan(waited / 3);
  expect(away).toBeLessThan(waited);
});

test('the times are the same after a restart, do not follow a press, and go during a hold', async () => {
  const { line, last } = await openGallery();
  const { turnAt, lookAgainAt } = await read(last);
  expect([turnAt, lookAgainAt]).not.toContain(null);
  await line.count(-20);
  expect(await read(last)).toMatchObject({ turnAt, lookAgainAt });
  await server.restart();
  await expect.poll(() => read(last)).toMatchObject({ turnAt, lookAgainAt });

  await line.hold(true);
  expect(await read(last)).toMatchObject({ turnAt: null, lookAgainAt: null });
  expect((await line.board()).turnAt).toBeNull();
});
