import { convertCurrency, exchangeRate, type RateTables } from '../exchange';
import { isFailure } from '../failure';
import { vat } from '../vat';
import type { Figures } from './figures';
import { MEASURE_UNITS, type Measure } from './measures';

export interface Candidate {
  figures: Figures;
  currency: string;
  /** The VAT that its amounts leave out, if they do. */
  excludedVatPct?: number;
}

export interface CommonBasis {
  /** The currency of every amount. Null when a rate is missing, and each candidate keeps its own. */
  currency: string | null;
  /** The oldest of the exchange rates used. */
  rateDate: string | null;
  /** `added`: some candidates left VAT out, and it was added to them. */
  vat: 'included' | 'excluded' | 'added';
}

type CommonCurrency = Pick<CommonBasis, 'currency' | 'rateDate'>;

/** The candidates' own currency if they share one, else the user's, else any to which all convert. */
function commonCurrency(
  candidates: readonly Candidate[],
  preferred: string,
  tables: RateTables,
): CommonCurrency {
  const own = [...new Set(candidates.map(({ currency }) => currency))];
  for (const to of own.length === 1 ? own : [preferred, ...own]) {
    const dates = own.flatMap((from) => {
      const rate = exchangeRate({ from, to, tables });
      return isFailure(rate) ? [] : [rate.date];
    });
    if (dates.length === own.length)
      return { currency: to, rateDate: dates.filter(Boolean).sort()[0] ?? null };
  }
  return { currency: null, rateDate: null };
}

function commonVat(candidates: readonly Candidate[]): CommonBasis['vat'] {
  const without = candidates.filter(({ excludedVatPct }) => excludedVatPct !== undefined);
  if (without.length === 0) return 'included';
  return without.length === candidates.length ? 'excluded' : 'added';
}

export function commonBasis(
  candidates: readonly Candidate[],
  currency: string,
  tables: RateTables,
): CommonBasis {
  return { ...commonCurrency(candidates, currency, tables), vat: commonVat(candidates) };
}

/** One of a candidate's figures, with VAT added and the currency changed as the basis asks. */
export function figureOn(
  basis: CommonBasis,
  candidate: Candidate,
  measure: Measure,
  tables: RateTables,
): number | null {
  let amount = candidate.figures[measure] ?? null;
  if (amount === null || MEASURE_UNITS[measure] !== 'money') return amount;

  if (basis.vat === 'added' && candidate.excludedVatPct) {
    const taxed = vat({ amount, mode: 'add', ratePct: candidate.excludedVatPct });
    if (isFailure(taxed)) return null;
    amount = taxed.gross;
  }
  const from = candidate.currency;
  const conversion = convertCurrency({ amount, from, to: basis.currency ?? from, tables });
  return isFailure(conversion) ? null : conversion.converted;
}
