import { mulDivRound } from '../money';
import { MONTHLY_DIVISOR } from './annuity';
import type { ScheduleRow } from './schedule';

/** Amounts are in cents, and the yearly rate in millionths. */
interface Terms {
  principal: number;
  rate: number;
  months: number;
  /** What stays the same each month: the whole payment, or only the part that repays the loan. */
  instalment: number;
  coversInterest: boolean;
}

interface Amortization {
  schedule: ScheduleRow[];
  interestCents: number;
  lastPayment: number;
}

/**
 * A month's exact interest is a multiple of 1 ÷ MONTHLY_DIVISOR of a cent. Below this many cents, a
 * float's error is under half of that step, so adding the half step before cutting off settles every
 * tie upwards and moves nothing else. Larger interest takes whole-number arithmetic.
 */
const FLOAT_EXACT_LIMIT = 1e8;

/**
 * Builds the rows on every keystroke. An interpreter pays for each call and each float it makes, so for
 * an everyday loan the loop calls nothing and converts a level payment only once.
 */
export function amortize({ principal, rate, months, instalment, coversInterest }: Terms): Amortization {
  const monthlyRate = rate / MONTHLY_DIVISOR;
  const isFloatExact = principal * monthlyRate < FLOAT_EXACT_LIMIT;
  const halfUp = 0.5 + 0.5 / MONTHLY_DIVISOR;
  const levelPayment = instalment / 100;
  const schedule = new Array<ScheduleRow>(months);
  let balance = principal;
  let interestCents = 0;
  let interest = 0;
  let month = 1;

  for (; ; month++) {
    interest = isFloatExact
      ? (balance * monthlyRate + halfUp) | 0
      : mulDivRound(balance, rate, MONTHLY_DIVISOR);
    interestCents += interest;
    const repaid = coversInterest ? instalment - interest : instalment;
    if (repaid >= balance || month === months) break;
    balance -= repaid;
    schedule[month - 1] = {
      month,
      payment: coversInterest ? levelPayment : (repaid + interest) / 100,
      interest: interest / 100,
      principal: repaid / 100,
      balance: balance / 100,
    };
  }

  // The last row settles what is left.
  const lastPayment = (balance + interest) / 100;
  schedule[month - 1] = {
    month,
    payment: lastPayment,
    interest: interest / 100,
    principal: balance / 100,
    balance: 0,
  };
  schedule.length = month;
  return { schedule, interestCents, lastPayment };
}
