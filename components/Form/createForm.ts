import type { StoreApi } from 'zustand';
import type { Inputs } from '@/shared/entities/inputs';
import { type Drafts, draftsFrom, otherUnitKey, type Presets } from './drafts';
import type { Fields } from './fields';
import { unitSize } from './readField';
import { type FormDefinition, type FormReading, inputsOf, readForm } from './readForm';

export interface FormState {
  /** Only what was typed or given. Every other field follows its default. */
  edits: Drafts;
  /** Fields that have lost the focus since they were last typed in. */
  left: Record<string, boolean>;
}

/** A handle that stays the same while the user types, so a keystroke renders only what subscribes. */
export interface Form<F extends Fields, Result> {
  definition: FormDefinition<F, Result>;
  store: StoreApi<FormState>;
  /** The currency of its amounts: that of a `currency` field, or else the one it was given. */
  currency: string;
  read: () => FormReading<F, Result>;
  type: (name: string, text: string) => void;
  leave: (name: string) => void;
  /** Writes values into fields, as a chip or a preset does. */
  set: (values: Presets) => void;
  /** Lets fields follow their defaults again. */
  reset: (...names: string[]) => void;
  /** Changes a field to its other unit and keeps its value. */
  switchUnit: (name: string) => void;
  /** The values to store or link to: all of them, or those of the named fields. */
  inputs: (names?: readonly string[]) => Inputs;
}

export function createForm<F extends Fields, Result extends object>(
  definition: FormDefinition<F, Result>,
  store: StoreApi<FormState>,
  presets: Presets,
  locale: string,
): Omit<Form<F, Result>, 'currency'> {
  const specs: Fields = definition.fields;
  const defaults = draftsFrom(specs, presets);
  let last: { edits: Drafts; reading: FormReading<F, Result> } | undefined;

  function read(): FormReading<F, Result> {
    const { edits } = store.getState();
    if (last?.edits !== edits)
      last = { edits, reading: readForm(definition, { ...defaults, ...edits }, locale) };
    return last.reading;
  }

  function edit(drafts: Drafts, hasLeft: boolean): void {
    const marks = Object.fromEntries(Object.keys(drafts).map((name) => [name, hasLeft]));
    store.setState(({ edits, left }) => ({ edits: { ...edits, ...drafts }, left: { ...left, ...marks } }));
  }

  const set = (values: Presets): void => edit(draftsFrom(specs, values), true);

  function switchUnit(name: string): void {
    const spec = specs[name];
    if (spec?.type !== 'number' || !spec.otherUnit) return;
    const { fields } = read();
    const { text = '', value, inOtherUnit } = fields[name] ?? {};
    const size = unitSize(spec.otherUnit, fields);
    if (typeof value !== 'number' || size === 0)
      edit({ [name]: { text, locale, inOtherUnit: !inOtherUnit } }, false);
    else set(inOtherUnit ? { [name]: value } : { [otherUnitKey(name, spec.otherUnit)]: value / size });
  }

  return {
    definition,
    store,
    read,
    set,
    switchUnit,
    type: (name, text) =>
      edit({ [name]: { text, locale, inOtherUnit: read().fields[name]?.inOtherUnit } }, false),
    leave: (name) => store.setState(({ left }) => ({ left: { ...left, [name]: true } })),
    reset: (...names) =>
      store.setState(({ edits }) => ({
        edits: Object.fromEntries(Object.entries(edits).filter(([name]) => !names.includes(name))),
      })),
    inputs: (names = Object.keys(specs)) => inputsOf(specs, read().fields, names),
  };
}

/** For parts that serve several forms, and so cannot have their field names checked. */
export type AnyForm = Form<Fields, unknown>;
