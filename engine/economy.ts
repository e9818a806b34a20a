import { type Failure, type Outcome, outOfRange, RESULT_TOO_LARGE } from './failure';
import { isAmount, isBetween, isWholeBetween, MAX_RESULT } from './limits';
import { roundToCent } from './money';

/** The World Bank's series begin in 1960. */
export const YEAR_RANGE = { min: 1960, max: 2100 };

/** A year with no published value has null, never 0. */
export interface YearValue {
  year: number;
  value: number | null;
}

interface PublishedValue extends YearValue {
  value: number;
}

interface InflationInput {
  amount: number;
  startYear: number;
  endYear: number;
  /** The yearly change of consumer prices, in percent. */
  cpi: readonly YearValue[];
}

export interface Inflation {
  /** What buys as much in the end year as the amount did in the start year. */
  equivalentValue: number;
  /** The change of prices from the earlier of the two years to the later. */
  cumulativePct: number;
  /** The change, over the same time, in what a fixed sum buys. */
  purchasingPowerPct: number;
}

interface MissingYear extends Failure<'missingYear'> {
  year: number;
}

export function isYear(year: number): boolean {
  return isWholeBetween(year, YEAR_RANGE.min, YEAR_RANGE.max);
}

/** The years that have a value, in the order given. */
export function publishedValues(points: readonly YearValue[]): PublishedValue[] {
  return points.filter((point): point is PublishedValue => point.value !== null);
}

function byYear(points: readonly YearValue[]): Map<number, number> {
  return new Map(publishedValues(points).map(({ year, value }) => [year, value]));
}

/** Every year from the first with a value to the last, oldest first, so that a gap shows as one. */
export function everyYear(points: readonly YearValue[]): YearValue[] {
  const values = byYear(points.filter(({ year }) => isYear(year)));
  const first = Math.min(...values.keys());
  const length = values.size === 0 ? 0 : Math.max(...values.keys()) - first + 1;
  return Array.from({ length }, (_, index) => ({
    year: first + index,
    value: values.get(first + index) ?? null,
  }));
}

/** A year's rate compares it with the year before, so the earlier year's own rate does not count. */
export function inflation({
  amount,
  startYear,
  endYear,
  cpi,
}: InflationInput): Outcome<Inflation> | MissingYear {
  const invalid = outOfRange({
    amount: isAmount(amount),
    startYear: isYear(startYear),
    endYear: isYear(endYear),
    cpi: publishedValues(cpi).every(({ value }) => value > -100 && value <= MAX_RESULT),
  });
  if (invalid) return invalid;

  const rates = byYear(cpi);
  let growth = 1;
  for (let year = Math.min(startYear, endYear) + 1; year <= Math.max(startYear, endYear); year++) {
    const rate = rates.get(year);
    if (rate === undefined) return { error: 'missingYear', year };
    growth *= (100 + rate) / 100;
  }

  const equivalent = endYear < startYear ? amount / growth : amount * growth;
  const cumulativePct = (growth - 1) * 100;
  const purchasingPowerPct = (1 / growth - 1) * 100;
  const fits = [equivalent, cumulativePct, purchasingPowerPct].every((figure) =>
    isBetween(figure, -100, MAX_RESULT),
  );
  return fits
    ? { equivalentValue: roundToCent(equivalent), cumulativePct, purchasingPowerPct }
    : RESULT_TOO_LARGE;
}

/** The three parts of general government debt at each year's end, as a share of GDP. */
type DebtParts = Record<'securities' | 'loans' | 'deposits', readonly YearValue[]>;

/**
 * Public debt as the EU defines it: securities, loans, and currency and deposits. A year needs the first
 * two. Several countries report no deposits at all, so those count as 0 when absent.
 */
export function publicDebt(parts: DebtParts): YearValue[] {
  const loans = byYear(parts.loans);
  const deposits = byYear(parts.deposits);
  return parts.securities.map(({ year, value: securities }) => {
    const lent = loans.get(year);
    const isKnown = securities !== null && lent !== undefined;
    return { year, value: isKnown ? securities + lent + (deposits.get(year) ?? 0) : null };
  });
}
