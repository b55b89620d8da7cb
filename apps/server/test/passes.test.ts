import { displaySchema, STREAM_CLOSE_BASE } from '@vqc/models';
import { DAY_MS, HOUR_MS } from '@vqc/models/limits';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from './harness';
import { apiAt, codeOf, count, newGuest, newMember, newPass, newVenue, ok } from './people';
import { outcomeOf, rawStream } from './real-server';
import { pathOf, proVenue } from './staff-scene';

const server = await startTestServer({ frozenAt: Date.UTC(2027, 0, 9, 20) });
const anyone = apiAt(server.url);
const REFUSED = STREAM_CLOSE_BASE + 403;
afterAll(server.close);

const inHours = (hours) => new Date(server.now() + hours * HOUR_MS).toISOString();

async function listening(venue, { token }) {
  const stream = await rawStream(server.url, venue, token);
  expect(await outcomeOf(stream)).toBe('open');
  return stream;
}

test('a code works on one device, which may ask again until it has used the pass', async () => {
  const { owner, venue } = await newVenue(server);
  const made = { kind: 'door', name: ' Side\u200b  door ', id: crypto.randomUUID() };
  const { code, link } = await ok(owner.api.createPass(venue, made));
  await ok(owner.api.createPass(venue, made));
  const accept = (deviceId, more) => anyone.acceptPass({ code, deviceId, ...more });
  expect(await codeOf(accept('screen', { kind: 'display' }))).toBe('wrong_pass_kind');
  const race = await Promise.all(['a', 'b'].map((deviceId) => codeOf(accept(deviceId))));
  expect(race.toSorted()).toEqual(['not_found', 'ok']);

  const deviceId = ['a', 'b'][race.indexOf('ok')];
  const { token, venueId } = await ok(accept(deviceId, { code: link.toLowerCase() }));
  const { doors } = await ok(apiAt(server.url, token).getVenue({ id: venueId }));
  expect(doors).toMatchObject([{ deviceId, name: 'Side door' }]);
  expect(await codeOf(accept(deviceId))).toBe('not_found');
  expect((await ok(owner.api.listPasses(venue))).passes).toMatchObject([
    { name: 'Side door', code: null, link: null, expiresAt: inHours(12), lastSeenAt: inHours(0) },
  ]);
});

test('a door pass that has run out hears no more, while a sensor lasts through a closed season', async () => {
  const { owner, venue } = await proVenue(server);
  const door = await newPass(server, owner, venue, { hours: 2 });
  const sensor = await newPass(server, owner, venue, { kind: 'sensor', name: 'Gate', hours: 2 });
  const unused = await ok(owner.api.createPass(venue, { kind: 'door', name: 'Late', hours: 2 }));
  const stream = await listening(venue, door);
  await server.advance(2 * HOUR_MS - 1);
  await ok(door.api.getVenue(venue));

  await server.advance(1);
  await ok(count(sensor.api, venue, 7));
  expect(await stream.closed).toBe(REFUSED);
  expect(stream.events.filter(({ present }) => present === 7)).toEqual([]);
  expect((await door.api.getVenue(venue))[0].message).toBe('This pass has ended');
  expect(await codeOf(anyone.acceptPass({ ...unused, deviceId: 'a' }))).toBe('not_found');
  expect((await ok(owner.api.listPasses(venue))).passes).toMatchObject([{ name: 'Gate' }]);

  await server.advance(200 * DAY_MS);
  expect(await codeOf(count(sensor.api, venue, 1))).toBe('ok');
});

test.each(['door', 'display'])('removing a %s pass reaches its screen at once', async (kind) => {
  const { owner, venue } = await newVenue(server);
  const pass = await newPass(server, owner, venue, { kind });
  const stream = await listening(venue, pass);
  expect(await codeOf(owner.api.removePass({ ...venue, passId: owner.userId }))).toBe('not_found');
  await ok(owner.api.removePass({ ...venue, passId: pass.id }));
  expect(await stream.closed).toBe(REFUSED);
  expect(stream.events.at(-1)).toMatchObject({ type: 'access', status: 'revoked' });
  expect((await pass.api.getVenue(venue))[0].message).toBe('Access removed');
});

