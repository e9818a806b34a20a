import { roundFraction } from '../fraction';
import { MONTHLY_DIVISOR } from '../loan/annuity';
import { mulDivRound, toCents, toMillionths } from '../money';
import { financedCents, residualMonth, type Contract } from './contract';

/** A generous bound on the relative error of each term of the formula in floating point. */
const ESTIMATE_ERROR = 2 ** -45;

export function monthlyRateOf({ rateType }: Contract, annualRatePct: number): number {
  return rateType === 'nominal' ? annualRatePct / 1200 : Math.expm1(Math.log1p(annualRatePct / 100) / 12);
}

/** The formula as one fraction of whole numbers, which a nominal rate allows. */
function exactPayment(contract: Contract, rate: number): number {
  const flat = BigInt(MONTHLY_DIVISOR);
  const grown = flat + BigInt(rate);
  const count = BigInt(contract.months);
  const end = BigInt(residualMonth(contract));
  const owed =
    BigInt(financedCents(contract)) * grown ** end - BigInt(toCents(contract.residual)) * flat ** end;
  const numerator = owed * BigInt(rate);
  const denominator =
    (grown ** count - flat ** count) *
    grown ** (end - count) *
    (contract.timing === 'advance' ? grown : flat);
  return roundFraction(numerator, denominator);
}

/**
 * (financed − present value of the residual) ÷ present value of 1 a month, in cents, rounded half up.
 * It is 0 where the residual leaves nothing to pay.
 */
export function paymentCents(contract: Contract, annualRatePct: number): number {
  const residual = toCents(contract.residual);
  const toRepay = financedCents(contract) - residual;
  const millionths = toMillionths(annualRatePct);
  if (millionths === 0) return mulDivRound(Math.max(toRepay, 0), 1, contract.months);

  const rate = monthlyRateOf(contract, annualRatePct);
  const logGrowth = Math.log1p(rate);
  const inArrears = -Math.expm1(-contract.months * logGrowth) / rate;
  const annuity = contract.timing === 'advance' ? inArrears * (1 + rate) : inArrears;
  const residualInterest = -residual * Math.expm1(-residualMonth(contract) * logGrowth);
  const estimate = (toRepay + residualInterest) / annuity;
  if (estimate <= 0) return 0;

  const error = ((Math.abs(toRepay) + residualInterest) / annuity) * ESTIMATE_ERROR;
  const isNearTie = Math.abs((estimate % 1) - 0.5) <= error;
  return isNearTie && contract.rateType === 'nominal'
    ? exactPayment(contract, millionths)
    : Math.round(estimate);
}
