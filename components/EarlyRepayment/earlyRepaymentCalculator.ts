import { LOAN_EXAMPLE, loanTermFields } from '@/components/Calculator/loanFields';
import { type AnswerOf, type CalculatorOf, defineCalculator } from '@/components/Calculator/useCalculator';
import { field } from '@/components/Form/fields';
import { earlyRepayment } from '@/engine';

export const earlyRepaymentCalculator = defineCalculator({
  tool: 'earlyRepayment',
  fields: { ...loanTermFields, extraMonthly: field.amount() },
  defaults: () => ({ ...LOAN_EXAMPLE, extraMonthly: 200 }),
  compute: earlyRepayment,
});

export type EarlyRepaymentCalculator = CalculatorOf<typeof earlyRepaymentCalculator>;
export type EarlyRepaymentAnswer = AnswerOf<typeof earlyRepaymentCalculator>;
