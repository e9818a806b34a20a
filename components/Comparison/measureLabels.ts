import type { Measure } from '@/engine';
import type { TextKey } from '@/shared/i18n/i18n';

/** A measure has the name that its own calculator gives it. */
export const MEASURE_LABELS = {
  price: 'leasing.price',
  principal: 'loan.principal',
  initial: 'comparison.measures.initial',
  monthly: 'comparison.measures.monthly',
  months: 'loan.term',
  payment: 'comparison.measures.payment',
  dueAtSigning: 'leasing.cost.dueAtSigning',
  residual: 'leasing.residual',
  totalInterest: 'loan.totalInterest',
  totalFees: 'leasing.cost.totalFees',
  taxPaid: 'comparison.measures.taxPaid',
  netInterest: 'comparison.measures.netInterest',
  aprPct: 'loan.apr',
  netReturnPct: 'comparison.measures.netReturnPct',
  trueMonthlyCost: 'leasing.cost.trueMonthlyCost',
  totalIfReturned: 'leasing.totalIfReturned',
  totalIfBought: 'leasing.totalIfBought',
  totalCost: 'loan.totalCost',
  net: 'comparison.measures.net',
} as const satisfies Record<Measure, TextKey>;
