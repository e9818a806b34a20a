import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { field, type Fields } from './fields';
import { FormSheet, type FormSheetProps } from './FormSheet';
import { TextInput } from './TextInput';
import { defineForm, useForm } from './useForm';

const naming = defineForm({ fields: { name: field.text() }, compute: ({ name }) => ({ name }) });

interface NameSheetProps extends Omit<FormSheetProps<Fields, { name: string }>, 'form' | 'children'> {
  name: string;
}

/** Asks for a name alone, as saving and renaming a scenario do. */
export function NameSheet({ name, ...sheet }: NameSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm(naming, { defaults: { name } });
  return (
    <FormSheet form={form} {...sheet}>
      <TextInput form={form} name="name" label={t('form.name')} />
    </FormSheet>
  );
}
