import { isFailure, outOfRange, type Outcome } from '../failure';
import { isAmount, isPercent } from '../limits';
import { loan, type LoanInput } from '../loan';
import { aprOfSchedule } from '../loanApr';
import { fromCents, toCents } from '../money';
import type { LeaseResult } from './cost';

interface LeaseAgainstLoanInput {
  lease: LeaseResult;
  /** The bank's nominal yearly rate. */
  loanRatePct: number;
  loanFees?: number;
}

interface LeaseAgainstLoan {
  loan: LoanInput;
  payment: number;
  aprPct: number | null;
  /** With the down payment, so that it stands beside the lease's `totalIfBought`. */
  totalPaid: number;
  /** How much less the car costs with the loan; negative when the lease is cheaper. */
  saving: number;
}

/** Buys the same car with the same down payment, and a bank loan for the rest over the same term. */
export function leaseAgainstLoan({
  lease,
  loanRatePct,
  loanFees = 0,
}: LeaseAgainstLoanInput): Outcome<LeaseAgainstLoan> {
  const downPayment = toCents(lease.contract.downPayment);
  const input: LoanInput = {
    principal: fromCents(toCents(lease.contract.price) - downPayment),
    annualRatePct: loanRatePct,
    months: lease.contract.months,
    upfrontFees: loanFees,
  };
  const result =
    outOfRange({ loanRatePct: isPercent(loanRatePct), loanFees: isAmount(loanFees) }) ?? loan(input);
  if (isFailure(result)) return result;

  const totalPaid = downPayment + toCents(result.totalCost);
  return {
    loan: input,
    payment: result.payment,
    aprPct: aprOfSchedule(input, result),
    totalPaid: fromCents(totalPaid),
    saving: fromCents(toCents(lease.totalIfBought) - totalPaid),
  };
}
