import { type NumberKind, roundWhole, writeNumber } from '@/engine';
import type { Inputs } from '@/shared/entities/inputs';
import { type Field, type Fields, kindOf, type OtherUnit } from './fields';

/** What a field holds before it is read. */
export interface Draft {
  text: string;
  /** A number is read in the locale it was typed in, so a change of language keeps its value. */
  locale: string;
  inOtherUnit?: boolean;
  /** The unrounded number behind a text that a change of unit wrote. */
  exact?: number;
}

export type Drafts = Record<string, Draft>;

/** Values by name, in the form that defaults, links, scenarios and remembered inputs all share. */
export type Presets = Record<string, Inputs[string] | undefined>;

/** Links and stored values have a dot as the decimal mark. */
const NEUTRAL_LOCALE = 'en-GB';

export const EMPTY_DRAFT: Draft = { text: '', locale: NEUTRAL_LOCALE };

/** The name under which a value in the other unit travels: `years`, `residualPct`. */
export function otherUnitKey(name: string, unit: OtherUnit): string {
  return unit.name === 'years' ? 'years' : `${name}Pct`;
}

function numberIn(preset: Presets[string]): number | undefined {
  if (typeof preset === 'number') return preset;
  return typeof preset === 'string' && /^\d{1,20}(\.\d+)?$/.test(preset) ? Number(preset) : undefined;
}

function numberDraft(preset: Presets[string], kind: NumberKind): Draft {
  const value = numberIn(preset);
  const text =
    value === undefined ? String(preset ?? '') : writeNumber({ value, kind, locale: NEUTRAL_LOCALE });
  return { text, locale: NEUTRAL_LOCALE };
}

function otherUnitDraft(preset: Presets[string], kind: NumberKind): Draft {
  const exact = numberIn(preset);
  const steps = kind === 'percent' ? 10_000 : 100;
  const shown = exact === undefined ? preset : roundWhole(exact, steps) / steps;
  return { ...numberDraft(shown, kind), exact, inOtherUnit: true };
}

function draftOf(name: string, spec: Field, presets: Presets): Draft | undefined {
  if (spec.type === 'number' && spec.otherUnit) {
    const inOtherUnit = presets[otherUnitKey(name, spec.otherUnit)];
    if (inOtherUnit !== undefined) return otherUnitDraft(inOtherUnit, kindOf(spec, true));
  }
  const preset = presets[name];
  if (preset === undefined) return undefined;
  if (spec.type === 'number') return numberDraft(preset, spec.kind);

  const text = String(preset ?? '');
  if (spec.type === 'text') return { ...EMPTY_DRAFT, text };
  const option = spec.options.find((candidate) => String(candidate).toLowerCase() === text.toLowerCase());
  return option === undefined ? undefined : { ...EMPTY_DRAFT, text: String(option) };
}

/** Unknown names and choices are dropped. A bad number stays as text, so that its field can say why. */
export function draftsFrom(fields: Fields, presets: Presets): Drafts {
  const drafts: Drafts = {};
  for (const [name, spec] of Object.entries(fields)) {
    const draft = draftOf(name, spec, presets);
    if (draft) drafts[name] = draft;
  }
  return drafts;
}
