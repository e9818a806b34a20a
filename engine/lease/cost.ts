import { RESULT_TOO_LARGE, type Outcome } from '../failure';
import { MAX_RESULT } from '../limits';
import type { ScheduleRow } from '../loan';
import { fromCents, mulDivRound, toCents } from '../money';
import type { Contract } from './contract';
import { aprOfPayment } from './leaseRate';
import { monthlyRateOf } from './payment';
import { leaseSchedule } from './schedule';

export interface LeaseResult {
  /** The contract as it was priced, with its defaults filled in. */
  contract: Contract;
  annualRatePct: number;
  /** Without monthly fees. */
  payment: number;
  paymentWithFees: number;
  dueAtSigning: number;
  totalIfReturned: number;
  totalIfBought: number;
  /** Price − residual. With the residual, interest and fees it makes up `totalIfBought`. */
  depreciation: number;
  totalInterest: number;
  totalFees: number;
  costOfCredit: number;
  /** Null when no credit is left after signing. */
  aprPct: number | null;
  /** `totalIfReturned` spread over the payments. */
  trueMonthlyCost: number;
  /** The payment as a percentage of the price. */
  leasingFactor: number;
  /** The true monthly cost as a percentage of the price. */
  allInFactor: number;
  schedule: ScheduleRow[];
}

/** All that follows once both the payment, in cents, and the rate are known. */
export function leaseCost(contract: Contract, payment: number, annualRatePct: number): Outcome<LeaseResult> {
  const { months } = contract;
  const price = toCents(contract.price);
  const residual = toCents(contract.residual);
  const upfrontFees = toCents(contract.upfrontFees);
  const monthlyFees = toCents(contract.monthlyFees);
  const purchaseFee = toCents(contract.purchaseFee);

  const upfront = toCents(contract.downPayment) + upfrontFees;
  const monthly = payment + monthlyFees;
  const ifReturned = upfront + months * monthly;
  const ifBought = ifReturned + residual + purchaseFee;
  if (fromCents(ifBought) > MAX_RESULT) return RESULT_TOO_LARGE;

  const fees = toCents(contract.financedFees) + upfrontFees + months * monthlyFees + purchaseFee;
  return {
    contract,
    annualRatePct,
    payment: fromCents(payment),
    paymentWithFees: fromCents(monthly),
    dueAtSigning: fromCents(contract.timing === 'advance' ? upfront + monthly : upfront),
    totalIfReturned: fromCents(ifReturned),
    totalIfBought: fromCents(ifBought),
    depreciation: fromCents(price - residual),
    totalInterest: fromCents(ifBought - price - fees),
    totalFees: fromCents(fees),
    costOfCredit: fromCents(ifBought - price),
    aprPct: aprOfPayment(contract, fromCents(payment)),
    trueMonthlyCost: fromCents(mulDivRound(ifReturned, 1, months)),
    leasingFactor: (100 * payment) / price,
    allInFactor: (100 * ifReturned) / months / price,
    schedule: leaseSchedule(contract, payment, monthlyRateOf(contract, annualRatePct)),
  };
}
