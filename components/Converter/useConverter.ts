import { useMemo } from 'react';
import {
  type Calculator,
  type CalculatorDefinition,
  useCalculator,
} from '@/components/Calculator/useCalculator';
import { field } from '@/components/Form/fields';
import type { Answer } from '@/components/Form/readForm';
import { useReading } from '@/components/Form/useForm';
import {
  type Conversion,
  convertCurrency,
  type ExchangeRate,
  exchangeRate,
  firstPair,
  isFailure,
  type Pair,
  pairBank,
  type RateTables,
} from '@/engine';
import { type Rates, useRates } from '@/shared/services/rates/useRates';

const fields = { amount: field.amount(), from: field.currency(), to: field.currency() };

export type ConverterAnswer = Answer<typeof fields, Conversion>;

interface Converter extends Pick<Rates, 'feeds'> {
  calculator: Calculator<typeof fields, Conversion>;
  pair: Pair;
  /** The pair's rate, whatever the amount field holds. */
  quote: ExchangeRate | null;
  /** The pair needs rates that the device does not have yet. */
  awaitsRates: boolean;
}

function converterOn(tables: RateTables): CalculatorDefinition<typeof fields, Conversion> {
  return {
    tool: 'converter',
    fields,
    defaults: ({ country, currency }) => ({
      amount: 100,
      ...firstPair({ countryCurrency: country.currency, currency }),
    }),
    compute: (values) => convertCurrency({ ...values, tables }),
    explain: ({ error }, t) =>
      error === 'notPublished' || error === 'notQuoted' ? t(`feed.noRate.${error}`) : undefined,
  };
}

export function useConverter(): Converter {
  const { tables, feeds } = useRates();
  const calculator = useCalculator(useMemo(() => converterOn(tables), [tables]));
  const pair = useReading(calculator, ({ values }) => ({ from: String(values.from), to: String(values.to) }));
  const outcome = exchangeRate({ ...pair, tables });

  // The other bank may answer first, but serves the pair only once the pair's own has failed.
  const ownBank = pairBank(pair);
  const isLoading = ownBank !== null && feeds[ownBank].status === 'loading';
  return {
    calculator,
    pair,
    feeds,
    quote: isLoading || isFailure(outcome) ? null : outcome,
    awaitsRates: isLoading || (isFailure(outcome) && outcome.error === 'noRates'),
  };
}
