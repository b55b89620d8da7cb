import { expect, test } from 'vitest';
import { freePort } from '../../../scripts/lib/ports.js';
import { count, newGuest, newVenue, OPEN_LINE, ok } from './people';
import { outcomeOf, query, rawStream, realServer } from './real-server';

test('pages carry security headers, and a name with markup stays text in them', async () => {
  const server = await realServer();
  const name = '</script><img src=x onerror=alert(1)><!--';
  const { venue } = await newVenue(server, { name });
  for (const address of [venue.joinUrl, venue.posterUrl, venue.boardUrl]) {
    const page = await fetch(address);
    const policy = page.headers.get('content-security-policy');
    expect(policy).toMatch(/default-src '(self|none)'/);
    expect(policy).toMatch(/frame-ancestors '(self|none)'/);
    expect(/script-src[^;]*/.exec(policy)?.[0] ?? '').not.toMatch(/'unsafe-(inline|eval)'/);
    expect(page.headers.get('x-content-type-options')).toBe('nosniff');
    const html = await page.text();
    expect(html).toContain('onerror=alert(1)');
    expect(html).not.toContain('<img src=x');
  }
});

test("logs are JSON, and neither they nor the database hold a bearer token or a guest's details", async () => {
  const server = await realServer({ LOG_LEVEL: 'info', TRUST_PROXY: '127.0.0.1' });
  const { owner, venue } = await newVenue(server, OPEN_LINE);
  const guest = await newGuest(server, venue);
  const phone = { 'x-forwarded-for': '127.9.9.9', 'user-agent': 'TellTalePhone' };
  const headers = { ...phone, authorization: `Bearer ${guest.token}` };
  for (const address of [
    venue.joinUrl,
    venue.boardUrl,
    `${server.url}/venues/${venue.id}`,
    `${server.url}/%`,
  ]) {
    await fetch(address, { headers });
  }
  await outcomeOf(await rawStream(server.url, venue, guest.token));
  await ok(owner.api.scan({ token: guest.ticket.token, early: true }));
  await server.program.stop();

  const output = server.program.output();
  const entries = output.split('\n').filter((line) => line.startsWith('{'));
  expect(entries.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ route: '/scan', statusCode: 200 }),
  );
  const stored = JSON.stringify(await query(server.env, 'select * from tokens, tickets, events'));
  for (const secret of [owner.token, guest.token, ...Object.values(phone)]) {
    expect(output + stored).not.toContain(secret);
  }
  for (const key of [guest.ticket.token, venue.boardUrl.split('/').at(-1)])
    expect(output).not.toContain(key);
});

test('metrics are served on their own port only', async () => {
  const METRICS_PORT = `${await freePort()}`;
  const server = await realServer({ METRICS_PORT });
  const { owner, venue } = await newVenue(server);
  await ok(count(owner.api, venue, 1));
  await outcomeOf(await rawStream(server.url, venue, owner.token));

  const metrics = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
  expect(metrics).toContain('vqc_sockets 1\n');
  expect(metrics).toContain(
    'vqc_request_seconds_count{method="POST",route="/venues/:id/count",status="200"} 1',
  );
  expect(metrics).toMatch(/vqc_commit_seconds_count [1-9]/);
  expect(metrics).not.toContain(venue.id);
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
});
