import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReading, useSettledAnswer } from '@/components/Form/useForm';
import { Flag } from '@/components/Places/Flag';
import { BreakdownRow } from '@/components/ui/Breakdown';
import { Disclosure } from '@/components/ui/Disclosure';
import { Inline, Stack } from '@/components/ui/Layout';
import { Caption } from '@/components/ui/Text';
import { isFailure, salaryAbroad, type SalaryAbroad, salaryRules } from '@/engine';
import { countryName } from '@/shared/i18n/places';
import { useFormat } from '@/shared/i18n/useFormat';
import { useRates } from '@/shared/services/rates/useRates';
import type { SalaryProps } from './salaryCalculator';

function CountryNet({ country, outcome, loading }: SalaryAbroad & { loading: boolean }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const money = (amount: number): string => format.money(amount, salaryRules[country].currency);

  function detail(): string {
    if (isFailure(outcome)) {
      const { error } = outcome;
      if (error !== 'noRates' && error !== 'notQuoted') return t('calculator.resultTooLarge');
      return t(loading ? 'feed.loading' : `feed.noRate.${error}`);
    }
    const { source, date } = outcome.conversion;
    const rate = outcome.keptPct === null ? '–' : format.percent(outcome.keptPct, 2);
    const kept = t('salary.rateOf', { rate, base: money(outcome.grossAnnual) });
    if (source === 'fixed' || date === null) return kept;
    return t('salary.abroad.keptAtRate', {
      kept,
      bank: t(`converter.banks.${source}`),
      date: format.date(date),
    });
  }

  return (
    <Inline gap="md" testID={`abroad-${country}`}>
      <Flag country={country} />
      <Stack grow gap="xs">
        <BreakdownRow
          name={`net${country}`}
          label={countryName(t, country)}
          text={isFailure(outcome) ? '–' : money(outcome.netAnnual)}
        />
        <Caption>{detail()}</Caption>
      </Stack>
    </Inline>
  );
}

function CountryNets({ country, calculator }: SalaryProps): ReactNode {
  const { tables, loading } = useRates();
  const answer = useSettledAnswer(calculator);
  if (!answer) return null;
  const { others } = salaryAbroad({ country, grossAnnual: answer.result.grossAnnual, tables });
  return others.map((other) => <CountryNet key={other.country} {...other} loading={loading} />);
}

/** Rates are asked for only once it is unfolded, so the calculator itself makes no request. */
export function Abroad(props: SalaryProps): ReactNode {
  const { t } = useTranslation();
  const disabled = useReading(props.calculator, ({ answer }) => answer === null);
  return (
    <Disclosure icon={Globe} title={t('salary.abroad.title')} disabled={disabled} testID="abroad">
      <Caption>{t('salary.abroad.basis')}</Caption>
      <CountryNets {...props} />
    </Disclosure>
  );
}
