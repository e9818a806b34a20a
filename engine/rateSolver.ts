/** What 1 grows to in a month: 1 + the monthly rate. */
export type Growth = number;

export interface Valuation {
  /** What the payments are worth in month 0. */
  value: number;
  /** The sum of each payment's worth times its month, which gives the slope of `value`. */
  weighted: number;
}

/** After a step this small, the yearly rate is out by 0.000001 points over 4 years and 0.00001 over 50. */
const SETTLED_FROM = 0.99999;
const SETTLED_TO = 1.00001;
const MAX_STEPS = 100;

/** Above this the APR passes a trillion percent, and its digits mean nothing. */
const MAX_GROWTH = 7;

/**
 * Finds the growth at which payments are worth `credit`. This is Newton's method on the logarithms of
 * value and growth, where the curve is convex and almost straight, so it converges for any rate. The
 * credit and the sum of the payments must be above 0, and no payment may be negative or fall in month 0.
 */
export function solveGrowth<Payments>(
  credit: number,
  payments: Payments,
  valueOf: (payments: Payments, growth: Growth) => Valuation,
  guess: Growth = 1,
): Growth {
  let growth = guess;
  for (let count = 0; count < MAX_STEPS; count++) {
    const { value, weighted } = valueOf(payments, growth);
    const step = (value / credit) ** (value / weighted);
    growth *= step;
    if (step > SETTLED_FROM && step < SETTLED_TO) break;
  }
  return growth;
}

/** The effective yearly rate, which is how an APR is stated. Null where it is too large to print. */
export function toEffectivePct(growth: Growth): number | null {
  return growth > MAX_GROWTH ? null : 100 * (growth ** 12 - 1);
}
