import { MAX_RESULT } from './limits';

/**
 * Rates are solved as a force of interest, ln(1 + monthly rate). It is defined for every rate above
 * −100%, and the logarithm of a present value is convex and almost straight in it.
 */
export type Force = number;

export interface Valuation {
  /** What the payments are worth in month 0. */
  value: number;
  /** The sum of each payment's worth times its month: the slope of `value`, without its sign. */
  weighted: number;
}

/** The error left after a step is about its square, so this gives the yearly rate to 0.000001 points. */
const LAST_STEP = 1e-6;
const MAX_STEPS = 100;

/**
 * Finds the force at which payments are worth `credit`, by Newton's method on the logarithm of their
 * value. That converges for any rate, in three steps for an everyday contract. The credit and the sum of
 * the payments must be above 0, and no payment may be negative or fall before month 1.
 */
export function solveForce(credit: number, valueAt: (force: Force) => Valuation): Force {
  let force = 0;
  for (let count = 0; count < MAX_STEPS; count++) {
    const { value, weighted } = valueAt(force);
    const step = (Math.log(value / credit) * value) / weighted;
    force += step;
    if (step < LAST_STEP && step > -LAST_STEP) break;
  }
  return force;
}

export function toNominalPct(force: Force): number {
  return 1200 * Math.expm1(force);
}

export function toEffectivePct(force: Force): number {
  return 100 * Math.expm1(12 * force);
}

/** The APR is the effective yearly rate. Null where it is too large to print. */
export function toAprPct(force: Force): number | null {
  const aprPct = toEffectivePct(force);
  return aprPct > MAX_RESULT ? null : aprPct;
}
