import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CalculatorScreen } from '@/components/Calculator/CalculatorScreen';
import { type AnswerOf, defineCalculator, useCalculator } from '@/components/Calculator/useCalculator';
import { ChoiceInput } from '@/components/Form/ChoiceInput';
import { field, optional } from '@/components/Form/fields';
import { NumberInput } from '@/components/Form/NumberInput';
import { Columns, Stack } from '@/components/ui/Layout';
import type { ResultCardProps } from '@/components/ui/ResultCard';
import { billSplit, MAX_PEOPLE } from '@/engine';
import { useFormat } from '@/shared/i18n/useFormat';

const USUAL_TIPS = [0, 5, 10, 15, 20];

const splitCalculator = defineCalculator({
  tool: 'split',
  fields: {
    bill: field.amount(),
    people: field.integer({ min: 1, max: MAX_PEOPLE }),
    tipPct: optional(field.percent()),
  },
  defaults: () => ({ bill: 100, people: 3, tipPct: 10 }),
  completeLink: (inputs) => ({ tipPct: 0, ...inputs }),
  compute: billSplit,
});

export function SplitTool({ mode }: { mode: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const calculator = useCalculator(splitCalculator);
  const money = (amount: number): string => format.money(amount, calculator.currency);

  function card(answer: AnswerOf<typeof splitCalculator> | null): ResultCardProps {
    const result = answer?.result;
    const shares = result?.shares.map(({ people, amount }) => `${format.number(people)} × ${money(amount)}`);
    return {
      main: {
        name: 'share',
        label: t('quickTools.split.share'),
        text: result && money(result.shares[0].amount),
      },
      asides: [{ name: 'shares', label: t('quickTools.split.shares'), text: shares?.join(' + ') }],
      details: [
        { name: 'tip', label: t('quickTools.split.tip'), text: result && money(result.tip) },
        { name: 'total', label: t('quickTools.split.total'), text: result && money(result.total) },
      ],
    };
  }

  return (
    <CalculatorScreen
      calculator={calculator}
      title={t('tools.names.split')}
      mode={mode}
      card={card}
      describe={({ values }) => [
        { label: t('quickTools.split.bill'), text: money(values.bill) },
        { label: t('quickTools.split.people'), text: format.number(values.people) },
        { label: t('quickTools.split.tip'), text: format.percent(values.tipPct ?? 0) },
      ]}
    >
      <Stack>
        <Columns>
          <NumberInput form={calculator} name="bill" label={t('quickTools.split.bill')} />
          <NumberInput form={calculator} name="people" label={t('quickTools.split.people')} />
        </Columns>
        <NumberInput form={calculator} name="tipPct" label={t('quickTools.split.tip')} />
        <ChoiceInput
          form={calculator}
          name="tipPct"
          look="chips"
          label={t('quickTools.split.tip')}
          options={USUAL_TIPS.map((value) => ({ value, label: format.percent(value) }))}
        />
      </Stack>
    </CalculatorScreen>
  );
}
