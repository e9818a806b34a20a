import { type AnswerOf, type CalculatorOf, defineCalculator } from '@/components/Calculator/useCalculator';
import { field } from '@/components/Form/fields';
import { MAX_AGE, pension } from '@/engine';

export const pensionCalculator = defineCalculator({
  tool: 'pension',
  fields: {
    currentAge: field.integer({ max: MAX_AGE }),
    retirementAge: field.integer({ max: MAX_AGE }),
    salary: field.amount(),
    contributionYears: field.quantity({ max: MAX_AGE }),
    replacementRatePct: field.percent(),
    salaryGrowthPct: field.percent(),
  },
  defaults: () => ({
    currentAge: 40,
    retirementAge: 65,
    salary: 3000,
    contributionYears: 10,
    replacementRatePct: 50,
    salaryGrowthPct: 2,
  }),
  compute: pension,
  explain: ({ error }, t) =>
    error === 'retirementInPast' || error === 'moreYearsThanAge' ? t(`pension.errors.${error}`) : undefined,
});

export type PensionCalculator = CalculatorOf<typeof pensionCalculator>;
export type PensionAnswer = AnswerOf<typeof pensionCalculator>;
