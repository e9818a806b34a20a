import * as z from 'zod/mini';
import { type Inputs, inputsSchema } from '@/shared/entities/inputs';
import { dropCache, onCachesCleared, readCache, writeCache } from '@/shared/services/storage/cache';

const CACHE_NAME = 'inputs';
const WRITE_DELAY_MS = 100;
const NO_INPUTS: Inputs = {};

const remembered = new Map<string, Inputs>();
let pendingWrite: ReturnType<typeof setTimeout> | undefined;

function forgetInMemory(): void {
  clearTimeout(pendingWrite);
  pendingWrite = undefined;
  remembered.clear();
}

onCachesCleared(forgetInMemory);

/** Damage to one form's inputs costs only those, and what was typed during the read is kept. */
export async function loadRememberedInputs(): Promise<void> {
  const stored = await readCache(CACHE_NAME, z.record(z.string(), z.catch(inputsSchema, NO_INPUTS)));
  for (const [id, inputs] of Object.entries(stored ?? {})) {
    if (!remembered.has(id)) remembered.set(id, inputs);
  }
}

export function rememberedInputs(id: string): Inputs {
  return remembered.get(id) ?? NO_INPUTS;
}

/** Cheap enough for every keystroke: a burst of them shares one later write. */
export function rememberInputs(id: string, inputs: Inputs): void {
  remembered.set(id, inputs);
  pendingWrite ??= setTimeout(() => {
    pendingWrite = undefined;
    void writeCache(CACHE_NAME, Object.fromEntries(remembered));
  }, WRITE_DELAY_MS);
}

export function forgetRememberedInputs(): void {
  forgetInMemory();
  void dropCache(CACHE_NAME);
}
