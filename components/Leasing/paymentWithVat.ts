import { isFailure, leaseVat } from '@/engine';
import type { LeasingAnswer } from './leasingCalculator';

/** The gross payment of an offer that is quoted without VAT. Null for any other. */
export function paymentWithVat({ values, result }: LeasingAnswer): number | null {
  if (values.vatBasis === 'included') return null;
  const split = leaseVat({ ...values, lease: result });
  return isFailure(split) ? null : split.payment.gross;
}
