import type { ReactNode } from 'react';
import type { Fields } from '@/components/Form/fields';
import { FormSheet, type FormSheetProps } from '@/components/Form/FormSheet';
import type { Collection, EntryOf } from '@/shared/stores/entries';
import type { SaveError } from '@/shared/stores/useDataStore';
import type { EntryEditor } from './useEntryEditor';

interface EntrySheetProps<C extends Collection, F extends Fields, Result> extends Pick<
  FormSheetProps<F, Result>,
  'form' | 'title' | 'saveLabel' | 'children'
> {
  editor: EntryEditor<C>;
  /** Makes the entry from the form's result and, on an edit, the stored entry. */
  toEntry: (result: Result, stored: EntryOf<C> | undefined) => Omit<EntryOf<C>, 'id'>;
  onSaved?: (result: Result) => void;
}

/** The sheet in which an entry is added, edited or deleted. */
export function EntrySheet<C extends Collection, F extends Fields, Result>({
  editor,
  toEntry,
  onSaved,
  ...sheet
}: EntrySheetProps<C, F, Result>): ReactNode {
  const { entry } = editor;

  async function save(result: Result): Promise<SaveError | null> {
    const error = await editor.save((stored) => toEntry(result, stored));
    if (!error) onSaved?.(result);
    return error;
  }

  return (
    <FormSheet
      {...sheet}
      onSave={save}
      onDelete={entry && (() => editor.remove(entry))}
      onClose={editor.close}
    />
  );
}
