import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CalculatorScreen } from '@/components/Calculator/CalculatorScreen';
import { type AnswerOf, defineCalculator, useCalculator } from '@/components/Calculator/useCalculator';
import { ChoiceInput } from '@/components/Form/ChoiceInput';
import { field } from '@/components/Form/fields';
import { NumberInput } from '@/components/Form/NumberInput';
import { GroupTitle } from '@/components/ui/Card';
import { Columns, Stack } from '@/components/ui/Layout';
import type { ResultCardProps } from '@/components/ui/ResultCard';
import { QUANTITY_UNITS, unitPrice } from '@/engine';
import { useFormat } from '@/shared/i18n/useFormat';

const OFFERS = ['A', 'B'] as const;

const price = field.amount();
const quantity = field.quantity({ positive: true });
const unit = field.choice(QUANTITY_UNITS);

const unitPriceCalculator = defineCalculator({
  tool: 'unitPrice',
  fields: {
    priceA: price,
    quantityA: quantity,
    unitA: unit,
    priceB: price,
    quantityB: quantity,
    unitB: unit,
  },
  defaults: () => ({ priceA: 3, quantityA: 400, unitA: 'g', priceB: 6, quantityB: 1, unitB: 'kg' }),
  compute: unitPrice,
  explain: ({ error }, t) => (error === 'unitsDiffer' ? t('quickTools.unitPrice.unitsDiffer') : undefined),
});

export function UnitPriceTool({ mode }: { mode: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const calculator = useCalculator(unitPriceCalculator);
  const { currency } = calculator;
  const offerName = (letter: string): string => t('quickTools.unitPrice.offer', { letter });

  function card(answer: AnswerOf<typeof unitPriceCalculator> | null): ResultCardProps {
    const result = answer?.result;
    const verdict = result?.cheaper ? offerName(result.cheaper) : t('quickTools.unitPrice.same');
    return {
      main: { name: 'cheaper', label: t('quickTools.unitPrice.cheaper'), text: result && verdict },
      asides: [
        {
          name: 'savingPct',
          label: t('quickTools.unitPrice.savingPct'),
          text: result?.cheaper && format.percent(result.savingPct, 2),
        },
      ],
      details: OFFERS.map((letter) => ({
        name: `unitPrice${letter}`,
        label: offerName(letter),
        text:
          result &&
          t(`quickTools.unitPrice.per.${result.per}`, {
            price: format.price(result[`unitPrice${letter}`], currency),
          }),
      })),
    };
  }

  return (
    <CalculatorScreen
      calculator={calculator}
      title={t('tools.names.unitPrice')}
      mode={mode}
      card={card}
      describe={({ values }) =>
        OFFERS.map((letter) => ({
          label: offerName(letter),
          text: t('quickTools.unitPrice.pack', {
            price: format.money(values[`price${letter}`], currency),
            quantity: format.number(values[`quantity${letter}`]),
            unit: t(`quickTools.unitPrice.units.${values[`unit${letter}`]}`),
          }),
        }))
      }
    >
      {OFFERS.map((letter) => (
        <Stack key={letter} role="group" aria-label={offerName(letter)} testID={`offer-${letter}`}>
          <GroupTitle>{offerName(letter)}</GroupTitle>
          <Columns>
            <NumberInput form={calculator} name={`price${letter}`} label={t('quickTools.unitPrice.price')} />
            <NumberInput
              form={calculator}
              name={`quantity${letter}`}
              label={t('quickTools.unitPrice.quantity')}
            />
          </Columns>
          <ChoiceInput
            form={calculator}
            name={`unit${letter}`}
            look="chips"
            label={t('quickTools.unitPrice.unit')}
            options={QUANTITY_UNITS.map((value) => ({
              value,
              label: t(`quickTools.unitPrice.units.${value}`),
            }))}
          />
        </Stack>
      ))}
    </CalculatorScreen>
  );
}
