import type * as z from 'zod/mini';
import type { PersonalData } from '@/shared/entities/personalData';

type Problem =
  | 'missing'
  | 'notNumber'
  | 'notText'
  | 'notBoolean'
  | 'notAllowed'
  | 'tooSmall'
  | 'tooLarge'
  | 'tooLong'
  | 'tooManyDecimals'
  | 'blank'
  | 'notDay'
  | 'notInstant'
  | 'duplicate'
  | 'tooMany';

/** Where a file breaks the schema, and how. */
export interface InvalidValue {
  part: keyof PersonalData;
  /** The entry's place in its list, from 1. */
  position?: number;
  /** What the user calls that entry. */
  name?: string;
  field?: string;
  problem: Problem;
  /** As the file spells it. */
  value: string;
}

const NAMING_FIELDS = ['name', 'title', 'coinId', 'date'];
const SHOWN_LENGTH = 40;

const WRONG_TYPE: Partial<Record<string, Problem>> = {
  number: 'notNumber',
  string: 'notText',
  boolean: 'notBoolean',
};
const WRONG_FORMAT: Partial<Record<string, Problem>> = { date: 'notDay', datetime: 'notInstant' };

/** The messages that the entities' own checks carry. */
const OWN_CHECKS: Problem[] = ['blank', 'tooManyDecimals', 'duplicate', 'tooMany'];

function valueAt(content: unknown, path: readonly PropertyKey[]): unknown {
  return path.reduce<unknown>(
    (value, key) => (typeof value === 'object' && value !== null ? Reflect.get(value, key) : undefined),
    content,
  );
}

function problemOf(issue: z.core.$ZodIssue, value: unknown): Problem {
  if (value === undefined) return 'missing';
  const own = OWN_CHECKS.find((problem) => problem === issue.message);
  if (own) return own;
  switch (issue.code) {
    case 'invalid_type':
      if (issue.expected === 'number' && value === Infinity) return 'tooLarge';
      return WRONG_TYPE[issue.expected] ?? 'notAllowed';
    case 'invalid_format':
      return WRONG_FORMAT[issue.format] ?? 'notAllowed';
    case 'too_small':
      return 'tooSmall';
    case 'too_big':
      return typeof value === 'string' ? 'tooLong' : 'tooLarge';
    default:
      return 'notAllowed';
  }
}

function shorten(text: string): string {
  return text.length > SHOWN_LENGTH ? `${text.slice(0, SHOWN_LENGTH)}…` : text;
}

function spell(value: unknown): string {
  if (typeof value === 'string') return JSON.stringify(shorten(value));
  if (typeof value !== 'object' || value === null) return String(value);
  return Array.isArray(value) ? '[…]' : '{…}';
}

function nameOf(entry: unknown): string | undefined {
  const name = NAMING_FIELDS.map((field) => valueAt(entry, [field])).find(
    (value) => typeof value === 'string',
  );
  return shorten(name?.trim() ?? '') || undefined;
}

/** `issue` is one that the personal data's schema found in `content`. */
export function invalidValue(issue: z.core.$ZodIssue, content: unknown): InvalidValue {
  const [part, second, third] = issue.path as [keyof PersonalData, (string | number)?, string?];
  const value = valueAt(content, issue.path);
  const found = { part, problem: problemOf(issue, value), value: spell(value) };
  if (typeof second !== 'number') return { ...found, field: second };
  return { ...found, position: second + 1, name: nameOf(valueAt(content, [part, second])), field: third };
}
