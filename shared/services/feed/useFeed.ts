import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { onReturn, useIsOffline } from '@/shared/services/connection';

import type { Feed, FeedEntry, RefreshOutcome } from './createFeed';

export interface FeedView<Data> {
  /**
   * `fresh` came from the publisher since the app started, `cached` is the device's copy with no such
   * word behind it, and `empty` means that there is nothing to show and no request under way.
   */
  status: 'loading' | 'fresh' | 'cached' | 'empty';
  data: Data | null;
  fetchedAt: string | null;
  refreshing: boolean;
  /** When the publisher may be asked again, in milliseconds since 1970. It may be past. */
  waitUntil: number | null;
  /** The user's own refresh. */
  refresh(): Promise<RefreshOutcome>;
}

/** Shows the cache at once and refreshes behind it: on mounting, on returning to the app and on reconnecting. */
export function useFeed<Data, Key extends string>(feed: Feed<Data, Key>, key: Key): FeedView<Data> {
  const [view = toView(feed, key, undefined, false)] = useFeeds(feed, [key]);
  return view;
}

/** As `useFeed`, with a view for each key. `keys` may be a new array at each render. */
export function useFeeds<Data, Key extends string>(
  feed: Feed<Data, Key>,
  keys: readonly Key[],
): FeedView<Data>[] {
  const stableKeys = useShallow((current: readonly Key[]) => current)(keys);
  const entries = useStore(feed.store);
  const isOffline = useIsOffline();

  useEffect(() => {
    const refresh = (): void => stableKeys.forEach((key) => void feed.refresh(key, 'auto'));
    refresh();
    return onReturn(refresh);
  }, [feed, stableKeys]);

  return useMemo(
    () => stableKeys.map((key) => toView(feed, key, entries[key], isOffline)),
    [feed, stableKeys, entries, isOffline],
  );
}

function toView<Data, Key extends string>(
  feed: Feed<Data, Key>,
  key: Key,
  entry: FeedEntry<Data> | undefined,
  isOffline: boolean,
): FeedView<Data> {
  return {
    status: statusOf(entry, isOffline),
    data: entry?.saved?.data ?? null,
    fetchedAt: entry?.saved?.fetchedAt ?? null,
    refreshing: entry?.refreshing ?? false,
    waitUntil: entry?.wait?.until ?? null,
    refresh: () => feed.refresh(key, 'user'),
  };
}

function statusOf(entry: FeedEntry<unknown> | undefined, isOffline: boolean): FeedView<unknown>['status'] {
  if (entry?.saved) return entry.confirmed && !isOffline ? 'fresh' : 'cached';
  return !entry || entry.refreshing ? 'loading' : 'empty';
}
