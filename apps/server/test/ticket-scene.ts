// Gives each test of the importing file an open line, and one phone on a network that it can break.
import type { Venue } from '@vqc/models';
import { createGuest } from '@vqc/stores/guest/guest';
import { localPush } from '@vqc/stores/guest/push';
import { createTicketStore } from '@vqc/stores/guest/ticket';
import { afterEach, beforeEach, expect, onTestFinished } from 'vitest';
import WebSocket from 'ws';
import { startTestServer, type TestServer } from './harness';
import { type NetworkLink, openNetworkLink } from './network-link';
import { newGuest, newVenue, OPEN_LINE, ok, type Person } from './people';

export let server: TestServer;
export let link: NetworkLink;
export let owner: Person;
export let venue: Venue;
export let disk: Map<string, string>;

beforeEach(async () => {
  server = await startTestServer();
  link = await openNetworkLink(server.url);
  ({ owner, venue } = await newVenue(server, { ...OPEN_LINE, groupSize: 2 }));
  disk = new Map();
});

afterEach(async () => {
  link.close();
  await server.close();
});

/** Opens the line on the test's one phone, as a new tab or a restart of the app does. */
export async function open({
  push = localPush,
  storage,
  joinCode = venue.joinCode,
  Socket = WebSocket,
} = {}) {
  const raised = [];
  const reminders = [];
  const alerts = {
    access: async () => ({ notifications: 'granted', sound: true }),
    prepare: async () => {},
    ask: async () => {},
    withdraw: async () => {},
    raise: async ({ status }) => raised.push(status),
    remind: async (_, reminder) => reminders.push(reminder),
  };
  storage ??= { getItem: (key) => disk.get(key), setItem: (key, value) => disk.set(key, value) };
  const guest = createGuest({ baseUrl: () => link.url, WebSocket: Socket, storage });
  const store = createTicketStore({ guest, joinCode, push, alerts });
  onTestFinished(store.watchLine());
  onTestFinished(store.close);
  const state = store.getState;
  const ticket = () => state().held?.ticket;
  await expect.poll(() => state().loaded).toBe(true);
  const sees = (figures) => expect.poll(ticket).toMatchObject(figures);
  return { store, state, ticket, sees, raised, reminders };
}

export async function joined(options) {
  const phone = await open(options);
  await phone.store.join();
  await expect.poll(() => phone.state().contact).toBe('streaming');
  return phone;
}

export async function fillLine(length) {
  for (let place = 0; place < length; place++) await newGuest(server, venue);
}

export const waiting = async () => (await ok(owner.api.getVenue(venue))).waiting;
export const callGroup = () => ok(owner.api.callGroup(venue));
