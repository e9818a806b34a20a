import {
  optionHasEffect,
  type SalaryCountry,
  type SalaryOptionRule,
  type SalaryOptionValue,
  salaryRules,
} from '@/engine';
import type { Format } from '@/shared/i18n/format';
import type { Translate } from '@/shared/i18n/i18n';
import type { SalaryValues } from './salaryCalculator';

export interface WordedOption {
  name: string;
  rule: SalaryOptionRule;
  label: string;
  hint?: string;
  choices?: { value: string | number; label: string; detail?: string }[];
  /** The option in a few words, or nothing where its value goes without saying. */
  sumUp: (value: SalaryOptionValue | undefined) => string | undefined;
}

/** A country's options with their texts. The keys come from data, so a test reads every one. */
export function wordedOptions(country: SalaryCountry, t: Translate, format: Format): WordedOption[] {
  const { options, currency } = salaryRules[country];
  return Object.entries(options).map(([name, rule]) => {
    const limit = rule.incomeLimit && format.money(rule.incomeLimit, currency);
    const text = (part: string, value?: string): string | undefined =>
      t(`salary.options.${country}.${name}.${part}`, { value, limit, defaultValue: '' }) || undefined;

    function written(value: SalaryOptionValue): string {
      if (typeof value !== 'number') return String(value);
      if (rule.unit === 'money') return format.money(value, currency);
      return rule.unit === 'percent' ? format.percent(value) : format.number(value);
    }

    const label = text('label') ?? name;
    const choices = rule.values?.map((value) => {
      const key = String(value).replace('.', '');
      return {
        value,
        label: rule.names?.[value] ?? text(`values.${key}`) ?? text('value', written(value)) ?? key,
        detail: text(`details.${key}`),
      };
    });

    function sumUp(value: SalaryOptionValue | undefined): string | undefined {
      if (choices) return choices.find((choice) => choice.value === value)?.label;
      if (!value) return text('off');
      return value === true ? label : t('common.labelled', { label, text: written(value) });
    }

    return { name, rule, label, hint: text('hint'), choices, sumUp };
  });
}

export function assumptionsLine(options: readonly WordedOption[], values: SalaryValues): string {
  return options
    .filter(({ rule }) => optionHasEffect(rule, values))
    .flatMap(({ name, sumUp }) => sumUp(values[name]) ?? [])
    .join(' · ');
}
