import type { ReactNode } from 'react';
import { Chips } from '@/components/ui/Chips';
import { FieldMessage } from '@/components/ui/InputBox';
import type { Option } from '@/components/ui/option';
import { Segmented } from '@/components/ui/Segmented';
import { Select } from '@/components/ui/Select';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { ChoiceField, Field, Fields } from './fields';
import { type FieldProps, useField } from './useField';

type Choice = ChoiceField['options'][number];

interface ChoiceInputProps<F extends Fields, Result> extends FieldProps<F, Result, Field> {
  options: readonly Option<Choice>[];
  /** Chips also serve as presets of a number field. */
  look?: 'segments' | 'chips' | 'select';
}

export function ChoiceInput<F extends Fields, Result>({
  form,
  name,
  look = 'segments',
  ...choice
}: ChoiceInputProps<F, Result>): ReactNode {
  const { value, box } = useField(form, name);
  const control = { ...choice, value, onChange: (picked: Choice) => form.set({ [name]: picked }) };
  const ownsMessage = form.definition.fields[name]?.type === 'choice';
  return (
    <>
      {look === 'segments' && <Segmented {...control} />}
      {look === 'chips' && <Chips {...control} />}
      {look === 'select' && <Select {...control} testID={`select-${name}`} />}
      {ownsMessage && box.error !== undefined && <FieldMessage name={name}>{box.error}</FieldMessage>}
    </>
  );
}

interface SwitchInputProps<F extends Fields, Result> extends FieldProps<F, Result, ChoiceField<boolean>> {
  hint?: string;
}

export function SwitchInput<F extends Fields, Result>({
  form,
  name,
  label,
  hint,
}: SwitchInputProps<F, Result>): ReactNode {
  const on = useField(form, name).value === true;
  return (
    <SwitchRow
      flush
      title={label}
      subtitle={hint}
      testID={`switch-${name}`}
      on={on}
      onChange={(next) => form.set({ [name]: next })}
    />
  );
}
