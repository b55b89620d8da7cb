import { randomUUID } from 'node:crypto';
import { type CallName, routes, type Venue } from '@vqc/models';
import {
  count,
  type Guest,
  newGuest,
  newMember,
  newVenue,
  OPEN_LINE,
  ok,
  type Person,
} from './people';
import type { ServerProcess } from './server-process';

/** A request before it is put together: the path's parameters, and the query or body. */
export interface Sample {
  params: Record<string, string>;
  input: Record<string, unknown>;
}

export interface Scene {
  owner: Person;
  staff: Person;
  guest: Guest;
  venue: Venue;
  /** Input that this call's schema accepts, about things that exist. */
  sample(name: CallName): Sample;
}

export const CALL_NAMES = Object.keys(routes) as CallName[];

/** A Pro venue with something of every kind in it. */
export async function setScene(server: ServerProcess): Promise<Scene> {
  const { owner, venue } = await newVenue(server, OPEN_LINE);
  await server.run('plan', 'grant', owner.email);
  const staff = await newMember(server, owner, venue);
  const spare = await newMember(server, owner, venue);
  const guest = await newGuest(server, venue);
  await ok(count(owner.api, venue, 5));
  const { session } = await ok(owner.api.reset(venue));
  await ok(count(owner.api, venue, 5));
  const { members } = await ok(owner.api.listMembers(venue));
  const { code } = await ok(owner.api.createInvite(venue, { role: 'staff' }));
  const pass = await ok(owner.api.createPass(venue, { kind: 'door', name: 'Spare' }));

  const { joinCode, id: venueId } = venue;
  const deviceId = 'test-door';
  const params = {
    id: venueId,
    joinCode,
    code,
    deviceId,
    key: `${venue.boardUrl.split('/').at(-1)}`,
    sessionId: session.id,
    passId: pass.id,
    burstId: randomUUID(),
    eventId: randomUUID(),
    ticketId: guest.ticket.id,
    memberId: `${members.find(({ userId }) => userId === spare.userId)?.id}`,
  };
  const press = { delta: 1, kind: 'in', ageMs: 0 };
  const tickets = { ticketIds: [guest.ticket.id] };
  const range = {
    from: new Date(Date.now() - 3_600_000).toISOString(),
    to: new Date(Date.now() + 3_600_000).toISOString(),
  };

  const inputs = (): Partial<Record<CallName, Sample['input']>> => ({
    requestCode: { email: 'someone@example.com' },
    verifyCode: { email: 'someone@example.com', code: 'wrong' },
    verifyLink: { key: 'unknown' },
    createPass: { kind: 'door', name: 'Side' },
    acceptPass: { code: pass.code, deviceId: 'spare-phone' },
    changeQueue: { notice: 'Rain' },
    strikeRecount: { reason: 'Typo' },
    createVenue: { name: 'Annex', maxCapacity: 10, groupSize: 2, arrivalWindowMin: 5 },
    changeVenue: { maxCapacity: 50 },
    press: { ...press, deviceId },
    pressBatch: { deviceId, presses: [{ ...press, id: randomUUID(), run: randomUUID(), seq: 1 }] },
    recount: { present: 3, deviceId },
    settleExits: { apply: false },
    answerNewNight: { start: false },
    changeDoor: { name: 'Main' },
    changeSession: { name: 'Friday' },
    listEvents: range,
    getAnalytics: range,
    exportEvents: range,
    exportSessions: range,
    joinLine: { joinCode },
    correctParty: { partySize: 1 },
    markNoShow: tickets,
    undoNoShow: tickets,
    callAgain: tickets,
    findPlace: { place: 1, version: 0 },
    removeRange: { from: 1, to: 1 },
    scan: { token: guest.ticket.token, venueId },
    scanManually: { number: 1, lastFour: guest.ticket.token.slice(-4) },
    changeRole: { role: 'staff' },
    createInvite: { role: 'staff' },
    previewInvite: { code },
    acceptInvite: { code },
    verifyReceipt: { venueId, receipt: 'stand-in:1' },
  });
  return {
    owner,
    staff,
    guest,
    venue,
    sample: (name) => ({ params, input: inputs()[name] ?? {} }),
  };
}

/** Sends whatever it is given, which the typed client would not. A string is the raw query or body. */
export async function send(
  url: string,
  name: CallName,
  token: string | undefined,
  { params, input }: { params: Sample['params']; input: Sample['input'] | string },
): Promise<{ status: number; code?: string; text: string }> {
  const [method, template] = routes[name];
  const path = template.replace(/:(\w+)/g, (_, key: string) => `${params[key]}`);
  const search = method === 'GET' ? `?${new URLSearchParams(input as Record<string, string>)}` : '';
  const body = typeof input === 'string' ? input : JSON.stringify(input);
  const reply = await fetch(url + path + search, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    ...(method !== 'GET' && { body }),
  });
  const text = await reply.text();
  return { status: reply.status, code: reply.ok ? undefined : JSON.parse(text).code, text };
}
