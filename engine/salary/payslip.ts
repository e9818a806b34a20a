import { roundToCent } from '../money';
import { scaled, total } from './brackets';
import { nearestCent, nearestWhole, roundToTotal } from './rounding';
import type { Assessment, Charge, PayRun, Payslip, PayslipLine, PayslipNote } from './types';

export const YEARLY: PayRun = { period: 'year', perYear: 1 };
export const MONTHLY: PayRun = { period: 'month', perYear: 12 };
export const AVERAGE_MONTH: PayRun = { ...MONTHLY, isAverage: true };

/** A year's gross and what a country makes of it. */
export interface PayYear {
  gross: number;
  payslipUnit: number;
  assessment: Assessment;
}

/** Contributions fall on the twelve months, however many payments there are. */
function contributionsPerYear({ period, perYear }: PayRun): number {
  return period === 'month' ? 12 : perYear;
}

function contributionsIn({ assessment }: PayYear, run: PayRun): Charge[] {
  return run.period === 'extraPayment' ? [] : assessment.contributions;
}

function shareOf(charge: Charge, perYear: number): number {
  return perYear === 1 ? charge.amount : (charge.perPayslip ?? nearestCent(charge.amount / perYear));
}

function grossIn({ gross, payslipUnit }: PayYear, { perYear }: PayRun): number {
  return perYear === 1 ? gross : roundToCent(nearestWhole(gross / perYear / payslipUnit) * payslipUnit);
}

export function netIn(year: PayYear, run: PayRun): number {
  if (run.isAverage) return nearestCent(netIn(year, YEARLY) / run.perYear);
  let net = grossIn(year, run);
  for (const charge of contributionsIn(year, run)) net -= shareOf(charge, contributionsPerYear(run));
  for (const charge of year.assessment.taxes) net -= shareOf(charge, run.perYear);
  return roundToCent(net);
}

/** A note of 0 says nothing, unless it is the taxable base, which says why there is no tax. */
function notesOf(notes: readonly PayslipNote[], perYear: number): PayslipNote[] {
  return notes
    .map((note) => ('amount' in note ? { ...note, amount: nearestCent(note.amount / perYear) } : note))
    .filter((note) => note.id === 'taxable' || !('amount' in note) || note.amount !== 0);
}

function withRoundedBase<Item extends { base?: number }>(item: Item): Item {
  return { ...item, base: item.base && nearestCent(item.base) };
}

interface Share {
  charge: Charge;
  perYear: number;
  amount: number;
}

function lineOf({ charge, perYear, amount }: Share): PayslipLine {
  const { id, ratePct, base } = scaled(charge, 1 / perYear);
  const { notes = [], steps = [] } = charge.explain?.() ?? {};
  const stepShares = steps.map((step) => withRoundedBase(scaled(step, 1 / perYear)));
  return withRoundedBase({
    id,
    amount: roundToCent(amount),
    ratePct,
    base,
    notes: notesOf(notes, perYear),
    steps: roundToTotal(stepShares, amount).filter((step) => !step.id || step.amount !== 0),
  });
}

function linesOf(shares: readonly Share[]): PayslipLine[] {
  return shares.map(lineOf).filter((line) => line.amount !== 0 || line.notes.length > 0);
}

export function drawUpPayslip(year: PayYear, run: PayRun): Omit<Payslip, 'keptOfNext100'> {
  const gross = grossIn(year, run);
  const net = netIn(year, run);
  const deductions = roundToCent(gross - net);

  const sharesOf = (charges: readonly Charge[], perYear: number): Share[] =>
    charges.map((charge) => ({
      charge,
      perYear,
      amount: run.isAverage ? charge.amount / perYear : shareOf(charge, perYear),
    }));
  const contributionShares = sharesOf(contributionsIn(year, run), contributionsPerYear(run));
  const shares = roundToTotal(
    [...contributionShares, ...sharesOf(year.assessment.taxes, run.perYear)],
    deductions,
  );
  const contributionLines = linesOf(shares.slice(0, contributionShares.length));
  const taxLines = linesOf(shares.slice(contributionShares.length));
  const contributions = roundToCent(total(contributionLines));
  const { grossNotes = [] } = year.assessment;

  return {
    period: run.period,
    gross,
    grossNotes: run.period === 'extraPayment' ? [] : notesOf(grossNotes, contributionsPerYear(run)),
    contributionLines,
    contributions,
    netBeforeTax: roundToCent(gross - contributions),
    taxLines,
    tax: roundToCent(total(taxLines)),
    deductions,
    net,
  };
}
