import type { KeyValueStorage } from '@/services/storage/storage';

/** `textsByKey` stands for the disk: pass the same map again to simulate a restart. */
export function createMemoryStorage(textsByKey: Map<string, string>): KeyValueStorage {
  return {
    getItem: async (key) => textsByKey.get(key) ?? null,
    setItem: async (key, text) => void textsByKey.set(key, text),
    removeItem: async (key) => void textsByKey.delete(key),
    getAllKeys: async () => [...textsByKey.keys()],
    multiGet: async (keys) => keys.map((key) => [key, textsByKey.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => textsByKey.delete(key)),
  };
}
