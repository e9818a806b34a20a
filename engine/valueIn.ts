import { convertCurrency, type RateTables } from './exchange';
import { isFailure } from './failure';

/** The currency that a total is wanted in, and the rates at hand. */
export interface Valuation {
  currency: string;
  tables: RateTables;
}

/**
 * An amount in the valuation's currency, or null if there is no rate. One that converts to more than
 * can be shown is infinite, which fails the size check of any sum that holds it.
 */
export function valueIn({ currency, tables }: Valuation, amount: number, from: string): number | null {
  if (from === currency) return amount;
  const conversion = convertCurrency({ amount, from, to: currency, tables });
  if (!isFailure(conversion)) return conversion.converted;
  return conversion.error === 'resultTooLarge' ? Math.sign(amount) * Infinity : null;
}
