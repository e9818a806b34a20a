import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SideBySide } from '@/components/Comparison/SideBySide';
import { useSettledAnswer } from '@/components/Form/useForm';
import { Stack } from '@/components/ui/Layout';
import { DEBT_METHODS } from '@/engine';
import { useFormat } from '@/shared/i18n/useFormat';
import { PayoffOrder } from './PayoffOrder';
import type { Planner } from './usePlanner';

export function PlanComparison({ planner }: { planner: Planner }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const plans = useSettledAnswer(planner)?.result;
  if (!plans) return null;

  const inColumns = DEBT_METHODS.map((method) => plans[method]);
  return (
    <Stack gap="md" testID="plans">
      <SideBySide
        columns={DEBT_METHODS.map((method) => ({
          title: t(`debts.methods.${method}`),
          caption: t(`debts.rules.${method}`),
        }))}
        rows={[
          {
            name: 'months',
            label: t('debts.monthsToDebtFree'),
            texts: inColumns.map((plan) => (plan ? format.number(plan.months) : t('debts.never'))),
          },
          {
            name: 'totalInterest',
            label: t('debts.totalInterest'),
            texts: inColumns.map((plan) => (plan ? format.money(plan.totalInterest, planner.currency) : '–')),
            best: plans.cheaper ? [DEBT_METHODS.indexOf(plans.cheaper)] : [],
          },
        ]}
        bestLabel={t('debts.cheaper')}
      />
      <PayoffOrder plans={plans} />
    </Stack>
  );
}
