import { draftsFrom, type Presets } from '@/components/Form/drafts';
import type { Fields } from '@/components/Form/fields';

/** A route's parameters as values, or null when none of them is for a field. Of repeats the last counts. */
export function linkedInputs(
  fields: Fields,
  params: Record<string, string | string[] | undefined>,
): Presets | null {
  const inputs = Object.fromEntries(
    Object.entries(params).map(([name, value]) => [name, Array.isArray(value) ? value.at(-1) : value]),
  );
  return Object.keys(draftsFrom(fields, inputs)).length > 0 ? inputs : null;
}
