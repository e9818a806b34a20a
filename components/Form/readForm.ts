import { type Failure, isFailure } from '@/engine';
import type { Inputs } from '@/shared/entities/inputs';
import type { Format } from '@/shared/i18n/format';
import type { Translate } from '@/shared/i18n/i18n';
import { type Drafts, EMPTY_DRAFT, otherUnitKey } from './drafts';
import type { Fields, Values } from './fields';
import { type FieldReading, readField } from './readField';

export interface FormDefinition<F extends Fields, Result> {
  /** Must keep its identity between renders: a new one starts the form afresh. */
  fields: F;
  /** Runs only on valid values. `typed` has the percentages and years of fields in their other unit. */
  compute(values: Values<F>, typed: Partial<Record<keyof F, number>>): Result | Failure;
  /** Fields that are not shown. They never block the result; an invalid one counts as 0. */
  hidden?(values: Partial<Values<F>>): readonly string[];
  /** The message for a failure of `compute`, where the general ones do not serve. */
  explain?: (failure: Failure, t: Translate, format: Format) => string | undefined;
}

export interface Answer<F extends Fields, Result> {
  values: Values<F>;
  result: Result;
}

export interface FormReading<F extends Fields, Result> {
  fields: Record<string, FieldReading>;
  /** The values of the fields that are valid. */
  values: Partial<Values<F>>;
  /** Null while any field is invalid or `compute` fails, so that nothing shows a stale figure. */
  answer: Answer<F, Result> | null;
  failure?: Failure;
}

export function readForm<F extends Fields, Result extends object>(
  definition: FormDefinition<F, Result>,
  drafts: Drafts,
  locale: string,
): FormReading<F, Result> {
  const fields: Record<string, FieldReading> = {};
  const known: Record<string, FieldReading['value']> = {};
  const typed: Partial<Record<keyof F, number>> = {};
  for (const [name, spec] of Object.entries(definition.fields)) {
    const reading = readField(spec, drafts[name] ?? EMPTY_DRAFT, locale, fields);
    fields[name] = reading;
    known[name] = reading.value;
    if (reading.inOtherUnit) typed[name as keyof F] = reading.typed;
  }
  const values = known as Values<F>;

  for (const name of definition.hidden?.(values) ?? []) {
    const reading = fields[name];
    if (!reading?.error) continue;
    fields[name] = { text: reading.text };
    known[name] = 0;
  }
  if (Object.values(fields).some((reading) => reading.error)) return { fields, values, answer: null };

  const outcome = definition.compute(values, typed);
  if (!isFailure(outcome)) return { fields, values, answer: { values, result: outcome } };

  const atFault = fields[outcome.field ?? ''];
  if (atFault) atFault.error = outcome.error;
  return { fields, values, answer: null, failure: outcome };
}

/** The named fields as stored values: null for an empty one, and nothing for one that cannot be read. */
export function inputsOf(
  specs: Fields,
  fields: Record<string, FieldReading>,
  names: readonly string[],
): Inputs {
  const inputs: Inputs = {};
  for (const name of names) {
    const { value, typed, inOtherUnit, error } = fields[name] ?? {};
    if (error && value === undefined) continue;
    inputs[name] = value ?? null;
    const spec = specs[name];
    if (inOtherUnit && spec?.type === 'number' && spec.otherUnit)
      inputs[otherUnitKey(name, spec.otherUnit)] = typed ?? null;
  }
  return inputs;
}
