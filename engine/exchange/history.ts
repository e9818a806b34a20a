import type { Outcome } from '../failure';
import { type Bank, bankRatio, type Pair, type RateDay, ratioValue } from './banks';

export const RATE_HISTORY_DAYS = 30;

const FRESH_DAYS = 7;
const DAY_MS = 86_400_000;

export interface RateHistory {
  points: { date: string; rate: number }[];
  low: number;
  high: number;
  average: number;
  /** From the first point to the last. */
  changePct: number;
}

/** Age counts in calendar days from the rate's own date, however lately it was fetched. */
export function isRateOutOfDate({ date, today }: { date: string; today: string }): boolean {
  return Date.parse(today) - Date.parse(date) > FRESH_DAYS * DAY_MS;
}

/** The first of the 30 calendar days that end on `lastDay`. */
export function rateHistoryStart(lastDay: string): string {
  return new Date(Date.parse(lastDay) - (RATE_HISTORY_DAYS - 1) * DAY_MS).toISOString().slice(0, 10);
}

/** The 30 calendar days up to the newest of `days`, oldest first. Of two with one date, the later wins. */
export function recentRateDays(days: readonly RateDay[]): RateDay[] {
  const byDate = new Map(days.map((day) => [day.date, day]));
  const sorted = [...byDate.values()].sort((a, b) => (a.date < b.date ? -1 : 1));
  const newest = sorted.at(-1);
  if (!newest) return [];
  const start = rateHistoryStart(newest.date);
  return sorted.filter((day) => day.date >= start);
}

/** A pair over one bank's last 30 days. A day that lacks either side is left out. */
export function rateHistory(
  input: Pair & { bank: Bank; days: readonly RateDay[] },
): Outcome<RateHistory, 'tooFewDays'> {
  const points = recentRateDays(input.days).flatMap((day) => {
    const ratio = bankRatio(input, input.bank, day);
    return ratio ? [{ date: day.date, rate: ratioValue(ratio) }] : [];
  });
  const rates = points.map((point) => point.rate);
  const [first, ...later] = rates;
  const last = later.at(-1);
  if (first === undefined || last === undefined) return { error: 'tooFewDays' };

  return {
    points,
    low: Math.min(...rates),
    high: Math.max(...rates),
    average: rates.reduce((sum, rate) => sum + rate) / rates.length,
    changePct: (last / first - 1) * 100,
  };
}
