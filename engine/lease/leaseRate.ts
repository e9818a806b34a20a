import type { Failure, Outcome } from '../failure';
import { growthOf } from '../levelPayments';
import { MAX_AMOUNT } from '../limits';
import { toEffectivePct, type Growth } from '../rateSolver';
import { readContract, type Contract, type ContractInput } from './contract';

export interface LeaseRateInput extends ContractInput {
  /** The quoted payment, without monthly fees. */
  payment: number;
}

interface LeaseRateResult {
  /** In the contract's rate type. Negative for a subsidised offer. */
  annualRatePct: number;
  aprPct: number | null;
}

export const NO_RATE: Failure<'noRate'> = { error: 'noRate', field: 'payment' };

function growthToRepay(contract: Contract, credit: number, payment: number, final: number): Growth | null {
  const delay = contract.residualDue === 'monthAfter' ? 1 : 0;
  return contract.timing === 'arrears'
    ? growthOf(credit, { payment, count: contract.months, final, delay })
    : growthOf(credit - payment, { payment, count: contract.months - 1, final, delay: delay + 1 });
}

/**
 * The EU formula, in which financed fees are a cost and not credit received. Null when no credit is left
 * after signing.
 */
export function aprOfPayment(contract: Contract, payment: number): number | null {
  const growth = growthToRepay(
    contract,
    contract.price - contract.downPayment - contract.upfrontFees,
    payment + contract.monthlyFees,
    contract.residual + contract.purchaseFee,
  );
  return growth === null ? null : toEffectivePct(growth);
}

/** The rate and the APR hidden in a quoted payment. */
export function leaseRate(input: LeaseRateInput): Outcome<LeaseRateResult, 'downPaymentTooHigh' | 'noRate'> {
  const contract = readContract(input);
  if ('error' in contract) return contract;
  const { payment } = input;
  if (!(payment >= 0 && payment <= MAX_AMOUNT)) return { error: 'outOfRange', field: 'payment' };

  const financed = contract.price - contract.downPayment + contract.financedFees;
  const growth = growthToRepay(contract, financed, payment, contract.residual);
  if (growth === null) return NO_RATE;
  const effectivePct = toEffectivePct(growth);
  if (effectivePct === null) return NO_RATE;

  const fees = contract.financedFees + contract.upfrontFees + contract.monthlyFees + contract.purchaseFee;
  return {
    annualRatePct: contract.rateType === 'nominal' ? 1200 * (growth - 1) : effectivePct,
    aprPct: fees === 0 ? effectivePct : aprOfPayment(contract, payment),
  };
}
