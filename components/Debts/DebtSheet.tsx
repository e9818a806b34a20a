import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EntrySheet } from '@/components/EntryList/EntrySheet';
import type { EntryEditor } from '@/components/EntryList/useEntryEditor';
import { CurrencyInput } from '@/components/Form/CurrencyInput';
import { field } from '@/components/Form/fields';
import { NumberInput } from '@/components/Form/NumberInput';
import { TextInput } from '@/components/Form/TextInput';
import { defineForm, useForm } from '@/components/Form/useForm';
import { Columns, Stack } from '@/components/ui/Layout';

const debtForm = defineForm({
  fields: {
    name: field.text(),
    balance: field.amount(),
    currency: field.currency(),
    apr: field.percent(),
    minPayment: field.amount(),
  },
  compute: (debt) => debt,
});

interface DebtSheetProps {
  editor: EntryEditor<'debts'>;
  /** For a new debt. */
  currency: string;
}

export function DebtSheet({ editor, currency }: DebtSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm(debtForm, { defaults: editor.entry ?? { currency } });
  return (
    <EntrySheet
      editor={editor}
      form={form}
      title={t(editor.entry ? 'debts.edit' : 'debts.add')}
      toEntry={(debt) => debt}
    >
      <Stack>
        <TextInput form={form} name="name" label={t('form.name')} placeholder={t('debts.nameExample')} />
        <Columns>
          <NumberInput form={form} name="balance" label={t('debts.balance')} />
          <CurrencyInput form={form} name="currency" label={t('netWorth.currency')} />
        </Columns>
        <Columns>
          <NumberInput form={form} name="apr" label={t('debts.apr')} />
          <NumberInput form={form} name="minPayment" label={t('debts.minPayment')} />
        </Columns>
      </Stack>
    </EntrySheet>
  );
}
