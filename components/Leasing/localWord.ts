import { type LeaseMarket, leasePresets, type MarketWord } from '@/engine';

/** What offers in a market call a figure, unless its label already says so. */
export function localWord(market: LeaseMarket, word: MarketWord, label: string): string | undefined {
  const local = leasePresets[market].words[word];
  return local && !label.includes(local) && !local.endsWith(label) ? local : undefined;
}
