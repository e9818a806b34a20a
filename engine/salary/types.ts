import type { PayslipLineId } from './ruleSets';

/** `payment` is the average of 13 or 14 payments; `extraPayment` is one beyond the twelve months. */
export type PayPeriod = 'year' | 'month' | 'payment' | 'extraPayment';

/** A figure that explains a line and enters no sum, such as the taxable base. */
export type PayslipNote = { id: PayslipLineId; code?: string } & ({ amount: number } | { count: number });

/** A part of a line: a bracket, which has no `id`, or a credit, which is negative. */
export interface PayslipStep {
  id?: PayslipLineId;
  /** A bracket's local name, where it has one. */
  name?: string;
  amount: number;
  ratePct?: number;
  /** The rate at the top of a bracket whose rate rises along it. */
  toRatePct?: number;
  base?: number;
}

interface Deduction {
  id: PayslipLineId;
  /** Negative when it is paid to the employee. */
  amount: number;
  ratePct?: number;
  /** What the rate is charged on. */
  base?: number;
}

interface Workings {
  notes: PayslipNote[];
  /** They add up to the line's amount. */
  steps: PayslipStep[];
}

export type PayslipLine = Deduction & Workings;

/** One period's pay: `gross` less every line is `net`, to the cent. */
export interface Payslip {
  period: PayPeriod;
  gross: number;
  grossNotes: PayslipNote[];
  contributionLines: PayslipLine[];
  contributions: number;
  netBeforeTax: number;
  taxLines: PayslipLine[];
  tax: number;
  deductions: number;
  net: number;
  /** What 100 more of gross in this period adds to its net. Negative across a cliff. */
  keptOfNext100: number;
}

/** A year's deduction, as a country's function reports it. */
export interface Charge extends Deduction {
  /** The amount on one payslip, where payroll does not simply divide the year's. */
  perPayslip?: number;
  /** Called only when a payslip is drawn up, which spares the solver the work. */
  explain?: () => Partial<Workings>;
}

export interface PayRun {
  period: PayPeriod;
  /** The year's gross is this many times the period's. */
  perYear: number;
  /** An even share of the year, not a payslip that payroll would print. */
  isAverage?: boolean;
}

/** What a country's function makes of a year's gross pay. */
export interface Assessment {
  /** The periods shorter than a year, the ordinary payment first. */
  runs: [PayRun, ...PayRun[]];
  grossNotes?: PayslipNote[];
  contributions: Charge[];
  taxable: number;
  taxes: Charge[];
  scheme?: 'minijob' | 'midijob';
  /** For the solver: how many thresholds the pay has passed at which deductions can drop. */
  stage?: number;
  /** For the solver: how far rounding or a credit can lower the year's deductions later in the stage. */
  wobble?: number;
  /** For the solver, with `wobble`: a figure that never falls, and steps up wherever that can happen. */
  notch?: number;
  /** For the solver: deductions that are due but that the pay is too small to cover. */
  unpaid?: number;
}
