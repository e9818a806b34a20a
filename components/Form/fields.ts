import { currencyCodes, MAX_MONTHS, type NumberKind } from '@/engine';

/** A second unit that a number can be typed in. Its value is always given in the first. */
export type OtherUnit = { name: 'years' } | { name: 'percent'; of: string };

interface NumberRules {
  min?: number;
  max?: number;
  /** Above 0. */
  positive?: boolean;
  otherUnit?: OtherUnit;
}

export interface NumberField<Optional extends boolean = boolean> extends NumberRules {
  type: 'number';
  kind: NumberKind;
  optional: Optional;
}

export interface ChoiceField<Value = string | number | boolean> {
  type: 'choice';
  options: readonly Value[];
}

export interface TextField<Optional extends boolean = boolean> {
  type: 'text';
  optional: Optional;
}

export type Field = NumberField | ChoiceField | TextField;
export type Fields = Record<string, Field>;

type FilledValue<F> = F extends ChoiceField<infer Value> ? Value : F extends NumberField ? number : string;
type ValueOf<F> = F extends { optional: true } ? FilledValue<F> | undefined : FilledValue<F>;

export type Values<F extends Fields> = { [Name in keyof F]: ValueOf<F[Name]> };

/** The names of a form's fields of one type. */
export type NameOf<F extends Fields, Type extends Field = Field> = string &
  (string extends keyof F ? string : { [Name in keyof F]: F[Name] extends Type ? Name : never }[keyof F]);

function numberOf(kind: NumberKind): (rules?: NumberRules) => NumberField<false> {
  return (rules) => ({ type: 'number', kind, optional: false, ...rules });
}

function choice<const Value extends string | number | boolean>(
  options: readonly Value[],
): ChoiceField<Value> {
  return { type: 'choice', options };
}

export const field = {
  amount: numberOf('amount'),
  percent: numberOf('percent'),
  rate: numberOf('rate'),
  quantity: numberOf('quantity'),
  integer: numberOf('integer'),
  /** Months, which can be typed as years. */
  term: (): NumberField<false> => field.integer({ min: 1, max: MAX_MONTHS, otherUnit: { name: 'years' } }),
  /** An amount, which can be typed as a percentage of another field. */
  shareOf: (of: string): NumberField<false> => field.amount({ otherUnit: { name: 'percent', of } }),
  /** Without a default, a choice starts on its first option. */
  choice,
  toggle: (): ChoiceField<boolean> => choice([false, true]),
  currency: (): ChoiceField<string> => choice(currencyCodes),
  text: (): TextField<false> => ({ type: 'text', optional: false }),
};

/** Lets a field stay empty, when its value is undefined. */
export function optional(required: NumberField): NumberField<true>;
export function optional(required: TextField): TextField<true>;
export function optional(required: NumberField | TextField): Field {
  return { ...required, optional: true };
}

export function kindOf(spec: NumberField, inOtherUnit?: boolean): NumberKind {
  if (!inOtherUnit) return spec.kind;
  return spec.otherUnit?.name === 'years' ? 'quantity' : 'percent';
}
