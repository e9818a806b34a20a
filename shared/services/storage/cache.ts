import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod/mini';
import { byteLength } from './byteLength';
import { enqueue } from './queue';

const PREFIX = 'florin.cache.';

/** Android's storage holds 6 MB in all, and personal data must always find room in it. */
const MAX_CACHE_BYTES = 250_000;

const listeners = new Set<() => void>();
let generation = 0;

/** Rises when the caches are cleared. Drop a reply if it has risen since the request was sent. */
export function cacheGeneration(): number {
  return generation;
}

/** Tells whoever keeps a cached value in memory to forget it. Returns the way to stop listening. */
export function onCachesCleared(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** A cache can be made again, so a write that fails is no error. */
function writeQuietly(write: () => Promise<void>): Promise<void> {
  const askedIn = generation;
  return enqueue(async () => {
    if (askedIn === generation) await write();
  }).catch(() => undefined);
}

export function dropCache(name: string): Promise<void> {
  return writeQuietly(() => AsyncStorage.removeItem(PREFIX + name));
}

/** `name` comes from a fixed set, which bounds the number of keys. An oversized value is not kept. */
export async function writeCache(name: string, value: unknown): Promise<void> {
  const text = JSON.stringify(value);
  if (byteLength(text) <= MAX_CACHE_BYTES)
    await writeQuietly(() => AsyncStorage.setItem(PREFIX + name, text));
}

/** Null when there is no usable value. A damaged one is dropped. */
export async function readCache<Value>(name: string, schema: z.ZodMiniType<Value>): Promise<Value | null> {
  const askedIn = generation;
  const text = await AsyncStorage.getItem(PREFIX + name).catch(() => null);
  if (text === null || askedIn !== generation) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    await dropCache(name);
    return null;
  }
}

/** The first step of Delete all, which holds the queue. */
export async function removeStoredCaches(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** Its last step: clears memory, and voids every read, write and request that is still under way. */
export function forgetCaches(): void {
  generation += 1;
  listeners.forEach((listener) => listener());
}
