export const COMPARED_TOOLS = ['leasing', 'loan', 'savings'] as const;

export type ComparedTool = (typeof COMPARED_TOOLS)[number];

export const MEASURE_UNITS = {
  price: 'money',
  principal: 'money',
  initial: 'money',
  monthly: 'money',
  months: 'months',
  payment: 'money',
  dueAtSigning: 'money',
  residual: 'money',
  totalInterest: 'money',
  totalFees: 'money',
  taxPaid: 'money',
  netInterest: 'money',
  aprPct: 'percent',
  netReturnPct: 'percent',
  trueMonthlyCost: 'money',
  totalIfReturned: 'money',
  totalIfBought: 'money',
  totalCost: 'money',
  net: 'money',
} as const;

export type Measure = keyof typeof MEASURE_UNITS;

interface ToolMeasures {
  /** What is being bought, borrowed or saved. */
  basis: readonly Measure[];
  results: readonly Measure[];
  best: 'lowest' | 'highest';
  /** The results that can decide, the most telling first. Each is fair only if the measures in `needsSame` are equal. */
  deciders: readonly { measure: Measure; needsSame: readonly Measure[] }[];
}

export const TOOL_MEASURES = {
  leasing: {
    basis: ['price', 'months'],
    results: [
      'payment',
      'dueAtSigning',
      'residual',
      'aprPct',
      'trueMonthlyCost',
      'totalIfReturned',
      'totalIfBought',
    ],
    best: 'lowest',
    deciders: [
      { measure: 'totalIfBought', needsSame: ['months'] },
      { measure: 'totalIfReturned', needsSame: ['months'] },
      { measure: 'trueMonthlyCost', needsSame: [] },
      { measure: 'aprPct', needsSame: [] },
    ],
  },
  loan: {
    basis: ['principal', 'months'],
    results: ['payment', 'totalInterest', 'totalFees', 'aprPct', 'totalCost'],
    best: 'lowest',
    deciders: [
      { measure: 'totalCost', needsSame: ['principal', 'months'] },
      { measure: 'aprPct', needsSame: [] },
    ],
  },
  savings: {
    basis: ['initial', 'monthly', 'months'],
    results: ['taxPaid', 'netInterest', 'netReturnPct', 'net'],
    best: 'highest',
    deciders: [
      { measure: 'net', needsSame: ['initial', 'monthly', 'months'] },
      { measure: 'netReturnPct', needsSame: [] },
    ],
  },
} as const satisfies Record<ComparedTool, ToolMeasures>;

export type Decider = (typeof TOOL_MEASURES)[ComparedTool]['deciders'][number]['measure'];
