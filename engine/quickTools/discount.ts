import { outOfRange, type Outcome } from '../failure';
import { isAmount, isPercent } from '../limits';
import { fromCents, percentOfCents, toCents } from '../money';

interface DiscountInput {
  price: number;
  discountPct: number;
}

interface DiscountResult {
  finalPrice: number;
  saving: number;
}

export function discount({ price, discountPct }: DiscountInput): Outcome<DiscountResult> {
  const failure = outOfRange({ price: isAmount(price), discountPct: isPercent(discountPct) });
  if (failure) return failure;
  const cents = toCents(price);
  const saving = percentOfCents(cents, discountPct);
  return { finalPrice: fromCents(cents - saving), saving: fromCents(saving) };
}
