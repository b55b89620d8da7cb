import { deepStrictEqual, ok, strictEqual } from 'node:assert';
import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Api } from '@vqc/api';
import type { PressResult, Venue } from '@vqc/models';
import type { PendingPress } from '@vqc/stores/counter/press-estimate';
import { createVenueHub, type OpenVenue } from '@vqc/stores/counter/venue-hub';
import { memoryStorage } from '../../../../packages/stores/test/memory-storage';
import { chanceOf } from './chance';
import { createNetwork } from './network';

const DEVICES = 5;
const STEPS = 160;

interface Device {
  id: string;
  items: Map<string, string>;
  made: PendingPress[];
  tabs: number;
}

interface Tab extends OpenVenue {
  device: Device;
  kill(): void;
}

export interface Outcome {
  /** Every press and undo that any device made. */
  made: PendingPress[];
  /** The server's answer for each, which never changed. */
  answers: Map<string, PressResult & { version: number }>;
  tabs: Tab[];
}

/** The entries that a press adds or an undo takes away. */
function entriesOf(press: PendingPress): number {
  return press.undoes ? -Math.max(0, press.undoes.delta) : Math.max(0, press.delta);
}

/** One bad night at one venue. It ends with the network healed and every press delivered. */
export async function simulate(seed: number, api: Api, venue: Venue): Promise<Outcome> {
  const chance = chanceOf(seed);
  const answers: Outcome['answers'] = new Map();
  const faults: unknown[] = [];
  const network = createNetwork(api, chance, ({ results, version }) => {
    for (const result of results) {
      const first = answers.get(`${result.id}`);
      if (!first) answers.set(`${result.id}`, { ...result, version });
      else check(() => deepStrictEqual([result.ok, result.delta], [first.ok, first.delta]));
    }
  });

  /** Keeps a failure from being thrown into the store that is under test. */
  function check(assertion: () => void): void {
    try {
      assertion();
    } catch (fault) {
      faults.push(fault);
    }
  }

  /** Worked out from when the server really applied each press, not from the marks. */
  function expectEachPressShownOnce({ venue: store, presses, device }: Tab): void {
    const count = store.getState().venue;
    // A tab need not know its sibling's presses until the server does.
    if (!count || !presses.getState().ready || device.tabs > 1) return;
    const toCome = device.made
      .filter(({ id }) => (answers.get(id)?.version ?? Number.POSITIVE_INFINITY) > count.version)
      .filter((press) => (press.undoes ?? press).at >= Date.parse(count.sessionStartedAt));
    const expected = toCome.reduce((sum, press) => sum + entriesOf(press), count.sessionEntries);
    strictEqual(presses.getState().entries, expected, `entries shown on ${device.id}`);
  }

  function launch(device: Device): Tab {
    const storage = memoryStorage(device.items);
    const scope = { api: network.connect(), storage, userId: 'staff', deviceId: device.id };
    const hub = createVenueHub(scope);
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
    return { ...open, device, kill };
  }

  function make({ presses, device }: Tab, action: () => void): void {
    const before = presses.getState().pending.at(-1);
    action();
    const press = presses.getState().pending.at(-1);
    if (press && press !== before) device.made.push(press);
  }

  const devices: Device[] = Array.from({ length: DEVICES }, (_, index) => ({
    id: `door-${index}`,
    items: new Map(),
    made: [],
    tabs: index === 0 ? 2 : 1,
  }));
  const tabs = devices.flatMap((device) =>
    Array.from({ length: device.tabs }, () => launch(device)),
  );
  const manager = network.connect();

  async function step(index: number): Promise<void> {
    const tab = tabs[index] as Tab;
    const roll = chance.below(100);
    const { sessionId } = tab.venue.getState().venue ?? venue;
    if (roll < 14) make(tab, () => tab.presses.press(1 + chance.below(3)));
    else if (roll < 25) make(tab, () => tab.presses.press(-1 - chance.below(4)));
    else if (roll < 28) make(tab, tab.presses.undo);
    else if (roll < 36) tab.presses.flush();
    else if (roll < 37) manager.reset({ id: venue.id }, { id: randomUUID(), sessionId });
    else if (roll < 38) {
      const recount = { id: randomUUID(), present: chance.below(10), deviceId: tab.device.id };
      manager.recount({ id: venue.id }, recount);
    } else if (roll < 41) {
      // Part of the way through taking in a reply, if that is what moved.
      await network.move();
      for (let pause = chance.below(12); pause > 0; pause -= 1) await null;
      tab.kill();
      tabs[index] = launch(tab.device);
    } else await network.move();
  }

  try {
    for (let done = 0; done < STEPS; done += 1) {
      await nextTurn();
      tabs.forEach(expectEachPressShownOnce);
      await step(chance.below(tabs.length));
    }
    await network.heal();
    for (const { presses } of tabs) strictEqual(await presses.flush(), null);
    await network.heal();
    if (faults.length > 0) throw faults[0];
    return { made: devices.flatMap(({ made }) => made), answers, tabs };
  } catch (fault) {
    for (const tab of tabs) tab.kill();
    throw fault;
  }
}
