import type { Failure } from '../failure';
import { isBetween, MAX_AMOUNT } from '../limits';
import type { SalaryOptionRule, SalaryOptions, SalaryOptionValue, SalaryRuleSet } from './ruleSets';

export type OptionError = 'outOfRange' | 'unknownOption' | 'exceedsOtherOption';

function isAllowed(rule: SalaryOptionRule, value: SalaryOptionValue): boolean {
  if (rule.values) return rule.values.some((allowed) => allowed === value);
  if (typeof value !== typeof rule.default) return false;
  if (typeof value !== 'number') return true;
  return isBetween(value, 0, rule.max ?? MAX_AMOUNT) && (!rule.step || value % rule.step === 0);
}

/** Checks the given options against a country's list, and fills in the rest from their defaults. */
export function completeOptions(
  rules: SalaryRuleSet['options'],
  given: Partial<SalaryOptions>,
): { options: SalaryOptions } | Failure<OptionError> {
  const unknown = Object.keys(given).find((field) => !Object.hasOwn(rules, field));
  if (unknown !== undefined) return { error: 'unknownOption', field: unknown };

  const options: SalaryOptions = {};
  for (const [field, rule] of Object.entries(rules)) {
    const value = given[field] ?? rule.default;
    if (!isAllowed(rule, value)) return { error: 'outOfRange', field };
    if (rule.atMost && Number(value) > Number(options[rule.atMost]))
      return { error: 'exceedsOtherOption', field };
    options[field] = value;
  }
  return { options };
}

/** False for an option that the other choices make pointless, such as a household under a flat rate. */
export function optionHasEffect({ onlyIf = {} }: SalaryOptionRule, options: Partial<SalaryOptions>): boolean {
  return Object.entries(onlyIf).every(([name, value]) => options[name] === value);
}

/** The entry for an option's value, in a table that lists every value that the option allows. */
export function entryFor<Table extends object>(table: Table, value: string | number): Table[keyof Table] {
  return table[value as keyof Table];
}
