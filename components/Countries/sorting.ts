import type { CountryProfile } from '@/engine';

export const RATE_COLUMNS = ['vatStandard', 'interestTax'] as const;
export const COLUMNS = ['name', 'currency', ...RATE_COLUMNS] as const;

export interface Sorting {
  column: (typeof COLUMNS)[number];
  descending: boolean;
}

/** The profiles arrive by name, or best match first, and ties keep that order. */
export function sorted(
  profiles: readonly CountryProfile[],
  { column, descending }: Sorting,
): readonly CountryProfile[] {
  if (column === 'name') return descending ? [...profiles].reverse() : profiles;
  const direction = descending ? -1 : 1;
  return [...profiles].sort((a, b) => {
    if (a[column] === b[column]) return 0;
    return a[column] > b[column] ? direction : -direction;
  });
}
