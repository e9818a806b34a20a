import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import * as z from 'zod/mini';
import type { COIN_CURRENCY } from '@/engine';
import { wiring } from '@/shared/config/wiring';
import { createFeed } from '@/shared/services/feed/createFeed';
import { useDataStore } from '@/shared/stores/useDataStore';
import { type Quote, quoteSchema } from './QuoteSource';

const marketSchema = z.object({
  listed: z.array(quoteSchema),
  /** The last prices of held coins that the list no longer prices. */
  lastKnown: z.array(quoteSchema),
});

export type Market = z.infer<typeof marketSchema>;

/** The best quote at hand for each coin. */
export function quotesById(market: Market | null): Map<string, Quote> {
  const quotes = market ? [...market.listed, ...market.lastKnown] : [];
  return new Map(quotes.map((quote) => [quote.coinId, quote]));
}

/** The time of the list's newest price, in milliseconds since 1970. */
function marketTime({ listed }: Market): number {
  return Math.max(0, ...listed.map(({ updatedAt }) => Date.parse(updatedAt)));
}

export function isOutOfDate({ updatedAt }: Quote): boolean {
  return Date.now() - Date.parse(updatedAt) > millisecondsInDay;
}

function withLastKnown(listed: Quote[], saved: Market | null): Market {
  const unpriced = new Set(useDataStore.getState().data.holdings.map(({ coinId }) => coinId));
  for (const { coinId, price } of listed) {
    if (price !== null) unpriced.delete(coinId);
  }
  const earlier = [...quotesById(saved).values()];
  return { listed, lastKnown: earlier.filter(({ coinId, price }) => price !== null && unpriced.has(coinId)) };
}

export const quoteFeed = createFeed<Market, typeof COIN_CURRENCY>({
  name: 'quotes',
  schema: marketSchema,
  pace: { gapMs: millisecondsInMinute, strict: true },
  load: async (_currency, saved) => withLastKnown(await wiring.quotes.topCoins(), saved),
  // A saved time that lies in the future must not bar every later reply.
  isOlder: (reply, saved) => marketTime(reply) < marketTime(saved) && marketTime(saved) <= Date.now(),
});
