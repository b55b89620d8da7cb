import { venueSchema } from '@vqc/models';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from './harness';
import { count, newVenue, ok } from './people';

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
