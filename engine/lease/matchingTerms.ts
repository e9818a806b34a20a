import { fromCents, roundToCent, toCents } from '../money';
import { RATE_TYPES, RESIDUAL_DUES, TIMINGS, type Contract } from './contract';
import { paymentCents } from './payment';

type Quote = Contract & { payment: number };

export interface MatchingTerms {
  /** The inputs to change, with their new values. */
  changes: Partial<Quote>;
  /** What the printed rate then gives. */
  payment: number;
}

/** One way in which an offer's figures are often misread. Null where it cannot apply. */
type Rereading = (quote: Quote) => Partial<Quote> | null;

function other<Choice>([first, second]: readonly [Choice, Choice], chosen: Choice): Choice {
  return chosen === first ? second : first;
}

const REREADINGS: Rereading[] = [
  ({ rateType }) => ({ rateType: other(RATE_TYPES, rateType) }),
  ({ timing }) => ({ timing: other(TIMINGS, timing) }),
  ({ residualDue }) => ({ residualDue: other(RESIDUAL_DUES, residualDue) }),
  // The advertised term counts the month of the final payment too.
  ({ months }) => (months > 1 ? { months: months - 1 } : null),
  // The arrangement fee is added to the credit, or is not.
  ({ financedFees, upfrontFees }) =>
    financedFees === upfrontFees ? null : { financedFees: upfrontFees, upfrontFees: financedFees },
  // The quoted payment already holds the monthly fee.
  ({ payment, monthlyFees }) =>
    monthlyFees > 0 && payment > monthlyFees ? { payment: roundToCent(payment - monthlyFees) } : null,
];

const MAX_SUGGESTIONS = 3;

/** Lenders' own rounding moves a payment by up to 0.10, and adverts round it to a whole amount. */
export function isSamePayment(quoted: number, computed: number): boolean {
  return (
    computed > 0 && Math.abs(toCents(quoted) - toCents(computed)) <= (Number.isInteger(quoted) ? 50 : 10)
  );
}

function holdsAllOf({ changes }: MatchingTerms, simpler: MatchingTerms): boolean {
  return Object.keys(simpler.changes).every((name) => name in changes);
}

/**
 * Tries every combination of rereadings, and keeps those under which the printed rate gives the quoted
 * payment, the simplest first. A match to the cent rules out those that are merely close.
 */
export function findMatchingTerms(quote: Quote, printedRatePct: number): MatchingTerms[] {
  const combinations = REREADINGS.flatMap((reread) => reread(quote) ?? []).reduce<Partial<Quote>[]>(
    (found, change) => [...found, ...found.map((changes) => ({ ...changes, ...change }))],
    [{}],
  );
  const close = combinations.flatMap((changes) => {
    const reread = { ...quote, ...changes };
    const payment = fromCents(paymentCents(reread, printedRatePct));
    return isSamePayment(reread.payment, payment) ? [{ changes, payment }] : [];
  });
  const exact = close.filter(({ changes, payment }) => payment === (changes.payment ?? quote.payment));
  const matches = exact.length > 0 ? exact : close;
  return matches
    .filter((match) => !matches.some((simpler) => simpler !== match && holdsAllOf(match, simpler)))
    .sort((a, b) => Object.keys(a.changes).length - Object.keys(b.changes).length)
    .slice(0, MAX_SUGGESTIONS);
}
