import { fromCents, toCents } from '../money';

/** One month of a loan or a lease, in currency units. `balance` is what is owed after it. */
export interface ScheduleRow {
  month: number;
  payment: number;
  interest: number;
  principal: number;
  balance: number;
}

interface ScheduleYear extends Omit<ScheduleRow, 'month'> {
  year: number;
  rows: ScheduleRow[];
}

export function totalCents(rows: ScheduleRow[], column: 'payment' | 'interest' | 'principal'): number {
  return rows.reduce((cents, row) => cents + toCents(row[column]), 0);
}

/** Folds a schedule into years of twelve rows, counted from 1, each with its sums and closing balance. */
export function scheduleByYear({ schedule }: { schedule: readonly ScheduleRow[] }): {
  years: ScheduleYear[];
} {
  const years = Array.from({ length: Math.ceil(schedule.length / 12) }, (_, index) => {
    const rows = schedule.slice(index * 12, (index + 1) * 12);
    return {
      year: index + 1,
      payment: fromCents(totalCents(rows, 'payment')),
      interest: fromCents(totalCents(rows, 'interest')),
      principal: fromCents(totalCents(rows, 'principal')),
      balance: rows.at(-1)?.balance ?? 0,
      rows,
    };
  });
  return { years };
}
