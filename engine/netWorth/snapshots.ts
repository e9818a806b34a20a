import { isFailure, type Outcome, outOfRange, RESULT_TOO_LARGE } from '../failure';
import { isBetween, MAX_RESULT } from '../limits';
import { type Valuation, valueIn } from '../valueIn';
import { netWorth, type WorthItem } from './netWorth';

interface Snapshot {
  date: string;
  total: number;
  currency: string;
}

interface HistoryInput extends Valuation {
  snapshots: readonly Snapshot[];
}

interface NetWorthHistory {
  /** Oldest first. */
  points: { date: string; total: number }[];
  /** The currencies of the snapshots that are left out for want of a rate. */
  unratedCurrencies: string[];
}

/** Records the items' total for `date`, in place of an earlier one that day. A partial total is not recorded. */
export function takeSnapshot(
  input: HistoryInput & { items: readonly WorthItem[]; date: string },
): Outcome<{ snapshots: Snapshot[] }, 'noRate'> {
  const { snapshots, date, currency } = input;
  const worth = netWorth(input);
  if (isFailure(worth)) return worth;
  if (worth.unrated.length > 0) return { error: 'noRate' };
  const otherDays = snapshots.filter((snapshot) => snapshot.date !== date);
  return { snapshots: [...otherDays, { date, total: worth.total, currency }] };
}

/** Snapshots taken in another currency are converted at the latest rate. */
export function netWorthHistory(input: HistoryInput): Outcome<NetWorthHistory> {
  const invalid = outOfRange({ snapshots: input.snapshots.every(canBeShown) });
  if (invalid) return invalid;

  const points: NetWorthHistory['points'] = [];
  const unrated = new Set<string>();
  for (const snapshot of input.snapshots) {
    const total = valueIn(input, snapshot.total, snapshot.currency);
    if (total === null) unrated.add(snapshot.currency);
    else points.push({ date: snapshot.date, total });
  }
  if (!points.every(canBeShown)) return RESULT_TOO_LARGE;
  return { points: points.sort((a, b) => (a.date < b.date ? -1 : 1)), unratedCurrencies: [...unrated] };
}

function canBeShown({ total }: { total: number }): boolean {
  return isBetween(total, -MAX_RESULT, MAX_RESULT);
}
