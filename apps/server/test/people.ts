import { randomUUID } from 'node:crypto';
import { type Api, createApi, type Result } from '@vqc/api';
import type { AcceptedPass, InputOf, Role, SignIn, Ticket, Venue, VenueChange } from '@vqc/models';
import NodeWebSocket from 'ws';

/** Any running server that can sign someone in. */
export interface Host {
  url: string;
  signIn(email?: string): Promise<SignIn>;
}

export interface Person extends SignIn {
  api: Api;
}

export interface Guest {
  token: string;
  api: Api;
  ticket: Ticket;
}

/** The call's reply. A refusal throws. */
export async function ok<Data>(call: Promise<Result<Data>>): Promise<Data> {
  const [error, data] = await call;
  if (error) throw new Error(`${error.status} ${error.code}: ${error.message}`);
  return data;
}

/** The code of the call's refusal, or `ok`. */
export async function codeOf(call: Promise<Result<unknown>>): Promise<string> {
  const [error] = await call;
  return error?.code ?? 'ok';
}

export function apiAt(url: string, token: string | null = null): Api {
  const socket = NodeWebSocket as unknown as typeof WebSocket;
  return createApi({ baseUrl: () => url, token: () => token, WebSocket: socket });
}

export async function newPerson(host: Host, email?: string): Promise<Person> {
  const signIn = await host.signIn(email);
  return { ...signIn, api: apiAt(host.url, signIn.token) };
}

/** A new account with a venue of capacity 100, groups of 3 and a closed queue, unless changed. */
export async function newVenue(
  host: Host,
  change: VenueChange = {},
): Promise<{ owner: Person; venue: Venue }> {
  const owner = await newPerson(host);
  const basics = { name: 'The Lantern', maxCapacity: 100, groupSize: 3, arrivalWindowMin: 5 };
  const created = await ok(owner.api.createVenue({ ...basics, timeZone: 'UTC' }));
  return { owner, venue: await ok(owner.api.changeVenue(created, change)) };
}

export const OPEN_LINE: VenueChange = { queueOpen: true, queueBelowCapacity: true };

export async function newMember(
  host: Host,
  admin: Person,
  venue: Venue,
  role: Role = 'staff',
): Promise<Person> {
  const member = await newPerson(host);
  const { code } = await ok(admin.api.createInvite(venue, { role }));
  await ok(member.api.acceptInvite({ code }));
  return member;
}

export interface PassHolder extends AcceptedPass {
  api: Api;
  deviceId: string;
}

/** A pass that a device of its own has taken: a door's, unless `given` says otherwise. */
export async function newPass(
  host: Pick<Host, 'url'>,
  admin: Person,
  venue: Venue,
  given: Partial<InputOf<'createPass'>> = {},
): Promise<PassHolder> {
  const { code } = await ok(admin.api.createPass(venue, { kind: 'door', name: 'Side', ...given }));
  const deviceId = randomUUID();
  const taken = await ok(apiAt(host.url).acceptPass({ code: String(code), deviceId }));
  return { ...taken, deviceId, api: apiAt(host.url, taken.token) };
}

export async function newGuest(host: Pick<Host, 'url'>, { joinCode }: Venue): Promise<Guest> {
  const { token } = await ok(apiAt(host.url).startGuest());
  const api = apiAt(host.url, token);
  return { token, api, ticket: await ok(api.joinLine({ joinCode })) };
}

/** Counts 1 to 20 people in, or with a negative number out. */
export function count(
  api: Api,
  venue: Venue,
  delta: number,
  id: string = randomUUID(),
): ReturnType<Api['press']> {
  return api.press(venue, { id, delta, kind: delta > 0 ? 'in' : 'out', deviceId: 'test-door' });
}
