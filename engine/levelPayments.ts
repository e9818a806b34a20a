import { solveGrowth, type Growth, type Valuation } from './rateSolver';

/** `count` equal payments in months 1, 2, …, and a final sum `delay` months after the last of them. */
interface LevelPayments {
  payment: number;
  count: number;
  final: number;
  delay: number;
}

const HALF_CENT = 0.005;

/** Below this monthly rate the closed form divides noise by noise, while a straight line is exact. */
const NEAR_ZERO = 1e-7;

/** Values the payments in closed form, so a long term costs no more than a short one. */
export function valueOf({ payment, count, final, delay }: LevelPayments, growth: Growth): Valuation {
  const rate = growth - 1;
  if (rate < NEAR_ZERO && rate > -NEAR_ZERO) {
    const weighted = (payment * count * (count + 1)) / 2 + final * (count + delay);
    return { value: payment * count + final - weighted * rate, weighted };
  }
  const discount = growth ** -count;
  const annuity = (1 - discount) / rate;
  const finalValue = delay === 0 ? final * discount : (final * discount) / growth ** delay;
  return {
    value: payment * annuity + finalValue,
    weighted: (payment * (annuity * growth - count * discount)) / rate + finalValue * (count + delay),
  };
}

/**
 * Total interest is very nearly linear × r + square × r², the start of its series in the monthly rate r.
 * For an everyday contract the root of that is so close that one step of the solver finishes it.
 * Where the series does not hold, the solver starts from a rate of 0.
 */
function guessGrowth(credit: number, interest: number, { count, final, delay }: LevelPayments): Growth {
  const repaid = credit - final;
  const finalMonth = count + delay;
  const linear = (repaid * (count + 1)) / 2 + final * finalMonth;
  const square = (repaid * (count * count - 1)) / 12 - (final * delay * finalMonth) / 2;
  const rate = (2 * interest) / (linear + Math.sqrt(linear * linear + 4 * square * interest));
  const overTerm = rate * finalMonth;
  return overTerm > -1 && overTerm < 1 ? 1 + rate : 1;
}

/** The growth at which the payments are worth `credit`, or null when either side is less than a cent. */
export function growthOf(credit: number, payments: LevelPayments): Growth | null {
  const total = payments.payment * payments.count + payments.final;
  if (credit < HALF_CENT || total < HALF_CENT) return null;
  return solveGrowth(credit, payments, valueOf, guessGrowth(credit, total - credit, payments));
}
