import * as z from 'zod/mini';
import { type PersonalData, personalDataSchema } from '@/shared/entities/personalData';
import { MIGRATIONS } from './migrations';

/** Settings and entries share one key, so that a write cannot stop between them. */
export const DATA_KEY = 'florin.data';

const FORMAT = 'florin';
const VERSION = MIGRATIONS.length + 1;

/** Compiling the schema has a fixed cost, which a text of this length repays by validating several times faster. */
const COMPILE_FROM_LENGTH = 100_000;

const documentSchema = z.looseObject({ format: z.literal(FORMAT), version: z.int().check(z.gte(1)) });

type DocumentReading =
  | { data: PersonalData }
  | { fault: 'notJson' | 'notFlorin' | 'newerVersion' }
  | { fault: 'invalid'; issue: z.core.$ZodIssue; content: unknown };

/** The text that the device stores and, indented, the text of a backup. */
export function writeDocument(data: PersonalData, indent = 0): string {
  return JSON.stringify({ format: FORMAT, version: VERSION, ...data }, null, indent);
}

function validate(content: unknown, isLong: boolean): DocumentReading {
  const parsed = (isLong ? z.compile(personalDataSchema) : personalDataSchema).safeParse(content);
  if (parsed.success) return { data: parsed.data };
  const [issue] = parsed.error.issues as [z.core.$ZodIssue];
  return { fault: 'invalid', issue, content };
}

/** Never throws. */
export function readDocument(text: string): DocumentReading {
  try {
    const document = documentSchema.parse(JSON.parse(text));
    if (document.version > VERSION) return { fault: 'newerVersion' };
    let content: Record<string, unknown> = document;
    for (const migrate of MIGRATIONS.slice(document.version - 1)) content = migrate(content);
    return validate(content, text.length >= COMPILE_FROM_LENGTH);
  } catch (error) {
    return { fault: error instanceof SyntaxError ? 'notJson' : 'notFlorin' };
  }
}
