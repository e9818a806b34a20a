import type { Holding } from '@/shared/entities/holding';
import { isOutOfDate } from '@/shared/services/quotes/quoteFeed';
import type { MarketView } from './useMarket';

/** A holding with what is known of its coin. With no quote, the coin's id stands for its name. */
export interface Position extends Holding {
  name: string;
  symbol: string;
  price: number | null;
  /** The time of a price that is no longer current. */
  oldPriceAt: string | null;
}

export function positionOf(holding: Holding, { quotes, feed }: MarketView): Position {
  const quote = quotes.get(holding.coinId);
  if (!quote) return { ...holding, name: holding.coinId, symbol: '', price: null, oldPriceAt: null };
  const { name, symbol, price, updatedAt } = quote;
  const isOld = isOutOfDate(quote) || feed.data?.lastKnown.includes(quote);
  return { ...holding, name, symbol, price, oldPriceAt: isOld ? updatedAt : null };
}
