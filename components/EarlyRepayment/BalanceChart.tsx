import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chart } from '@/components/Chart/Chart';
import type { Point } from '@/components/Chart/geometry';
import { useSettledAnswer } from '@/components/Form/useForm';
import { Card } from '@/components/ui/Card';
import { useFormat } from '@/shared/i18n/useFormat';
import type { EarlyRepaymentAnswer, EarlyRepaymentCalculator } from './earlyRepaymentCalculator';

/** The balance month by month, on an axis of years. */
function balances(answer: EarlyRepaymentAnswer | null, plan: 'asAgreed' | 'withExtra'): Point[] {
  if (!answer) return [];
  const afterPayments = answer.result[plan].schedule.map((row) => ({ x: row.month / 12, y: row.balance }));
  return [{ x: 0, y: answer.values.principal }, ...afterPayments];
}

export function BalanceChart({ calculator }: { calculator: EarlyRepaymentCalculator }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const answer = useSettledAnswer(calculator);
  return (
    <Card title={t('earlyRepayment.balance')}>
      <Chart
        series={[
          {
            label: t('earlyRepayment.withExtra'),
            color: 'chart2',
            filled: true,
            points: balances(answer, 'withExtra'),
          },
          {
            label: t('earlyRepayment.asAgreed'),
            color: 'chartBase',
            dash: 'long',
            points: balances(answer, 'asAgreed'),
          },
        ]}
        summary={t('earlyRepayment.chartSummary')}
        formatX={(years) => format.term(Math.round(years * 12))}
        formatXTick={(count) => t('loan.yearsShort', { count })}
        formatValue={(amount) => format.money(amount, calculator.currency)}
        formatValueTick={format.compact}
      />
    </Card>
  );
}
