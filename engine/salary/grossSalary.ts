import { isFailure, type Outcome } from '../failure';
import { isAmount, MAX_AMOUNT } from '../limits';
import { roundToCent } from '../money';
import { type Salary, salaryAt } from './netSalary';
import { type Employee, type PayrollError, payrollFor } from './payroll';
import { netIn, YEARLY } from './payslip';
import { salaryRules } from './ruleSets';
import { lowestReaching, type Probe } from './solver';

/** A monthly net is that of an ordinary payment. */
type GrossSalaryInput = Employee & ({ netAnnual: number } | { netMonthly: number });

const CENT = 0.01;

/** What rounding lines to the cent can add to a net, in any country. */
const ROUNDING_MARGIN = 2 * CENT;

/** The salary at the lowest gross whose net reaches the one asked for. */
export function grossSalary(input: GrossSalaryInput): Outcome<Salary, PayrollError | 'netOutOfReach'> {
  const payroll = payrollFor(input);
  if (isFailure(payroll)) return payroll;
  const [field, net, run, unit] =
    'netMonthly' in input
      ? ['netMonthly', input.netMonthly, payroll.runs[0], salaryRules[payroll.country].payslipUnit]
      : ['netAnnual', input.netAnnual, YEARLY, CENT];
  if (!isAmount(net)) return { error: 'outOfRange', field };

  const wanted = roundToCent(net);
  const annualPerUnit = unit * run.perYear;
  const probe = (gross: number): Probe => {
    const year = payroll.yearAt(gross * annualPerUnit);
    const { stage = 0, wobble = 0, notch, unpaid = 0 } = year.assessment;
    const shortfall = wanted - netIn(year, run);
    const gap = shortfall + unpaid / run.perYear - ROUNDING_MARGIN;
    return { shortfall: shortfall / unit, gap: gap / unit, stage, wobble: wobble / annualPerUnit, notch };
  };
  const units = lowestReaching(probe, Math.floor(MAX_AMOUNT / annualPerUnit));
  return units === null ? { error: 'netOutOfReach', field } : salaryAt(payroll, units * annualPerUnit);
}
