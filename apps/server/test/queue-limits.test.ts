import { randomUUID } from 'node:crypto';
import { MAX_LINE_LENGTH, MINUTE_MS } from '@vqc/models/limits';
import { afterAll, expect, test } from 'vitest';
import { once } from '../src/core/once';
import { startEndingLine } from '../src/features/line/clearing';
import { issueTicket } from '../src/features/line/joining';
import { startTestServer } from './harness';
import { ok } from './people';
import { leave, numbersOf, openLine, refusalOf } from './queue-scene';
import { outcomeOf, rawStream } from './real-server';

const server = await startTestServer({ env: { RATE_LIMITS: 'on' } });
afterAll(() => server.close());

async function longLine(length: number) {
  const line = await openLine(server);
  await server.running.context.writer.run(line.venue.id, (draft) => {
    while (draft.state.line.waiting < length) issueTicket(draft, draft.state, null, {});
  });
  return line;
}

test('a line holds 50,000, and the next guest is told that it is full', async () => {
  const line = await longLine(MAX_LINE_LENGTH - 1);
  const last = await line.join();
  expect(last.ticket.position).toBe(50_000);
  await expect(line.join()).rejects.toThrow('409 line_full: The line is full');
  expect((await refusalOf(line.api.issueTicket(line.venue)))?.code).toBe('line_full');

  await leave(last);
  expect((await line.join()).ticket.position).toBe(50_000);
});

test('a range of over a thousand places is removed exactly, and once', async () => {
  const line = await longLine(1400);
  const range = { id: randomUUID(), from: 3, to: 1398 };
  expect(await ok(line.api.removeRange(line.venue, range))).toEqual({ ended: 1396 });
  expect(await ok(line.api.removeRange(line.venue, range))).toEqual({ ended: 1396 });
  expect(await line.numbers()).toEqual([1, 2, 1399, 1400]);
});

test('ending a long line that was cut short is finished by the retry, which spares newcomers', async () => {
  const line = await longLine(1400);
  await line.call();
  const id = randomUUID();
  // Only the first of its commits, as when the server is killed after it.
  const { writer } = server.running.context;
  await once((command) => writer.run(line.venue.id, command), 'endLine', id, startEndingLine);
  expect(await line.now()).toMatchObject({ queueOpen: false, waiting: 900, calledPeople: 0 });
  await line.set({ queueOpen: true });
  await line.join();

  expect(await ok(line.api.endLine(line.venue, { id }))).toEqual({ ended: 1400 });
  expect(await line.numbers()).toEqual([1401]);
});

test('a door is told to read a long line afresh when it ends, and is not sent each ticket', async () => {
  const line = await longLine(5000);
  const door = await rawStream(server.url, line.venue, line.owner.token);
  await outcomeOf(door);
  await ok(line.api.endLine(line.venue));
  const lineEvents = () => door.events.filter(({ type }) => type === 'ticket');
  await expect.poll(() => lineEvents().at(-1)).toMatchObject({ restart: true, tickets: [] });
  expect(lineEvents().every(({ restart }) => restart)).toBe(true);
});

test('calling those who fit takes 500 tickets at a time, in order', async () => {
  const line = await longLine(700);
  await line.set({ maxCapacity: 600 });
  const callFitting = async () =>
    numbersOf((await ok(line.api.callGroup(line.venue, { thoseWhoFit: true }))).tickets);
  const [first, second] = [await callFitting(), await callFitting()];
  expect([first.length, second.length]).toEqual([500, 100]);
  expect([...first, ...second]).toEqual(Array.from({ length: 600 }, (_, index) => index + 1));
});

test('a door with no camera can type in any number of real tickets a minute', async () => {
  const line = await openLine(server);
  for (let typed = 0; typed < 40; typed++) {
    const { number, token } = await ok(line.api.issueTicket(line.venue));
    await ok(line.api.scanManually(line.venue, { number, lastFour: token.slice(-4), early: true }));
  }
  expect((await line.now()).present).toBe(40);
});

test('guessing the last four is throttled, and the camera still works', async () => {
  const line = await openLine(server);
  const guest = await line.join();
  const guess = () => line.api.scanManually(line.venue, { number: 2, lastFour: 'AAAA' });
  for (let tries = 0; tries < 30; tries++) await ok(guess());
  expect((await refusalOf(guess()))?.status).toBe(429);
  expect((await line.scan(guest)).result).toBe('not-called');
  await server.advance(MINUTE_MS);
  expect((await ok(guess())).reason).toBe('unknown');
});
