import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { cacheGeneration, onCachesCleared, readCache, writeCache } from '@/shared/services/storage/cache';

import { isWaiting, nextWait, type Pace, type Wait, waitSchema } from './pacing';

export interface Saved<Data> {
  data: Data;
  /** An ISO timestamp. */
  fetchedAt: string;
}

interface FeedRules<Data, Key> {
  /** With a key, names a cache. Keys come from a fixed set, such as the banks or the countries. */
  name: string;
  /** Guards the cache, both when a reply goes in and when it is read back. */
  schema: z.ZodMiniType<Data>;
  pace: Pace;
  /** Asks the publisher, and rejects if the reply is not usable. */
  load(key: Key, saved: Data | null): Promise<Data>;
  /** True if the publisher can have nothing newer, so that no automatic request is needed. */
  isCurrent?(saved: Saved<Data>): boolean;
  /** True if a reply is behind what is saved. It then counts as a failure. */
  isOlder?(reply: Data, saved: Data): boolean;
}

export interface FeedEntry<Data> {
  saved: Saved<Data> | null;
  wait: Wait | null;
  refreshing: boolean;
  /** Whether the last request since the app started brought `saved`. */
  confirmed: boolean;
}

/** `auto` is the app's own initiative, `user` a pull or a tap on Retry. */
export type Trigger = 'auto' | 'user';
export type RefreshOutcome = 'updated' | 'skipped' | 'failed';

export interface Feed<Data, Key extends string> {
  /** A key has an entry once its cache has been read. */
  store: StoreApi<Partial<Record<Key, FeedEntry<Data>>>>;
  /** What is saved, with no request. */
  read(key: Key): Promise<Data | null>;
  /** Reads the cache, then asks the publisher if the rules allow it. Never rejects. */
  refresh(key: Key, trigger: Trigger): Promise<RefreshOutcome>;
}

/** Public data kept on the device: one request at a time for each key, and only a good reply is saved. */
export function createFeed<Data, Key extends string>(rules: FeedRules<Data, Key>): Feed<Data, Key> {
  const store: Feed<Data, Key>['store'] = createStore(() => ({}));
  const requests = new Map<Key, Promise<RefreshOutcome>>();
  const savedSchema = z.object({ data: rules.schema, fetchedAt: z.iso.datetime() });
  const savedName = (key: Key): string => `${rules.name}.${key}`;
  const waitName = (key: Key): string => `wait.${savedName(key)}`;

  onCachesCleared(() => {
    requests.clear();
    store.setState({}, true);
  });

  function show(key: Key, entry: FeedEntry<Data>): void {
    store.setState((entries) => ({ ...entries, [key]: entry }));
  }

  async function open(key: Key): Promise<void> {
    if (store.getState()[key]) return;
    const generation = cacheGeneration();
    const [saved, wait] = await Promise.all([
      readCache(savedName(key), savedSchema),
      readCache(waitName(key), waitSchema),
    ]);
    if (generation === cacheGeneration() && !store.getState()[key]) {
      show(key, { saved, wait, refreshing: false, confirmed: false });
    }
  }

  function mayAsk({ saved, wait }: FeedEntry<Data>, trigger: Trigger): boolean {
    if (trigger === 'user') return !(rules.pace.strict && isWaiting(wait));
    return !isWaiting(wait) && !(saved && rules.isCurrent?.(saved));
  }

  async function ask(key: Key, saved: Saved<Data> | null): Promise<{ reply?: Saved<Data>; error?: unknown }> {
    try {
      const data = rules.schema.parse(await rules.load(key, saved && saved.data));
      if (saved && rules.isOlder?.(data, saved.data)) throw new Error('The reply is older than the cache');
      return { reply: { data, fetchedAt: new Date().toISOString() } };
    } catch (error) {
      return { error };
    }
  }

  async function update(key: Key, entry: FeedEntry<Data>): Promise<RefreshOutcome> {
    const generation = cacheGeneration();
    show(key, { ...entry, refreshing: true });
    const { reply, error } = await ask(key, entry.saved);
    if (generation !== cacheGeneration()) return 'skipped';

    const wait = nextWait(rules.pace, entry.wait, error);
    requests.delete(key);
    show(key, { saved: reply ?? entry.saved, wait, refreshing: false, confirmed: reply !== undefined });
    await Promise.all([reply && writeCache(savedName(key), reply), wait && writeCache(waitName(key), wait)]);
    return reply ? 'updated' : 'failed';
  }

  async function read(key: Key): Promise<Data | null> {
    await open(key);
    return store.getState()[key]?.saved?.data ?? null;
  }

  async function refresh(key: Key, trigger: Trigger): Promise<RefreshOutcome> {
    await open(key);
    const entry = store.getState()[key];
    if (entry && !requests.has(key) && mayAsk(entry, trigger)) requests.set(key, update(key, entry));
    return requests.get(key) ?? 'skipped';
  }

  return { store, read, refresh };
}
