import { type AnswerOf, type CalculatorOf, defineCalculator } from '@/components/Calculator/useCalculator';
import { field, optional } from '@/components/Form/fields';
import {
  impliedLeaseMode,
  LEASE_MARKETS,
  LEASE_MODES,
  type LeaseMode,
  RATE_TYPES,
  RESIDUAL_DUES,
  solveLease,
  TIMINGS,
  VAT_BASES,
} from '@/engine';

export const CONVENTIONS = ['rateType', 'timing', 'residualDue'] as const;
export const FEES = ['financedFees', 'upfrontFees', 'monthlyFees', 'purchaseFee'] as const;

const OWN_ERRORS = ['downPaymentTooHigh', 'nothingToPay', 'noRate', 'budgetTooLow'] as const;

const HIDDEN: Record<LeaseMode, string[]> = {
  payment: ['payment', 'printedRatePct', 'budget'],
  check: ['annualRatePct', 'budget'],
  afford: ['price', 'payment', 'printedRatePct'],
};

export const leasingCalculator = defineCalculator({
  tool: 'leasing',
  fields: {
    mode: field.choice(LEASE_MODES),
    price: field.amount({ positive: true }),
    downPayment: field.shareOf('price'),
    residual: field.shareOf('price'),
    annualRatePct: field.percent(),
    months: field.term(),
    payment: field.amount({ positive: true }),
    printedRatePct: optional(field.percent()),
    budget: field.amount({ positive: true }),
    market: field.choice(LEASE_MARKETS),
    rateType: field.choice(RATE_TYPES),
    timing: field.choice(TIMINGS),
    residualDue: field.choice(RESIDUAL_DUES),
    financedFees: optional(field.amount()),
    upfrontFees: optional(field.amount()),
    monthlyFees: optional(field.amount()),
    purchaseFee: optional(field.amount()),
    currency: field.currency(),
    vatBasis: field.choice(VAT_BASES),
    vatPct: field.percent(),
    loanRatePct: optional(field.percent()),
    loanFees: optional(field.amount()),
  },
  defaults: ({ country }) => ({
    price: 35_000,
    downPaymentPct: 20,
    residualPct: 45,
    annualRatePct: 6,
    months: 36,
    payment: 459,
    budget: 400,
    vatPct: country.vatStandard,
  }),
  completeLink: (inputs) => ({ mode: impliedLeaseMode(inputs), ...inputs }),
  hidden: ({ mode = 'payment' }) => HIDDEN[mode],
  compute: (values, typed) =>
    solveLease({ ...values, downPaymentPct: typed.downPayment, residualPct: typed.residual }),
  explain({ error }, t) {
    const own = OWN_ERRORS.find((code) => code === error);
    return own && t(`leasing.errors.${own}`);
  },
});

export type LeasingCalculator = CalculatorOf<typeof leasingCalculator>;
export type LeasingAnswer = AnswerOf<typeof leasingCalculator>;

export interface PartProps {
  calculator: LeasingCalculator;
}
