import { randomUUID } from 'node:crypto';
import { NO_CONNECTION } from '@vqc/api';
import { createVenueHub } from '@vqc/stores/counter/venue-hub';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { memoryStorage } from '../../../packages/stores/test/memory-storage';
import { startTestServer } from './harness';
import { count, newMember, newPass, newVenue, ok } from './people';

const server = await startTestServer();
afterAll(server.close);

const failing = (error) => async () => [{ ...NO_CONNECTION, ...error }, null];
const offline = { pressBatch: failing(), getVenue: failing(), health: failing() };

/** Starts the app's stores on a device's storage. `link` may replace any of its calls. */
async function launch(person, venue, items = new Map(), link = {}) {
  const api = { ...person.api, ...link };
  const storage = memoryStorage(items);
  const { userId, isPass } = person;
  const hub = createVenueHub({ api, storage, userId, isPass, deviceId: 'main' });
  onTestFinished(hub.close);
  const open = hub.open(venue.id, venue);
  await open.presses.opened;
  return { ...open, hub, api, items };
}

const presentAt = async ({ api }, venue) => (await ok(api.getVenue(venue))).present;

test('a press is stored before it is sent, and retried through every kind of failure', async () => {
  const { owner, venue } = await newVenue(server);
  const { presses, api, items } = await launch(owner, venue);
  const stored = [];
  const statuses = [0, 503, 429];
  api.pressBatch = async (...args) => {
    stored.push([...items.keys()].some((key) => key.endsWith(args[1].presses[0].id)));
    const reply = await owner.api.pressBatch(...args);
    return statuses.length > 0 ? failing({ status: statuses.shift() })() : reply;
  };
  presses.press(3);
  await expect.poll(() => presses.getState().pending).toEqual([]);
  expect(stored).toEqual([true, true, true, true]);
  expect(await presentAt(owner, venue)).toBe(3);
});

test('a slow poll does not take the number back', async () => {
  const { owner, venue } = await newVenue(server);
  const device = await launch(owner, venue);
  device.api.getVenue = async (...args) => {
    const stale = await owner.api.getVenue(...args);
    device.presses.press(2);
    await device.presses.flush();
    return stale;
  };
  await device.venue.refresh();
  expect(device.presses.getState().present).toBe(2);
});

test('a server restored from a backup is believed', async () => {
  const { owner, venue } = await newVenue(server);
  const device = await launch(owner, { ...venue, version: venue.version + 50, present: 50 });
  await device.venue.refresh();
  expect(device.presses.getState().present).toBe(0);
});

test('an offline start shows the last count plus what is pending, and replays in batches', async () => {
  const { owner, venue } = await newVenue(server);
  await ok(count(owner.api, venue, 5));
  const first = await launch(owner, venue);
  await first.venue.refresh();
  Object.assign(first.api, offline);
  for (let made = 0; made < 1100; made += 1) first.presses.press(1);
  await first.presses.flush();
  first.hub.close();

  const second = await launch(owner, venue, first.items, offline);
  expect(second.presses.getState()).toMatchObject({ present: 1105, last: { delta: 1 } });
  const pressBatch = vi.fn(owner.api.pressBatch);
  Object.assign(second.api, owner.api, { pressBatch });
  await second.hub.wake();
  expect(pressBatch.mock.calls.map(([, { presses }]) => presses.length)).toEqual([500, 500, 100]);
  expect(await presentAt(owner, venue)).toBe(1105);
});

test('pending presses wait for the same person, and never go with another account', async () => {
  const { owner, venue } = await newVenue(server);
  const staff = await newMember(server, owner, venue);
  const { presses, hub, items } = await launch(staff, venue, new Map(), offline);
  presses.press(4);
  await presses.flush();
  await hub.signOut();

  await (await launch(owner, venue, items)).hub.wake();
  expect(await presentAt(owner, venue)).toBe(0);
  await (await launch(staff, venue, items)).hub.wake();
  expect(await presentAt(owner, venue)).toBe(4);
});

