import type { Pair } from '@/engine';

import type { Format } from './format';

/** `EUR/USD`, the price of one euro in dollars. */
export function pairName({ from, to }: Pair): string {
  return `${from}/${to}`;
}

/** Like a rate, but with every decimal that the user typed. */
export function thresholdText(format: Format, threshold: number): string {
  const [asRate, asTyped] = [format.rate(threshold), format.number(threshold)];
  return asTyped.length > asRate.length ? asTyped : asRate;
}
