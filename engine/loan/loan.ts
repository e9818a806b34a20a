import { outOfRange, RESULT_TOO_LARGE, type Outcome } from '../failure';
import { isAmount, isPercent, isTerm, MAX_RESULT } from '../limits';
import { fromCents, mulDivRound, toCents, toMillionths } from '../money';
import { amortize } from './amortize';
import { annuityCents, MONTHLY_DIVISOR } from './annuity';
import type { ScheduleRow } from './schedule';

export const LOAN_TYPES = ['annuity', 'equalPrincipal'] as const;

export interface LoanInput {
  principal: number;
  annualRatePct: number;
  months: number;
  type?: (typeof LOAN_TYPES)[number];
  extraMonthly?: number;
  upfrontFees?: number;
  monthlyFees?: number;
}

export interface LoanResult {
  /** The agreed payment, without extra or fees. With equal principal, the first one. */
  payment: number;
  /** What the last row pays, without fees. */
  lastPayment: number;
  /** The number of rows, which extra payments or rounding can bring below the term. */
  months: number;
  totalInterest: number;
  totalFees: number;
  totalCost: number;
  /** The rounded payment covers only the interest, so the last one repays the whole loan. */
  repaysOnlyAtEnd: boolean;
  schedule: ScheduleRow[];
}

export function loan(input: LoanInput): Outcome<LoanResult> {
  const {
    annualRatePct,
    months,
    type = 'annuity',
    extraMonthly = 0,
    upfrontFees = 0,
    monthlyFees = 0,
  } = input;
  const failure = outOfRange({
    principal: isAmount(input.principal),
    annualRatePct: isPercent(annualRatePct),
    months: isTerm(months),
    type: LOAN_TYPES.includes(type),
    extraMonthly: isAmount(extraMonthly),
    upfrontFees: isAmount(upfrontFees),
    monthlyFees: isAmount(monthlyFees),
  });
  if (failure) return failure;

  const principal = toCents(input.principal);
  const rate = toMillionths(annualRatePct);
  const isAnnuity = type === 'annuity';
  const agreed = isAnnuity ? annuityCents(principal, rate, months) : mulDivRound(principal, 1, months);
  const { schedule, interestCents, lastPayment } = amortize({
    principal,
    rate,
    months,
    instalment: agreed + toCents(extraMonthly),
    coversInterest: isAnnuity,
  });

  const fees = toCents(upfrontFees) + toCents(monthlyFees) * schedule.length;
  const totalCost = fromCents(principal + interestCents + fees);
  if (totalCost > MAX_RESULT) return RESULT_TOO_LARGE;
  return {
    payment: fromCents(isAnnuity ? agreed : agreed + mulDivRound(principal, rate, MONTHLY_DIVISOR)),
    lastPayment,
    months: schedule.length,
    totalInterest: fromCents(interestCents),
    totalFees: fromCents(fees),
    totalCost,
    repaysOnlyAtEnd: schedule.length > 1 && schedule[0]?.principal === 0,
    schedule,
  };
}
