import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EntrySheet } from '@/components/EntryList/EntrySheet';
import type { EntryEditor } from '@/components/EntryList/useEntryEditor';
import { ChoiceInput, SwitchInput } from '@/components/Form/ChoiceInput';
import { CurrencyInput } from '@/components/Form/CurrencyInput';
import { field, optional } from '@/components/Form/fields';
import { NumberInput } from '@/components/Form/NumberInput';
import { TextInput } from '@/components/Form/TextInput';
import { defineForm, useForm, useValue } from '@/components/Form/useForm';
import { Columns, Stack } from '@/components/ui/Layout';
import { REPEATS } from '@/engine';
import type { CalendarEvent } from '@/shared/entities/calendarEvent';
import { askPermission } from '@/shared/services/notifications';
import { useSettings } from '@/shared/stores/settings';
import { DayField } from './DayField';

const eventForm = defineForm({
  fields: {
    title: field.text(),
    amount: optional(field.amount()),
    currency: field.currency(),
    dueDate: field.text(),
    repeat: field.choice(REPEATS),
    remind: field.toggle(),
  },
  compute: (event) => ({ ...event, amount: event.amount ?? null }),
});

interface EventSheetProps {
  editor: EntryEditor<'events'>;
  /** For a new event. */
  day: string;
  /** Called with the due date of an event that was added or moved. */
  onPlaced: (day: string) => void;
}

export function EventSheet({ editor, day, onPlaced }: EventSheetProps): ReactNode {
  const { t } = useTranslation();
  const { currency, notificationsEnabled } = useSettings();
  const { entry } = editor;
  const form = useForm(eventForm, { defaults: entry ?? { currency, dueDate: day } });
  const dueDate = useValue(form, 'dueDate') ?? day;
  const repeats = useValue(form, 'repeat') !== 'none';

  function afterSave(saved: Omit<CalendarEvent, 'id'>): void {
    if (saved.dueDate !== entry?.dueDate) onPlaced(saved.dueDate);
    if (saved.remind && notificationsEnabled) void askPermission();
  }

  return (
    <EntrySheet
      editor={editor}
      form={form}
      title={t(entry ? 'calendar.edit' : 'calendar.add')}
      toEntry={(event) => event}
      onSaved={afterSave}
    >
      <Stack>
        <TextInput
          form={form}
          name="title"
          label={t('calendar.title')}
          placeholder={t('calendar.titleExample')}
        />
        <Columns>
          <NumberInput form={form} name="amount" label={t('calendar.amount')} />
          <CurrencyInput form={form} name="currency" label={t('netWorth.currency')} />
        </Columns>
        <DayField
          label={t(repeats ? 'calendar.firstDueDate' : 'calendar.dueDate')}
          testID="select-dueDate"
          value={dueDate}
          onChange={(picked) => form.set({ dueDate: picked })}
        />
      </Stack>
      <ChoiceInput
        form={form}
        name="repeat"
        label={t('calendar.repeat')}
        options={REPEATS.map((value) => ({ value, label: t(`calendar.repeats.${value}`) }))}
      />
      <SwitchInput
        form={form}
        name="remind"
        label={t('calendar.reminder')}
        hint={t('calendar.reminderHint')}
      />
    </EntrySheet>
  );
}
