import { type Outcome, outOfRange, RESULT_TOO_LARGE } from '../failure';
import { MAX_RESULT } from '../limits';
import { fromCents } from '../money';
import { type Valuation, valueIn } from '../valueIn';
import { type DebtTerms, isDebt, isOwed, totalCents } from './terms';

export interface DebtsOwed<Debt> {
  /** Converted, and so ready to be planned. */
  debts: Debt[];
  /** Left out of the rest, as their currency has no rate. */
  unrated: Debt[];
  totalBalance: number;
  totalMinPayment: number;
}

/** Brings the debts that still have a balance into one currency. */
export function debtsOwed<Debt extends DebtTerms & { currency: string }>(
  input: Valuation & { debts: readonly Debt[] },
): Outcome<DebtsOwed<Debt>> {
  const invalid = outOfRange({ debts: input.debts.every(isDebt) });
  if (invalid) return invalid;

  const debts: Debt[] = [];
  const unrated: Debt[] = [];
  for (const debt of input.debts.filter(isOwed)) {
    const balance = valueIn(input, debt.balance, debt.currency);
    const minPayment = valueIn(input, debt.minPayment, debt.currency);
    if (balance === null || minPayment === null) unrated.push(debt);
    else debts.push({ ...debt, balance, minPayment, currency: input.currency });
  }

  const totalBalance = fromCents(totalCents(debts, 'balance'));
  const totalMinPayment = fromCents(totalCents(debts, 'minPayment'));
  if (!debts.every(isDebt) || Math.max(totalBalance, totalMinPayment) > MAX_RESULT) return RESULT_TOO_LARGE;
  return { debts, unrated, totalBalance, totalMinPayment };
}