test('live door and sensor passes count as members for the plan, and displays do not', async () => {
  const { owner, venue } = await newVenue(server);
  const make = (kind) => codeOf(owner.api.createPass(venue, { kind, name: 'More' }));
  await newPass(server, owner, venue, { hours: 1 });
  expect([await make('door'), await make('sensor'), await make('display')]).toEqual([
    'plan_limit',
    'plan_limit',
    'ok',
  ]);
  expect(await codeOf(owner.api.createInvite(venue, { role: 'staff' }))).toBe('plan_limit');
  expect((await ok(owner.api.getPlan(venue))).members).toBe(2);

  await server.advance(HOUR_MS);
  await ok((await newPass(server, owner, venue)).api.signOut());
  expect([await make('sensor'), await make('door')]).toEqual(['ok', 'plan_limit']);
});

test('a pass is no person: it is not listed as one, and cannot be promoted or keep a venue alive', async () => {
  const { owner, venue } = await newVenue(server);
  const door = await newPass(server, owner, venue);
  expect((await ok(owner.api.listMembers(venue))).members).toHaveLength(1);
  const promotion = owner.api.changeRole({ ...venue, memberId: door.id }, { role: 'admin' });
  expect(await codeOf(promotion)).toBe('not_found');
  await ok(owner.api.deleteAccount());
  expect(await codeOf(anyone.getLine(venue))).toBe('not_found');
});

test("a removed administrator's unused codes die, and the passes at work go on", async () => {
  const { owner, venue } = await proVenue(server);
  const manager = await newMember(server, owner, venue, 'admin');
  const working = await newPass(server, manager, venue);
  const { code } = await ok(manager.api.createPass(venue, { kind: 'door', name: 'Spare' }));
  await ok(owner.api.removeMember(await pathOf(owner, venue, manager)));
  expect(await codeOf(anyone.acceptPass({ code, deviceId: 'a' }))).toBe('not_found');
  expect(await codeOf(count(working.api, venue, 1))).toBe('ok');
});

test('a report names a pass long after its membership and token have been cleaned up', async () => {
  const { owner, venue } = await proVenue(server);
  const door = await newPass(server, owner, venue, { name: 'Agency Kim' });
  await ok(door.api.recount(venue, { present: 4, deviceId: door.deviceId }));
  await server.advance(HOUR_MS);
  const { session } = await ok(door.api.reset(venue));
  await server.advance(10 * DAY_MS);

  const { db } = server.running.context;
  expect(await db.selectFrom('members').select('id').where('id', '=', door.id).execute()).toEqual(
    [],
  );
  expect(
    await db.selectFrom('tokens').select('hash').where('ownerId', '=', door.id).execute(),
  ).toEqual([]);
  const report = await ok(owner.api.getSessionReport({ ...venue, sessionId: session.id }));
  expect(JSON.stringify(report.corrections)).toContain('Agency Kim');
});

test('a display hears the count, whether one more fits, and the join code while it is of use', async () => {
  const { owner, venue } = await newVenue(server, { maxCapacity: 3, queueOpen: true });
  const display = await newPass(server, owner, venue, { kind: 'display' });
  const { events } = await listening(venue, display);
  const expectShown = (shown) => expect.poll(() => events.at(-1)).toMatchObject(shown);
  await expectShown({ present: 0, maxCapacity: 3, hasRoom: true, joinUrl: null });
  await ok(count(owner.api, venue, 3));
  await expectShown({ present: 3, hasRoom: false, joinUrl: venue.joinUrl });

  await newGuest(server, venue);
  await ok(owner.api.callGroup(venue));
  await ok(count(owner.api, venue, -1));
  await expectShown({ present: 2, hasRoom: false, joinCode: null });
  expect(new Set(events.map(({ type }) => type))).toEqual(new Set(['count']));
  const read = await ok(display.api.getVenue(venue));
  expect(Object.keys(read).sort()).toEqual(Object.keys(displaySchema.fields).sort());
});
