import type { ReactNode } from 'react';
import { CurrencyField } from '@/components/Places/CurrencyField';
import type { ChoiceField, Fields } from './fields';
import { type FieldProps, useField } from './useField';

/** A currency picker, sized to share a line with its amount. */
export function CurrencyInput<F extends Fields, Result>({
  form,
  name,
  label,
}: FieldProps<F, Result, ChoiceField<string>>): ReactNode {
  const { value } = useField(form, name);
  return (
    <CurrencyField
      compact
      label={label}
      testID={`select-${name}`}
      value={String(value)}
      onChange={(code) => form.set({ [name]: code })}
    />
  );
}
