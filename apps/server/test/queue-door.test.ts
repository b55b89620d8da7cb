import { HOUR_MS, MINUTE_MS } from '@vqc/models/limits';
import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from './harness';
import { type Guest, ok } from './people';
import { leave, openLine, read } from './queue-scene';

const server = await startTestServer({ frozenAt: Date.now() });
afterAll(() => server.close());

const minutesLeft = async (guest: Guest) => {
  const { expiresAt } = await read(guest);
  return expiresAt && (Date.parse(expiresAt) - server.now()) / MINUTE_MS;
};

describe('while a venue calls ahead', () => {
  async function calledToFullVenue<const Sizes extends number[]>(...sizes: Sizes) {
    const line = await openLine(server, { maxCapacity: 10, maxPartySize: 4, groupSize: 10 });
    await line.count(10);
    const guests = await line.parties(...sizes);
    await line.call();
    await line.set({ callAhead: true });
    return { line, guests };
  }

  test('a party that does not fit keeps its turn, and its window starts again when it does', async () => {
    const { line, guests } = await calledToFullVenue(2);
    const [party] = guests;
    await line.count(-1);
    expect(await line.scan(party)).toMatchObject({
      result: 'not-called',
      reason: 'full',
      present: 9,
    });
    await server.advance(HOUR_MS);
    expect(await read(party)).toMatchObject({ status: 'called', expiresAt: null });

    await line.count(-1);
    expect(await minutesLeft(party)).toBe(5);
    expect(await line.scan(party)).toMatchObject({ result: 'admit', present: 10 });
  });

  test('room goes to those by the door in the order in which they came', async () => {
    const { line, guests } = await calledToFullVenue(1, 1);
    const [second, first] = guests;
    await line.scan(first);
    await server.advance(1000);
    await line.scan(second);
    await line.scan(first);

    await line.count(-1);
    expect([await minutesLeft(first), await minutesLeft(second)]).toEqual([5, null]);
    await server.advance(5 * MINUTE_MS);
    expect((await read(first)).status).toBe('expired');
    expect(await minutesLeft(second)).toBe(5);
  });

  test('a party whose room was taken again does not expire', async () => {
    const { line, guests } = await calledToFullVenue(1);
    await line.scan(guests[0]);
    await line.count(-1);
    await line.count(1);
    await server.advance(5 * MINUTE_MS);
    expect(await read(guests[0])).toMatchObject({ status: 'called', expiresAt: null });
    await line.set({ maxCapacity: 11 });
    expect(await minutesLeft(guests[0])).toBe(5);
  });

  test('doors that scan together never pass the capacity, unless one confirms', async () => {
    const { line, guests } = await calledToFullVenue(1, 1, 1, 1, 1, 1);
    await line.count(-2);
    const scans = await Promise.all(guests.map((guest) => line.scan(guest, { early: true })));
    expect(scans.filter(({ reason }) => reason === 'full')).toHaveLength(4);
    const outside = guests[scans.findIndex(({ canAdmitAnyway }) => canAdmitAnyway)] as Guest;
    expect(await line.scan(outside, { anyway: true })).toMatchObject({ present: 11 });
  });

  test('the guard goes with the setting', async () => {
    const { line, guests } = await calledToFullVenue(1);
    await line.scan(guests[0]);
    await line.set({ callAhead: false });
    expect(await line.scan(guests[0])).toMatchObject({ result: 'admit', present: 11 });
  });
});

test.each([
  [[{ callAhead: true }], true, true],
  [[{ callAhead: true }, { autoCall: true }], true, true],
  [[{ callAhead: true }, { callAhead: false }], true, false],
  [[{ callAhead: true }, { autoCall: false }], false, false],
  [[{ callAhead: true }, { autoCall: false }, { autoCall: true }], true, false],
  [[{ callAhead: false }], false, false],
])('after %j, autoCall is %s and callAhead is %s', async (changes, autoCall, callAhead) => {
  const line = await openLine(server);
  for (const change of changes) await line.set(change);
  expect(await line.now()).toMatchObject({ autoCall, callAhead });
});

test('staff are told of a party that is larger than the venue', async () => {
  const line = await openLine(server, { maxCapacity: 4, maxPartySize: 6 });
  const [, large] = await line.parties(4, 5);
  const neverFits = async () => (await ok(line.api.getQueue(line.venue))).neverFits;
  expect(await neverFits()).toMatchObject({ number: 2, partySize: 5 });
  await leave(large);
  expect(await neverFits()).toBeNull();
});

describe('Admit anyway', () => {
  test('lets in an expired ticket and a no-show, once each', async () => {
    const line = await openLine(server, { maxPartySize: 3, groupSize: 1 });
    const [expired, noshow] = await line.parties(3, 1);
    await line.call();
    await line.noShow(noshow);
    await server.advance(5 * MINUTE_MS);

    for (const [reason, guest] of Object.entries({ expired, noshow })) {
      const red = await line.scan(guest);
      expect(red).toMatchObject({ result: 'invalid', reason, canAdmitAnyway: true });
      expect((await line.scan(guest, { anyway: true })).result).toBe('admit');
      expect((await line.scan(guest, { anyway: true })).reason).toBe('used');
    }
    expect(await read(expired)).toMatchObject({
      status: 'admitted',
      expiryCause: null,
      groupNo: 2,
    });
    expect(await line.now()).toMatchObject({ present: 4, calledPeople: 0 });
  });

  test('lets in nobody who waits, has left, has rejoined or whose line was ended', async () => {
    const line = await openLine(server);
    const [waiting, left, rejoined] = await line.parties(1, 1, 1);
    await leave(left);
    await line.noShow(rejoined);
    await ok(rejoined.api.joinLine({ joinCode: line.venue.joinCode }));

    const scans = [];
    for (const guest of [waiting, left, rejoined]) {
      scans.push(await line.scan(guest, { anyway: true }));
    }
    await ok(line.api.endLine(line.venue));
    scans.push(await line.scan(waiting, { anyway: true }));
    expect(scans.map(({ reason }) => reason)).toEqual([undefined, 'left', 'noshow', 'expired']);
    expect(scans.filter((scan) => scan.canAdmitAnyway || scan.present)).toEqual([]);
  });
});
