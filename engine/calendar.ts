import { type Outcome, outOfRange } from './failure';
import { isWholeBetween } from './limits';

export const REPEATS = ['none', 'monthly', 'yearly'] as const;

/** Days are `YYYY-MM-DD` text and months are counted from year 0, so no time zone can shift either. */
interface Recurring {
  dueDate: string;
  repeat: (typeof REPEATS)[number];
}

export interface Occurrence<Event> {
  event: Event;
  day: string;
}

/** By day; those of one day keep the order of their events. */
interface Occurrences<Event> {
  occurrences: Occurrence<Event>[];
}

const MONTHS_BETWEEN = { monthly: 1, yearly: 12 };
const LAST_MONTH = 9999 * 12 + 11;
const MAX_COUNT = 100;

/** Everything due in the month that holds `day`. */
export function dueInMonth<Event extends Recurring>(input: {
  events: readonly Event[];
  day: string;
}): Outcome<Occurrences<Event>> {
  const { events, day } = input;
  const invalid = outOfRange({ events: events.every(isRecurring), day: isDay(day) });
  if (invalid) return invalid;

  const month = day.slice(0, 7);
  const firstOfEach = events.flatMap((event) => occurrencesFrom(event, `${month}-01`, 1));
  return { occurrences: firstOfEach.filter((next) => next.day.startsWith(month)).sort(byDay) };
}

/** The soonest `count` occurrences of all events, on or after the day `from`. */
export function dueNext<Event extends Recurring>(input: {
  events: readonly Event[];
  from: string;
  count: number;
}): Outcome<Occurrences<Event>> {
  const { events, from, count } = input;
  const invalid = outOfRange({
    events: events.every(isRecurring),
    from: isDay(from),
    count: isWholeBetween(count, 0, MAX_COUNT),
  });
  if (invalid) return invalid;

  const soonest = (among: readonly Event[], ofEach: number): Occurrence<Event>[] =>
    among
      .flatMap((event) => occurrencesFrom(event, from, ofEach))
      .sort(byDay)
      .slice(0, count);
  // An event whose next occurrence misses the cut has no later one that makes it.
  const contenders = new Set(soonest(events, 1).map(({ event }) => event));
  return {
    occurrences: soonest(
      events.filter((event) => contenders.has(event)),
      count,
    ),
  };
}

/** Each one is counted from the first due date, so a short month does not pull the later ones forward. */
function occurrencesFrom<Event extends Recurring>(
  event: Event,
  from: string,
  count: number,
): Occurrence<Event>[] {
  const { dueDate, repeat } = event;
  if (repeat === 'none') return dueDate >= from ? [{ event, day: dueDate }] : [];

  const step = MONTHS_BETWEEN[repeat];
  const first = monthOf(dueDate);
  const passed = Math.max(0, Math.ceil((monthOf(from) - first) / step));
  const found: Occurrence<Event>[] = [];
  for (let month = first + passed * step; month <= LAST_MONTH && found.length < count; month += step) {
    const day = clampedDay(month, dueDate);
    if (day >= from) found.push({ event, day });
  }
  return found;
}

function monthOf(day: string): number {
  return Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;
}

/** The day of `month` with the same number as `like`, or its last day if it is too short for that. */
function clampedDay(month: number, like: string): string {
  const date = new Date(0);
  date.setUTCFullYear(0, month + 1, 0);
  date.setUTCDate(Math.min(Number(like.slice(8)), date.getUTCDate()));
  return date.toISOString().slice(0, 10);
}

function isDay(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && clampedDay(monthOf(text), text) === text;
}

function isRecurring({ dueDate, repeat }: Recurring): boolean {
  return isDay(dueDate) && REPEATS.includes(repeat);
}

function byDay(a: { day: string }, b: { day: string }): number {
  return Number(a.day > b.day) - Number(a.day < b.day);
}
