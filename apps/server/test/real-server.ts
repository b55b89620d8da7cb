import { once } from 'node:events';
import { join } from 'node:path';
import type { Venue } from '@vqc/models';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import WebSocket from 'ws';
import { newDatabaseUrl } from './harness';
import { type ServerProcess, startServerProcess } from './server-process';

/** Set by `npm run test:postgres`. */
export const clusterUrl = process.env.TEST_DATABASE_URL;

/** Runs SQL on a server's database, behind its back. */
export async function query(
  env: NodeJS.ProcessEnv,
  sql: string,
): Promise<Record<string, unknown>[]> {
  if (env.DATABASE_URL) {
    const client = new pg.Client(env.DATABASE_URL);
    await client.connect();
    return (await client.query(sql).finally(() => client.end())).rows;
  }
  const file = new Sqlite(join(`${env.DATA_DIR}`, 'counter.sqlite'));
  try {
    const statement = file.prepare<[], Record<string, unknown>>(sql);
    if (statement.reader) return statement.all();
    statement.run();
    return [];
  } finally {
    file.close();
  }
}

/** The built server on the suite's database, until the running test ends. */
export async function realServer(settings: NodeJS.ProcessEnv = {}): Promise<ServerProcess> {
  const DATABASE_URL = settings.DATABASE_URL ?? (await newDatabaseUrl());
  const server = await startServerProcess({ ...settings, DATABASE_URL });
  onTestFinished(server.close);
  return server;
}

export interface RawStream {
  socket: WebSocket;
  events: Record<string, unknown>[];
  /** The close code. */
  closed: Promise<number>;
}

/** A venue's stream with no heartbeat and no reconnecting. With a token, it signs in. */
export async function rawStream(
  url: string,
  venue: Pick<Venue, 'id'>,
  token?: string,
): Promise<RawStream> {
  const socket = new WebSocket(`${url}/venues/${venue.id}/stream`);
  onTestFinished(() => socket.terminate());
  const events: RawStream['events'] = [];
  socket.on('message', (message) => events.push(JSON.parse(`${message}`)));
  socket.on('error', () => {});
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  if (token !== undefined) socket.send(JSON.stringify({ type: 'auth', token }));
  return { socket, events, closed };
}

/** `open` once the stream has sent something, or else the code that it closed with. */
export function outcomeOf({ socket, events, closed }: RawStream): Promise<number | 'open'> {
  const isState = (): boolean => events.some((event) => event.type !== 'access');
  const opened = new Promise<'open'>((resolve) => {
    if (isState()) resolve('open');
    socket.on('message', () => isState() && resolve('open'));
  });
  return Promise.race([opened, closed]);
}
