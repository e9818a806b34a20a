import { currencyCodes } from '../currencies';
import { isFailure, type Outcome, outOfRange, RESULT_TOO_LARGE } from '../failure';
import { roundFraction } from '../fraction';
import { isBetween, MAX_RESULT } from '../limits';
import { fromCents, toCents } from '../money';
import {
  type Bank,
  bankRatio,
  BASE_CURRENCY,
  type Pair,
  pairSource,
  PEG,
  pegRatio,
  type RateTables,
  type Ratio,
  ratioValue,
} from './banks';

/**
 * Why a pair has no rate: neither bank ever quotes it (`notPublished`), nothing has been fetched yet
 * (`noRates`), or the bank's latest list lacks a side (`notQuoted`).
 */
export type NoRateReason = 'notPublished' | 'noRates' | 'notQuoted';

export interface ExchangeRate {
  /** Units of `to` for one `from`, unrounded. */
  rate: number;
  inverse: number;
  source: Bank | 'fixed';
  /** The day that the bank published the rate for. A fixed rate has none. */
  date: string | null;
  /** An inverse or cross rate, which the bank does not publish as such. */
  calculated: boolean;
  pegged: boolean;
  approximate: boolean;
}

export interface Conversion extends ExchangeRate {
  converted: number;
}

interface RateInput extends Pair {
  tables: RateTables;
}

type FoundRate = Pick<ExchangeRate, 'source' | 'date'> & { ratio: Ratio };

/** The BNR's four decimals leave these three or four significant digits. */
const COARSE_AT_BNR = ['RSD', 'UAH', 'EGP', 'IDR', 'INR', 'PHP', 'RUB', 'TRY'];

export function exchangeRate(input: RateInput): Outcome<ExchangeRate, NoRateReason> {
  const found = findRate(input);
  return isFailure(found) ? found : describe(input, found);
}

/** Converts at the exact rate and rounds once, half away from zero. A total may be negative. */
export function convertCurrency(input: RateInput & { amount: number }): Outcome<Conversion, NoRateReason> {
  const { amount } = input;
  const found = outOfRange({ amount: isBetween(amount, -MAX_RESULT, MAX_RESULT) }) ?? findRate(input);
  if (isFailure(found)) return found;

  const { numerator, denominator } = found.ratio;
  const cents = roundFraction(BigInt(toCents(Math.abs(amount))) * numerator, denominator);
  const converted = fromCents(Math.sign(amount) * cents);
  return Math.abs(converted) > MAX_RESULT ? RESULT_TOO_LARGE : { ...describe(input, found), converted };
}

function findRate({ tables, ...pair }: RateInput): Outcome<FoundRate, NoRateReason> {
  const invalid = outOfRange({
    from: currencyCodes.includes(pair.from),
    to: currencyCodes.includes(pair.to),
  });
  if (invalid) return invalid;

  const own = pairSource(pair);
  if (own === null) return { error: 'notPublished' };
  if (own === 'fixed') return { source: own, date: null, ratio: pegRatio(pair) };

  // The other bank serves the whole pair, and only while there is nothing from the pair's own.
  const other = own === 'ECB' ? 'BNR' : 'ECB';
  const source = tables[own] ? own : other;
  const day = tables[source];
  const ratio = day && bankRatio(pair, source, day);
  if (!ratio) return { error: source === own ? 'notQuoted' : 'noRates' };
  return { source, date: day.date, ratio };
}

function describe({ from, to }: Pair, { source, date, ratio }: FoundRate): ExchangeRate {
  const pegged = from !== to && [from, to].includes(PEG.currency);
  const isAsPublished = source === 'ECB' ? from === BASE_CURRENCY.ECB : to === BASE_CURRENCY.BNR;
  return {
    rate: ratioValue(ratio),
    inverse: ratioValue({ numerator: ratio.denominator, denominator: ratio.numerator }),
    source,
    date,
    calculated: source !== 'fixed' && (pegged || !isAsPublished),
    pegged,
    approximate: source === 'BNR' && [from, to].some((currency) => COARSE_AT_BNR.includes(currency)),
  };
}
