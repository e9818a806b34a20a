import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveResult } from '@/components/Calculator/LiveResult';
import type { ResultCardProps } from '@/components/ui/ResultCard';
import type { DebtPlans, DebtsOwed } from '@/engine';
import type { Debt } from '@/shared/entities/debt';
import { useFormat } from '@/shared/i18n/useFormat';
import type { Planner } from './usePlanner';

interface DebtFreeResultProps {
  planner: Planner;
  owed: DebtsOwed<Debt> | null;
}

/** How long the cheaper method takes. */
export function DebtFreeResult({ planner, owed }: DebtFreeResultProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  function card(plans: DebtPlans<Debt> | undefined): ResultCardProps {
    const best = plans?.[plans.cheaper ?? 'avalanche'];
    return {
      main: {
        name: 'months',
        label: t('debts.timeToDebtFree'),
        text: best && t('common.months', { count: best.months }),
      },
      asides: [
        {
          name: 'totalInterest',
          label: t('debts.totalInterest'),
          text: best && format.money(best.totalInterest, planner.currency),
        },
      ],
      note: plans ? t(`debts.verdict.${plans.cheaper ?? 'tie'}`) : null,
      details: (['totalBalance', 'totalMinPayment'] as const).map((name) => ({
        name,
        label: t(`debts.totals.${name}`),
        text: owed && format.money(owed[name], planner.currency),
      })),
    };
  }

  return <LiveResult form={planner} card={(answer) => card(answer?.result)} />;
}
