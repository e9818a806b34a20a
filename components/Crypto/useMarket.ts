import { useMemo } from 'react';
import { COIN_CURRENCY, type CoinPricing, coinPricing, type RateTables } from '@/engine';
import { type FeedView, useFeed } from '@/shared/services/feed/useFeed';
import { type Market, quoteFeed, quotesById } from '@/shared/services/quotes/quoteFeed';
import type { Quote } from '@/shared/services/quotes/QuoteSource';
import { useRates } from '@/shared/services/rates/useRates';
import { useSettings } from '@/shared/stores/settings';

export interface MarketView extends CoinPricing {
  feed: FeedView<Market>;
  quotes: ReadonlyMap<string, Quote>;
  tables: RateTables;
}

export interface MarketProps {
  market: MarketView;
}

/** The quotes, and the rates that turn them into the user's currency. */
export function useMarket(): MarketView {
  const { currency } = useSettings();
  const { tables } = useRates();
  const feed = useFeed(quoteFeed, COIN_CURRENCY);
  return useMemo(
    () => ({ feed, tables, quotes: quotesById(feed.data), ...coinPricing({ currency, tables }) }),
    [feed, tables, currency],
  );
}
