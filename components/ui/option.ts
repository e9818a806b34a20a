import type { ReactNode } from 'react';

/** One of the things that a chip, segment, select or picker offers. */
export interface Option<Value = string> {
  value: Value;
  label: string;
  /** A second line, where the control has room for one. */
  detail?: string;
  /** A flag or a tile before the label. */
  leading?: ReactNode;
  /** In place of `option-<value>`. */
  testID?: string;
}

export interface ChoiceProps<Value> {
  /** Names the group of options. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function optionId(option: Option<unknown>): string {
  return option.testID ?? `option-${String(option.value)}`;
}
