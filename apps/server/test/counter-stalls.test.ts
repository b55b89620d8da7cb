import { setTimeout as sleep } from 'node:timers/promises';
import { createCorrection } from '@vqc/stores/counter/correction';
import { createVenueHub } from '@vqc/stores/counter/venue-hub';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { memoryStorage } from '../../../packages/stores/test/memory-storage';
import { openCounter, press } from './counter-scene';
import { startTestServer } from './harness';
import { openNetworkLink } from './network-link';
import { apiAt, ok } from './people';

const server = await startTestServer();
afterAll(server.close);

/** Six are inside, and a door in the cellar has just begun to stall. */
async function stallCellar() {
  const scene = await openCounter(server);
  const { owner, venue } = scene;
  await scene.send('main', press(6, { ageMs: 60_000 }));
  const link = await openNetworkLink(server.url);
  const cellarApi = apiAt(link.url, owner.token);
  const hub = createVenueHub({
    ...owner,
    api: cellarApi,
    storage: memoryStorage(),
    deviceId: 'cellar',
  });
  onTestFinished(() => [hub, link].map((each) => each.close()));
  const cellar = hub.open(venue.id);
  await cellar.venue.refresh();
  link.set('stalled');
  async function held(path) {
    await link.holding(path);
    // What the other door does next falls in a later millisecond.
    await sleep(5);
  }
  return { ...scene, link, held, cellarApi, presses: cellar.presses };
}

test('presses that stall across a reset stay in the old night', async () => {
  const { api, venue, link, held, presses, tally, sessions } = await stallCellar();
  presses.press(10);
  await held('/count/batch');
  await ok(api.reset(venue));
  link.set('good');
  await presses.flush();
  expect([await tally(), await sessions()]).toMatchObject([[0, 0, 0], [{ entries: 16 }]]);
  expect(presses.getState().present).toBe(0);
});

test('presses that stall across a head count are not added to it', async () => {
  const { api, venue, link, held, presses, tally } = await stallCellar();
  presses.press(8);
  await held('/count/batch');
  await ok(api.recount(venue, { present: 14, deviceId: 'main' }));
  link.set('good');
  await presses.flush();
  expect(await tally()).toEqual([14, 14, 0]);
});

test('a head count that stalls keeps those who came in meanwhile, and cannot be cancelled', async () => {
  const { cellarApi, venue, link, held, presses, send } = await stallCellar();
  const correction = createCorrection(presses);
  const recount = correction.run('20', (attempt) =>
    cellarApi.recount(venue, { ...attempt, present: 20, deviceId: 'cellar' }),
  );
  await held('/recount');
  await send('main', press(6));
  expect(correction.cancel()).toBe(false);
  link.set('good');
  expect((await ok(recount)).present).toBe(26);
});

test('a reset that is cancelled while it waits for pending presses is never sent', async () => {
  const { link, held, presses, tally } = await stallCellar();
  presses.press(1);
  const [correction, send] = [createCorrection(presses), vi.fn()];
  const reset = correction.run('', send);
  await held('/count/batch');
  expect(correction.cancel()).toBe(true);
  link.set('good');
  await reset;
  expect(send).not.toHaveBeenCalled();
  expect(await tally()).toEqual([7, 7, 0]);
});
