import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceInput } from '@/components/Form/ChoiceInput';
import { FieldFold } from '@/components/Form/FieldFold';
import { NumberInput } from '@/components/Form/NumberInput';
import { useFieldValues, useValue } from '@/components/Form/useForm';
import { FieldHint } from '@/components/ui/InputBox';
import { Columns, Stack } from '@/components/ui/Layout';
import { useFormat } from '@/shared/i18n/useFormat';
import { describeTerms } from './describeTerms';
import { CONVENTIONS, FEES, leasingCalculator, type PartProps } from './leasingCalculator';
import { MarketPresets } from './MarketPresets';

function Convention({ calculator, name }: PartProps & { name: (typeof CONVENTIONS)[number] }): ReactNode {
  const { t } = useTranslation();
  const chosen = useValue(calculator, name);
  const { options } = leasingCalculator.fields[name];
  return (
    <Stack gap="xs">
      <ChoiceInput
        form={calculator}
        name={name}
        label={t(`leasing.terms.${name}`)}
        options={options.map((value) => ({ value, label: t(`leasing.conventions.${value}`) }))}
      />
      {chosen && <FieldHint>{t(`leasing.explanations.${chosen}`)}</FieldHint>}
    </Stack>
  );
}

const TermFields = memo(function TermFields({ calculator }: PartProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <MarketPresets calculator={calculator} />
      {CONVENTIONS.map((name) => (
        <Convention key={name} calculator={calculator} name={name} />
      ))}
      <Columns>
        {FEES.map((fee) => (
          <NumberInput
            key={fee}
            form={calculator}
            name={fee}
            label={t(`leasing.fees.${fee}`)}
            hint={t(`leasing.explanations.${fee}`)}
          />
        ))}
      </Columns>
    </>
  );
});

/** Collapsible section of the convention and fee fields. Its subtitle lists their current values. */
export function ContractTerms({ calculator }: PartProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const terms = useFieldValues(calculator, [...CONVENTIONS, ...FEES]);
  const summary = describeTerms(terms, t, (amount) => format.money(amount, calculator.currency)).join(' · ');
  return (
    <FieldFold
      form={calculator}
      names={FEES}
      icon={SlidersHorizontal}
      title={t('leasing.terms.title')}
      subtitle={summary}
      testID="terms"
    >
      <TermFields calculator={calculator} />
    </FieldFold>
  );
}
