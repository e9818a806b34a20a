import { outOfRange, type Outcome } from '../failure';
import { isAmount, isPercent, isWholeBetween } from '../limits';
import { fromCents, percentOfCents, toCents } from '../money';

export const MAX_PEOPLE = 1000;

interface BillSplitInput {
  bill: number;
  tipPct?: number;
  people: number;
}

interface Share {
  people: number;
  amount: number;
}

interface BillSplitResult {
  tip: number;
  total: number;
  /** Adds up to the total. Where it does not divide evenly, the first group pays a cent more. */
  shares: [Share] | [Share, Share];
}

export function billSplit({ bill, tipPct = 0, people }: BillSplitInput): Outcome<BillSplitResult> {
  const failure = outOfRange({
    bill: isAmount(bill),
    tipPct: isPercent(tipPct),
    people: isWholeBetween(people, 1, MAX_PEOPLE),
  });
  if (failure) return failure;

  const tip = percentOfCents(toCents(bill), tipPct);
  const total = toCents(bill) + tip;
  const spareCents = total % people;
  const each = (total - spareCents) / people;
  const smaller = { people: people - spareCents, amount: fromCents(each) };
  const larger = { people: spareCents, amount: fromCents(each + 1) };
  return {
    tip: fromCents(tip),
    total: fromCents(total),
    shares: spareCents === 0 ? [smaller] : [larger, smaller],
  };
}
