import * as z from 'zod/mini';

import { createQueue } from '@/shared/services/createQueue';
import { dropCache, readCache, writeCache } from '@/shared/services/storage/cache';

const CACHE_NAME = 'unseenAlerts';

const enqueue = createQueue();
const listeners = new Set<() => void>();

async function stored(): Promise<string[]> {
  return (await readCache(CACHE_NAME, z.array(z.string()))) ?? [];
}

/** Keeps the messages of alerts that fired with no notification. They outlast a background run. */
export async function keepUnseen(messages: readonly string[]): Promise<void> {
  await enqueue(async () => writeCache(CACHE_NAME, [...(await stored()), ...messages]));
  listeners.forEach((listener) => listener());
}

/** Hands each message over once. */
export function takeUnseen(): Promise<string[]> {
  return enqueue(async () => {
    const messages = await stored();
    if (messages.length > 0) await dropCache(CACHE_NAME);
    return messages;
  });
}

/** Returns the way to stop listening. */
export function onUnseen(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
