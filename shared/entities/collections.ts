import * as z from 'zod/mini';

function sizeOf(value: unknown): number {
  if (Array.isArray(value)) return value.length;
  return typeof value === 'object' && value !== null ? Object.keys(value).length : 0;
}

/** Counts a list or a record before reading its members, so that a huge one is refused at once. */
export function atMost<Value>(limit: number, schema: z.ZodMiniType<Value>): z.ZodMiniType<Value> {
  return z.pipe(
    z.custom((value) => sizeOf(value) <= limit, 'tooMany'),
    schema,
  );
}

/** A bounded list in which no two entries have the same `key`. */
export function listOf<Entry>(
  entrySchema: z.ZodMiniType<Entry>,
  key: keyof Entry,
  limit: number,
): z.ZodMiniType<Entry[]> {
  const distinct = z.superRefine<Entry[]>((entries, context) => {
    const seen = new Set<unknown>();
    entries.forEach((entry, index) => {
      if (seen.has(entry[key]))
        context.addIssue({ code: 'custom', message: 'duplicate', path: [index, key] });
      seen.add(entry[key]);
    });
  });
  return atMost(limit, z.array(entrySchema).check(distinct));
}
