import type { BulkStorage } from '../src/venue-scope';

/** A device's storage. Tabs and launches of one device share `items`. */
export function memoryStorage(items = new Map<string, string>()): BulkStorage {
  return {
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    multiSet: async (entries) => {
      for (const [key, value] of entries) items.set(key, value);
    },
    multiRemove: async (keys) => {
      for (const key of keys) items.delete(key);
    },
  };
}
