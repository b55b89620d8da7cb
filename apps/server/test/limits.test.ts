import { BOUNDS, MAX_BATCH_PRESSES } from '@vqc/models';
import { describe, expect, test } from 'vitest';
import { send } from './every-call';
import { apiAt, newGuest, newVenue, OPEN_LINE, ok } from './people';
import { outcomeOf, rawStream, realServer } from './real-server';

test('a body, a batch or a page over its limit is refused, and the largest batch fits', async () => {
  const { owner, venue } = await newVenue(await realServer());
  const batch = (length) => {
    const run = crypto.randomUUID();
    const presses = Array.from({ length }, (_, index) => {
      return { id: crypto.randomUUID(), run, seq: index + 1, kind: 'in', delta: 20, ageMs: 1000 };
    });
    return owner.api.pressBatch(venue, { deviceId: 'door', presses });
  };
  expect((await ok(batch(MAX_BATCH_PRESSES))).results).toHaveLength(MAX_BATCH_PRESSES);
  expect((await batch(MAX_BATCH_PRESSES + 1))[0]).toMatchObject({ status: 400, field: 'presses' });

  const [tooLarge] = await owner.api.changeVenue(venue, { name: 'x'.repeat(300_000) });
  expect(tooLarge).toMatchObject({ status: 413, code: 'too_large' });
  const [tooLong] = await owner.api.listTickets(venue, { limit: BOUNDS.pageSize.max + 1 });
  expect(tooLong).toMatchObject({ status: 400, field: 'limit' });
});

test('a socket is closed for a large message, a flood, or not signing in', async () => {
  const server = await realServer();
  const { owner, venue } = await newVenue(server);
  const [silent, large, flooding] = await Promise.all(
    [undefined, owner.token, owner.token].map((token) => rawStream(server.url, venue, token)),
  );
  large.socket.send('x'.repeat(1025));
  for (let ping = 0; ping < 250; ping++) flooding.socket.send('{"type":"ping"}');
  expect(await Promise.all([large.closed, flooding.closed, silent.closed])).toEqual([
    1009, 4429, 4408,
  ]);
  expect(silent.events).toEqual([]);
});

test('a guest may hold 10 sockets and a member 200, and closing one makes room', async () => {
  const server = await realServer();
  const { owner, venue } = await newVenue(server, OPEN_LINE);
  const guest = await newGuest(server, venue);
  for (const [{ token }, most] of [
    [guest, 10],
    [owner, 200],
  ]) {
    const open = () => rawStream(server.url, venue, token);
    const streams = await Promise.all(Array.from({ length: most }, open));
    expect(await Promise.all(streams.map(outcomeOf))).toEqual(Array(most).fill('open'));
    expect(await outcomeOf(await open())).toBe(4429);
    streams[0].socket.close();
    await expect.poll(async () => outcomeOf(await open())).toBe('open');
  }
});

describe('with rate limits on', () => {
  test('a guest who polls too fast is told when to come back, and others are not held up', async () => {
    const server = await realServer({ RATE_LIMITS: 'on' });
    const { venue } = await newVenue(server, OPEN_LINE);
    const [eager, patient] = [await newGuest(server, venue), await newGuest(server, venue)];
    for (let poll = 1; poll < 300; poll++) await ok(eager.api.getVenueAsGuest(venue));

    const reply = await send(server.url, 'getVenue', eager.token, { params: venue, input: {} });
    expect(reply).toMatchObject({ status: 429, code: 'too_fast' });
    await ok(patient.api.getVenueAsGuest(venue));
    await server.advance(61_000);
    await ok(eager.api.getVenueAsGuest(venue));
  });

  test('refused calls count towards the limit too', async () => {
    const server = await realServer({ RATE_LIMITS: 'on' });
    const { venue } = await newVenue(server, OPEN_LINE);
    const { api } = await newGuest(server, venue);
    for (let call = 1; call < 300; call++) {
      const [error] = await (call % 2 ? api.listTickets(venue) : api.joinLine({ joinCode: '' }));
      expect(error.status).toBe(call % 2 ? 404 : 400);
    }
    expect((await api.listTickets(venue))[0]).toMatchObject({ status: 429 });
  });

  test('a forwarded address is believed only from a trusted proxy', async () => {
    async function statusForAnotherAddress(settings) {
      const { url } = await realServer({ RATE_LIMITS: 'on', ...settings });
      for (let n = 0; n < 100; n++) await ok(apiAt(url).requestCode({ email: `${n}@example.com` }));
      const headers = { 'content-type': 'application/json', 'x-forwarded-for': '127.0.0.9' };
      const body = JSON.stringify({ email: 'next@example.com' });
      return (await fetch(`${url}/auth/request-code`, { method: 'POST', headers, body })).status;
    }
    expect(await statusForAnotherAddress({})).toBe(429);
    expect(await statusForAnotherAddress({ TRUST_PROXY: '127.0.0.1' })).toBe(200);
  });
});
