import * as z from 'zod/mini';
import { type PersonalData, personalDataSchema } from '@/shared/entities/personalData';
import { MIGRATIONS } from './migrations';

/** Settings and entries share one key, so that a write cannot stop between them. */
export const DATA_KEY = 'florin.data';

const FORMAT = 'florin';
const VERSION = MIGRATIONS.length + 1;

const documentSchema = z.looseObject({ format: z.literal(FORMAT), version: z.catch(z.int(), 0) });

export type DocumentFault = 'notJson' | 'notFlorin' | 'noVersion' | 'newerVersion';

type DocumentReading =
  | { data: PersonalData }
  | { fault: DocumentFault }
  | { fault: 'invalid'; issue: z.core.$ZodIssue; content: unknown };

/** The text that the device stores and, indented, the text of a backup. */
export function writeDocument(data: PersonalData, indent = 0): string {
  return JSON.stringify({ format: FORMAT, version: VERSION, ...data }, null, indent);
}

function validate(content: unknown): DocumentReading {
  const parsed = personalDataSchema.safeParse(content);
  if (parsed.success) return { data: parsed.data };
  const [issue] = parsed.error.issues as [z.core.$ZodIssue];
  return { fault: 'invalid', issue, content };
}

/** Never throws. */
export function readDocument(text: string): DocumentReading {
  try {
    const document = documentSchema.parse(JSON.parse(text));
    if (document.version < 1) return { fault: 'noVersion' };
    if (document.version > VERSION) return { fault: 'newerVersion' };
    let content: Record<string, unknown> = document;
    for (const migrate of MIGRATIONS.slice(document.version - 1)) content = migrate(content);
    return validate(content);
  } catch (error) {
    return { fault: error instanceof SyntaxError ? 'notJson' : 'notFlorin' };
  }
}
