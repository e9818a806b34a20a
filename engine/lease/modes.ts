import type { Outcome } from '../failure';
import { affordableLease, type AffordableLeaseInput } from './affordableLease';
import { checkOffer, type CheckOfferInput, type OfferFindings } from './checkOffer';
import type { LeaseResult } from './cost';
import { lease, type LeaseError } from './lease';

/** The unknown is the payment, the rate or the price. */
export const LEASE_MODES = ['payment', 'check', 'afford'] as const;

export type LeaseMode = (typeof LEASE_MODES)[number];

/** The mode that a link or a stored offer means when it names none. */
export function impliedLeaseMode({ payment, budget }: Record<string, unknown>): LeaseMode {
  if (payment) return 'check';
  return budget ? 'afford' : 'payment';
}

/** Solves for the mode's unknown, and ignores the inputs of the other modes. */
export function solveLease(
  input: AffordableLeaseInput & CheckOfferInput & { mode: LeaseMode },
): Outcome<LeaseResult & Partial<OfferFindings>, LeaseError | 'noRate' | 'budgetTooLow'> {
  return { payment: lease, check: checkOffer, afford: affordableLease }[input.mode](input);
}
