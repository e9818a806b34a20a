import { roundFraction } from '../fraction';
import { MILLIONTHS, mulDivRound } from '../money';

/** A yearly rate in millionths, divided by this, is the monthly rate. */
export const MONTHLY_DIVISOR = 12 * MILLIONTHS;

/** A generous bound on the relative error of the annuity formula in floating point. */
const ESTIMATE_ERROR = 2 ** -46;

/** The annuity formula as one fraction of whole numbers. Its terms run to 14,000 bits. */
function exactAnnuity(principal: number, rate: number, months: number): number {
  const grown = BigInt(MONTHLY_DIVISOR + rate) ** BigInt(months);
  const flat = BigInt(MONTHLY_DIVISOR) ** BigInt(months);
  return roundFraction(BigInt(principal) * BigInt(rate) * grown, BigInt(MONTHLY_DIVISOR) * (grown - flat));
}

/** P·r ÷ (1 − (1 + r)^−n) in cents, rounded half up, for a yearly rate in millionths. */
export function annuityCents(principal: number, rate: number, months: number): number {
  if (rate === 0) return mulDivRound(principal, 1, months);
  const monthlyRate = rate / MONTHLY_DIVISOR;
  const estimate = (principal * monthlyRate) / -Math.expm1(-months * Math.log1p(monthlyRate));
  const isNearTie = Math.abs((estimate % 1) - 0.5) <= estimate * ESTIMATE_ERROR;
  return isNearTie ? exactAnnuity(principal, rate, months) : Math.round(estimate);
}
