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
  lastPaymentCents: number;
}

/**
 * A month's exact interest is a multiple of 1 ÷ MONTHLY_DIVISOR of a cent. Below FLOAT_EXACT_LIMIT
 * cents, a float's error is under half of that step, so adding the half step settles every tie
 * upwards and moves nothing else. Larger interest takes whole-number arithmetic.
 */
const HALF_UP = 0.5 + 0.5 / MONTHLY_DIVISOR;
const FLOAT_EXACT_LIMIT = 1e8;

/** Builds the rows. This runs on every keystroke, so the loop makes no call for an everyday loan. */
export function amortize({ principal, rate, months, instalment, coversInterest }: Terms): Amortization {
  const monthlyRate = rate / MONTHLY_DIVISOR;
  const schedule = new Array<ScheduleRow>(months);
  let balance = principal;
  let interestCents = 0;
  let payment = 0;
  let month = 0;
  do {
    const estimate = balance * monthlyRate + HALF_UP;
    const interest =
      estimate < FLOAT_EXACT_LIMIT ? estimate | 0 : mulDivRound(balance, rate, MONTHLY_DIVISOR);
    let repaid = coversInterest ? instalment - interest : instalment;
    month += 1;
    if (repaid > balance || month === months) repaid = balance;
    payment = repaid + interest;
    balance -= repaid;
    interestCents += interest;
    schedule[month - 1] = {
      month,
      payment: payment / 100,
      interest: interest / 100,
      principal: repaid / 100,
      balance: balance / 100,
    };
  } while (balance > 0);
  schedule.length = month;
  return { schedule, interestCents, lastPaymentCents: payment };
}
