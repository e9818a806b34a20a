import { isFailure, outOfRange, type Outcome } from '../failure';
import { valueOf } from '../levelPayments';
import { isPercent, MAX_PERCENT } from '../limits';
import { fromCents, roundToCent, toCents } from '../money';
import { readContract, type Contract } from './contract';
import { leaseCost, type LeaseResult } from './cost';
import { leaseRate, NO_RATE, type LeaseRateInput } from './leaseRate';
import { findMatchingTerms, isSamePayment, type MatchingTerms } from './matchingTerms';
import { monthlyRateOf, paymentCents } from './payment';

export interface CheckOfferInput extends LeaseRateInput {
  printedRatePct?: number;
}

export interface PrintedRateCheck {
  /**
   * The printed rate gives the quoted payment as entered (`matches`), or under other terms (`otherTerms`),
   * or is the APR with the fees in it (`isApr`), or else the offer is `dearer` or `cheaper` than it.
   */
  verdict: 'matches' | 'otherTerms' | 'isApr' | 'dearer' | 'cheaper';
  ratePct: number;
  /** What the printed rate gives under the terms as entered. */
  payment: number;
  /** The quoted payment less that one. */
  monthlyGap: number;
  /** The gap as one sum at signing: the size of an unstated fee or, below 0, of a discount. */
  gapAtSigning: number;
  matchingTerms: MatchingTerms[];
}

export interface OfferFindings {
  /** By how much the down payment, payments and residual fall short of the price; else 0. */
  hiddenDiscount: number;
  printedRate: PrintedRateCheck | null;
}

/** An APR is printed to one decimal at least. */
const APR_TOLERANCE = 0.05;

function hiddenDiscountOf({ contract, payment }: LeaseResult): number {
  const { price, downPayment, residual, months } = contract;
  const short = toCents(price) - toCents(downPayment) - months * toCents(payment) - toCents(residual);
  const isRounding = short <= months / 2;
  return isRounding ? 0 : fromCents(short);
}

function worthAtSigning(contract: Contract, annualRatePct: number, monthly: number): number {
  const growth = 1 + monthlyRateOf(contract, annualRatePct);
  const payment = contract.timing === 'advance' ? monthly * growth : monthly;
  return roundToCent(valueOf({ payment, count: contract.months, final: 0, delay: 0 }, growth).value);
}

function checkPrintedRate(
  { contract, payment: quoted, aprPct }: LeaseResult,
  ratePct: number,
): PrintedRateCheck {
  const payment = fromCents(paymentCents(contract, ratePct));
  const monthlyGap = roundToCent(quoted - payment);
  const check = { ratePct, payment, monthlyGap, gapAtSigning: worthAtSigning(contract, ratePct, monthlyGap) };
  if (isSamePayment(quoted, payment)) return { ...check, verdict: 'matches', matchingTerms: [] };

  const matchingTerms = findMatchingTerms({ ...contract, payment: quoted }, ratePct);
  if (matchingTerms.length > 0) return { ...check, verdict: 'otherTerms', matchingTerms };
  const isApr = aprPct !== null && Math.abs(aprPct - ratePct) <= APR_TOLERANCE;
  const unexplained = monthlyGap > 0 ? 'dearer' : 'cheaper';
  return { ...check, verdict: isApr ? 'isApr' : unexplained, matchingTerms };
}

/** What a quoted payment costs, and whether the rate printed beside it is true. */
export function checkOffer(
  input: CheckOfferInput,
): Outcome<LeaseResult & OfferFindings, 'downPaymentTooHigh' | 'noRate'> {
  const { printedRatePct } = input;
  const contract = outOfRange({ printedRatePct: isPercent(printedRatePct ?? 0) }) ?? readContract(input);
  if (isFailure(contract)) return contract;
  const solved = leaseRate(input);
  if (isFailure(solved)) return solved;

  const payment = toCents(input.payment);
  const { annualRatePct } = solved;
  if (payment === 0 || annualRatePct <= -MAX_PERCENT || Math.round(annualRatePct) > MAX_PERCENT)
    return NO_RATE;
  const cost = leaseCost(contract, payment, annualRatePct);
  if (isFailure(cost)) return cost;
  return {
    ...cost,
    hiddenDiscount: hiddenDiscountOf(cost),
    printedRate: printedRatePct === undefined ? null : checkPrintedRate(cost, printedRatePct),
  };
}
