import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CalculatorScreen } from '@/components/Calculator/CalculatorScreen';
import { useCalculator } from '@/components/Calculator/useCalculator';
import { NumberInput } from '@/components/Form/NumberInput';
import { FieldHint } from '@/components/ui/InputBox';
import { Columns, Stack } from '@/components/ui/Layout';
import { useFormat } from '@/shared/i18n/useFormat';
import { Assumptions, pensionSteps } from './Assumptions';
import { type PensionAnswer, pensionCalculator } from './pensionCalculator';

export function PensionScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const calculator = useCalculator(pensionCalculator);
  const { currency } = calculator;
  const input = (name: keyof PensionAnswer['values']): ReactNode => (
    <NumberInput form={calculator} name={name} label={t(`pension.fields.${name}`)} />
  );

  return (
    <CalculatorScreen
      calculator={calculator}
      title={t('tools.names.pension')}
      card={(answer) => ({
        main: {
          name: 'monthlyPension',
          label: t('pension.monthlyPension'),
          text: answer && format.money(answer.result.monthlyPension, currency),
        },
        note: t('pension.inFutureMoney'),
      })}
      describe={({ values }) => [
        { label: t('pension.fields.currentAge'), text: format.number(values.currentAge) },
        { label: t('pension.fields.retirementAge'), text: format.number(values.retirementAge) },
        { label: t('pension.fields.salary'), text: format.money(values.salary, currency) },
        { label: t('pension.fields.salaryGrowthPct'), text: format.percent(values.salaryGrowthPct) },
        { label: t('pension.fields.contributionYears'), text: format.number(values.contributionYears) },
        { label: t('pension.fields.replacementRatePct'), text: format.percent(values.replacementRatePct) },
      ]}
      moreResults={({ result }) => [
        ...pensionSteps(result, currency, t, format),
        { label: t('pension.assumptions'), text: t('pension.caveats.futureMoney') },
      ]}
    >
      <Stack>
        <Columns>
          {input('currentAge')}
          {input('retirementAge')}
        </Columns>
        <Columns>
          {input('salary')}
          {input('salaryGrowthPct')}
        </Columns>
        <Columns>
          {input('contributionYears')}
          {input('replacementRatePct')}
        </Columns>
        <FieldHint>{t('pension.replacementHint')}</FieldHint>
      </Stack>
      <Assumptions calculator={calculator} />
    </CalculatorScreen>
  );
}
