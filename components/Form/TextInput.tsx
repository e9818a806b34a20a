import type { ReactNode } from 'react';
import { InputBox } from '@/components/ui/InputBox';
import type { Fields, TextField } from './fields';
import { type FieldProps, useField } from './useField';

interface TextInputProps<F extends Fields, Result> extends FieldProps<F, Result, TextField> {
  placeholder?: string;
  hint?: string;
}

export function TextInput<F extends Fields, Result>({
  form,
  name,
  ...looks
}: TextInputProps<F, Result>): ReactNode {
  return <InputBox {...useField(form, name).box} {...looks} />;
}
