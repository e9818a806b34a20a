import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SideBySide } from '@/components/Comparison/SideBySide';
import { ChoiceInput } from '@/components/Form/ChoiceInput';
import { CurrencyInput } from '@/components/Form/CurrencyInput';
import { FieldFold } from '@/components/Form/FieldFold';
import { NumberInput } from '@/components/Form/NumberInput';
import { ResetChip } from '@/components/Form/ResetChip';
import { useSettledAnswer, useValue } from '@/components/Form/useForm';
import { Columns } from '@/components/ui/Layout';
import { isFailure, leaseVat, VAT_BASES } from '@/engine';
import { TOOLS } from '@/shared/config/tools';
import { useFormat } from '@/shared/i18n/useFormat';
import type { PartProps } from './leasingCalculator';

const TAXED = ['payment', 'totalIfReturned', 'totalIfBought'] as const;

function NetAndGross({ calculator }: PartProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const answer = useSettledAnswer(calculator);
  const split = answer && leaseVat({ ...answer.values, lease: answer.result });
  if (!split || isFailure(split)) return null;
  return (
    <SideBySide
      columns={[{ title: t('leasing.vat.included') }, { title: t('leasing.vat.excluded') }]}
      rows={TAXED.map((name) => ({
        name: `vat-${name}`,
        label: t(`leasing.${name}`),
        texts: [split[name].gross, split[name].net].map((amount) =>
          format.money(amount, calculator.currency),
        ),
      }))}
    />
  );
}

export function VatAndCurrency({ calculator }: PartProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const vatBasis = useValue(calculator, 'vatBasis') ?? 'included';
  return (
    <FieldFold
      form={calculator}
      names={['vatPct']}
      icon={TOOLS.vat.icon}
      title={t('leasing.vat.title')}
      subtitle={`${t(`leasing.vat.${vatBasis}`)} · ${calculator.currency}`}
      testID="vat-and-currency"
    >
      <ChoiceInput
        form={calculator}
        name="vatBasis"
        label={t('leasing.vat.basis')}
        options={VAT_BASES.map((value) => ({ value, label: t(`leasing.vat.quoted.${value}`) }))}
      />
      <Columns minWidth={190}>
        <NumberInput form={calculator} name="vatPct" label={t('leasing.vat.rate')} />
        <CurrencyInput form={calculator} name="currency" label={t('leasing.vat.currency')} />
      </Columns>
      <ResetChip
        form={calculator}
        name="vatPct"
        label={t('savings.resetTax', { rate: format.percent(calculator.place.country.vatStandard) })}
      />
      <NetAndGross calculator={calculator} />
    </FieldFold>
  );
}
