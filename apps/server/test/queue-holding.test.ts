import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@vqc/models/limits';
import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from './harness';
import { newMember, ok } from './people';
import { later, numbersOf, openLine, read, refusalOf } from './queue-scene';
import { rawStream } from './real-server';

const server = await startTestServer({ frozenAt: Date.now() });
afterAll(() => server.close());

describe('a hold', () => {
  test("stops every call, and called guests' time with it", async () => {
    const line = await openLine(server, { groupSize: 1 });
    const staff = await newMember(server, line.owner, line.venue);
    const [called, absent, waiting] = await line.parties(1, 1, 1);
    await line.call();
    await line.noShow(absent);
    await server.advance(3 * MINUTE_MS);
    await ok(staff.api.changeQueue(line.venue, { held: true }));

    await line.set({ autoCall: true });
    for (const call of [
      line.api.callGroup(line.venue),
      line.callChosen(waiting),
      line.callAgain(absent),
    ]) {
      expect(await refusalOf(call)).toMatchObject({ status: 409, code: 'line_held' });
    }
    await server.advance(HOUR_MS);
    // A second door holds it too, which must not move the hold's start.
    await line.hold(true);
    expect(await read(called)).toMatchObject({ status: 'called', held: true });
    expect(await read(waiting)).toMatchObject({ status: 'waiting', held: true, turnAt: null });

    await line.hold(false);
    expect((await read(waiting)).status).toBe('called');
    expect(Date.parse(`${(await read(called)).expiresAt}`)).toBe(server.now() + 2 * MINUTE_MS);
    await server.advance(2 * MINUTE_MS);
    expect((await read(called)).status).toBe('expired');
  });

  test('that is forgotten keeps no ticket past its 24 hours', async () => {
    const line = await openLine(server);
    const guest = await line.join();
    await line.call();
    await line.hold(true);
    await server.advance(24 * HOUR_MS);
    expect(await read(guest)).toMatchObject({ status: 'expired', expiryCause: 'day' });
  });

  test('still lets guests join, and the door admit and undo', async () => {
    const line = await openLine(server);
    const [present, mistaken] = await line.parties(1, 1);
    await line.call();
    await line.hold(true);
    await line.noShow(mistaken);
    await server.advance(HOUR_MS);

    expect((await line.join()).ticket).toMatchObject({ position: 1, held: true });
    expect((await line.scan(present)).result).toBe('admit');
    await ok(line.undo(mistaken));
    await line.hold(false);
    expect(Date.parse(`${(await read(mistaken)).expiresAt}`)).toBe(server.now() + 5 * MINUTE_MS);
  });
});

test('a notice reaches tickets, Join and the board as it was typed, with or without a hold', async () => {
  const line = await openLine(server, { groupSize: 1 });
  const guests = await line.parties(1, 1);
  await line.call();
  const streams = await Promise.all(
    guests.map(({ token }) => rawStream(server.url, line.venue, token)),
  );
  const notice = '<b>Rain</b> & wind ☔';
  await ok(line.api.changeQueue(line.venue, { notice: `  ${notice}\n` }));

  for (const shown of [await line.figures(), await line.board(), await line.now()]) {
    expect(shown).toMatchObject({ notice, held: false });
  }
  await line.hold(true);
  for (const { events } of streams) {
    await expect.poll(() => events.at(-1)?.ticket).toMatchObject({ notice, held: true });
  }

  const tooLong = line.api.changeQueue(line.venue, { notice: '☔'.repeat(141) });
  expect(await refusalOf(tooLong)).toMatchObject({ status: 400, field: 'notice' });
  expect(await ok(line.api.changeQueue(line.venue, { notice: '' }))).toMatchObject({
    notice: null,
    held: true,
  });
});

describe('a guest who is running late', () => {
  test('waits in their old place, frees their room and is passed over for one window', async () => {
    const line = await openLine(server, { groupSize: 1, maxPartySize: 4 });
    const [late, second] = await line.parties(4, 1, 1, 1);
    await line.call();

    expect(await ok(later(late))).toMatchObject({ status: 'waiting', position: 1, groupNo: null });
    expect((await line.now()).calledPeople).toBe(0);
    expect((await read(second)).position).toBe(2);
    await server.advance(5 * MINUTE_MS - 1);
    expect(numbersOf((await line.call()).tickets)).toEqual([2]);
    await server.advance(1);
    expect(numbersOf((await line.call()).tickets)).toEqual([1]);
  });

  test('can say so once, only while called, and a retry is not a second time', async () => {
    const line = await openLine(server);
    const [guest] = await line.parties(1);
    expect(await refusalOf(later(guest))).toMatchObject({ status: 409, code: 'not_called' });
    await line.call();
    const id = randomUUID();
    await ok(later(guest, id));
    await expect(line.call()).rejects.toThrow('409 line_empty: Everyone waiting is running late');

    await ok(line.callChosen(guest));
    expect((await ok(later(guest, id))).status).toBe('called');
    expect(await refusalOf(later(guest))).toMatchObject({ status: 409, code: 'already_late' });
  });

  test('is called automatically once the window is over, with nothing else happening', async () => {
    const line = await openLine(server, { autoCall: true });
    const [guest] = await line.parties(1);
    expect((await ok(later(guest))).status).toBe('waiting');
    await server.advance(5 * MINUTE_MS);
    expect((await read(guest)).status).toBe('called');
  });
});

test('a chosen ticket is called out of turn, once, and leaves the estimate alone', async () => {
  const [line, other] = [await openLine(server), await openLine(server)];
  const [first, second, third] = await line.parties(1, 1, 1);
  expect(await ok(line.callChosen(third))).toMatchObject({ groupNo: 1, tickets: [{ number: 3 }] });
  await server.advance(MINUTE_MS);
  await ok(line.callChosen(second));
  expect(await read(first)).toMatchObject({ position: 1, estimatedWaitMin: 5 });

  expect((await refusalOf(line.callChosen(first, third)))?.code).toBe('wrong_status');
  expect((await refusalOf(other.callChosen(first)))?.status).toBe(404);
  expect(await line.numbers('waiting')).toEqual([1]);
});

test('a cap counts the waiting tickets, paper ones too, until it is lifted', async () => {
  const line = await openLine(server, { maxWaiting: 2, groupSize: 1 });
  const [, held] = await line.parties(1, 1);
  await expect(line.join()).rejects.toThrow('409 line_full');
  expect((await refusalOf(line.api.issueTicket(line.venue)))?.code).toBe('line_full');
  expect(await line.figures()).toMatchObject({ accepting: false, refusal: { code: 'line_full' } });
  expect((await ok(held.api.joinLine({ joinCode: line.venue.joinCode }))).number).toBe(2);

  await line.call();
  await line.join();
  expect((await line.set({ maxWaiting: null })).maxWaiting).toBeNull();
  expect((await line.join()).ticket.position).toBe(3);
});
