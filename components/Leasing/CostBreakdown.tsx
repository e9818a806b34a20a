import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettledAnswer } from '@/components/Form/useForm';
import { BreakdownRow, ShareBar } from '@/components/ui/Breakdown';
import { Card } from '@/components/ui/Card';
import { useFormat } from '@/shared/i18n/useFormat';
import type { PartProps } from './leasingCalculator';

export function CostBreakdown({ calculator }: PartProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const lease = useSettledAnswer(calculator)?.result;
  const money = (amount?: number): string =>
    amount === undefined ? '–' : format.money(amount, calculator.currency);
  const factor = (value?: number): string => (value === undefined ? '–' : format.number(value, 2));

  const parts = [
    {
      name: 'depreciation',
      label: t('leasing.cost.depreciation'),
      value: lease?.depreciation,
      color: 'chart1',
    },
    {
      name: 'totalInterest',
      label: t('leasing.cost.totalInterest'),
      value: lease?.totalInterest,
      color: 'chart2',
    },
    { name: 'totalFees', label: t('leasing.cost.totalFees'), value: lease?.totalFees, color: 'chart3' },
    { name: 'residual', label: t('leasing.residual'), value: lease?.contract.residual, color: 'chart4' },
  ] as const;

  return (
    <>
      <Card>
        <BreakdownRow
          name="trueMonthlyCost"
          label={t('leasing.cost.trueMonthlyCost')}
          detail={t('leasing.cost.trueMonthlyCostDetail')}
          text={money(lease?.trueMonthlyCost)}
        />
        <BreakdownRow
          name="leasingFactor"
          label={t('leasing.cost.leasingFactor')}
          detail={t('leasing.cost.leasingFactorDetail', { allIn: factor(lease?.allInFactor) })}
          text={factor(lease?.leasingFactor)}
        />
        <BreakdownRow
          name="dueAtSigning"
          label={t('leasing.cost.dueAtSigning')}
          text={money(lease?.dueAtSigning)}
        />
      </Card>
      <Card title={t('leasing.cost.title')} testID="cost-breakdown">
        <ShareBar
          label={parts.map(({ label, value }) => `${label} ${money(value)}`).join(', ')}
          parts={parts.map(({ value = 0, color }) => ({ value, color }))}
        />
        {parts.map(({ name, label, value, color }) => (
          <BreakdownRow key={name} name={name} label={label} dot={color} text={money(value)} />
        ))}
        <BreakdownRow kind="total" label={t('leasing.totalIfBought')} text={money(lease?.totalIfBought)} />
      </Card>
    </>
  );
}
