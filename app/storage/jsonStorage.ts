import type { z } from 'zod';

import type { KeyValueStorage } from '../device/device';

/** The format version of everything that the app stores on the phone. */
export const KEY_PREFIX = 'nearly/v1/';

/** Discards a value that is corrupt or does not match `schema`. */
export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  // A read fails while iOS protects the file, which says nothing about its content.
  const json = await storage.getItem(KEY_PREFIX + key).catch(() => null);
  try {
    return json === null ? undefined : schema.parse(JSON.parse(json));
  } catch {
    await writeJson(storage, key, undefined);
    return undefined;
  }
}

/** `undefined` removes the key. */
export async function writeJson(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  if (value === undefined) return storage.removeItem(KEY_PREFIX + key).catch(() => undefined);
  // On a full disk the outdated value is removed, so that a restart cannot revive a paused share.
  return storage
    .setItem(KEY_PREFIX + key, JSON.stringify(value))
    .catch(() => writeJson(storage, key, undefined));
}

export async function listKeys(storage: KeyValueStorage): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length));
}
