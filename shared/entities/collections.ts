import * as z from 'zod/mini';

/** Compiling a schema has a fixed cost, which a list this long repays by validating several times faster. */
const COMPILE_FROM_LENGTH = 150;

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

/** A bounded list in which no two entries have the same `key`. Reading stops at the first faulty entry. */
export function listOf<Entry>(
  entrySchema: z.ZodMiniType<Entry>,
  key: keyof Entry,
  limit: number,
): z.ZodMiniType<Entry[]> {
  let compiled: z.ZodMiniType<Entry> | undefined;

  const readEntries = z.transform((items: unknown[], { issues }) => {
    const schema = items.length < COMPILE_FROM_LENGTH ? entrySchema : (compiled ??= z.compile(entrySchema));
    const entries = new Map<unknown, Entry>();
    for (const item of items) {
      const index = entries.size;
      const parsed = schema.safeParse(item);
      if (!parsed.success) {
        issues.push(
          ...parsed.error.issues.map((issue) => ({
            ...issue,
            input: undefined,
            path: [index, ...issue.path],
          })),
        );
        break;
      }
      if (entries.has(parsed.data[key])) {
        issues.push({ code: 'custom', message: 'duplicate', input: item, path: [index, key] });
        break;
      }
      entries.set(parsed.data[key], parsed.data);
    }
    return [...entries.values()];
  });
  return atMost(limit, z.pipe(z.custom<unknown[]>(Array.isArray), readEntries));
}
