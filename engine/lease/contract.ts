import type { Failure, Outcome } from '../failure';
import { MAX_AMOUNT, MAX_MONTHS } from '../limits';
import { toCents } from '../money';

export const RATE_TYPES = ['nominal', 'effective'] as const;
export const TIMINGS = ['arrears', 'advance'] as const;
export const RESIDUAL_DUES = ['endOfTerm', 'monthAfter'] as const;

/** The three ways in which markets read the same figures differently. */
export interface Conventions {
  rateType: (typeof RATE_TYPES)[number];
  timing: (typeof TIMINGS)[number];
  residualDue: (typeof RESIDUAL_DUES)[number];
}

interface Fees {
  financedFees: number;
  upfrontFees: number;
  monthlyFees: number;
  purchaseFee: number;
}

/** A lease without its rate and payment: either one follows from the other. */
export interface ContractInput extends Partial<Conventions & Fees> {
  price: number;
  downPayment: number;
  residual: number;
  /** The number of payments. */
  months: number;
}

export type Contract = Required<ContractInput>;

function refuse(field: keyof Contract): Failure<'outOfRange'> {
  return { error: 'outOfRange', field };
}

/**
 * Fills in the defaults and checks the limits. The comparisons are written out because, on a phone's
 * interpreter, `outOfRange` over eleven inputs takes as long as solving for a rate.
 */
export function readContract(input: ContractInput): Outcome<Contract, 'downPaymentTooHigh'> {
  const { price, downPayment, residual, months } = input;
  const { rateType = 'nominal', timing = 'arrears', residualDue = 'endOfTerm' } = input;
  const { financedFees = 0, upfrontFees = 0, monthlyFees = 0, purchaseFee = 0 } = input;
  const max = MAX_AMOUNT;
  if (!(price >= 0.01 && price <= max)) return refuse('price');
  if (!(downPayment >= 0 && downPayment <= max)) return refuse('downPayment');
  if (!(residual >= 0 && residual <= max)) return refuse('residual');
  if (!(financedFees >= 0 && financedFees <= max)) return refuse('financedFees');
  if (!(upfrontFees >= 0 && upfrontFees <= max)) return refuse('upfrontFees');
  if (!(monthlyFees >= 0 && monthlyFees <= max)) return refuse('monthlyFees');
  if (!(purchaseFee >= 0 && purchaseFee <= max)) return refuse('purchaseFee');
  if (!(months >= 1 && months <= MAX_MONTHS && months % 1 === 0)) return refuse('months');
  if (rateType !== 'nominal' && rateType !== 'effective') return refuse('rateType');
  if (timing !== 'arrears' && timing !== 'advance') return refuse('timing');
  if (residualDue !== 'endOfTerm' && residualDue !== 'monthAfter') return refuse('residualDue');
  if (downPayment >= price) return { error: 'downPaymentTooHigh', field: 'downPayment' };
  return {
    price,
    downPayment,
    residual,
    months,
    rateType,
    timing,
    residualDue,
    financedFees,
    upfrontFees,
    monthlyFees,
    purchaseFee,
  };
}

/** The sum on which the lessor charges interest. */
export function financedCents({ price, downPayment, financedFees }: Contract): number {
  return toCents(price) - toCents(downPayment) + toCents(financedFees);
}

export function residualMonth({ months, residualDue }: Contract): number {
  return residualDue === 'monthAfter' ? months + 1 : months;
}
