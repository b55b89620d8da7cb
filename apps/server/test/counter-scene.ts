import { randomUUID } from 'node:crypto';
import type { Api } from '@vqc/api';
import type { BatchPress, BatchReply, PacedDoor, ReplyOf, Venue, VenueChange } from '@vqc/models';
import { MINUTE_MS } from '@vqc/models/limits';
import type { TestServer } from './harness';
import { newVenue, ok, type Person } from './people';

export interface CounterScene {
  api: Api;
  owner: Person;
  venue: Venue;
  read(): Promise<Venue>;
  send(deviceId: string, ...presses: BatchPress[]): Promise<BatchReply>;
  tally(): Promise<[present: number, entries: number, exits: number]>;
  /** Ended ones, newest first. */
  sessions(): Promise<ReplyOf<'listSessions'>['sessions']>;
  /** Of the running session, unless another is named. */
  report(sessionId?: string): Promise<ReplyOf<'getSessionReport'>>;
  doors(): Promise<PacedDoor[]>;
}

export function press(delta: number, more?: Partial<BatchPress>): BatchPress {
  return { id: randomUUID(), kind: delta > 0 ? 'in' : 'out', delta, ...more };
}

export function undo({ id }: BatchPress): BatchPress {
  return { id: randomUUID(), kind: 'undo', target: id };
}

/** A venue that has been open for ten minutes, so that presses can be dated in its past. */
export async function openCounter(server: TestServer, change?: VenueChange): Promise<CounterScene> {
  const { owner, venue } = await newVenue(server, change);
  const { api } = owner;
  await server.advance(10 * MINUTE_MS);
  const read = (): Promise<Venue> => ok(api.getVenue(venue));
  return {
    api,
    owner,
    venue,
    read,
    send: (deviceId, ...presses) => ok(api.pressBatch(venue, { deviceId, presses })),
    tally: () => read().then((now) => [now.present, now.sessionEntries, now.sessionExits]),
    sessions: async () => (await ok(api.listSessions(venue))).sessions,
    report: async (sessionId) =>
      ok(api.getSessionReport({ id: venue.id, sessionId: sessionId ?? (await read()).sessionId })),
    doors: async () => (await ok(api.listDoors(venue))).doors,
  };
}
