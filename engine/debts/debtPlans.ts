import { type Outcome, outOfRange, RESULT_TOO_LARGE } from '../failure';
import { isAmount, MAX_RESULT } from '../limits';
import { toCents } from '../money';
import { type DebtPlan, payOff } from './payOff';
import { type DebtTerms, isDebt, isOwed, totalCents } from './terms';

/** Both plans are worked out again on every keystroke of the budget. */
export const MAX_PLANNED_DEBTS = 200;

export const DEBT_METHODS = ['avalanche', 'snowball'] as const;

export type DebtMethod = (typeof DEBT_METHODS)[number];

/** A method is null if it never pays everything off, though the other does. */
export interface DebtPlans<Debt> extends Record<DebtMethod, DebtPlan<Debt> | null> {
  /** The method with less interest; null if they cost the same. */
  cheaper: DebtMethod | null;
}

/** Avalanche and Snowball for debts in one currency. See docs/planning.md. */
export function debtPlans<Debt extends DebtTerms>(input: {
  debts: readonly Debt[];
  budget: number;
}): Outcome<DebtPlans<Debt>, 'nothingOwed' | 'tooManyDebts' | 'budgetTooLow' | 'neverPaidOff'> {
  const invalid = outOfRange({ debts: input.debts.every(isDebt), budget: isAmount(input.budget) });
  if (invalid) return invalid;

  const debts = input.debts.filter(isOwed);
  const budget = toCents(input.budget);
  if (debts.length === 0) return { error: 'nothingOwed' };
  if (debts.length > MAX_PLANNED_DEBTS) return { error: 'tooManyDebts' };
  if (budget < totalCents(debts, 'minPayment')) return { error: 'budgetTooLow', field: 'budget' };

  const byHighestApr = [...debts].sort((a, b) => b.apr - a.apr);
  const bySmallestBalance = [...debts].sort((a, b) => a.balance - b.balance);
  const avalanche = payOff(byHighestApr, budget);
  const snowball = payOff(bySmallestBalance, budget);
  if (!avalanche && !snowball) return { error: 'neverPaidOff' };
  if ([avalanche, snowball].some((plan) => plan && plan.totalInterest > MAX_RESULT)) return RESULT_TOO_LARGE;

  const lead = (snowball?.totalInterest ?? Infinity) - (avalanche?.totalInterest ?? Infinity);
  if (lead === 0) return { avalanche, snowball, cheaper: null };
  return { avalanche, snowball, cheaper: lead > 0 ? 'avalanche' : 'snowball' };
}
