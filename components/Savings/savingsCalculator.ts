import { type AnswerOf, type CalculatorOf, defineCalculator } from '@/components/Calculator/useCalculator';
import { field, optional } from '@/components/Form/fields';
import { COMPOUNDINGS, MAX_YEARS, savings } from '@/engine';

export const savingsCalculator = defineCalculator({
  tool: 'savings',
  fields: {
    initial: field.amount(),
    monthly: field.amount(),
    annualRatePct: field.percent(),
    years: field.integer({ min: 1, max: MAX_YEARS }),
    compounding: field.choice(COMPOUNDINGS),
    taxPct: field.percent(),
    allowance: optional(field.amount()),
  },
  defaults: ({ country }) => ({
    initial: 10_000,
    monthly: 250,
    annualRatePct: 4,
    years: 20,
    compounding: 'monthly',
    taxPct: country.interestTax,
  }),
  // A country's allowance belongs with its own rate, so a link that brings a rate brings its allowance too.
  completeLink: (inputs) => (inputs.taxPct === undefined ? inputs : { allowance: null, ...inputs }),
  compute: savings,
});

export type SavingsCalculator = CalculatorOf<typeof savingsCalculator>;
export type SavingsAnswer = AnswerOf<typeof savingsCalculator>;
