import { useMemo } from 'react';

import type { Bank, RateDay, RateTables } from '@/engine';
import { type FeedView, useFeed } from '@/shared/services/feed/useFeed';

import { latestRatesFeed } from './rateFeeds';

export interface Rates {
  /** For the engine's `convertCurrency` and `exchangeRate`. Its identity changes only with the rates. */
  tables: RateTables;
  /** While true, a missing rate may still arrive. */
  loading: boolean;
  feeds: Record<Bank, FeedView<RateDay>>;
}

/** The latest rates of both banks, whichever currencies the screen needs, so the requests reveal none. */
export function useRates(): Rates {
  const ECB = useFeed(latestRatesFeed, 'ECB');
  const BNR = useFeed(latestRatesFeed, 'BNR');
  const tables = useMemo(() => ({ ECB: ECB.data, BNR: BNR.data }), [ECB.data, BNR.data]);
  return { tables, loading: ECB.status === 'loading' || BNR.status === 'loading', feeds: { ECB, BNR } };
}
