import { useMemo } from 'react';
import {
  type Calculator,
  type CalculatorDefinition,
  useCalculator,
} from '@/components/Calculator/useCalculator';
import { field } from '@/components/Form/fields';
import type { Answer } from '@/components/Form/readForm';
import { type Inflation, inflation, YEAR_RANGE, type YearValue } from '@/engine';

const EXAMPLE = { amount: 1000, years: 10 };

const fields = {
  amount: field.amount(),
  startYear: field.integer(YEAR_RANGE),
  endYear: field.integer(YEAR_RANGE),
};

export type InflationAnswer = Answer<typeof fields, Inflation>;

function calculatorOn(cpi: readonly YearValue[]): CalculatorDefinition<typeof fields, Inflation> {
  const endYear = cpi.at(-1)?.year ?? new Date().getFullYear() - 1;
  return {
    tool: 'inflation',
    fields,
    defaults: () => ({
      amount: EXAMPLE.amount,
      startYear: Math.max(endYear - EXAMPLE.years, cpi[0]?.year ?? 0),
      endYear,
    }),
    compute: (values) => inflation({ ...values, cpi }),
    explain: (failure, t) =>
      'year' in failure ? t('inflation.missingYear', { year: failure.year }) : undefined,
  };
}

/** Until they are edited, the years follow the series: they end with its last value. */
export function useInflation(cpi: readonly YearValue[] | undefined): Calculator<typeof fields, Inflation> {
  return useCalculator(useMemo(() => calculatorOn(cpi ?? []), [cpi]));
}
