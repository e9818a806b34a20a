import { isFailure, RESULT_TOO_LARGE, type Outcome } from '../failure';
import { vat, type VatResult } from '../vat';
import type { LeaseResult } from './cost';

/** Whether an offer's amounts hold VAT, as a consumer's do, or leave it out, as a business's do. */
export const VAT_BASES = ['included', 'excluded'] as const;

interface LeaseVatInput {
  lease: LeaseResult;
  vatBasis: (typeof VAT_BASES)[number];
  vatPct: number;
}

type LeaseVat = Record<'payment' | 'totalIfReturned' | 'totalIfBought', VatResult>;

/** The payment and the totals both with and without VAT. */
export function leaseVat({ lease, vatBasis, vatPct }: LeaseVatInput): Outcome<LeaseVat> {
  const split = (amount: number): Outcome<VatResult> =>
    vat({ amount, mode: vatBasis === 'excluded' ? 'add' : 'extract', ratePct: vatPct });
  const payment = split(lease.payment);
  if (isFailure(payment)) return payment;
  const totalIfReturned = split(lease.totalIfReturned);
  const totalIfBought = split(lease.totalIfBought);
  if (isFailure(totalIfReturned) || isFailure(totalIfBought)) return RESULT_TOO_LARGE;
  return { payment, totalIfReturned, totalIfBought };
}
