import { MAX_MONTHS, MAX_RESULT } from '../limits';
import { MONTHLY_DIVISOR } from '../loan/annuity';
import { fromCents, mulDivRound, toCents, toMillionths } from '../money';
import type { DebtTerms } from './terms';

export interface DebtPlan<Debt> {
  months: number;
  totalInterest: number;
  /** By the month of the last payment, then in the plan's order. */
  payoffOrder: { debt: Debt; month: number }[];
}

/** Pays the debts month by month, with the surplus going down their order. Null if that never ends. */
export function payOff<Debt extends DebtTerms>(
  debts: readonly Debt[],
  budgetCents: number,
): DebtPlan<Debt> | null {
  let open = debts.map((debt) => ({
    debt,
    balance: toCents(debt.balance),
    rate: toMillionths(debt.apr),
    minimum: toCents(debt.minPayment),
  }));
  const payoffOrder: DebtPlan<Debt>['payoffOrder'] = [];
  let interestCents = 0;
  let month = 0;

  while (open.length > 0) {
    // A debt above what all the remaining budgets add up to is lost. After the last month that is any debt.
    const payable = Math.min(budgetCents * (MAX_MONTHS - month), MAX_RESULT * 100);
    let surplus = budgetCents;
    month += 1;

    for (const account of open) {
      const interest = mulDivRound(account.balance, account.rate, MONTHLY_DIVISOR);
      const owed = account.balance + interest;
      if (owed > payable) return null;
      const paid = owed < account.minimum ? owed : account.minimum;
      account.balance = owed - paid;
      interestCents += interest;
      surplus -= paid;
    }

    const clearedBefore = payoffOrder.length;
    for (const account of open) {
      const paid = account.balance < surplus ? account.balance : surplus;
      account.balance -= paid;
      surplus -= paid;
      if (account.balance === 0) payoffOrder.push({ debt: account.debt, month });
    }
    if (payoffOrder.length > clearedBefore) open = open.filter((account) => account.balance > 0);
  }
  return { months: month, totalInterest: fromCents(interestCents), payoffOrder };
}
