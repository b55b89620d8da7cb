import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@vqc/models';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from './harness';
import { apiAt, count, newGuest, newVenue, OPEN_LINE, ok } from './people';

test('spent codes, invites, tokens and action ids go, and a press replayed weeks later counts once', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { owner, venue } = await newVenue(server, OPEN_LINE);
  await newGuest(server, venue);
  await ok(apiAt(server.url).requestCode({ email: 'never-came@example.com' }));
  await ok(owner.api.createInvite(venue, { role: 'staff' }));
  await ok(owner.api.callGroup(venue, { id: randomUUID() }));
  const pressId = randomUUID();
  await ok(count(owner.api, venue, 4, pressId));
  const { db } = server.running.context;
  const rowCounts = () =>
    Promise.all(
      ['signInCodes', 'invites', 'actions', 'tokens'].map(
        async (table) => (await db.selectFrom(table).selectAll().execute()).length,
      ),
    );

  await server.advance(0);
  expect(await rowCounts()).toEqual([1, 1, 1, 2]);
  await server.advance(45 * DAY_MS);
  expect(await rowCounts()).toEqual([0, 0, 0, 1]);

  await ok(count(owner.api, venue, 4, pressId));
  expect((await ok(owner.api.getVenue(venue))).present).toBe(4);
});

test('a crowd too large for one commit is unlinked from its tickets, and its tokens go', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { owner, venue } = await newVenue(server, OPEN_LINE);
  for (let joined = 0; joined < 1100; joined += 50) {
    await Promise.all(Array.from({ length: 50 }, () => newGuest(server, venue)));
  }
  await ok(owner.api.endLine(venue));
  await server.advance(8 * DAY_MS);

  const { db } = server.running.context;
  const tickets = await db.selectFrom('tickets').select('customerId').execute();
  expect(tickets).toEqual(Array(1100).fill({ customerId: null }));
  expect(await db.selectFrom('tokens').select('kind').execute()).toEqual([{ kind: 'user' }]);
});
