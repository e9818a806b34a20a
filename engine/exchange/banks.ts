import { countries } from '../countries';
import { isBetween } from '../limits';

export const BANKS = ['ECB', 'BNR'] as const;
export type Bank = (typeof BANKS)[number];

/**
 * One bank's rates for one day, in the direction it publishes them, which keeps them exact decimals:
 * the ECB's are units per euro, the BNR's lei per unit.
 */
export interface RateDay {
  date: string;
  rates: Record<string, number>;
}

/** The latest day at hand from each bank. */
export type RateTables = Partial<Record<Bank, RateDay | null>>;

export interface Pair {
  from: string;
  to: string;
}

/** A rate as an exact fraction. */
export interface Ratio {
  numerator: bigint;
  denominator: bigint;
}

export const BASE_CURRENCY: Record<Bank, string> = { ECB: 'EUR', BNR: 'RON' };

const UNPUBLISHED = ['ALL', 'MKD'];

/** The currencies of the countries whose profile names the BNR, and three more that the ECB does not list. */
const FROM_BNR = countries
  .filter((country) => country.rateSource === 'BNR')
  .map((country) => country.currency)
  .concat('AED', 'EGP', 'RUB');

/** Bosnia and Herzegovina's mark is pegged to the euro by law. */
export const PEG = { currency: 'BAM', perEuro: 1.95583 };

/** No bank publishes more than ten decimals. */
const QUOTE_SCALE = 1e10;

/** Whether a number can be a bank's quote. The bounds keep every cross rate finite and above zero. */
export function isQuote(value: number): boolean {
  return isBetween(value, 1e-8, 1e8);
}

export function isPublished(currency: string): boolean {
  return !UNPUBLISHED.includes(currency);
}

/** Where a pair's rate comes from: a bank, the peg or identity (`fixed`), or nowhere. */
export function pairSource({ from, to }: Pair): Bank | 'fixed' | null {
  if (anchorOf(from) === anchorOf(to)) return 'fixed';
  if (!isPublished(from) || !isPublished(to)) return null;
  return FROM_BNR.includes(from) || FROM_BNR.includes(to) ? 'BNR' : 'ECB';
}

/** The bank that sets a pair's rate. Without one the rate never moves, so it has no chart or alert. */
export function pairBank(pair: Pair): Bank | null {
  const source = pairSource(pair);
  return source === 'fixed' ? null : source;
}

/** The part of a pair's rate that no bank sets. It is 1 unless one side is pegged. */
export function pegRatio({ from, to }: Pair): Ratio {
  const perAnchor = (currency: string): bigint => scaled(currency === PEG.currency ? PEG.perEuro : 1);
  return { numerator: perAnchor(to), denominator: perAnchor(from) };
}

/** A pair's rate on one day of one bank, or null if that day lacks either side. */
export function bankRatio(pair: Pair, bank: Bank, day: RateDay): Ratio | null {
  const [from, to] = [pair.from, pair.to]
    .map(anchorOf)
    .map((currency) => (currency === BASE_CURRENCY[bank] ? 1 : day.rates[currency]));
  if (from === undefined || to === undefined || !isQuote(from) || !isQuote(to)) return null;

  const [above, below] = bank === 'ECB' ? [to, from] : [from, to];
  const peg = pegRatio(pair);
  return { numerator: scaled(above) * peg.numerator, denominator: scaled(below) * peg.denominator };
}

/** The nearest float, so that a published 1.1617 comes back as 1.1617 and equals a threshold typed so. */
export function ratioValue({ numerator, denominator }: Ratio): number {
  return Number(`${BigInt(`${numerator}${'0'.repeat(40)}`) / denominator}e-40`);
}

function anchorOf(currency: string): string {
  return currency === PEG.currency ? 'EUR' : currency;
}

function scaled(quote: number): bigint {
  return BigInt(Math.round(quote * QUOTE_SCALE));
}
