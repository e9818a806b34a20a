import { startTransition, useEffect, useMemo, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useFormat } from '@/shared/i18n/useFormat';
import { useSettings } from '@/shared/stores/settings';
import { createForm, type Form, type FormState } from './createForm';
import { draftsFrom, type Presets } from './drafts';
import type { Fields, Values } from './fields';
import type { Answer, FormDefinition, FormReading } from './readForm';

interface FormOptions {
  /** What each field shows until it is edited. They may change, and the fields follow. */
  defaults?: Presets;
  /** Values that count as edited from the start. A change of them starts the form afresh. */
  initial?: Presets;
  /** The user's own, unless given. */
  currency?: string;
}

/** Keeps one identity for as long as the content is the same, so callers need not memoise. */
function useStable(presets: Presets = {}): Presets {
  const json = JSON.stringify(presets);
  return useMemo(() => JSON.parse(json) as Presets, [json]);
}

/** Infers a definition's types from its fields and its `compute`. */
export function defineForm<F extends Fields, Result extends object>(
  definition: FormDefinition<F, Result>,
): FormDefinition<F, Result> {
  return definition;
}

export function useForm<F extends Fields, Result extends object>(
  definition: FormDefinition<F, Result>,
  options: FormOptions = {},
): Form<F, Result> {
  const { fields } = definition;
  const { locale } = useFormat();
  const settings = useSettings();
  const defaults = useStable(options.defaults);
  const initial = useStable(options.initial);
  const store = useMemo(() => {
    const edits = draftsFrom(fields, initial);
    return createStore<FormState>(() => ({
      edits,
      left: Object.fromEntries(Object.keys(edits).map((name) => [name, true])),
    }));
  }, [fields, initial]);
  const form = useMemo(
    () => createForm(definition, store, defaults, locale),
    [definition, store, defaults, locale],
  );
  const chosen = useStore(store, () => form.read().fields.currency?.value);
  const currency = String(chosen ?? options.currency ?? settings.currency);
  return useMemo(() => ({ ...form, currency }), [form, currency]);
}

/** Subscribes to a part of a form; the component renders again only when that part changes. */
export function useReading<F extends Fields, Result, Part>(
  form: Form<F, Result>,
  select: (reading: FormReading<F, Result>, state: FormState) => Part,
): Part {
  return useStore(
    form.store,
    useShallow((state) => select(form.read(), state)),
  );
}

/** One field's value, or undefined while it is invalid. */
export function useValue<F extends Fields, Result, Name extends keyof F>(
  form: Form<F, Result>,
  name: Name,
): Values<F>[Name] | undefined {
  return useReading(form, ({ values }) => values[name]);
}

/** Subscribes to the values of the fields in `names`. Editing any other field causes no re-render. */
export function useFieldValues<F extends Fields, Result>(
  form: Form<F, Result>,
  names: readonly (keyof F)[],
): Partial<Values<F>> {
  return useReading(form, ({ values }) => {
    const selectedValues: Partial<Values<F>> = {};
    for (const name of names) selectedValues[name] = values[name];
    return selectedValues;
  });
}

const TYPING_PAUSE_MS = 250;

/**
 * The answer for charts and tables, which must not hold up the typed digit. It follows a lone edit and any
 * error a frame later, and a run of keystrokes when it pauses.
 */
export function useSettledAnswer<F extends Fields, Result>(form: Form<F, Result>): Answer<F, Result> | null {
  const [settled, setSettled] = useState(() => ({ form, answer: form.read().answer }));
  useEffect(() => {
    let frame = 0;
    let pause: ReturnType<typeof setTimeout> | undefined;
    const settle = (): void => {
      const { answer } = form.read();
      startTransition(() =>
        setSettled((last) => (last.form === form && last.answer === answer ? last : { form, answer })),
      );
    };
    const unsubscribe = form.store.subscribe((state, before) => {
      if (state.edits === before.edits) return;
      if (pause === undefined || form.read().answer === null) frame = requestAnimationFrame(settle);
      clearTimeout(pause);
      pause = setTimeout(() => {
        pause = undefined;
        settle();
      }, TYPING_PAUSE_MS);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(pause);
      unsubscribe();
    };
  }, [form]);
  return settled.form === form ? settled.answer : form.read().answer;
}

/** Props for a control that acts on the answer, and is disabled while there is none. */
export function useAnswerAction<F extends Fields, Result>(
  form: Form<F, Result>,
  act: (answer: Answer<F, Result>) => void,
): { disabled: boolean; onPress: () => void } {
  return {
    disabled: useReading(form, ({ answer }) => answer === null),
    onPress: () => {
      const { answer } = form.read();
      if (answer) act(answer);
    },
  };
}
