import * as z from 'zod/mini';
import { instantField, positiveField, textField } from '@/shared/entities/fields';

export const quoteSchema = z.object({
  coinId: textField,
  symbol: textField,
  name: textField,
  /** In euros. */
  price: z.nullable(positiveField),
  /** The euro price's change over 24 hours, in percent. */
  change24h: z.nullable(z.number()),
  /** When the publisher last saw this price. */
  updatedAt: instantField,
});

export type Quote = z.infer<typeof quoteSchema>;

export interface QuoteSource {
  /** The largest coins, largest first. It takes no argument, so no request can tell what the user holds. */
  topCoins(): Promise<Quote[]>;
}
