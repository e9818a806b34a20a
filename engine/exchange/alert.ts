import type { Failure } from '../failure';
import { type Bank, bankRatio, type Pair, pairBank, type RateTables, ratioValue } from './banks';
import type { NoRateReason } from './convert';

export const ALERT_DIRECTIONS = ['above', 'below'] as const;

interface AlertInput {
  direction: (typeof ALERT_DIRECTIONS)[number];
  threshold: number;
  armed: boolean;
  rate: number;
}

export interface AlertRate {
  rate: number;
  source: Bank;
  date: string;
}

/** The rate that an alert watches. It is never the other bank's, as a switch could look like a crossing. */
export function alertRate(input: Pair & { tables: RateTables }): AlertRate | Failure<NoRateReason> {
  const source = pairBank(input);
  if (!source) return { error: 'notPublished' };
  const day = input.tables[source];
  if (!day) return { error: 'noRates' };
  const ratio = bankRatio(input, source, day);
  return ratio ? { rate: ratioValue(ratio), source, date: day.date } : { error: 'notQuoted' };
}

/** An alert fires once the rate is strictly past its threshold, and is armed again once it is strictly back. */
export function alertStep({ direction, threshold, armed, rate }: AlertInput): 'fire' | 'arm' | 'wait' {
  const beyond = direction === 'above' ? rate - threshold : threshold - rate;
  if (armed) return beyond > 0 ? 'fire' : 'wait';
  return beyond < 0 ? 'arm' : 'wait';
}
