import { isFailure, type Outcome } from './failure';
import { loan, type LoanInput, type LoanResult, type ScheduleRow } from './loan';
import { roundToCent } from './money';
import { solveGrowth, toEffectivePct, type Growth, type Valuation } from './rateSolver';

interface Rows {
  schedule: readonly ScheduleRow[];
  monthlyFees: number;
}

function valueOfRows({ schedule, monthlyFees }: Rows, growth: Growth): Valuation {
  let discount = 1;
  let value = 0;
  let weighted = 0;
  for (const { month, payment } of schedule) {
    discount /= growth;
    const worth = (payment + monthlyFees) * discount;
    value += worth;
    weighted += worth * month;
  }
  return { value, weighted };
}

/**
 * The APR of a loan whose schedule is already built. Null when there is none: the upfront fees take
 * the whole loan, or so nearly that the figure is too large to print.
 */
export function aprOfSchedule(
  { principal, upfrontFees = 0, monthlyFees = 0 }: LoanInput,
  { schedule }: LoanResult,
): number | null {
  const credit = roundToCent(principal) - roundToCent(upfrontFees);
  return credit > 0 ? toEffectivePct(solveGrowth(credit, { schedule, monthlyFees }, valueOfRows)) : null;
}

/** The annual percentage rate of charge by the EU formula, over the loan's rows and fees. */
export function loanApr(input: LoanInput): Outcome<{ aprPct: number | null }> {
  const result = loan(input);
  return isFailure(result) ? result : { aprPct: aprOfSchedule(input, result) };
}
