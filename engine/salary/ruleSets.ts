import DE from '../../assets/data/salary/2026/DE.json';
import ES from '../../assets/data/salary/2026/ES.json';
import FR from '../../assets/data/salary/2026/FR.json';
import GB from '../../assets/data/salary/2026/GB.json';
import IT from '../../assets/data/salary/2026/IT.json';
import RO from '../../assets/data/salary/2026/RO.json';

export const ruleSets = { DE, ES, FR, GB, IT, RO };

type RuleSets = typeof ruleSets;
export type SalaryCountry = keyof RuleSets;
export type PayslipLineId = { [Country in SalaryCountry]: keyof RuleSets[Country]['lines'] }[SalaryCountry];

export type SalaryOptionValue = string | number | boolean;
export type SalaryOptions = Record<string, SalaryOptionValue>;

/** One country's options, each typed after its default. */
export type OptionsOf<Country extends SalaryCountry, Rules = RuleSets[Country]['options']> = {
  [Key in keyof Rules]: Rules[Key] extends { default: infer Value } ? Value : never;
};

/** A choice has `values`, a switch has a boolean default, and the rest are numbers from 0. */
export interface SalaryOptionRule {
  default: SalaryOptionValue;
  values?: readonly (string | number)[];
  /** The proper names of `values`, which are the same in every language. */
  names?: Record<string, string>;
  max?: number;
  step?: number;
  /** "percent" or "money"; a count has none. */
  unit?: string;
  /** The most that a dependant may earn in a year, for the option's hint. */
  incomeLimit?: number;
  /** Another option that this one cannot exceed. */
  atMost?: string;
  /** The option has an effect only while these others have these values. */
  onlyIf?: SalaryOptions;
}

/** The part of a rule set that has the same shape in every country. */
export interface SalaryRuleSet {
  taxYear: string;
  currency: string;
  /** The language of `lines`, the names that a payslip prints. */
  language: string;
  /** The smallest step of a payslip's gross: a cent, or a whole leu. */
  payslipUnit: number;
  exampleGrossAnnual: number;
  options: Record<string, SalaryOptionRule>;
  figures: Record<string, { source: string }>;
  lines: Partial<Record<PayslipLineId, string>>;
}

export const salaryRules: Record<SalaryCountry, SalaryRuleSet> = ruleSets;

export function isSalaryCountry(code: string): code is SalaryCountry {
  return Object.hasOwn(ruleSets, code);
}

export const salaryCountries: readonly SalaryCountry[] = Object.keys(ruleSets).filter(isSalaryCountry);
