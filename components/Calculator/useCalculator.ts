import { useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import type { Form } from '@/components/Form/createForm';
import type { Presets } from '@/components/Form/drafts';
import type { Fields } from '@/components/Form/fields';
import type { Answer, FormDefinition } from '@/components/Form/readForm';
import { useForm } from '@/components/Form/useForm';
import type { ToolId } from '@/shared/config/tools';
import { rememberedInputs, rememberInputs } from '@/shared/stores/rememberedInputs';
import { linkedInputs } from './linkedInputs';
import { type Place, usePlace } from './usePlace';

export interface CalculatorDefinition<F extends Fields, Result> extends FormDefinition<F, Result> {
  tool: ToolId;
  /** The worked example, and what the country fills in. */
  defaults: (place: Place) => Presets;
  /** Completes a link's values, where the engine reads an omitted input differently from the example. */
  completeLink?: (inputs: Presets) => Presets;
  /** Where the last input is kept. Without it, under the tool's id and never from a one-off place. */
  memory?: string;
}

export interface Calculator<F extends Fields, Result> extends Form<F, Result> {
  tool: ToolId;
  place: Place;
}

export type CalculatorOf<Definition> =
  Definition extends CalculatorDefinition<infer F, infer Result> ? Calculator<F, Result> : never;

export type AnswerOf<Definition> =
  Definition extends FormDefinition<infer F, infer Result> ? Answer<F, Result> : never;

/** Infers a definition's types from its fields and its `compute`. */
export function defineCalculator<F extends Fields, Result extends object>(
  definition: CalculatorDefinition<F, Result>,
): CalculatorDefinition<F, Result> {
  return definition;
}

/** A form that starts from the route's values or else the last input, over the country's defaults. */
export function useCalculator<F extends Fields, Result extends object>(
  definition: CalculatorDefinition<F, Result>,
  moreDefaults?: Presets,
): Calculator<F, Result> {
  const { tool, fields, completeLink, memory = tool } = definition;
  const place = usePlace();
  const params = useLocalSearchParams();
  const linked = linkedInputs(fields, params);
  // A link from a country's profile asks for that country's figures, not for what was typed last.
  const [startsClean] = useState(params.country !== undefined && definition.memory === undefined);
  const remembered = useMemo(() => (startsClean ? {} : rememberedInputs(memory)), [memory, startsClean]);
  const form = useForm(definition, {
    defaults: { currency: place.currency, ...definition.defaults(place), ...moreDefaults },
    initial: linked ? (completeLink?.(linked) ?? linked) : remembered,
    currency: place.currency,
  });

  const remembers = definition.memory !== undefined || !place.isOneOff;
  useEffect(
    () =>
      form.store.subscribe(({ edits }, before) => {
        if (remembers && edits !== before.edits) rememberInputs(memory, form.inputs(Object.keys(edits)));
      }),
    [form, memory, remembers],
  );

  return useMemo(() => ({ ...form, tool, place }), [form, tool, place]);
}
