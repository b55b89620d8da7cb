import { randomUUID } from 'node:crypto';
import { globalAgent } from 'node:http';
import { afterAll, describe, expect, test } from 'vitest';
import { openCounter, press, undo } from './counter-scene';
import { startTestServer } from './harness';
import { count, ok } from './people';

const MINUTE = 60_000;
const server = await startTestServer();
afterAll(server.close);

const openVenue = () => openCounter(server);

describe('a press', () => {
  test('counts once, however often and however close together it is sent', async () => {
    const { api, venue, send, tally } = await openVenue();
    const one = press(3);
    const replies = await Promise.all([1, 2, 3, 4].map(() => send('main', one, one)));
    await ok(count(api, venue, 2));
    expect(await ok(count(api, venue, 3, one.id))).toMatchObject({ present: 3 });
    for (const result of replies.flatMap(({ results }) => results)) {
      expect(result).toEqual({ id: one.id, ok: true, delta: 3, present: 3 });
    }
    expect(await tally()).toEqual([5, 5, 0]);
  });

  test('from many doors at once overwrites none', async () => {
    const { api, venue, tally } = await openVenue();
    const replies = await Promise.all(Array.from({ length: 60 }, () => ok(count(api, venue, 1))));
    expect(new Set(replies.map(({ present }) => present)).size).toBe(60);
    expect(await tally()).toEqual([60, 60, 0]);
  });

  test('of −5 at 3 records −3, and a minus at 0 stays refused and is kept', async () => {
    const { api, venue, send, tally, report } = await openVenue();
    const { results } = await send('main', press(3), press(-5));
    expect(results[1]).toMatchObject({ ok: true, delta: -3, present: 0 });

    const id = randomUUID();
    const refusal = [{ status: 409, code: 'already_at_zero', message: 'Already at 0' }, null];
    expect(await count(api, venue, -1, id)).toMatchObject(refusal);
    await send('main', press(1));
    expect(await count(api, venue, -1, id)).toMatchObject(refusal);
    expect(await tally()).toEqual([1, 4, 3]);
    expect((await report()).refusedExits).toBe(3);
  });

  test('that is refused or invalid blocks none behind it, and still advances its mark', async () => {
    const { api, venue, send } = await openVenue();
    const run = randomUUID();
    const deltas = [-1, 21, 2, 99];
    const reply = await send(
      'main',
      ...deltas.map((delta, at) => press(delta, { run, seq: at + 1 })),
    );
    expect(reply.results.map((result) => result.ok)).toEqual([false, false, true, false]);
    expect(reply).toMatchObject({ present: 2, marks: { [run]: 4 } });

    const next = await send('main', press(99, { run, seq: 5 }));
    expect(next.version).toBeGreaterThan(reply.version);
    expect((await ok(api.getVenue(venue, { deviceId: 'main' }))).marks).toEqual({ [run]: 5 });
    expect((await ok(api.getVenue(venue, { deviceId: 'side' }))).marks).toEqual({});
  });

  test('made before a reset amends that session and leaves the live count alone', async () => {
    const { api, venue, send, tally, sessions } = await openVenue();
    await send('main', press(10, { ageMs: 5 * MINUTE }));
    await ok(api.reset(venue));
    await send('main', press(1));
    await send('basement', press(4, { ageMs: 2 * MINUTE }), press(-1, { ageMs: MINUTE }));
    expect(await tally()).toEqual([1, 1, 0]);
    expect(await sessions()).toMatchObject([{ entries: 14, exits: 1, peak: 14, amended: true }]);
  });

  test('that is undone after a reset takes an early peak with it, among later presses', async () => {
    const { api, venue, send, sessions } = await openVenue();
    const slip = press(20, { ageMs: 9 * MINUTE });
    await send('main', press(5, { ageMs: 10 * MINUTE }), slip, press(-3, { ageMs: 8 * MINUTE }));
    await ok(api.reset(venue));
    await server.advance(10 * MINUTE);
    await send('basement', press(-2, { ageMs: 12 * MINUTE }));
    expect(await sessions()).toMatchObject([{ peak: 25, presentAtEnd: 20 }]);
    await send('main', press(4, { ageMs: 11 * MINUTE }), undo(slip));
    expect(await sessions()).toMatchObject([{ peak: 5, presentAtEnd: 4 }]);
  });

  test('survives a restart, and is still counted once', async () => {
    const { send, tally } = await openVenue();
    const last = press(7);
    await send('main', last);
    await server.restart();
    // Connections kept alive to the old server are dead.
    globalAgent.destroy();
    await send('main', last);
    expect(await tally()).toEqual([7, 7, 0]);
  });
});

