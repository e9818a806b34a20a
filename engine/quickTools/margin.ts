import { outOfRange, RESULT_TOO_LARGE, type Outcome } from '../failure';
import { isAmount, isBetween, isPercent, MAX_RESULT } from '../limits';
import { fromCents, MILLIONTHS, mulDivRound, percentOfCents, toCents, toMillionths } from '../money';

export const MAX_MARKUP_PERCENT = 100_000;

/** The cost and one of the other three; the first that is given counts. */
interface MarginInput {
  cost: number;
  price?: number;
  marginPct?: number;
  markupPct?: number;
}

/** A loss is negative. A ratio is null where its divisor, the price or the cost, is zero. */
export interface MarginResult {
  price: number;
  profit: number;
  marginPct: number | null;
  markupPct: number | null;
}

function priceInCents({ cost, price, marginPct, markupPct = 0 }: MarginInput): number {
  if (price !== undefined) return toCents(price);
  const cents = toCents(cost);
  if (marginPct !== undefined) return mulDivRound(cents, MILLIONTHS, MILLIONTHS - toMillionths(marginPct));
  return cents + percentOfCents(cents, markupPct);
}

export function margin(input: MarginInput): Outcome<MarginResult, 'marginTooHigh'> {
  const failure = outOfRange({
    cost: isAmount(input.cost),
    price: isAmount(input.price ?? 0),
    marginPct: isPercent(input.marginPct ?? 0),
    markupPct: isBetween(input.markupPct ?? 0, 0, MAX_MARKUP_PERCENT),
  });
  if (failure) return failure;
  if (toMillionths(input.marginPct ?? 0) === MILLIONTHS)
    return { error: 'marginTooHigh', field: 'marginPct' };

  const cost = toCents(input.cost);
  const price = priceInCents(input);
  const profit = price - cost;
  const profitOver = (base: number): number | null => (base === 0 ? null : (profit * 100) / base);
  const result = {
    price: fromCents(price),
    profit: fromCents(profit),
    marginPct: profitOver(price),
    markupPct: profitOver(cost),
  };
  return Object.values(result).some((figure) => Math.abs(figure ?? 0) > MAX_RESULT)
    ? RESULT_TOO_LARGE
    : result;
}
