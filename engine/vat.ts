import { type Outcome, outOfRange } from './failure';
import { isAmount, isPercent } from './limits';
import { fromCents, MILLIONTHS, mulDivRound, percentOfCents, toCents, toMillionths } from './money';

export const VAT_MODES = ['add', 'extract'] as const;

interface VatInput {
  /** The net amount when adding VAT, the gross amount when extracting it. */
  amount: number;
  mode: (typeof VAT_MODES)[number];
  ratePct: number;
}

export interface VatResult {
  net: number;
  vat: number;
  gross: number;
}

/** Rounds one figure and takes the other from it, so that net + VAT = gross to the cent. */
export function vat({ amount, mode, ratePct }: VatInput): Outcome<VatResult> {
  const invalid = outOfRange({
    amount: isAmount(amount),
    mode: VAT_MODES.includes(mode),
    ratePct: isPercent(ratePct),
  });
  if (invalid) return invalid;

  const cents = toCents(amount);
  const net = mode === 'add' ? cents : mulDivRound(cents, MILLIONTHS, MILLIONTHS + toMillionths(ratePct));
  const gross = mode === 'add' ? cents + percentOfCents(cents, ratePct) : cents;
  return { net: fromCents(net), vat: fromCents(gross - net), gross: fromCents(gross) };
}
