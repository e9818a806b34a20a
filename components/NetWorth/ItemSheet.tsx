import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EntrySheet } from '@/components/EntryList/EntrySheet';
import type { EntryEditor } from '@/components/EntryList/useEntryEditor';
import { ChoiceInput } from '@/components/Form/ChoiceInput';
import { CurrencyInput } from '@/components/Form/CurrencyInput';
import { field } from '@/components/Form/fields';
import { NumberInput } from '@/components/Form/NumberInput';
import { TextInput } from '@/components/Form/TextInput';
import { defineForm, useForm, useValue } from '@/components/Form/useForm';
import { Columns, Stack } from '@/components/ui/Layout';
import { ITEM_CATEGORIES, ITEM_KINDS } from '@/engine';

/** Each kind has a category field of its own, so that switching kinds never leaves one that does not fit. */
const itemForm = defineForm({
  fields: {
    kind: field.choice(ITEM_KINDS),
    assetCategory: field.choice(ITEM_CATEGORIES.asset),
    liabilityCategory: field.choice(ITEM_CATEGORIES.liability),
    name: field.text(),
    value: field.amount(),
    currency: field.currency(),
  },
  compute: ({ assetCategory, liabilityCategory, ...item }) => ({
    ...item,
    category: item.kind === 'asset' ? assetCategory : liabilityCategory,
  }),
});

interface ItemSheetProps {
  editor: EntryEditor<'netWorthItems'>;
  /** For a new item. */
  currency: string;
}

export function ItemSheet({ editor, currency }: ItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const { entry } = editor;
  const form = useForm(itemForm, {
    defaults: entry ? { ...entry, [`${entry.kind}Category`]: entry.category } : { currency },
  });
  const kind = useValue(form, 'kind') ?? 'asset';
  return (
    <EntrySheet
      editor={editor}
      form={form}
      title={t(entry ? 'netWorth.edit' : 'netWorth.add')}
      toEntry={(item) => item}
    >
      <ChoiceInput
        form={form}
        name="kind"
        label={t('netWorth.kind')}
        options={ITEM_KINDS.map((value) => ({ value, label: t(`netWorth.kinds.${value}`) }))}
      />
      <Stack>
        <TextInput form={form} name="name" label={t('form.name')} />
        <Columns>
          <NumberInput form={form} name="value" label={t(`netWorth.values.${kind}`)} />
          <CurrencyInput form={form} name="currency" label={t('netWorth.currency')} />
        </Columns>
        <ChoiceInput
          form={form}
          name={`${kind}Category`}
          look="select"
          label={t('netWorth.category')}
          options={ITEM_CATEGORIES[kind].map((value) => ({
            value,
            label: t(`netWorth.categories.${value}`),
          }))}
        />
      </Stack>
    </EntrySheet>
  );
}
