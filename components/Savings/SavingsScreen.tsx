import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CalculatorScreen } from '@/components/Calculator/CalculatorScreen';
import { useCalculator } from '@/components/Calculator/useCalculator';
import { usePlace, visitCountry } from '@/components/Calculator/usePlace';
import { ChoiceInput } from '@/components/Form/ChoiceInput';
import { NumberInput } from '@/components/Form/NumberInput';
import { CountryChip } from '@/components/Places/CountryChip';
import { GroupTitle } from '@/components/ui/Card';
import { Columns, Stack } from '@/components/ui/Layout';
import type { ResultCardProps } from '@/components/ui/ResultCard';
import type { SummaryLine } from '@/components/ui/sharing';
import { COMPOUNDINGS } from '@/engine';
import { useFormat } from '@/shared/i18n/useFormat';
import { GrowthChart } from './GrowthChart';
import { type SavingsAnswer, savingsCalculator } from './savingsCalculator';
import { TaxFields } from './TaxFields';
import { useAllowance } from './useAllowance';
import { YearByYear } from './YearByYear';

export function SavingsScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const place = usePlace();
  const allowance = useAllowance(place);
  const calculator = useCalculator(savingsCalculator, { allowance: allowance.amount });
  const money = (amount: number): string => format.money(amount, calculator.currency);
  const years = (count: number): string => t('common.years', { count });

  function card(answer: SavingsAnswer | null): ResultCardProps {
    const count = calculator.read().values.years;
    return {
      main: {
        name: 'net',
        label: count ? t('savings.netAfter', { count }) : t('savings.net'),
        text: answer && money(answer.result.net),
      },
      details: [
        { name: 'gross', label: t('savings.gross'), text: answer && money(answer.result.gross) },
        { name: 'taxPaid', label: t('savings.taxPaid'), text: answer && money(answer.result.taxPaid) },
      ],
    };
  }

  function describe({ values }: SavingsAnswer): SummaryLine[] {
    return [
      { label: t('savings.initial'), text: money(values.initial) },
      { label: t('savings.monthly'), text: money(values.monthly) },
      { label: t('savings.annualRate'), text: format.percent(values.annualRatePct) },
      { label: t('savings.term'), text: years(values.years) },
      { label: t('savings.compounding'), text: t(`savings.compoundings.${values.compounding}`) },
      { label: t('savings.taxPct'), text: format.percent(values.taxPct) },
      { label: t('savings.allowance'), text: values.allowance ? money(values.allowance) : null },
    ];
  }

  return (
    <CalculatorScreen
      calculator={calculator}
      title={t('tools.names.savings')}
      action={<CountryChip value={place.country.code} onChange={visitCountry} />}
      card={card}
      describe={describe}
      moreResults={({ result }) => [
        { label: t('savings.paidIn'), text: money(result.paidIn) },
        { label: t('savings.netInterest'), text: money(result.netInterest) },
      ]}
      saving={{
        name: ({ values }) => `${format.percent(values.annualRatePct)} · ${years(values.years)}`,
        compares: true,
      }}
    >
      <GrowthChart calculator={calculator} />
      <Stack>
        <Columns>
          <NumberInput form={calculator} name="initial" label={t('savings.initial')} />
          <NumberInput form={calculator} name="monthly" label={t('savings.monthly')} />
        </Columns>
        <Columns>
          <NumberInput form={calculator} name="annualRatePct" label={t('savings.annualRate')} />
          <NumberInput
            form={calculator}
            name="years"
            label={t('savings.term')}
            unit={t('form.units.years')}
          />
        </Columns>
      </Stack>
      <Stack gap="xs">
        <GroupTitle>{t('savings.compounding')}</GroupTitle>
        <ChoiceInput
          form={calculator}
          name="compounding"
          label={t('savings.compounding')}
          options={COMPOUNDINGS.map((value) => ({ value, label: t(`savings.compoundings.${value}`) }))}
        />
      </Stack>
      <TaxFields calculator={calculator} allowanceNote={allowance.note} />
      <YearByYear calculator={calculator} />
    </CalculatorScreen>
  );
}
