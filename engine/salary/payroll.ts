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
  salaryRules,
} from './ruleSets';
import type { Assessment, PayRun } from './types';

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
  ordinaryRun: PayRun;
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
  return { country, ordinaryRun: yearAt(0).assessment.runs[0], yearAt };
}