describe('refused exits', () => {
  async function refuseThenDeliver(ageMs) {
    const open = await openVenue();
    await open.send('main', press(-1), press(-1), press(-1));
    return { ...open, reply: await open.send('basement', press(2, { ageMs })) };
  }

  test('are offered as far as earlier entries cover them, and applied once', async () => {
    const { api, venue, reply, tally, read } = await refuseThenDeliver(MINUTE);
    expect(reply.offeredExits).toBe(2);
    const apply = () => api.settleExits(venue, { id: randomUUID(), apply: true, deviceId: 'main' });
    await Promise.all([apply(), apply()]);
    expect(await tally()).toEqual([0, 2, 2]);
    expect((await read()).offeredExits).toBe(0);
  });

  test('can be declined', async () => {
    const { api, venue } = await refuseThenDeliver(MINUTE);
    const declined = await ok(api.settleExits(venue, { apply: false }));
    expect(declined).toMatchObject({ present: 2, offeredExits: 0 });
  });

  test('are not offered for entries that came after them', async () => {
    const { send } = await openVenue();
    await send('main', press(-1, { ageMs: MINUTE }));
    expect((await send('main', press(2))).offeredExits).toBe(0);
  });
});

describe('an undo', () => {
  test('reverses what was applied, once, and invents no entry or exit', async () => {
    const { send, tally } = await openVenue();
    const minus = press(-5);
    await send('main', press(3), minus, undo(minus), undo(minus));
    expect(await tally()).toEqual([3, 3, 0]);
  });

  test('never goes below 0, and does nothing for a refused press', async () => {
    const { send, tally } = await openVenue();
    const [plus, refused] = [press(3), press(-1)];
    await send('main', refused, undo(refused), plus);
    await send('side', press(-2));
    await send('main', undo(plus));
    expect(await tally()).toEqual([0, 0, 0]);
  });

  test("cannot take back another device's press", async () => {
    const { send, tally } = await openVenue();
    const plus = press(3);
    await send('main', plus);
    expect((await send('side', undo(plus))).results[0].ok).toBe(false);
    expect(await tally()).toEqual([3, 3, 0]);
  });

  test("of a press from before a reset or recount changes only that session's totals", async () => {
    const { api, venue, send, tally, sessions } = await openVenue();
    const [first, second] = [press(3, { ageMs: MINUTE }), press(2)];
    await send('main', press(1, { ageMs: MINUTE }), first);
    await ok(api.reset(venue));
    await send('main', second, undo(first));
    expect(await sessions()).toMatchObject([{ entries: 1, amended: true }]);

    await server.advance(1000);
    await ok(api.recount(venue, { present: 9, deviceId: 'main' }));
    await send('main', undo(second));
    expect(await tally()).toEqual([9, 0, 0]);
  });
});

describe('a recount', () => {
  test('acts once, and earlier presses add to the totals but not to its number', async () => {
    const { api, venue, send, tally } = await openVenue();
    const recount = { id: randomUUID(), present: 40, deviceId: 'main' };
    await ok(api.recount(venue, recount));
    await send('basement', press(5, { ageMs: MINUTE }), press(-2, { ageMs: MINUTE }), press(1));
    await ok(api.recount(venue, recount));
    expect(await tally()).toEqual([41, 6, 2]);
  });

  test('and an undo are logged with who made them', async () => {
    const { api, owner, venue, send, report } = await openVenue();
    const plus = press(3);
    await send('main', plus, undo(plus));
    await ok(api.recount(venue, { present: 12, deviceId: 'main' }));
    expect((await report()).corrections).toMatchObject([
      { kind: 'recount', delta: 12, presentAfter: 12, email: owner.email },
      { kind: 'undo', delta: -3, presentAfter: 0, email: owner.email },
    ]);
  });
});

test('two doors that reset together make one record', async () => {
  const { api, venue, send, sessions } = await openVenue();
  await send('main', press(15), press(-5));
  const reset = () => api.reset(venue, { id: randomUUID(), sessionId: venue.sessionId });
  const errors = (await Promise.all([reset(), reset()])).map(([error]) => error?.code);
  expect(errors.sort()).toEqual(['session_ended', undefined]);
  expect(await sessions()).toMatchObject([{ entries: 15, exits: 5, peak: 15, amended: false }]);
});
