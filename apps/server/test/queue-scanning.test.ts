import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@vqc/models/limits';
import { afterAll, expect, test, vi } from 'vitest';
import { startTestServer } from './harness';
import { ok } from './people';
import { leave, openLine, read, refusalOf } from './queue-scene';

const server = await startTestServer({ frozenAt: Date.now() });
afterAll(() => server.close());

test('a ticket admits once: a retry is green again, and a second showing says when and where', async () => {
  const line = await openLine(server);
  const guest = await line.join();
  await line.call();
  await ok(line.api.changeDoor({ id: line.venue.id, deviceId: 'main-door' }, { name: 'Main' }));

  const scan = { id: randomUUID(), deviceId: 'main-door' };
  const green = await line.scan(guest, scan);
  expect(green).toMatchObject({ result: 'admit', number: 1, present: 1 });
  expect(await line.scan(guest, scan)).toEqual(green);

  const { endedAt: usedAt } = await read(guest);
  expect(await line.scan(guest, { id: randomUUID() })).toMatchObject({
    result: 'invalid',
    reason: 'used',
    usedDoor: 'Main',
    usedDeviceId: 'main-door',
    usedAt,
  });
  expect(await line.now()).toMatchObject({ present: 1, sessionEntries: 1, calledPeople: 0 });
});

test('of ten doors that scan one ticket together, one wins', async () => {
  const line = await openLine(server);
  const guest = await line.join();
  await line.call();
  const scans = await Promise.all(
    Array.from({ length: 10 }, (_, door) => line.scan(guest, { deviceId: `door-${door}` })),
  );
  expect(scans.map((scan) => scan.reason ?? scan.result).sort()).toEqual([
    'admit',
    ...Array(9).fill('used'),
  ]);
  expect((await line.now()).present).toBe(1);
});

test('a waiting ticket is admitted only with the confirm step', async () => {
  const line = await openLine(server);
  const [, second, third] = await line.parties(1, 1, 1);
  expect(await line.scan(second)).toMatchObject({ result: 'not-called', position: 2, present: 0 });
  expect(await line.scan(second, { early: true })).toMatchObject({ result: 'admit', present: 1 });
  expect((await read(third)).position).toBe(2);
});

test('the deadline is checked at the scan, and the confirm step revives no ended ticket', async () => {
  const line = await openLine(server);
  const [late, gone] = await line.parties(1, 1);
  await line.call();
  await leave(gone);
  // The clock moves, and the server's own timer has not yet noticed.
  await server.running.upkeep.stop();
  vi.spyOn(server.running.upkeep, 'runNow').mockResolvedValueOnce();
  await server.advance(5 * MINUTE_MS);
  expect(await line.scan(late, { early: true })).toMatchObject({ reason: 'expired', present: 0 });
  expect(await line.scan(gone, { early: true })).toMatchObject({ reason: 'left', present: 0 });
});

test("another venue's ticket is as unknown as any other QR, and stays valid there", async () => {
  const [line, other] = [await openLine(server), await openLine(server)];
  const guest = await other.join();
  await other.call();

  const unknown = { result: 'invalid', reason: 'unknown' };
  for (const token of [guest.ticket.token, line.venue.joinUrl, 'WIFI:S:Café;;', '0'.repeat(32)]) {
    expect(await ok(line.api.scan({ token }))).toEqual(unknown);
    expect(await ok(line.api.scan({ token, venueId: line.venue.id }))).toEqual({
      ...unknown,
      present: 0,
    });
  }
  expect((await ok(other.api.scan({ token: guest.ticket.token }))).result).toBe('admit');
});

test('a party adds its size to the count, and can be corrected down only', async () => {
  const line = await openLine(server, { maxPartySize: 6 });
  const guest = await line.join(5);
  const ticket = { id: line.venue.id, ticketId: guest.ticket.id };
  await line.call();
  expect((await refusalOf(line.api.correctParty(ticket, { partySize: 3 })))?.status).toBe(409);
  expect(await line.scan(guest)).toMatchObject({ partySize: 5, present: 5 });

  const correction = { id: randomUUID(), partySize: 3 };
  await ok(line.api.correctParty(ticket, correction));
  expect(await ok(line.api.correctParty(ticket, correction))).toMatchObject({ partySize: 3 });
  expect(await line.now()).toMatchObject({ present: 3, sessionEntries: 3, sessionExits: 0 });
  expect((await refusalOf(line.api.correctParty(ticket, { partySize: 4 })))?.status).toBe(400);
});

test('a paper ticket is issued once at a closed queue, and admitted by number and last four', async () => {
  const line = await openLine(server, { queueOpen: false });
  const issue = { id: randomUUID() };
  const { token, number } = await ok(line.api.issueTicket(line.venue, issue));
  expect((await ok(line.api.issueTicket(line.venue, issue))).token).toBe(token);
  expect((await line.call()).tickets).toHaveLength(1);

  const byHand = (lastFour: string) => ok(line.api.scanManually(line.venue, { number, lastFour }));
  const miss = await byHand(token.endsWith('AAAA') ? 'BBBB' : 'AAAA');
  expect(miss).toEqual({ result: 'invalid', reason: 'unknown', present: 0 });
  const typed = [...token.slice(-4).toLowerCase().replaceAll('0', 'o')].join(' ');
  expect(await byHand(typed)).toMatchObject({ result: 'admit', present: 1 });
});
