import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CalculatorScreen } from '@/components/Calculator/CalculatorScreen';
import { useCalculator } from '@/components/Calculator/useCalculator';
import { visitCountry } from '@/components/Calculator/usePlace';
import { ChoiceInput } from '@/components/Form/ChoiceInput';
import { CountryChip } from '@/components/Places/CountryChip';
import { Flag } from '@/components/Places/Flag';
import { RowGroup } from '@/components/ui/Card';
import type { ResultCardProps } from '@/components/ui/ResultCard';
import { Row } from '@/components/ui/Row';
import type { Figure } from '@/components/ui/Stat';
import { VAT_MODES, type VatResult } from '@/engine';
import { countryName } from '@/shared/i18n/places';
import { useFormat } from '@/shared/i18n/useFormat';
import { type VatAnswer, vatCalculator, vatRatesOf } from './vatCalculator';
import { VatFields } from './VatFields';

export function VatScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const calculator = useCalculator(vatCalculator);
  const { country } = calculator.place;

  function card(answer: VatAnswer | null): ResultCardProps {
    const figure = (name: keyof VatResult): Figure => ({
      name,
      label: t(`vat.figures.${name}`),
      text: answer && format.money(answer.result[name], calculator.currency),
    });
    return calculator.read().values.mode === 'extract'
      ? { main: figure('net'), details: [figure('vat'), figure('gross')] }
      : { main: figure('gross'), details: [figure('vat'), figure('net')] };
  }

  /** One of this country's rates means nothing in the next. Any other rate is the user's own, and stays. */
  function changeCountry(code: string): void {
    const { ratePct } = calculator.read().values;
    const isLocalRate = vatRatesOf(country).some((rate) => rate === ratePct);
    if (isLocalRate && code !== country.code) calculator.reset('ratePct');
    visitCountry(code);
  }

  return (
    <CalculatorScreen
      calculator={calculator}
      title={t('tools.names.vat')}
      card={card}
      describe={({ values }) => [{ label: t('vat.rate'), text: format.percent(values.ratePct) }]}
      action={<CountryChip value={country.code} onChange={changeCountry} />}
      mode={
        <ChoiceInput
          form={calculator}
          name="mode"
          label={t('vat.mode')}
          options={VAT_MODES.map((mode) => ({ value: mode, label: t(`vat.modes.${mode}`) }))}
        />
      }
      saving={{
        name: ({ values }) =>
          `${format.money(values.amount, calculator.currency)} · ${format.percent(values.ratePct)}`,
      }}
    >
      <VatFields calculator={calculator} />
      <RowGroup>
        <Row
          leading={<Flag country={country.code} />}
          title={countryName(t, country.code)}
          subtitle={t('vat.ratesAndSources')}
          testID="open-profile"
          onPress={() => router.push(`/countries/${country.code}`)}
        />
      </RowGroup>
    </CalculatorScreen>
  );
}
