import { type Outcome, outOfRange, RESULT_TOO_LARGE } from '../failure';
import { isAmount, MAX_RESULT } from '../limits';
import { fromCents, toCents } from '../money';
import { type Valuation, valueIn } from '../valueIn';
import {
  categoryFitsKind,
  ITEM_CATEGORIES,
  ITEM_KINDS,
  type ItemCategory,
  type ItemKind,
} from './categories';

export interface WorthItem {
  kind: ItemKind;
  category: ItemCategory;
  value: number;
  currency: string;
}

interface Valued<Item> {
  item: Item;
  /** Null if the item's currency has no rate. */
  converted: number | null;
}

export interface NetWorth<Item> {
  total: number;
  assets: number;
  liabilities: number;
  /** Only those that have items, assets first. */
  categories: { category: ItemCategory; total: number; items: Valued<Item>[] }[];
  /** Left out of every total. */
  unrated: Item[];
}

/** Each item is converted and rounded on its own, so the rows on screen add up to the totals. */
export function netWorth<Item extends WorthItem>(
  input: Valuation & { items: readonly Item[] },
): Outcome<NetWorth<Item>> {
  const invalid = outOfRange({
    items: input.items.every((item) => isAmount(item.value) && categoryFitsKind(item)),
  });
  if (invalid) return invalid;

  const valued = input.items.map((item) => ({ item, converted: valueIn(input, item.value, item.currency) }));
  const assets = centsOf(valued.filter(({ item }) => item.kind === 'asset'));
  const liabilities = centsOf(valued.filter(({ item }) => item.kind === 'liability'));
  if (fromCents(Math.max(assets, liabilities)) > MAX_RESULT) return RESULT_TOO_LARGE;

  return {
    total: fromCents(assets - liabilities),
    assets: fromCents(assets),
    liabilities: fromCents(liabilities),
    categories: ITEM_KINDS.flatMap((kind) => ITEM_CATEGORIES[kind]).flatMap((category) => {
      const items = valued.filter(({ item }) => item.category === category);
      return items.length > 0 ? [{ category, total: fromCents(centsOf(items)), items }] : [];
    }),
    unrated: valued.filter(({ converted }) => converted === null).map(({ item }) => item),
  };
}

function centsOf(valued: readonly Valued<unknown>[]): number {
  return valued.reduce((sum, { converted }) => sum + toCents(converted ?? 0), 0);
}
