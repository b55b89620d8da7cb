import type { Api } from '@vqc/api';

/** The part of AsyncStorage that venues and presses use. */
export interface BulkStorage {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}

/** One person on one device. */
export interface AccountScope {
  api: Api;
  storage: BulkStorage;
  userId: string;
  deviceId: string;
  /** The account is a door pass. */
  isPass?: boolean;
}

export interface VenueScope extends AccountScope {
  venueId: string;
}

type Stored = 'venue' | 'presses' | 'last-press';

/** Every key names its account, so nothing reaches another. The 1 is the format's version. */
export function keyPrefix(what: Stored, { userId }: AccountScope): string {
  return `vqc.${what}.1:${userId}:`;
}

export function venueKey(what: Stored, scope: VenueScope): string {
  return keyPrefix(what, scope) + scope.venueId;
}

export async function keysUnder(storage: BulkStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** A damaged value reads as none, so that it cannot keep the others from opening. */
export function parseStored<Value>(text: string | null | undefined): Value | null {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}

export async function readStored<Value>(storage: BulkStorage, key: string): Promise<Value | null> {
  const entries = await storage.multiGet([key]).catch(() => []);
  return parseStored(entries[0]?.[1]);
}
