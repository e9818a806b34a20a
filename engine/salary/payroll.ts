import { type Failure, isFailure } from '../failure';
import { roundToCent } from '../money';
import { assessFrance } from './countries/france';
import { assessGermany } from './countries/germany';
import { assessItaly } from './countries/italy';
import { assessRomania } from './countries/romania';
import { assessSpain } from './countries/spain';
import { assessUnitedKingdom } from './countries/unitedKingdom';
import { completeOptions, type OptionError } from './options';
import type { PayYear } from './payslip';
import {
  isSalaryCountry,
  type OptionsOf,
  type SalaryCountry,
  type SalaryOptions,
  type SalaryOptionValue,
  salaryRules,
} from './ruleSets';
import type { Assessment, PayPeriod } from './types';

type Assess<Options> = (gross: number, options: Options) => Assessment;

const assessors: { [Country in SalaryCountry]: Assess<OptionsOf<Country>> } = {
  DE: assessGermany,
  ES: assessSpain,
  FR: assessFrance,
  GB: assessUnitedKingdom,
  IT: assessItaly,
  RO: assessRomania,
};

export interface Employee {
  country: string;
  /** Those left out take the country's defaults. */
  options?: Partial<SalaryOptions>;
}

export type PayrollError = OptionError | 'unsupportedCountry';

/** One country's rules applied to one employee's situation, for any gross. */
export interface Payroll {
  country: SalaryCountry;
  runs: Assessment['runs'];
  yearAt: (grossAnnual: number) => PayYear;
}

export function payrollFor({ country, options }: Employee): Payroll | Failure<PayrollError> {
  if (!isSalaryCountry(country)) return { error: 'unsupportedCountry', field: 'country' };
  const { options: optionRules, payslipUnit } = salaryRules[country];
  const completed = completeOptions(optionRules, options ?? {});
  if (isFailure(completed)) return completed;

  // The options have just been checked against the list that their type is derived from.
  const assess = assessors[country] as Assess<SalaryOptions>;
  const yearAt = (grossAnnual: number): PayYear => {
    const gross = roundToCent(grossAnnual);
    return { gross, payslipUnit, assessment: assess(gross, completed.options) };
  };
  return { country, runs: yearAt(0).assessment.runs, yearAt };
}

/** The periods shorter than a year that a result will have, which are known before the pay is. */
export function salaryPeriods(country: SalaryCountry, payments: SalaryOptionValue | undefined): PayPeriod[] {
  const payroll = payrollFor({ country, options: payments === undefined ? {} : { payments } });
  return isFailure(payroll) ? [] : payroll.runs.map(({ period }) => period);
}
