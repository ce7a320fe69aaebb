import type { KeyValueStorage } from '../../app/device/device';

export function createMemoryStorage(valueByKey = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: async (key) => valueByKey.get(key) ?? null,
    setItem: async (key, value) => void valueByKey.set(key, value),
    removeItem: async (key) => void valueByKey.delete(key),
    getAllKeys: async () => [...valueByKey.keys()],
  };
}
