import { valueOf } from '../levelPayments';
import type { ScheduleRow } from '../loan';
import { fromCents, roundWhole, toCents } from '../money';
import { financedCents, residualMonth, type Contract } from './contract';

/**
 * Rounding the payment makes the balance drift from the worth of what is left to pay. In a real lease
 * that comes to a few cents; at a high rate over decades it would compound past the price.
 */
const MAX_DRIFT_CENTS = 500;

/**
 * One row for each payment, all equal, with the balance at the month's end. The last row lands on the
 * residual: its interest takes the rounding, and the extra month when the residual is due a month later.
 */
export function leaseSchedule(contract: Contract, paymentCents: number, monthlyRate: number): ScheduleRow[] {
  const growth = 1 + monthlyRate;
  const paidAtStart = contract.timing === 'advance' ? paymentCents : 0;
  const payment = paymentCents + paidAtStart * monthlyRate;
  const final = toCents(contract.residual);
  const delay = residualMonth(contract) - contract.months;

  function balanceAfter(opening: number, count: number): number {
    if (count === 0) return final;
    const closing = opening + roundWhole((opening - paidAtStart) * monthlyRate) - paymentCents;
    const leftToPay = Math.round(valueOf({ payment, count, final, delay }, growth).value);
    return Math.min(Math.max(closing, leftToPay - MAX_DRIFT_CENTS, 0), leftToPay + MAX_DRIFT_CENTS);
  }

  let balance = financedCents(contract);
  return Array.from({ length: contract.months }, (_, index) => {
    const month = index + 1;
    const repaid = balance - balanceAfter(balance, contract.months - month);
    balance -= repaid;
    return {
      month,
      payment: fromCents(paymentCents),
      interest: fromCents(paymentCents - repaid),
      principal: fromCents(repaid),
      balance: fromCents(balance),
    };
  });
}
