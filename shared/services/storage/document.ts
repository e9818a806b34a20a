import * as z from 'zod/mini';
import { type PersonalData, personalDataSchema } from '@/shared/entities/personalData';

/** Settings and entries share one key, so that a write cannot stop between them. */
export const DATA_KEY = 'florin.data';

const FORMAT = 'florin';
const VERSION = 1;

const headerSchema = z.object({ format: z.literal(FORMAT), version: z.int().check(z.gte(1)) });

export type DocumentFault =
  | { fault: 'notJson' | 'notFlorin' | 'newerVersion' }
  | { fault: 'invalid'; issues: z.core.$ZodIssue[]; content: unknown };

/** The text that the device stores and, indented, the text of a backup. */
export function writeDocument(data: PersonalData, indent = 0): string {
  return JSON.stringify({ format: FORMAT, version: VERSION, ...data }, null, indent);
}

export function readDocument(text: string): { data: PersonalData } | DocumentFault {
  let content: unknown;
  try {
    content = JSON.parse(text);
  } catch {
    return { fault: 'notJson' };
  }
  const header = headerSchema.safeParse(content);
  if (!header.success) return { fault: 'notFlorin' };
  if (header.data.version > VERSION) return { fault: 'newerVersion' };

  const parsed = personalDataSchema.safeParse(content);
  return parsed.success ? { data: parsed.data } : { fault: 'invalid', issues: parsed.error.issues, content };
}
