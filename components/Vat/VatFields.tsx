import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberInput } from '@/components/Form/NumberInput';
import { useValue } from '@/components/Form/useForm';
import { Chips } from '@/components/ui/Chips';
import { Columns } from '@/components/ui/Layout';
import { useFormat } from '@/shared/i18n/useFormat';
import { type VatCalculator, vatRatesOf } from './vatCalculator';

export function VatFields({ calculator }: { calculator: VatCalculator }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { country } = calculator.place;
  const mode = useValue(calculator, 'mode');
  const ratePct = useValue(calculator, 'ratePct');

  /** The standard rate is the default, so choosing it lets the field follow the country again. */
  function chooseRate(rate: number): void {
    if (rate === country.vatStandard) calculator.reset('ratePct');
    else calculator.set({ ratePct: rate });
  }

  return (
    <>
      <Columns>
        <NumberInput
          form={calculator}
          name="amount"
          label={t(mode === 'extract' ? 'vat.figures.gross' : 'vat.figures.net')}
        />
        <NumberInput form={calculator} name="ratePct" label={t('vat.rate')} />
      </Columns>
      <Chips
        label={t('vat.rate')}
        value={ratePct}
        onChange={chooseRate}
        options={vatRatesOf(country).map((rate) => ({
          value: rate,
          label: t(rate === country.vatStandard ? 'vat.standardRate' : 'vat.reducedRate', {
            rate: format.percent(rate),
          }),
        }))}
      />
    </>
  );
}
