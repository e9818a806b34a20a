export const ITEM_KINDS = ['asset', 'liability'] as const;

export type ItemKind = (typeof ITEM_KINDS)[number];

/** In the order in which they are listed. */
export const ITEM_CATEGORIES = {
  asset: ['cash', 'investments', 'pension', 'property', 'vehicles', 'otherAssets'],
  liability: ['loans', 'mortgages', 'cards', 'otherLiabilities'],
} as const;

export type ItemCategory = (typeof ITEM_CATEGORIES)[ItemKind][number];

export function categoryFitsKind({ kind, category }: { kind: ItemKind; category: ItemCategory }): boolean {
  return ITEM_KINDS.includes(kind) && ITEM_CATEGORIES[kind].some((own) => own === category);
}
