import { isFailure, outOfRange, type Failure, type Outcome } from '../failure';
import { isPercent } from '../limits';
import { readContract, type ContractInput } from './contract';
import { leaseCost, type LeaseResult } from './cost';
import { paymentCents } from './payment';

export interface LeaseInput extends ContractInput {
  annualRatePct: number;
}

export type LeaseError = 'downPaymentTooHigh' | 'nothingToPay';

export const NOTHING_TO_PAY: Failure<'nothingToPay'> = { error: 'nothingToPay', field: 'residual' };

/** The payment, cost and schedule of a lease at a given rate. */
export function lease(input: LeaseInput): Outcome<LeaseResult, LeaseError> {
  const { annualRatePct } = input;
  const contract = outOfRange({ annualRatePct: isPercent(annualRatePct) }) ?? readContract(input);
  if (isFailure(contract)) return contract;

  const payment = paymentCents(contract, annualRatePct);
  return payment > 0 ? leaseCost(contract, payment, annualRatePct) : NOTHING_TO_PAY;
}
