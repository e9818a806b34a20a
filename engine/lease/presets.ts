import presets from '../../assets/data/leasePresets.json';
import type { Conventions } from './contract';

/** A country's code, or `general` for everywhere else. */
export type LeaseMarket = keyof typeof presets;

export type MarketWord = keyof typeof presets.GB.words;

interface LeasePreset {
  conventions: Conventions;
  /** `checked`: published offers reproduce. `assumed`: no offer with full figures was found. */
  basis: 'checked' | 'assumed';
  /** What the market's own offers call each figure. */
  words: Partial<Record<MarketWord, string>>;
  sources: string[];
}

// TypeScript reads a JSON string as any string; a test holds these to the choices.
export const leasePresets = presets as Record<LeaseMarket, LeasePreset>;
export const LEASE_MARKETS = Object.keys(presets) as LeaseMarket[];

/** Every market, with the given country's first. */
export function leaseMarketsFor({ countryCode }: { countryCode: string }): LeaseMarket[] {
  return [...LEASE_MARKETS].sort((a, b) => Number(b === countryCode) - Number(a === countryCode));
}
