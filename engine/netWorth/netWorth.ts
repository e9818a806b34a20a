import { type Outcome, outOfRange, RESULT_TOO_LARGE } from '../failure';
import { isAmount, MAX_RESULT } from '../limits';
import { fromCents, toCents } from '../money';
import { type Valuation, valueIn } from '../valueIn';
import { categoryFitsKind, ITEM_CATEGORIES, type ItemCategory, type ItemKind } from './categories';

export interface WorthItem {
  kind: ItemKind;
  category: ItemCategory;
  value: number;
  currency: string;
}

export interface NetWorth<Item> {
  total: number;
  assets: number;
  liabilities: number;
  /** Only those that have items, assets first. A category of liabilities has a negative total. */
  categories: { category: ItemCategory; total: number; items: Item[] }[];
  /** Left out of every total. */
  unrated: Item[];
}

/** Negative for a liability. */
export function signedValue({ kind, value }: WorthItem): number {
  return kind === 'liability' ? 0 - value : value;
}

/** What an item adds to the total, or null if its currency has no rate. */
export function worthOf(valuation: Valuation, item: WorthItem): number | null {
  return valueIn(valuation, signedValue(item), item.currency);
}

/** Each item is converted and rounded on its own, so the rows on screen add up to the totals. */
export function netWorth<Item extends WorthItem>(
  input: Valuation & { items: readonly Item[] },
): Outcome<NetWorth<Item>> {
  const { items } = input;
  const invalid = outOfRange({
    items: items.every((item) => isAmount(item.value) && categoryFitsKind(item)),
  });
  if (invalid) return invalid;

  const worths = new Map(items.map((item) => [item, worthOf(input, item)]));
  const centsOf = (group: Item[]): number =>
    group.reduce((sum, item) => sum + toCents(worths.get(item) ?? 0), 0);
  const assets = centsOf(items.filter(({ kind }) => kind === 'asset'));
  const liabilities = -centsOf(items.filter(({ kind }) => kind === 'liability'));
  if (fromCents(Math.max(assets, liabilities)) > MAX_RESULT) return RESULT_TOO_LARGE;

  return {
    total: fromCents(assets - liabilities),
    assets: fromCents(assets),
    liabilities: fromCents(liabilities),
    categories: [...ITEM_CATEGORIES.asset, ...ITEM_CATEGORIES.liability].flatMap((category) => {
      const group = items.filter((item) => item.category === category);
      return group.length > 0 ? [{ category, total: fromCents(centsOf(group)), items: group }] : [];
    }),
    unrated: items.filter((item) => worths.get(item) === null),
  };
}
