import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui/toast';
import type { PersonalData } from '@/shared/entities/personalData';
import {
  type Collection,
  type EntryBuilder,
  type EntryOf,
  useEntries,
  withEntry,
  withoutEntry,
} from '@/shared/stores/entries';
import { changeData, type SaveError } from '@/shared/stores/useDataStore';

type Change = (data: PersonalData) => PersonalData;

export interface EntryEditor<C extends Collection> {
  entries: EntryOf<C>[];
  isOpen: boolean;
  /** The entry in the sheet; none for a new one. */
  entry: EntryOf<C> | undefined;
  /** Opens the sheet on an entry, or on a new one. */
  open: (entry?: EntryOf<C>) => void;
  close: () => void;
  save: (build: EntryBuilder<C>) => Promise<SaveError | null>;
  remove: (entry: EntryOf<C>) => Promise<SaveError | null>;
}

/** Add, edit and delete with undo for one list. `afterChange` runs inside the same write as each change. */
export function useEntryEditor<C extends Collection>(
  collection: C,
  afterChange: Change = (data) => data,
): EntryEditor<C> {
  const { t } = useTranslation();
  const entries = useEntries(collection);
  const [sheet, setSheet] = useState<{ entry?: EntryOf<C> } | null>(null);
  const write = (change: Change): Promise<SaveError | null> =>
    changeData((data) => afterChange(change(data)));

  async function remove(entry: EntryOf<C>): Promise<SaveError | null> {
    const place = entries.findIndex(({ id }) => id === entry.id);
    const undo = (): void =>
      void write((data) => withEntry(data, collection, () => entry, entry.id, place)).then(toast.ifUnsaved);
    const error = await write((data) => withoutEntry(data, collection, entry.id));
    if (!error) toast.offer(t('entries.deleted'), { label: t('entries.undo'), onPress: undo });
    return error;
  }

  return {
    entries,
    isOpen: sheet !== null,
    entry: sheet?.entry,
    open: (entry) => setSheet({ entry }),
    close: () => setSheet(null),
    save: (build) => write((data) => withEntry(data, collection, build, sheet?.entry?.id)),
    remove,
  };
}