test('only a removal drops the venue and its presses, at the next contact', async () => {
  const { owner, venue } = await newVenue(server);
  const staff = await newMember(server, owner, venue);
  const pressBatch = failing({ status: 403, code: 'plan_limit' });
  const device = await launch(staff, venue, new Map(), { pressBatch });
  await device.venue.refresh();
  device.presses.press(1);
  await device.presses.flush();
  expect(device.hub.getState().pending).toBe(1);

  const { members } = await ok(owner.api.listMembers(venue));
  const member = members.find(({ userId }) => userId === staff.userId);
  await ok(owner.api.removeMember({ id: venue.id, memberId: member.id }));
  device.api.pressBatch = staff.api.pressBatch;
  await device.hub.wake();
  expect(device.venue.getState().removed).toBe(true);
  expect(device.hub.getState().pending).toBe(0);
  await expect.poll(() => [...device.items.keys()]).toEqual([]);
});

test('a 404 drops the presses of a venue that is gone, and keeps those of one that is not', async () => {
  const { owner, venue } = await newVenue(server);
  const gone = await launch(owner, { ...venue, id: randomUUID() });
  gone.presses.press(1);
  await expect.poll(() => gone.venue.getState().removed).toBe(true);
  await expect.poll(() => [...gone.items.keys()]).toEqual([]);

  const pressBatch = failing({ status: 404, code: 'not_found' });
  const misrouted = await launch(owner, venue, new Map(), { pressBatch });
  misrouted.presses.press(1);
  await misrouted.presses.flush();
  misrouted.api.pressBatch = owner.api.pressBatch;
  await expect.poll(() => presentAt(owner, venue)).toBe(1);
});

test('a press is no longer offered for undo once its session has ended', async () => {
  const { owner, venue } = await newVenue(server);
  const device = await launch(owner, venue);
  device.presses.press(1);
  await device.presses.flush();
  await server.advance(1000);
  await ok(owner.api.reset(venue));
  await device.venue.refresh();
  expect(device.presses.getState().last).toBeNull();
  expect((await launch(owner, venue, device.items)).presses.getState().last).toBeNull();
});

test('a refused minus leaves Undo on the press before it, and a recount ends that', async () => {
  const { owner, venue } = await newVenue(server);
  const { presses, venue: store } = await launch(owner, venue);
  for (const delta of [2, -2, -1]) presses.press(delta);
  await presses.flush();
  expect(presses.getState().last.delta).toBe(-2);
  await server.advance(1000);
  store.takeCount(await ok(owner.api.recount(venue, { present: 9, deviceId: 'main' })));
  presses.undo();
  expect(presses.getState()).toMatchObject({ last: null, pending: [], present: 9, entries: 2 });
});

test('a late refusal is told until it is undone or the night is reset', async () => {
  const { owner, venue } = await newVenue(server);
  const { presses, api, venue: store } = await launch(owner, venue, new Map(), offline);
  presses.press(-1);
  presses.press(-1);
  presses.undo();
  await presses.flush();
  Object.assign(api, owner.api);
  await presses.flush();
  expect(presses.getState().refusedLate).toHaveLength(1);
  await server.advance(1000);
  await ok(owner.api.reset(venue));
  await store.refresh();
  expect(presses.getState().refusedLate).toEqual([]);
});

test.each([
  ['that ran out still delivers its presses', 3],
  ['that was removed drops them', 0],
])('a pass %s', async (_, landed) => {
  const { owner, venue } = await newVenue(server);
  const pass = await newPass(server, owner, venue, { hours: 1 });
  const device = await launch({ api: pass.api, userId: pass.id, isPass: true }, venue);
  await expect.poll(() => device.venue.refresh().then(() => pass.api.clock.read().sure)).toBe(true);
  device.api.pressBatch = failing();
  device.presses.press(3);
  await device.presses.flush();
  await server.advance(2000);
  if (landed) await server.advance(2 * 3_600_000);
  else await ok(owner.api.removePass({ id: venue.id, passId: pass.id }));
  await device.venue.refresh();
  expect([device.venue.getState().removed, device.hub.getState().pending]).toEqual([true, 1]);

  device.api.pressBatch = pass.api.pressBatch;
  await device.hub.wake();
  expect([await presentAt(owner, venue), device.hub.getState().pending]).toEqual([landed, 0]);
});
