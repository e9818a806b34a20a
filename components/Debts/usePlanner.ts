import { useMemo } from 'react';
import { type Calculator, defineCalculator, useCalculator } from '@/components/Calculator/useCalculator';
import { field } from '@/components/Form/fields';
import {
  type DebtPlans,
  debtPlans,
  type DebtsOwed,
  isFailure,
  MAX_MONTHS,
  MAX_PLANNED_DEBTS,
  type Outcome,
} from '@/engine';
import type { Debt } from '@/shared/entities/debt';

const fields = { budget: field.amount() };

export type Planner = Calculator<typeof fields, DebtPlans<Debt>>;

/** The budget field and the plans that follow from it. Until it is edited, the budget is the sum of the minimums. */
export function usePlanner(owed: Outcome<DebtsOwed<Debt>>, currency: string): Planner {
  const definition = useMemo(() => {
    const minimum = isFailure(owed) ? 0 : owed.totalMinPayment;
    return defineCalculator({
      tool: 'debts',
      // A budget typed in lei must not come back as the same number of euros.
      memory: `debts.${currency}`,
      fields,
      defaults: () => (minimum > 0 ? { budget: minimum } : {}),
      compute: ({ budget }) => (isFailure(owed) ? owed : debtPlans({ debts: owed.debts, budget })),
      explain: ({ error }, t, format) =>
        ({
          budgetTooLow: t('debts.errors.budgetTooLow', { minimum: format.money(minimum, currency) }),
          neverPaidOff: t('debts.errors.neverPaidOff', { months: MAX_MONTHS }),
          nothingOwed: t('debts.errors.nothingOwed'),
          tooManyDebts: t('debts.errors.tooManyDebts', { max: MAX_PLANNED_DEBTS }),
        })[error],
    });
  }, [owed, currency]);
  return useCalculator(definition);
}
