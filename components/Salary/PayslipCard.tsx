import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettledAnswer } from '@/components/Form/useForm';
import { Badge } from '@/components/ui/Badge';
import { BreakdownRow, ShareBar } from '@/components/ui/Breakdown';
import { Card, Divider } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { Stat } from '@/components/ui/Stat';
import { Caption } from '@/components/ui/Text';
import { type PayPeriod, salaryRules } from '@/engine';
import { useFormat } from '@/shared/i18n/useFormat';
import { PAY_COLORS, payslipRows } from './payslipRows';
import { givenIn, type SalaryProps } from './salaryCalculator';

const BAR_PARTS = ['net', 'contributions', 'tax'] as const;

/** Shows the period that the pay was typed for, until another is picked. */
export function PayslipCard({ country, calculator }: SalaryProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const answer = useSettledAnswer(calculator);
  const [picked, setPicked] = useState<PayPeriod>();
  if (!answer) return null;

  const { taxYear, currency } = salaryRules[country];
  const { payslips, scheme, averageRatePct } = answer.result;
  const wanted = picked ?? (givenIn(answer.values).per === 'Annual' ? 'year' : undefined);
  const payslip = payslips.find(({ period }) => period === wanted) ?? payslips[0];
  const money = (amount: number): string => format.money(amount, currency);

  return (
    <Card
      title={t('salary.payslip')}
      aside={<Badge tone="gold" label={t('salary.rulesOf', { year: taxYear })} testID="tax-year" />}
      testID="payslip"
    >
      <Segmented
        label={t('salary.payslipPeriod')}
        options={payslips.map(({ period }) => ({ value: period, label: t(`salary.periods.${period}`) }))}
        value={payslip.period}
        onChange={setPicked}
      />
      <ShareBar
        label={t('salary.bar', {
          net: money(payslip.net),
          contributions: money(payslip.contributions),
          tax: money(payslip.tax),
        })}
        parts={BAR_PARTS.map((part) => ({ value: payslip[part], color: PAY_COLORS[part] }))}
      />
      {scheme && <Notice message={t(`salary.schemes.${scheme}`)} testID="scheme" />}
      {payslipRows(country, payslip, t, format).map((row, place) => (
        <BreakdownRow key={row.name ?? place} {...row} />
      ))}
      <Divider />
      <Columns minWidth="content" gap="md">
        <Stat
          name="averageRatePct"
          label={t('salary.averageRate')}
          text={averageRatePct === null ? null : format.percent(averageRatePct, 2)}
        />
        <Stat
          name="keptOfNext100"
          label={t('salary.leftOfNext', { amount: money(100) })}
          text={money(payslip.keptOfNext100)}
        />
      </Columns>
      {payslip.keptOfNext100 < 0 && <Notice message={t('salary.cliff')} testID="cliff" />}
      <Caption>{t(`salary.caveats.${country}`)}</Caption>
    </Card>
  );
}
