import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CalculatorScreen } from '@/components/Calculator/CalculatorScreen';
import { defineCalculator, useCalculator } from '@/components/Calculator/useCalculator';
import { ChoiceInput } from '@/components/Form/ChoiceInput';
import { field } from '@/components/Form/fields';
import { NumberInput } from '@/components/Form/NumberInput';
import { Columns, Stack } from '@/components/ui/Layout';
import { discount } from '@/engine';
import { useFormat } from '@/shared/i18n/useFormat';

const USUAL_DISCOUNTS = [10, 20, 25, 30, 50];

const discountCalculator = defineCalculator({
  tool: 'discount',
  fields: { price: field.amount(), discountPct: field.percent() },
  defaults: () => ({ price: 80, discountPct: 25 }),
  compute: discount,
});

export function DiscountTool({ mode }: { mode: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const calculator = useCalculator(discountCalculator);
  const money = (amount: number): string => format.money(amount, calculator.currency);

  return (
    <CalculatorScreen
      calculator={calculator}
      title={t('tools.names.discount')}
      mode={mode}
      card={(answer) => ({
        main: {
          name: 'finalPrice',
          label: t('quickTools.discount.finalPrice'),
          text: answer && money(answer.result.finalPrice),
        },
        details: [
          {
            name: 'saving',
            label: t('quickTools.discount.saving'),
            text: answer && money(answer.result.saving),
          },
        ],
      })}
      describe={({ values }) => [
        { label: t('quickTools.discount.price'), text: money(values.price) },
        { label: t('quickTools.discount.discountPct'), text: format.percent(values.discountPct) },
      ]}
    >
      <Stack>
        <Columns>
          <NumberInput form={calculator} name="price" label={t('quickTools.discount.price')} />
          <NumberInput form={calculator} name="discountPct" label={t('quickTools.discount.discountPct')} />
        </Columns>
        <ChoiceInput
          form={calculator}
          name="discountPct"
          look="chips"
          label={t('quickTools.discount.discountPct')}
          options={USUAL_DISCOUNTS.map((value) => ({ value, label: format.percent(value) }))}
        />
      </Stack>
    </CalculatorScreen>
  );
}
