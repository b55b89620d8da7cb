import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { newDatabaseUrl, startTestServer } from './harness';
import { count, newPerson, ok } from './people';
import { query } from './real-server';

const DUMP = readFileSync(new URL('fixtures/format-1.sql', import.meta.url), 'utf8');
const STORED_PRESS = '00000000-0000-4000-8000-000000000001';

test('a database of the first format opens with its count, history, staff and line', async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'vqc-format-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  const env = { DATA_DIR, DATABASE_URL: await newDatabaseUrl() };
  for (const statement of DUMP.trim().split(';\n')) await query(env, statement);
  const server = await startTestServer({ env, frozenAt: Date.parse('2026-01-09T23:30:00Z') });
  onTestFinished(server.close);

  const { api } = await newPerson(server, 'owner@example.com');
  const [venue] = (await ok(api.listVenues())).venues;
  expect(venue).toMatchObject({ name: 'Café Lantern', plan: 'pro', present: 7, waiting: 1 });
  expect((await ok(api.listSessions(venue))).sessions).toMatchObject([
    { entries: 15, exits: 5, peak: 15 },
  ]);
  expect((await ok(api.listMembers(venue))).members).toHaveLength(2);
  expect(await ok(api.callGroup(venue))).toMatchObject({ groupNo: 2, tickets: [{ number: 2 }] });
  await ok(count(api, venue, 6, STORED_PRESS));
  expect((await ok(count(api, venue, 1))).present).toBe(8);
});
