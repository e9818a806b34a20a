import { isAmount, isPercent } from '../limits';
import { toCents } from '../money';

export interface DebtTerms {
  balance: number;
  apr: number;
  minPayment: number;
}

export function isDebt({ balance, apr, minPayment }: DebtTerms): boolean {
  return isAmount(balance) && isPercent(apr) && isAmount(minPayment);
}

export function isOwed({ balance }: DebtTerms): boolean {
  return toCents(balance) > 0;
}

export function totalCents(debts: readonly DebtTerms[], of: 'balance' | 'minPayment'): number {
  return debts.reduce((sum, debt) => sum + toCents(debt[of]), 0);
}
