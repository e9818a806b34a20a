import { randomUUID } from 'expo-crypto';
import type { PersonalData } from '@/shared/entities/personalData';
import { useDataStore } from './useDataStore';

/** The lists whose entries the user adds, edits and deletes. */
export type Collection = Exclude<keyof PersonalData, 'settings' | 'netWorthSnapshots'>;

export type EntryOf<C extends Collection> = PersonalData[C][number];

/** Builds an entry from the stored one, which the background task may have changed since it was shown. */
export type EntryBuilder<C extends Collection> = (stored: EntryOf<C> | undefined) => Omit<EntryOf<C>, 'id'>;

export function useEntries<C extends Collection>(collection: C): EntryOf<C>[] {
  return useDataStore((state) => state.data[collection]);
}

/** Replaces the entry with this id, or else adds one: at the end, unless a place is given. */
export function withEntry<C extends Collection>(
  data: PersonalData,
  collection: C,
  build: EntryBuilder<C>,
  id: string = randomUUID(),
  place: number = Infinity,
): PersonalData {
  const entries: EntryOf<C>[] = data[collection];
  const found = entries.findIndex((entry) => entry.id === id);
  const [before, after] = found < 0 ? [place, place] : [found, found + 1];
  const entry = { ...build(entries[found]), id };
  return { ...data, [collection]: [...entries.slice(0, before), entry, ...entries.slice(after)] };
}

export function withoutEntry(data: PersonalData, collection: Collection, id: string): PersonalData {
  return { ...data, [collection]: data[collection].filter((entry) => entry.id !== id) };
}
