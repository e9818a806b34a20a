import type { Locale } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { daysInWeek } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';
import { toDay } from '@/shared/services/clock';

/** The most that a month can touch. Showing them all keeps the grid's height from month to month. */
const WEEKS_SHOWN = 6;

/** A month goes by its first day. */
export function firstOfMonth(day: string): string {
  return `${day.slice(0, 7)}-01`;
}

export function monthAfter(month: string, months: number): string {
  return toDay(addMonths(parseISO(month), months));
}

export function weeksOf(month: string, locale: Locale): Date[][] {
  const start = startOfWeek(parseISO(month), { locale });
  return Array.from({ length: WEEKS_SHOWN }, (_, week) =>
    Array.from({ length: daysInWeek }, (_, weekday) => addDays(start, week * daysInWeek + weekday)),
  );
}
