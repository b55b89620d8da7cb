import { DAY_MS, HOUR_MS, MINUTE_MS } from '@vqc/models/limits';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from './harness';
import { apiAt, ok } from './people';
import { leave, openLine, read, refusalOf } from './queue-scene';

const server = await startTestServer({ frozenAt: Date.now() });
afterAll(() => server.close());

const NOT_OPEN = 'Queue not open — walk up to the entrance';

test('the queue accepts people only while open, and full or allowing joins below capacity', async () => {
  const line = await openLine(server, { maxCapacity: 2, queueBelowCapacity: false });
  const { joinCode } = line.venue;
  const tryToJoin = async () => refusalOf((await line.newcomer()).api.joinLine({ joinCode }));

  expect(await tryToJoin()).toMatchObject({
    status: 409,
    code: 'queue_not_open',
    message: NOT_OPEN,
  });
  await line.count(2);
  expect(await tryToJoin()).toBeNull();

  await line.count(-1);
  expect((await tryToJoin())?.message).toBe(`${NOT_OPEN}. 1 still waiting.`);
  expect(await ok(apiAt(server.url).getLine({ joinCode }))).toMatchObject({
    accepting: false,
    waiting: 1,
  });
  await line.set({ queueBelowCapacity: true });
  expect(await tryToJoin()).toBeNull();

  await line.set({ queueOpen: false });
  expect((await tryToJoin())?.code).toBe('queue_not_open');
  expect((await line.call()).tickets).toHaveLength(2);
});

test('a guest holds one live ticket a venue, and may join again once it has ended', async () => {
  const [line, other] = [await openLine(server), await openLine(server)];
  const guest = await line.newcomer();
  const join = ({ venue }: typeof line) => ok(guest.api.joinLine({ joinCode: venue.joinCode }));

  const taps = await Promise.all([1, 2, 3, 4, 5].map(() => join(line)));
  expect(new Set(taps.map(({ id }) => id)).size).toBe(1);
  expect((await join(other)).venueId).toBe(other.venue.id);

  await line.set({ queueOpen: false });
  const ticket = await join(line);
  expect(ticket.id).toBe(taps[0]?.id);
  expect(ticket.token).toMatch(/^[0-9A-HJKMNP-TV-Z]{32}$/);

  await line.set({ queueOpen: true });
  await leave({ ...guest, ticket });
  expect(await join(line)).toMatchObject({ number: 2, position: 1 });
});

test('1,000 who join in one millisecond get a strict order', async () => {
  const line = await openLine(server);
  const guests = [];
  while (guests.length < 1000) {
    guests.push(...(await Promise.all(Array.from({ length: 100 }, line.newcomer))));
  }
  const { joinCode } = line.venue;
  const tickets = await Promise.all(guests.map(({ api }) => ok(api.joinLine({ joinCode }))));

  const places = Array.from({ length: 1000 }, (_, index) => index + 1);
  tickets.sort((a, b) => a.number - b.number);
  expect(new Set(tickets.map(({ joinedAt }) => joinedAt)).size).toBe(1);
  expect(tickets.map(({ position }) => position)).toEqual(places);
  expect((await line.live()).map(({ id, position }) => [id, position])).toEqual(
    tickets.map(({ id, number }) => [id, number]),
  );
});

test('a code works as it is typed, and a changed code leaves held tickets valid', async () => {
  const line = await openLine(server);
  const { joinCode, joinUrl, boardUrl } = line.venue;
  const held = await line.join();
  for (const typed of [
    ` ${[...joinCode.toLowerCase()].join('-').replaceAll('0', 'o')} `,
    joinUrl,
  ]) {
    expect((await ok(held.api.joinLine({ joinCode: typed }))).id).toBe(held.ticket.id);
  }

  const changed = await ok(line.api.changeJoinCode(line.venue));
  const { api } = await line.newcomer();
  expect((await refusalOf(api.joinLine({ joinCode })))?.status).toBe(404);
  expect((await ok(api.joinLine({ joinCode: changed.joinCode }))).position).toBe(2);
  expect(changed.boardUrl).toBe(boardUrl);
  await line.call();
  expect((await line.scan(held)).result).toBe('admit');
});

