import { deepStrictEqual, ok, strictEqual } from 'node:assert';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { type Api, createServerClock, type Result } from '@vqc/api';
import type { PressResult, Venue } from '@vqc/models';
import { DAY_MS, HOUR_MS } from '@vqc/models/limits';
import { createCorrection } from '@vqc/stores/counter/correction';
import type { PendingPress } from '@vqc/stores/counter/press-estimate';
import { createVenueHub, type OpenVenue } from '@vqc/stores/counter/venue-hub';
import { memoryStorage } from '../../../../packages/stores/test/memory-storage';
import type { TestServer } from '../harness';
import { chanceOf } from './chance';
import { createNetwork } from './network';
import type { Deed } from './true-tally';

const DEVICES = 5;
const STEPS = 160;
const STEP_MS = 3000;
export const NIGHT_MS = STEPS * STEP_MS;

export interface Scene {
  server: TestServer;
  venue: Venue;
  api: Api;
  /** The last device works under this door pass. */
  pass?: { api: Api; deviceId: string };
  /** Whose clocks are set wrong during the night. */
  jumping: 'server' | 'phones';
  /** Lets true time pass, for the server and the devices alike. */
  wait(ms: number): void;
}

interface Device {
  id: string;
  api: Api;
  isPass: boolean;
  items: Map<string, string>;
  made: (PendingPress & { trueAt: number })[];
  tabs: number;
  wrongByMs: number;
}

interface Tab extends OpenVenue {
  device: Device;
  api: Api;
  kill(): void;
}

export interface Outcome {
  /** Every press and undo that any device made. */
  made: Device['made'];
  /** The recounts and resets that reached the server, and were not refused. */
  corrections: Deed[];
  tabs: Tab[];
}

/** The entries that a press adds or an undo takes away. */
function entriesOf(press: PendingPress): number {
  return press.undoes ? -Math.max(0, press.undoes.delta) : Math.max(0, press.delta);
}

