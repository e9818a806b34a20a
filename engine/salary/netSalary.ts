import { isFailure, type Outcome, outOfRange } from '../failure';
import { isAmount } from '../limits';
import { roundToCent } from '../money';
import { type Employee, type Payroll, type PayrollError, payrollFor } from './payroll';
import { drawUpPayslip, netIn, YEARLY } from './payslip';
import type { SalaryCountry } from './ruleSets';
import type { Assessment, PayRun, Payslip } from './types';

/** A monthly gross is one ordinary payment: with 14 payments, the year's gross is 14 of them. */
type NetSalaryInput = Employee & ({ grossAnnual: number } | { grossMonthly: number });

export interface Salary {
  country: SalaryCountry;
  grossAnnual: number;
  contributionsAnnual: number;
  taxableAnnual: number;
  /** Negative where supplements paid with the wage exceed the tax. */
  incomeTaxAnnual: number;
  netAnnual: number;
  /** Contributions and tax as a share of the gross; `null` at a gross of 0. */
  averageRatePct: number | null;
  keptPct: number | null;
  scheme: Assessment['scheme'];
  /** The ordinary payment first and the year last. */
  payslips: [Payslip, ...Payslip[]];
}

export function salaryAt({ country, yearAt }: Payroll, grossAnnual: number): Salary {
  const year = yearAt(grossAnnual);
  const payslipFor = (run: PayRun): Payslip => {
    const payslip = drawUpPayslip(year, run);
    const raised = netIn(yearAt(year.gross + 100 * run.perYear), run);
    return { ...payslip, keptOfNext100: roundToCent(raised - payslip.net) };
  };
  const [ordinaryRun, ...otherRuns] = year.assessment.runs;
  const annual = payslipFor(YEARLY);
  const averageRatePct = year.gross > 0 ? roundToCent((annual.deductions / year.gross) * 100) : null;
  return {
    country,
    grossAnnual: year.gross,
    contributionsAnnual: annual.contributions,
    taxableAnnual: roundToCent(year.assessment.taxable),
    incomeTaxAnnual: annual.tax,
    netAnnual: annual.net,
    averageRatePct,
    keptPct: averageRatePct === null ? null : roundToCent(100 - averageRatePct),
    scheme: year.assessment.scheme,
    payslips: [payslipFor(ordinaryRun), ...otherRuns.map(payslipFor), annual],
  };
}

export function netSalary(input: NetSalaryInput): Outcome<Salary, PayrollError> {
  const payroll = payrollFor(input);
  if (isFailure(payroll)) return payroll;
  const [field, grossAnnual] =
    'grossMonthly' in input
      ? ['grossMonthly', input.grossMonthly * payroll.runs[0].perYear]
      : ['grossAnnual', input.grossAnnual];
  return outOfRange({ [field]: isAmount(grossAnnual) }) ?? salaryAt(payroll, grossAnnual);
}
