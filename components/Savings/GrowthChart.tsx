import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chart } from '@/components/Chart/Chart';
import { useSettledAnswer } from '@/components/Form/useForm';
import { Card } from '@/components/ui/Card';
import { useFormat } from '@/shared/i18n/useFormat';
import type { SavingsCalculator } from './savingsCalculator';

export function GrowthChart({ calculator }: { calculator: SavingsCalculator }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const years = useSettledAnswer(calculator)?.result.byYear ?? [];
  const paidIn = years.map((totals) => ({ x: totals.year, y: totals.paidIn }));
  const interest = years.map((totals) => ({ x: totals.year, y0: totals.paidIn, y: totals.balance }));
  return (
    <Card>
      <Chart
        series={[
          { label: t('savings.paidIn'), color: 'chart1', filled: true, points: paidIn },
          { label: t('savings.netInterest'), color: 'chart2', filled: true, points: interest },
        ]}
        summary={t('savings.chartSummary')}
        formatX={(count) => t('common.years', { count })}
        formatXTick={String}
        formatValue={(amount) => format.money(amount, calculator.currency)}
        formatValueTick={format.compact}
      />
    </Card>
  );
}
