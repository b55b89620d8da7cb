import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { cleanEmail } from '@vqc/rules';
import pg from 'pg';
import { standInVerifier } from '../src/app/demo/stand-ins';
import { type RunningServer, startServer } from '../src/app/server';
import { readSettings } from '../src/app/settings';
import { oneTimeCodes } from '../src/features/accounts/codes';
import { apiAt, type Host, ok } from './people';

export interface TestServer extends Host {
  running: RunningServer;
  /** The sign-in code last sent to each address. */
  codes: Map<string, string>;
  now(): number;
  /** Moves the clock, and does whatever has then fallen due. */
  advance(ms: number): Promise<void>;
  /** Stops it and starts it again, on the same port and data. */
  restart(): Promise<void>;
  close(): Promise<void>;
}

export interface TestServerOptions {
  env?: NodeJS.ProcessEnv;
  /** Holds the clock at this time, so that only `advance` moves it. */
  frozenAt?: number;
}

/** A new database in the cluster that TEST_DATABASE_URL names, or nothing for SQLite. */
export async function newDatabaseUrl(): Promise<string | undefined> {
  const cluster = process.env.TEST_DATABASE_URL;
  if (!cluster) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(cluster);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return Object.assign(new URL(cluster), { pathname: name }).href;
}

/** The real server in this process, with rate limits off. It takes `stand-in:` receipts. */
export async function startTestServer({
  env,
  frozenAt,
}: TestServerOptions = {}): Promise<TestServer> {
  const folder = await mkdtemp(join(tmpdir(), 'vqc-test-'));
  const defaults = {
    DATA_DIR: folder,
    DATABASE_URL: await newDatabaseUrl(),
    PORT: '0',
    RATE_LIMITS: 'off',
  };
  const settings = readSettings({ ...defaults, ...env });
  const codes = new Map<string, string>();
  let aheadMs = 0;
  const now = (): number => (frozenAt ?? Date.now()) + aheadMs;
  async function keepCode(email: string, code: string): Promise<string> {
    codes.set(email, code);
    return 'The test has the code.';
  }
  const start = (): Promise<RunningServer> =>
    startServer({
      settings,
      now,
      webRoot: folder,
      verifier: standInVerifier,
      ...(!settings.smtpUrl && { codes: oneTimeCodes(keepCode) }),
    });

  const running = await start();
  const { url } = running;
  settings.port = Number(new URL(url).port);
  const server: TestServer = {
    url,
    running,
    codes,
    now,
    async advance(ms) {
      aheadMs += ms;
      await server.running.upkeep.runNow();
    },
    async signIn(email = `${randomUUID()}@example.com`) {
      await ok(apiAt(url).requestCode({ email }));
      return ok(apiAt(url).verifyCode({ email, code: String(codes.get(cleanEmail(email))) }));
    },
    async restart() {
      await server.running.close();
      server.running = await start();
    },
    async close() {
      await server.running.close();
      await rm(folder, { recursive: true });
    },
  };
  return server;
}