test('parties are off until a maximum is set, and positions count tickets', async () => {
  const line = await openLine(server);
  await expect(line.join(2)).rejects.toThrow(/^400/);
  await line.set({ maxPartySize: 4 });
  await expect(line.join(5)).rejects.toThrow(/^400/);
  const [, second] = await line.parties(4, 2);
  expect(second.ticket).toMatchObject({ position: 2, partySize: 2 });
});

test('the estimate follows the last five calls, and starts afresh after a long pause', async () => {
  const line = await openLine(server, { groupSize: 2 });
  await line.fill(20);
  const last = await line.join();
  const estimate = async () => (await read(last)).estimatedWaitMin;
  const callAfter = async (minutes: number) => {
    await server.advance(minutes * MINUTE_MS);
    await line.call();
  };

  expect(await estimate()).toBe(11 * 5);
  await line.call();
  expect(await estimate()).toBe(10 * 5);
  await callAfter(30);
  expect(await estimate()).toBe(9 * 30);
  for (const minutes of [2, 2, 2, 2]) await callAfter(minutes);
  expect(await estimate()).toBe(5 * 2);

  await server.advance(2 * HOUR_MS + 1);
  expect(await estimate()).toBe(5 * 5);
  await line.call();
  expect(await estimate()).toBe(4 * 5);
});

test('a burst of calls is one round, so the estimate does not fall to a minute', async () => {
  const line = await openLine(server, { groupSize: 5, arrivalWindowMin: 60 });
  await line.fill(224);
  const last = await line.join();
  async function callRound() {
    for (const _ of [1, 2, 3, 4, 5]) {
      await line.call();
      await server.advance(1000);
    }
  }

  await callRound();
  expect(await read(last)).toMatchObject({ position: 200, estimatedWaitMin: 40 * 5 });
  await server.advance(10 * MINUTE_MS - 5000);
  await callRound();
  expect(await read(last)).toMatchObject({ position: 175, estimatedWaitMin: 35 * 2 });
});

test('a reset keeps every place, and new numbers pass over those still held', async () => {
  const line = await openLine(server);
  const [first, second, third, fourth] = await line.parties(1, 1, 1, 1);
  await leave(first);
  await leave(third);
  await ok(line.api.reset(line.venue));
  await line.parties(1, 1, 1);

  expect(await line.numbers()).toEqual([2, 4, 1, 3, 5]);
  expect([(await read(second)).position, (await read(fourth)).position]).toEqual([1, 2]);
  const { tickets } = await ok(line.api.listTickets(line.venue, { number: 1 }));
  expect(tickets.map(({ status }) => status)).toEqual(['waiting', 'left']);
});

test('a ticket still waiting after 24 hours expires', async () => {
  const line = await openLine(server);
  const early = await line.join();
  await server.advance(DAY_MS - 1);
  const late = await line.join();
  expect(late.ticket.position).toBe(2);
  await server.advance(1);
  expect(await read(early)).toMatchObject({ status: 'expired', expiryCause: 'day' });
  expect((await read(late)).position).toBe(1);
});

test('End line closes the queue and expires what is left', async () => {
  const line = await openLine(server, { groupSize: 1 });
  const guests = await line.parties(1, 1);
  await line.call();
  expect(await ok(line.api.endLine(line.venue))).toEqual({ ended: 2 });
  for (const guest of guests) {
    expect(await read(guest)).toMatchObject({ status: 'expired', expiryCause: 'line_ended' });
  }
  expect(await line.now()).toMatchObject({ queueOpen: false, waiting: 0, calledPeople: 0 });
});

test('a removed range is of places, both ends included, and a retry removes no more', async () => {
  const line = await openLine(server, { groupSize: 1 });
  const [, , third] = await line.parties(1, 1, 1, 1, 1, 1);
  await line.call();
  const range = { id: crypto.randomUUID(), from: 2, to: 3 };
  await ok(line.api.removeRange(line.venue, range));
  expect(await ok(line.api.removeRange(line.venue, range))).toEqual({ ended: 2 });
  expect(await line.numbers()).toEqual([1, 2, 5, 6]);
  expect((await read(third)).expiryCause).toBe('removed');
  expect((await refusalOf(line.api.removeRange(line.venue, { from: 3, to: 2 })))?.status).toBe(400);
});
