import type { LeaseResult } from '../lease';
import { growthOf } from '../levelPayments';
import type { LoanInput, LoanResult } from '../loan';
import { aprOfSchedule } from '../loanApr';
import { roundToCent } from '../money';
import { toEffectivePct } from '../rateSolver';
import type { SavingsInput, SavingsResult } from '../savings';
import type { Measure } from './measures';

/** One scenario's measures. Null where it has none, as a lease without credit has no APR. */
export type Figures = Partial<Record<Measure, number | null>>;

export function leaseFigures(result: LeaseResult): Figures {
  return { ...result.contract, ...result, payment: result.paymentWithFees };
}

export function loanFigures(input: LoanInput, result: LoanResult): Figures {
  return {
    ...result,
    principal: input.principal,
    payment: roundToCent(result.payment + (input.monthlyFees ?? 0)),
    aprPct: aprOfSchedule(input, result),
  };
}

/**
 * The yearly rate at which the deposits grow to the net value. Read backwards in time, a savings plan is
 * a loan of its final value, repaid by the deposits and then by the initial sum.
 */
function netReturnPct({ initial, monthly }: SavingsInput, months: number, net: number): number | null {
  const backwards = growthOf(net - monthly, {
    payment: monthly,
    count: months - 1,
    final: initial,
    delay: 1,
  });
  return backwards === null ? null : toEffectivePct(1 / backwards);
}

export function savingsFigures(input: SavingsInput, result: SavingsResult): Figures {
  const months = input.years * 12;
  return { ...input, ...result, months, netReturnPct: netReturnPct(input, months, result.net) };
}
