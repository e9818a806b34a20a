import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CalculatorScreen } from '@/components/Calculator/CalculatorScreen';
import { defineCalculator, useCalculator } from '@/components/Calculator/useCalculator';
import { ChoiceInput } from '@/components/Form/ChoiceInput';
import { field } from '@/components/Form/fields';
import { NumberInput } from '@/components/Form/NumberInput';
import { useValue } from '@/components/Form/useForm';
import { GroupTitle } from '@/components/ui/Card';
import { Columns, Stack } from '@/components/ui/Layout';
import type { Figure } from '@/components/ui/Stat';
import { margin, type MarginResult, MAX_MARKUP_PERCENT } from '@/engine';
import { useFormat } from '@/shared/i18n/useFormat';

/** With the cost, any one of these gives the other two. */
const MEASURES = ['price', 'marginPct', 'markupPct'] as const;

const marginCalculator = defineCalculator({
  tool: 'margin',
  fields: {
    cost: field.amount(),
    known: field.choice(MEASURES),
    price: field.amount(),
    marginPct: field.percent(),
    markupPct: field.quantity({ max: MAX_MARKUP_PERCENT }),
  },
  defaults: () => ({ cost: 80, price: 100, marginPct: 20, markupPct: 25 }),
  completeLink: (inputs) => ({ known: MEASURES.find((name) => inputs[name] !== undefined), ...inputs }),
  hidden: ({ known }) => MEASURES.filter((name) => name !== known),
  compute: (values) => margin({ cost: values.cost, [values.known]: values[values.known] }),
  explain: ({ error }, t) => (error === 'marginTooHigh' ? t('quickTools.margin.tooHigh') : undefined),
});

export function MarginTool({ mode }: { mode: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const calculator = useCalculator(marginCalculator);
  const known = useValue(calculator, 'known') ?? 'price';

  function figure(name: keyof MarginResult | 'cost', value: number | null | undefined): Figure {
    const label = t(`quickTools.margin.figures.${name}`);
    if (typeof value !== 'number') return { name, label, text: null };
    const text = name.endsWith('Pct') ? format.percent(value, 2) : format.money(value, calculator.currency);
    return { name, label, text };
  }

  const main = known === 'price' ? 'marginPct' : 'price';
  const second = known === 'markupPct' ? 'marginPct' : 'markupPct';
  return (
    <CalculatorScreen
      calculator={calculator}
      title={t('tools.names.margin')}
      mode={mode}
      card={(answer) => ({
        main: figure(main, answer?.result[main]),
        details: [figure('profit', answer?.result.profit), figure(second, answer?.result[second])],
      })}
      describe={({ values }) => [figure('cost', values.cost), figure(known, values[known])]}
    >
      <Columns>
        <NumberInput form={calculator} name="cost" label={t('quickTools.margin.figures.cost')} />
        <NumberInput
          form={calculator}
          name={known}
          label={t(`quickTools.margin.figures.${known}`)}
          unit={known === 'markupPct' ? '%' : undefined}
        />
      </Columns>
      <Stack gap="xs">
        <GroupTitle>{t('quickTools.margin.known')}</GroupTitle>
        <ChoiceInput
          form={calculator}
          name="known"
          look="chips"
          label={t('quickTools.margin.known')}
          options={MEASURES.map((value) => ({ value, label: t(`quickTools.margin.figures.${value}`) }))}
        />
      </Stack>
    </CalculatorScreen>
  );
}
