import { keysUnder, parseStored, readStored, type VenueScope, venueKey } from '../venue-scope';
import type { PendingPress, Undoable } from './press-estimate';

export interface PressJournal {
  /** The stored presses that this journal has not met: those of other tabs and earlier launches. */
  readOthers: () => Promise<PendingPress[]>;
  readLast: () => Promise<Undoable | null>;
  add: (press: PendingPress) => void;
  setLast: (last: Undoable | null) => void;
  remove: (ids: Set<string>) => void;
  erase: () => void;
  /** Settles once everything asked for so far is done or has failed. */
  written: () => Promise<unknown>;
}

/** iOS rewrites one file of all small values at every write, so these are gathered as they pile up. */
const PAGE_PRESSES = 100;

/**
 * Pending presses on the device. A key is written once and never changed, so a press costs the same
 * however many wait, and tabs need no lock: whoever sees a key's presses answered may delete it.
 */
export function createPressJournal(
  scope: VenueScope,
  onStored: (stored: boolean) => void,
): PressJournal {
  const { storage } = scope;
  const prefix = `${venueKey('presses', scope)}:`;
  const lastKey = venueKey('last-press', scope);
  /** The ids under each key that still wait for an answer. */
  const unanswered = new Map<string, string[]>();
  let loose: PendingPress[] = [];
  let work: Promise<unknown> = Promise.resolve();

  function inTurn<Value>(step: () => Promise<Value>): Promise<Value | undefined> {
    const done = work.then(step).catch(() => undefined);
    work = done;
    return done;
  }

  async function write(name: string, presses: PendingPress[]): Promise<void> {
    await storage.multiSet([[prefix + name, JSON.stringify(presses)]]);
    unanswered.set(
      prefix + name,
      presses.map(({ id }) => id),
    );
  }

  async function drop(keys: string[]): Promise<void> {
    if (keys.length > 0) await storage.multiRemove(keys);
    for (const key of keys) unanswered.delete(key);
  }

  async function add(press: PendingPress): Promise<void> {
    loose.push(press);
    if (loose.length < PAGE_PRESSES) return write(press.id, [press]);
    const page = loose;
    loose = [];
    await write(press.id, page);
    await drop(page.slice(0, -1).map(({ id }) => prefix + id));
  }

  async function readOthers(): Promise<PendingPress[]> {
    const keys = (await keysUnder(storage, prefix)).filter((key) => !unanswered.has(key));
    const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
    // Another tab gathered a page meanwhile. Without it, a run would be sent with a hole.
    if (entries.some(([, text]) => text === null)) return readOthers();
    return entries.flatMap(([key, text]) => {
      const presses = parseStored<PendingPress[]>(text) ?? [];
      unanswered.set(
        key,
        presses.map(({ id }) => id),
      );
      return presses.map((press) => ({ ...press, tick: null }));
    });
  }

  async function remove(ids: Set<string>): Promise<void> {
    loose = loose.filter(({ id }) => !ids.has(id));
    const finished: string[] = [];
    for (const [key, before] of unanswered) {
      const left = before.filter((id) => !ids.has(id));
      unanswered.set(key, left);
      if (left.length === 0) finished.push(key);
    }
    await drop(finished);
  }

  return {
    readOthers: async () => (await inTurn(readOthers)) ?? [],
    readLast: () => readStored(storage, lastKey),
    add: (press) =>
      inTurn(() =>
        add(press).then(
          () => onStored(true),
          () => onStored(false),
        ),
      ),
    setLast: (last) => inTurn(() => storage.multiSet([[lastKey, JSON.stringify(last)]])),
    remove: (ids) => inTurn(() => remove(ids)),
    erase: () => inTurn(async () => drop([lastKey, ...(await keysUnder(storage, prefix))])),
    written: () => work,
  };
}
