import { type Conversion, convertCurrency, type NoRateReason, type RateTables } from '../exchange';
import { isFailure, type Outcome } from '../failure';
import { netSalary, type Salary } from './netSalary';
import type { PayrollError } from './payroll';
import { salaryCountries, type SalaryCountry, salaryRules } from './ruleSets';

export interface SalaryAbroad {
  country: SalaryCountry;
  outcome: Outcome<Salary & { conversion: Conversion }, NoRateReason | PayrollError>;
}

interface SalaryAbroadInput {
  country: SalaryCountry;
  grossAnnual: number;
  tables: RateTables;
}

/** The same gross in each of the other countries, in its currency and at its default options. */
export function salaryAbroad({ country: home, grossAnnual, tables }: SalaryAbroadInput): {
  others: SalaryAbroad[];
} {
  function outcomeIn(country: SalaryCountry): SalaryAbroad['outcome'] {
    const pair = { from: salaryRules[home].currency, to: salaryRules[country].currency };
    const conversion = convertCurrency({ amount: grossAnnual, ...pair, tables });
    if (isFailure(conversion)) return conversion;
    const salary = netSalary({ country, grossAnnual: conversion.converted });
    return isFailure(salary) ? salary : { ...salary, conversion };
  }
  const others = salaryCountries.filter((country) => country !== home);
  return { others: others.map((country) => ({ country, outcome: outcomeIn(country) })) };
}
