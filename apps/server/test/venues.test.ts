import { DAY_MS, STREAM_CLOSE_BASE, venueSchema } from '@vqc/models';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from './harness';
import {
  apiAt,
  codeOf,
  count,
  newGuest,
  newMember,
  newPass,
  newPerson,
  newVenue,
  OPEN_LINE,
  ok,
} from './people';
import { outcomeOf, rawStream } from './real-server';
import { ANNEX, proVenue } from './staff-scene';

const server = await startTestServer();
afterAll(server.close);

test('a new venue is as its schema says, with a closed queue and its creator in charge', async () => {
  const { venue } = await newVenue(server, { name: `  ${'🎷'.repeat(60)} ` });
  expect(venueSchema.validateSync(venue, { strict: true })).toMatchObject({
    name: '🎷'.repeat(60),
    role: 'admin',
    plan: 'free',
    queueOpen: false,
    present: 0,
    joinUrl: `${server.url}/j/${venue.joinCode}`,
  });
});

test('a pasted name is stored on one line, with plain spaces', async () => {
  const { owner, venue } = await newVenue(server, { name: 'Café\u00a0Zürich\r\n\tBar' });
  expect(venue.name).toBe('Café Zürich Bar');
  const changed = await ok(owner.api.changeVenue(venue, { name: 'Blue  \n Room' }));
  expect(changed.name).toBe('Blue Room');
});

test('bad input names its field and changes nothing, and stray fields are not stored', async () => {
  const { owner, venue } = await newVenue(server);
  const bad = [
    ['name', '   '],
    ['name', '\u200b\u200d \u2060'],
    ['name', '\u3164\u2800\ufe0f'],
    ['name', 'x'.repeat(61)],
    ['name', 'a\0b'],
    ['maxCapacity', '3'],
    ['maxCapacity', 100_001],
    ['groupSize', 1.5],
    ['arrivalWindowMin', null],
    ['timeZone', 'Moon/Base'],
    ['queueOpen', 'yes'],
  ];
  for (const [field, value] of bad) {
    const [error] = await owner.api.changeVenue(venue, { maxPartySize: 4, [field]: value });
    expect(error).toMatchObject({ status: 400, field, message: expect.stringContaining(field) });
  }
  expect(await ok(owner.api.getVenue(venue))).toEqual(venue);

  const stray = await ok(
    owner.api.changeVenue(venue, { plan: 'pro', present: 9, joinCode: '222222' }),
  );
  expect(stray).toEqual({ ...venue, version: stray.version });
});

test('no name of any kind may be made of invisible characters', async () => {
  const { owner, venue } = await newVenue(server, { name: '👩‍👩‍👧 می‌خانه' });
  expect(venue.name).toBe('👩‍👩‍👧 می‌خانه');
  const name = '\u200b\u200c';
  for (const call of [
    owner.api.createPass(venue, { kind: 'door', name }),
    owner.api.changeDoor({ ...venue, deviceId: 'door' }, { name }),
    owner.api.changeSession(venue, { name }),
  ]) {
    expect((await call)[0]).toMatchObject({ status: 400, field: 'name' });
  }
});

test('a creation that is sent again makes one venue, and its id opens none to anyone else', async () => {
  const [owner, other] = [await newPerson(server), await newPerson(server)];
  const id = crypto.randomUUID();
  const [first, again] = await Promise.all(
    [id, id.toUpperCase()].map((spelt) => ok(owner.api.createVenue({ ...ANNEX, id: spelt }))),
  );
  expect(again).toEqual(first);
  expect((await ok(owner.api.listVenues())).venues).toHaveLength(1);
  expect((await ok(other.api.createVenue({ ...ANNEX, id }))).id).not.toBe(first.id);
});

test("renewing the board's key shuts the old board out, and leaves the join code", async () => {
  const { owner, venue } = await newVenue(server);
  const keyOf = ({ boardUrl }) => ({ key: boardUrl.split('/').at(-1) });
  const leaked = await rawStream(server.url, venue, keyOf(venue).key);
  await outcomeOf(leaked);
  const renewed = await ok(owner.api.changeBoardKey(venue));
  expect(renewed.joinCode).toBe(venue.joinCode);
  expect(await leaked.closed).toBe(STREAM_CLOSE_BASE + 401);
  const { getBoard } = apiAt(server.url);
  expect(await codeOf(getBoard(keyOf(venue)))).toBe('not_found');
  expect(await codeOf(getBoard(keyOf(renewed)))).toBe('ok');
});

test('deleting a venue tells its doors and guests, and leaves no row of it in any table', async () => {
  const { owner, venue } = await proVenue(server, OPEN_LINE);
  await ok(count(owner.api, venue, 5));
  await ok(owner.api.recount(venue, { id: crypto.randomUUID(), present: 4, deviceId: 'a' }));
  await server.advance(DAY_MS);
  await ok(count(owner.api, venue, 1));
  await ok(owner.api.reset(venue));
  await ok(owner.api.createInvite(venue, { role: 'staff' }));
  const guest = await newGuest(server, venue);
  const [staff, pass] = [
    await newMember(server, owner, venue),
    await newPass(server, owner, venue),
  ];
  const streams = await Promise.all(
    [guest, staff, pass].map(({ token }) => rawStream(server.url, venue, token)),
  );
  await Promise.all(streams.map(outcomeOf));

  await ok(owner.api.deleteVenue(venue));
  const [phone, ...doors] = streams;
  await expect.poll(() => phone.events.at(-1).ticket).toMatchObject({ expiryCause: 'line_ended' });
  for (const { closed } of doors) expect(await closed).toBe(STREAM_CLOSE_BASE + 403);
  expect(await ok(staff.api.listVenues())).toEqual({ venues: [] });
  expect(await codeOf(apiAt(server.url).getLine(venue))).toBe('not_found');

  const { db } = server.running.context;
  for (const { name } of await db.introspection.getTables()) {
    const rows = JSON.stringify(await db.selectFrom(name).selectAll().execute());
    for (const id of [venue.id, pass.id]) expect(rows.includes(id), name).toBe(false);
  }
});

test('pages of another site may call the API only if CORS_ORIGIN names it', async () => {
  const origin = 'http://localhost:8081';
  const open = await startTestServer({ env: { CORS_ORIGIN: origin } });
  onTestFinished(open.close);
  const headersOf = async ({ url }) =>
    (await fetch(`${url}/venues`, { headers: { origin } })).headers;
  expect((await headersOf(server)).has('access-control-allow-origin')).toBe(false);
  expect(Object.fromEntries(await headersOf(open))).toMatchObject({
    'access-control-allow-origin': origin,
    'access-control-expose-headers': 'x-server-time',
  });
});

test('a command that breaks fails alone, and leaves nothing behind', async () => {
  const { owner, venue } = await newVenue(server);
  const addTen = (draft) => draft.setCounter(draft.state.counter.present + 10, 0, 0).present;
  const { writer } = server.running.context;
  const outcomes = await Promise.allSettled([
    writer.run(venue.id, addTen),
    writer.run(venue.id, (draft) => {
      addTen(draft);
      throw new Error('Broken');
    }),
    writer.run(venue.id, addTen),
  ]);
  expect(outcomes.map(({ value, reason }) => value ?? reason.message)).toEqual([10, 'Broken', 20]);
  expect(await ok(count(owner.api, venue, 1))).toMatchObject({ present: 21 });
});
