import { LOAN_EXAMPLE, loanTermFields } from '@/components/Calculator/loanFields';
import { type AnswerOf, type CalculatorOf, defineCalculator } from '@/components/Calculator/useCalculator';
import { field, optional } from '@/components/Form/fields';
import { loan } from '@/engine';

export const loanCalculator = defineCalculator({
  tool: 'loan',
  fields: { ...loanTermFields, upfrontFees: optional(field.amount()), monthlyFees: optional(field.amount()) },
  defaults: () => LOAN_EXAMPLE,
  compute: loan,
});

export type LoanCalculator = CalculatorOf<typeof loanCalculator>;
export type LoanAnswer = AnswerOf<typeof loanCalculator>;
