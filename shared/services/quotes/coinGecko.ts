import * as z from 'zod/mini';
import { instantField, positiveField, textField } from '@/shared/entities/fields';
import { fetchText } from '@/shared/http/fetchText';
import type { Quote, QuoteSource } from './QuoteSource';

/** The most that one request can bring. */
const COINS = 250;

/** One odd field or coin must not cost the others their prices. */
function orNull<Value>(schema: z.ZodMiniType<Value>): z.ZodMiniType<Value | null> {
  return z.catch(z.nullable(schema), null);
}

const coinSchema = z.object({
  id: textField,
  symbol: orNull(textField),
  name: orNull(textField),
  current_price: orNull(positiveField),
  price_change_percentage_24h: orNull(z.number().check(z.gte(-100))),
  last_updated: orNull(instantField),
});

const replySchema = z.array(orNull(coinSchema));

/** Throws unless the text is a whole list with at least one price. */
export function readCoinGeckoReply(text: string): Quote[] {
  const quotes = new Map<string, Quote>();
  for (const coin of replySchema.parse(JSON.parse(text)).slice(0, COINS)) {
    if (!coin || quotes.has(coin.id)) continue;
    quotes.set(coin.id, {
      coinId: coin.id,
      symbol: (coin.symbol ?? coin.id).toUpperCase(),
      name: coin.name ?? coin.id,
      price: coin.current_price,
      change24h: coin.price_change_percentage_24h,
      updatedAt: coin.last_updated ?? new Date().toISOString(),
    });
  }
  const list = [...quotes.values()];
  if (list.every(({ price }) => price === null)) throw new Error('The reply has no price');
  return list;
}

export function coinGeckoSource(address: string): QuoteSource {
  const url = `${address}/coins/markets?vs_currency=eur&order=market_cap_desc&per_page=${COINS}&page=1`;
  return { topCoins: async () => readCoinGeckoReply(await fetchText(url)) };
}
