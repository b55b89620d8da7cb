import { MAX_LINE_LENGTH } from '@vqc/models/limits';
import { afterAll, expect, test } from 'vitest';
import { issueTicket } from '../src/queue/joining';
import { startTestServer } from './harness';
import { ok } from './people';
import { leave, openLine, refusalOf } from './queue-scene';

const server = await startTestServer({ env: { RATE_LIMITS: 'on' } });
afterAll(() => server.close());

test('10,000 guests behind one address all get in line', { timeout: 240_000 }, async () => {
  const line = await openLine(server);
  const { app } = server.running;
  const payload = { joinCode: line.venue.joinCode };
  async function joinInTurn(guests: number) {
    for (let joined = 0; joined < guests; joined++) {
      const { token } = (
        await app.inject({ method: 'POST', url: '/auth/anonymous', payload: {} })
      ).json();
      const headers = { authorization: `Bearer ${token}` };
      await app.inject({ method: 'POST', url: '/queue/join', payload, headers });
    }
  }
  await Promise.all(Array.from({ length: 100 }, () => joinInTurn(100)));
  expect((await line.now()).waiting).toBe(10_000);
});

test('a line holds 50,000, and the next guest is told that it is full', async () => {
  const line = await openLine(server);
  await server.running.context.writer.run(line.venue.id, (draft) => {
    while (draft.state.line.waiting < MAX_LINE_LENGTH - 1) issueTicket(draft, null, {});
  });
  const last = await line.join();
  expect(last.ticket.position).toBe(50_000);
  await expect(line.join()).rejects.toThrow('409 line_full: The line is full');
  expect((await refusalOf(line.api.issueTicket(line.venue)))?.code).toBe('line_full');

  await leave(last);
  expect((await line.join()).ticket.position).toBe(50_000);
});

test('guessing the last four is throttled, and the camera still works', async () => {
  const line = await openLine(server);
  const guest = await line.join();
  const guess = () => line.api.scanManually(line.venue, { number: 2, lastFour: 'AAAA' });
  for (let tries = 0; tries < 30; tries++) await ok(guess());
  expect((await refusalOf(guess()))?.status).toBe(429);
  expect((await line.scan(guest)).result).toBe('not-called');
});
