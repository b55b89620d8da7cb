import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@vqc/models/limits';
import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from './harness';
import { type Guest, newMember, ok } from './people';
import { type LineScene, numbersOf, openLine, read, refusalOf } from './queue-scene';

const server = await startTestServer({ frozenAt: Date.now() });
afterAll(() => server.close());

test('a call takes up to a group from the front, whether or not it fits', async () => {
  const line = await openLine(server, { maxCapacity: 1 });
  const [first, , , fourth] = await line.parties(1, 1, 1, 1, 1);

  const group = await line.call();
  expect([group.groupNo, numbersOf(group.tickets)]).toEqual([1, [1, 2, 3]]);
  const called = await read(first);
  expect(called).toMatchObject({ status: 'called', groupNo: 1, position: null });
  expect(Date.parse(`${called.expiresAt}`) - Date.parse(`${called.calledAt}`)).toBe(5 * MINUTE_MS);
  expect((await read(fourth)).position).toBe(1);

  expect(await line.call()).toMatchObject({ groupNo: 2, tickets: [{ number: 4 }, { number: 5 }] });
  await expect(line.call()).rejects.toThrow('409 line_empty');
});

test('those who fit go in order, up to the first party that does not', async () => {
  const line = await openLine(server, { maxCapacity: 10, maxPartySize: 6, groupSize: 1 });
  await line.count(4);
  await line.parties(2, 3, 2, 1);
  const callFitting = () => line.api.callGroup(line.venue, { thoseWhoFit: true });

  expect(numbersOf((await ok(callFitting())).tickets)).toEqual([1, 2]);
  expect((await line.now()).calledPeople).toBe(5);
  expect((await refusalOf(callFitting()))?.code).toBe('no_room');
});

test('two doors calling together share no ticket, and a retried call calls one group', async () => {
  const line = await openLine(server);
  const staff = await newMember(server, line.owner, line.venue);
  await line.fill(30);

  const ids = Array.from({ length: 6 }, () => randomUUID());
  const groups = await Promise.all(
    [...ids, ...ids].map((id, index) =>
      ok((index % 2 ? staff : line).api.callGroup(line.venue, { id })),
    ),
  );
  expect(groups.slice(6)).toEqual(groups.slice(0, 6));
  expect(new Set(groups.flatMap(({ tickets }) => numbersOf(tickets))).size).toBe(18);
  expect((await line.now()).waiting).toBe(12);
});

test('the deadline is fixed at the call, and holds across a restart', async () => {
  const line = await openLine(server);
  const [prompt, late] = await line.parties(1, 1);
  await line.call();
  await line.set({ arrivalWindowMin: 60 });
  await server.advance(4 * MINUTE_MS);
  await server.restart();
  // The client's kept-alive connections went with the old server.
  await expect.poll(() => refusalOf(line.api.health())).toBeNull();
  expect((await line.scan(prompt)).result).toBe('admit');

  await server.advance(MINUTE_MS);
  expect(await read(late)).toMatchObject({ status: 'expired', expiryCause: 'window' });
  expect(await line.scan(late)).toMatchObject({ result: 'invalid', reason: 'expired' });
  expect(await line.now()).toMatchObject({ present: 1, calledPeople: 0 });
});

describe('no-shows', () => {
  test('an undo restores the place of a waiting ticket and the deadline of a called one', async () => {
    const line = await openLine(server, { groupSize: 1 });
    const [called, , middle, last] = await line.parties(1, 1, 1, 1);
    await line.call();
    const { expiresAt } = await read(called);

    await line.noShow(called, middle);
    expect((await read(last)).position).toBe(2);
    expect(await line.scan(called)).toMatchObject({ result: 'invalid', reason: 'noshow' });

    await server.advance(MINUTE_MS);
    await ok(line.undo(called, middle));
    expect(await read(called)).toMatchObject({ status: 'called', groupNo: 1, expiresAt });
    expect([(await read(middle)).position, (await read(last)).position]).toEqual([2, 3]);
  });

  test('marking the rest of a group leaves those who came in', async () => {
    const line = await openLine(server);
    const group = await line.parties(1, 1, 1);
    await line.call();
    await line.scan(group[1]);
    expect(numbersOf((await line.noShow(...group)).tickets)).toEqual([1, 3]);
    expect((await read(group[1])).status).toBe('admitted');
  });

  test('a no-show and an expired ticket can be called again, with a new deadline', async () => {
    const line = await openLine(server);
    const [absent, late] = await line.parties(1, 1);
    await line.call();
    await line.noShow(absent);
    await server.advance(5 * MINUTE_MS);

    expect((await ok(line.callAgain(absent, late))).groupNo).toBe(2);
    await server.advance(4 * MINUTE_MS);
    for (const guest of [absent, late]) expect((await line.scan(guest)).result).toBe('admit');
    expect((await refusalOf(line.callAgain(late)))?.status).toBe(409);
  });

  test.each<[string, (line: LineScene, guest: Guest) => Promise<unknown>]>([
    ['guest_rejoined', ({ venue }, { api }) => ok(api.joinLine({ joinCode: venue.joinCode }))],
    ['number_reissued', (line) => ok(line.api.reset(line.venue)).then(() => line.join())],
    ['line_ended', (line) => ok(line.api.endLine(line.venue))],
  ])('undo and call again are refused after %s', async (code, happen) => {
    const line = await openLine(server);
    const guest = await line.join();
    await line.noShow(guest);
    await happen(line, guest);

    for (const bringBack of [line.undo, line.callAgain]) {
      expect(await refusalOf(bringBack(guest))).toMatchObject({ status: 409, code });
    }
    expect((await read(guest)).status).toBe('noshow');
  });

  test.each(['undo', 'callAgain'] as const)(
    '%s leaves out only a guest who rejoined',
    async (way) => {
      const line = await openLine(server);
      const group = await line.parties(1, 1, 1);
      await line.call();
      await line.noShow(...group);
      await ok(group[1].api.joinLine({ joinCode: line.venue.joinCode }));

      const { leftOut } = await ok(line[way](...group));
      expect(leftOut).toMatchObject([{ ticketId: group[1].ticket.id, code: 'guest_rejoined' }]);
      expect(await line.numbers('called')).toEqual([1, 3]);
    },
  );
});
