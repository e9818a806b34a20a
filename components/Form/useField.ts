import { useTranslation } from 'react-i18next';
import { useFormat } from '@/shared/i18n/useFormat';
import type { Form } from './createForm';
import type { Field, Fields, NameOf } from './fields';
import { fieldMessage } from './messages';
import type { FieldReading } from './readField';
import { useReading } from './useForm';

export interface FieldProps<F extends Fields, Result, Type extends Field> {
  form: Form<F, Result>;
  name: NoInfer<NameOf<F, Type>>;
  label: string;
}

interface BoundField extends FieldReading {
  /** For the `InputBox`. */
  box: {
    name: string;
    value: string;
    error?: string;
    onChangeText: (text: string) => void;
    onLeave: () => void;
  };
}

/** Binds a typed field to its form. An empty one shows no message until it is left. */
export function useField<F extends Fields, Result>(form: Form<F, Result>, name: string): BoundField {
  const { t } = useTranslation();
  const format = useFormat();
  const { speaks, failure, ...reading } = useReading(form, (whole, { left }) => {
    const own = whole.fields[name] ?? { text: '' };
    return {
      ...own,
      speaks: own.error === 'empty' ? left[name] : own.error !== undefined,
      failure: whole.failure?.field === name ? whole.failure : undefined,
    };
  });
  const { fields, explain } = form.definition;
  const error = speaks
    ? ((failure && explain?.(failure, t, format)) ?? fieldMessage(fields[name], reading, t, format))
    : undefined;
  return {
    ...reading,
    box: {
      name,
      value: reading.text,
      error,
      onChangeText: (text) => form.type(name, text),
      onLeave: () => form.leave(name),
    },
  };
}
