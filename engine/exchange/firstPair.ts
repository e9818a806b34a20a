import { isPublished, type Pair } from './banks';

/**
 * The pair that the converter starts with: the country's currency against the one the user thinks in.
 * The euro, then the dollar, fills in where these are the same or have no rate. The euro goes first,
 * as both banks quote it.
 */
export function firstPair(input: { countryCurrency: string; currency: string }): Pair {
  const [first = 'EUR', second = 'USD'] = new Set(
    [input.countryCurrency, input.currency, 'EUR'].filter(isPublished),
  );
  return second === 'EUR' ? { from: second, to: first } : { from: first, to: second };
}
