import { isFailure } from '../failure';
import { type Pair, pairSource, type RateTables } from './banks';
import { type ExchangeRate, exchangeRate } from './convert';

interface AlertInput {
  direction: 'above' | 'below';
  threshold: number;
  armed: boolean;
  rate: number;
}

/** The rate that an alert watches. It is never the other bank's, as a switch could look like a crossing. */
export function alertRate(input: Pair & { tables: RateTables }): ExchangeRate | null {
  const quote = exchangeRate(input);
  return isFailure(quote) || quote.source !== pairSource(input) ? null : quote;
}

/** An alert fires once the rate is strictly past its threshold, and is armed again once it is strictly back. */
export function alertStep({ direction, threshold, armed, rate }: AlertInput): 'fire' | 'arm' | 'wait' {
  const beyond = direction === 'above' ? rate - threshold : threshold - rate;
  if (armed) return beyond > 0 ? 'fire' : 'wait';
  return beyond < 0 ? 'arm' : 'wait';
}
