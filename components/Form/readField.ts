import { parseNumber, roundToCent, writeNumber } from '@/engine';
import { MAX_TEXT_LENGTH } from '@/shared/entities/limits';
import type { Draft } from './drafts';
import { type Field, kindOf, type NumberField, type OtherUnit, type TextField } from './fields';

export interface FieldReading {
  /** What the field shows. */
  text: string;
  value?: string | number | boolean;
  /** The number as typed, which differs from `value` in the other unit. */
  typed?: number;
  inOtherUnit?: boolean;
  error?: string;
  /** The two ways to read an ambiguous number. */
  readings?: readonly string[];
}

/** Years written with two decimals miss their month by up to this much. */
const MONTH_TOLERANCE = 0.061;

/** How many of a field's own units make one of its other unit. */
export function unitSize(unit: OtherUnit, earlier: Record<string, FieldReading>): number {
  return unit.name === 'years' ? 12 : Number(earlier[unit.of]?.value ?? 0) / 100;
}

function limitError({ min = 0, max = Infinity, positive }: NumberField, value: number): string | undefined {
  if (positive && value === 0) return 'notPositive';
  return value < min || value > max ? 'outOfRange' : undefined;
}

function readNumber(
  spec: NumberField,
  draft: Draft,
  locale: string,
  earlier: Record<string, FieldReading>,
): FieldReading {
  const { inOtherUnit } = draft;
  const kind = kindOf(spec, inOtherUnit);
  const parsed = parseNumber({ text: draft.text, kind, locale: draft.locale });
  if ('error' in parsed) {
    const mayStay = parsed.error === 'empty' && spec.optional;
    return { text: draft.text, inOtherUnit, ...(!mayStay && parsed) };
  }

  const text = draft.locale === locale ? draft.text : writeNumber({ value: parsed.value, kind, locale });
  const typed = draft.exact ?? parsed.value;
  const unit = inOtherUnit ? spec.otherUnit : undefined;
  let value = typed;
  if (unit) {
    const converted = typed * unitSize(unit, earlier);
    value = unit.name === 'years' ? Math.round(converted) : roundToCent(converted);
    if (Math.abs(converted - value) > MONTH_TOLERANCE) return { text, inOtherUnit, error: 'notWholeMonths' };
  }
  const error = limitError(spec, value);
  return error ? { text, inOtherUnit, error } : { text, inOtherUnit, typed, value };
}

function readText(spec: TextField, { text }: Draft): FieldReading {
  const value = text.trim();
  if (value === '') return spec.optional ? { text } : { text, error: 'empty' };
  return value.length > MAX_TEXT_LENGTH ? { text, error: 'tooLong' } : { text, value };
}

/** `earlier` holds the fields declared before this one, of which it may be a percentage. */
export function readField(
  spec: Field,
  draft: Draft,
  locale: string,
  earlier: Record<string, FieldReading>,
): FieldReading {
  if (spec.type === 'number') return readNumber(spec, draft, locale, earlier);
  if (spec.type === 'text') return readText(spec, draft);
  return {
    text: draft.text,
    value: spec.options.find((option) => String(option) === draft.text) ?? spec.options[0],
  };
}
