import * as z from 'zod/mini';
import {
  type Candidate,
  type ComparedTool,
  COMPOUNDINGS,
  impliedLeaseMode,
  isFailure,
  LEASE_MODES,
  leaseFigures,
  loan,
  LOAN_TYPES,
  loanFigures,
  RATE_TYPES,
  RESIDUAL_DUES,
  savings,
  savingsFigures,
  solveLease,
  TIMINGS,
  VAT_BASES,
} from '@/engine';
import type { Inputs } from '@/shared/entities/inputs';
import type { Scenario } from '@/shared/entities/scenario';

// The schemas settle the types; the engine checks the limits.
const number = z.number();
const optionalNumber = z.optional(number);
/** Only some of Leasing's modes need it, and in those the engine refuses the NaN. */
const modeNumber = z._default(number, NaN);

const leaseSchema = z.object({
  mode: z.enum(LEASE_MODES),
  price: modeNumber,
  annualRatePct: modeNumber,
  payment: modeNumber,
  budget: modeNumber,
  downPayment: number,
  downPaymentPct: optionalNumber,
  residual: number,
  residualPct: optionalNumber,
  months: number,
  rateType: z.optional(z.enum(RATE_TYPES)),
  timing: z.optional(z.enum(TIMINGS)),
  residualDue: z.optional(z.enum(RESIDUAL_DUES)),
  financedFees: optionalNumber,
  upfrontFees: optionalNumber,
  monthlyFees: optionalNumber,
  purchaseFee: optionalNumber,
  vatBasis: z.optional(z.enum(VAT_BASES)),
  vatPct: optionalNumber,
});

const loanSchema = z.object({
  principal: number,
  annualRatePct: number,
  months: number,
  type: z.optional(z.enum(LOAN_TYPES)),
  upfrontFees: optionalNumber,
  monthlyFees: optionalNumber,
});

const savingsSchema = z.object({
  initial: number,
  monthly: number,
  annualRatePct: number,
  years: number,
  compounding: z.enum(COMPOUNDINGS),
  taxPct: number,
  allowance: optionalNumber,
});

const MEASURERS: Record<ComparedTool, (inputs: Inputs) => Omit<Candidate, 'currency'> | null> = {
  leasing(inputs) {
    const { data } = leaseSchema.safeParse({ mode: impliedLeaseMode(inputs), ...inputs });
    const result = data && solveLease(data);
    if (!result || isFailure(result)) return null;
    return {
      figures: leaseFigures(result),
      excludedVatPct: data.vatBasis === 'excluded' ? data.vatPct : undefined,
    };
  },
  loan(inputs) {
    const { data } = loanSchema.safeParse(inputs);
    const result = data && loan(data);
    return result && !isFailure(result) ? { figures: loanFigures(data, result) } : null;
  },
  savings(inputs) {
    const { data } = savingsSchema.safeParse(inputs);
    const result = data && savings(data);
    return result && !isFailure(result) ? { figures: savingsFigures(data, result) } : null;
  },
};

/** Works a saved scenario out again. Null when its inputs give no result, as after a backup was edited. */
export function candidateOf(tool: ComparedTool, { inputs, currency }: Scenario): Candidate | null {
  const filled = Object.entries(inputs).filter(([, value]) => value !== null);
  const measured = MEASURERS[tool](Object.fromEntries(filled));
  return measured && { ...measured, currency };
}