/** One bad night at one venue. It ends with the network healed and every press delivered. */
export async function simulate(seed: number, scene: Scene): Promise<Outcome> {
  const { server, venue } = scene;
  const chance = chanceOf(seed);
  const network = createNetwork(chance, server.now);
  const answers = new Map<string | null, PressResult & { version: number }>();
  const attempts = new Map<string | undefined, Deed>();
  const corrections = new Set<Deed>();
  const faults: unknown[] = [];

  /** Keeps a failure from being thrown into the store that is under test. */
  function check(assertion: () => void): void {
    try {
      assertion();
    } catch (fault) {
      faults.push(fault);
    }
  }

  async function noted<Data>(call: Promise<Result<Data>>, id?: string): Promise<Result<Data>> {
    if ((await call)[1]) corrections.add(attempts.get(id) as Deed);
    return call;
  }

  /** Sees what the server answers, whether or not the device ever does. */
  function watched(api: Api): Api {
    return {
      ...api,
      reset: (params, input) => noted(api.reset(params, input), input?.id),
      recount: (params, input) => noted(api.recount(params, input), input.id),
      async pressBatch(...args) {
        const result = await api.pressBatch(...args);
        const { results = [], version } = result[1] ?? {};
        for (const answer of version ? results : []) {
          const first = answers.get(answer.id) ?? { ...answer, version: Number(version) };
          answers.set(answer.id, first);
          check(() => deepStrictEqual([answer.ok, answer.delta], [first.ok, first.delta]));
        }
        return result;
      },
    };
  }

  /** Worked out from when the server really applied each press, not from the marks. */
  function expectEachPressShownOnce({ venue: store, presses, device }: Tab): void {
    const count = store.getState().venue;
    // A tab need not know its sibling's presses until the server does.
    if (!count || !presses.getState().ready || device.tabs > 1 || device.isPass) return;
    const toCome = device.made
      .filter(({ id }) => (answers.get(id)?.version ?? Number.POSITIVE_INFINITY) > count.version)
      .map(({ id }) => presses.getState().pending.find((press) => press.id === id) as PendingPress)
      .filter((press) => (press.undoes ?? press).at >= Date.parse(count.sessionStartedAt));
    const expected = toCome.reduce((sum, press) => sum + entriesOf(press), count.sessionEntries);
    strictEqual(presses.getState().entries, expected, `entries shown on ${device.id}`);
  }

  function launch(device: Device): Tab {
    const storage = memoryStorage(device.items);
    const clock = createServerClock(() => ({
      wall: Date.now() + device.wrongByMs,
      tick: performance.now(),
    }));
    // A launch that has not heard the server takes a jump of that clock for one of its own.
    if (scene.jumping === 'server') clock.ask()(server.now());
    const api = network.connect(device.api, clock);
    const { id: deviceId, isPass } = device;
    const hub = createVenueHub({ api, storage, userId: 'staff', deviceId, isPass });
    const open = hub.open(venue.id, venue);
    open.venue.watch();
    open.venue.subscribe((now, before) =>
      check(() => ok((now.venue?.version ?? 0) >= (before.venue?.version ?? 0), 'jumped back')),
    );
    hub.wake();
    function kill(): void {
      storage.multiSet = storage.multiRemove = () => new Promise(() => {});
      hub.close();
    }
    return { ...open, device, api, kill };
  }

  function make({ presses, device }: Tab, action: () => void): void {
    const before = presses.getState().pending.at(-1);
    action();
    const press = presses.getState().pending.at(-1);
    if (press && press !== before) device.made.push({ ...press, trueAt: Date.now() });
  }

  function correct({ api, presses, device, venue: store }: Tab, deed: Deed): void {
    const { id, sessionId } = store.getState().venue ?? venue;
    createCorrection(presses).run<unknown>('', (attempt) => {
      attempts.set(attempt.id, deed);
      if (!('present' in deed)) return api.reset({ id }, { ...attempt, sessionId });
      return api.recount({ id }, { ...attempt, present: deed.present, deviceId: device.id });
    });
  }

  const devices = Array.from({ length: DEVICES }, (_, index): Device => {
    const pass = index === DEVICES - 1 ? scene.pass : undefined;
    return {
      id: pass?.deviceId ?? `door-${index}`,
      api: watched(pass?.api ?? scene.api),
      isPass: pass !== undefined,
      items: new Map(),
      made: [],
      tabs: index === 0 ? 2 : 1,
      wrongByMs: 0,
    };
  });
  const tabs = devices.flatMap((device) =>
    Array.from({ length: device.tabs }, () => launch(device)),
  );

  async function step(index: number): Promise<void> {
    const tab = tabs[index] as Tab;
    const roll = chance.below(100);
    if (roll < 14) make(tab, () => tab.presses.press(1 + chance.below(3)));
    else if (roll < 25) make(tab, () => tab.presses.press(-1 - chance.below(4)));
    else if (roll < 29) make(tab, tab.presses.undo);
    else if (roll < 37) tab.presses.flush();
    else if (roll < 38) correct(tab, { at: Date.now(), ends: true });
    else if (roll < 40) correct(tab, { at: Date.now(), present: chance.below(10) });
    else if (roll < 43) {
      // Part of the way through taking in a reply, if that is what moved.
      await network.move();
      for (let pause = chance.below(12); pause > 0; pause -= 1) await null;
      tab.kill();
      tabs[index] = launch(tab.device);
    } else if (roll < 45 && scene.jumping === 'phones') {
      tab.device.wrongByMs ||= chance.pick([HOUR_MS, -HOUR_MS, DAY_MS, -DAY_MS]) ?? 0;
    } else await network.move();
  }

  const jumpsAt = scene.jumping === 'server' ? chance.below(STEPS / 2) : Number.NaN;
  const putRightAt = jumpsAt + 1 + chance.below(STEPS / 2);
  try {
    for (let done = 0; done < STEPS; done += 1) {
      await nextTurn();
      tabs.forEach(expectEachPressShownOnce);
      scene.wait(STEP_MS);
      if (done === jumpsAt || done === putRightAt) {
        // The server looks at its clock many times in a real step.
        await server.advance(0);
        await server.advance(done === jumpsAt ? HOUR_MS : -HOUR_MS);
      }
      await step(chance.below(tabs.length));
    }
    await network.heal();
    for (const { presses } of tabs) strictEqual(await presses.flush(), null);
    await network.heal();
    if (faults.length > 0) throw faults[0];
    return { made: devices.flatMap(({ made }) => made), corrections: [...corrections], tabs };
  } catch (fault) {
    for (const tab of tabs) tab.kill();
    throw fault;
  }
}
