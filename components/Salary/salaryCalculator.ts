import type { Calculator, CalculatorDefinition } from '@/components/Calculator/useCalculator';
import { type Field, field, type Fields, optional } from '@/components/Form/fields';
import {
  type Failure,
  grossSalary,
  isFailure,
  MAX_AMOUNT,
  netSalary,
  optionHasEffect,
  type Salary,
  type SalaryCountry,
  type SalaryOptionRule,
  type SalaryOptions,
  salaryRules,
} from '@/engine';

/** The figures that a calculation can start from. The form shows one: the `given` one. */
const AMOUNTS = ['grossAnnual', 'grossMonthly', 'netAnnual', 'netMonthly'] as const;

export type Amount = (typeof AMOUNTS)[number];
export type SalaryValues = Partial<SalaryOptions>;
export type SalaryCalculator = Calculator<Fields, Salary>;

export interface SalaryProps {
  country: SalaryCountry;
  calculator: SalaryCalculator;
}

export function givenIn(values: SalaryValues): {
  name: Amount;
  side: 'gross' | 'net';
  per: 'Annual' | 'Monthly';
} {
  const name = AMOUNTS.find((amount) => amount === values.given) ?? 'grossAnnual';
  return {
    name,
    side: name.startsWith('net') ? 'net' : 'gross',
    per: name.endsWith('Annual') ? 'Annual' : 'Monthly',
  };
}

export function amountOf({ grossAnnual, netAnnual, payslips: [ordinary] }: Salary, name: Amount): number {
  return { grossAnnual, netAnnual, grossMonthly: ordinary.gross, netMonthly: ordinary.net }[name];
}

function fieldFor({ values, default: initial, unit, max, step }: SalaryOptionRule): Field {
  if (values) return field.choice(values);
  if (typeof initial === 'boolean') return field.toggle();
  const byUnit: Record<string, typeof field.amount> = { money: field.amount, percent: field.percent };
  const number = byUnit[unit ?? ''] ?? (step === 1 ? field.integer : field.quantity);
  return initial === 0 ? optional(number({ max })) : number({ max });
}

function compute(country: SalaryCountry, values: SalaryValues): Salary | Failure {
  const options = Object.fromEntries(
    Object.keys(salaryRules[country].options).map((name) => [name, values[name]]),
  );
  const { name } = givenIn(values);
  const amount = Number(values[name]);
  switch (name) {
    case 'grossAnnual':
      return netSalary({ country, options, grossAnnual: amount });
    case 'grossMonthly':
      return netSalary({ country, options, grossMonthly: amount });
    case 'netAnnual':
      return grossSalary({ country, options, netAnnual: amount });
    case 'netMonthly':
      return grossSalary({ country, options, netMonthly: amount });
  }
}

/**
 * Starts from another figure of the same salary. A number already in that field stays while it
 * still gives the figure on screen, so switching there and back never shifts it by rounding.
 */
export function startFrom({ country, calculator }: SalaryProps, given: Amount): void {
  const { values, answer } = calculator.read();
  const { name } = givenIn(values);
  const earlier = compute(country, { ...values, given });
  const stillHolds =
    !isFailure(earlier) && earlier.grossAnnual > 0 && amountOf(earlier, name) === values[name];
  calculator.set(answer && !stillHolds ? { given, [given]: amountOf(answer.result, given) } : { given });
}

/** One form for every country: the fields beyond the amount come from its list of options. */
export function salaryCalculator(country: SalaryCountry): CalculatorDefinition<Fields, Salary> {
  const { options, currency, exampleGrossAnnual } = salaryRules[country];
  const rules = Object.entries(options);
  return {
    tool: 'salary',
    memory: `salary.${country}`,
    fields: {
      currency: field.choice([currency]),
      given: field.choice(AMOUNTS),
      ...Object.fromEntries(AMOUNTS.map((name) => [name, field.amount()])),
      ...Object.fromEntries(rules.map(([name, rule]) => [name, fieldFor(rule)])),
    },
    defaults: () => ({
      grossAnnual: exampleGrossAnnual,
      ...Object.fromEntries(rules.map(([name, rule]) => [name, rule.default])),
    }),
    completeLink: (inputs) => ({ given: AMOUNTS.find((name) => name in inputs), ...inputs }),
    hidden: (values) => [
      ...AMOUNTS.filter((name) => name !== values.given),
      ...rules.flatMap(([name, rule]) => (optionHasEffect(rule, values) ? [] : name)),
    ],
    compute: (values) => compute(country, values),
    explain({ error, field: name = '' }, t, format) {
      if (error === 'netOutOfReach' || error === 'exceedsOtherOption') return t(`salary.errors.${error}`);
      const step = options[name]?.step;
      if (step) return t('salary.errors.step', { step: format.number(step) });
      return t('salary.errors.yearTooLarge', { max: format.number(MAX_AMOUNT) });
    },
  };
}
