import { isFailure, outOfRange, RESULT_TOO_LARGE, type Outcome } from '../failure';
import { firstPassing } from '../firstPassing';
import { isAmount, isPercent, MAX_AMOUNT } from '../limits';
import { fromCents, percentOfCents, toCents } from '../money';
import { readContract, type Contract } from './contract';
import type { LeaseResult } from './cost';
import { lease, NOTHING_TO_PAY, type LeaseError, type LeaseInput } from './lease';
import { paymentCents } from './payment';

export interface AffordableLeaseInput extends Omit<LeaseInput, 'price'> {
  /** The most to pay each month, monthly fees included. */
  budget: number;
  /** A percentage of the price found, in place of the amount. */
  downPaymentPct?: number;
  residualPct?: number;
}

function shareOf(priceCents: number, percent?: number): number | null {
  return percent === undefined ? null : fromCents(percentOfCents(priceCents, percent));
}

/**
 * The lease on the dearest car that a budget allows. It searches over `lease`'s own rounded payment,
 * so the price fits and one cent more does not.
 */
export function affordableLease(
  input: AffordableLeaseInput,
): Outcome<LeaseResult, LeaseError | 'budgetTooLow'> {
  const { budget, annualRatePct, downPaymentPct, residualPct } = input;
  const terms =
    outOfRange({
      budget: isAmount(budget),
      annualRatePct: isPercent(annualRatePct),
      downPayment: isPercent(downPaymentPct ?? 0),
      residual: isPercent(residualPct ?? 0),
    }) ?? readContract({ ...input, price: MAX_AMOUNT });
  if (isFailure(terms)) return terms;

  const contractAt = (price: number): Contract => ({
    ...terms,
    price: fromCents(price),
    downPayment: shareOf(price, downPaymentPct) ?? terms.downPayment,
    residual: shareOf(price, residualPct) ?? terms.residual,
  });
  const paymentAt = (price: number): number => paymentCents(contractAt(price), annualRatePct);
  const allowed = toCents(budget) - toCents(terms.monthlyFees);
  const limit = toCents(MAX_AMOUNT);

  if (contractAt(limit).downPayment >= MAX_AMOUNT)
    return { error: 'downPaymentTooHigh', field: 'downPayment' };
  if (paymentAt(limit) <= paymentAt(0)) return NOTHING_TO_PAY;
  if (paymentAt(limit) <= allowed) return RESULT_TOO_LARGE;

  const firstTooDear = firstPassing((price) => paymentAt(price) > allowed, 0, limit);
  const found = contractAt(firstTooDear - 1);
  if (allowed <= 0 || found.downPayment >= found.price) return { error: 'budgetTooLow', field: 'budget' };
  return lease({ ...found, annualRatePct });
}
