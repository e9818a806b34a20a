import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { MAX_DATA_BYTES } from '@/shared/entities/limits';
import { emptyData, type PersonalData } from '@/shared/entities/personalData';
import { byteLength } from '@/shared/services/storage/byteLength';
import { forgetCaches, removeStoredCaches } from '@/shared/services/storage/cache';
import { checkChange } from '@/shared/services/storage/checkChange';
import { DATA_KEY, readDocument, writeDocument } from '@/shared/services/storage/document';
import { enqueue } from '@/shared/services/storage/queue';
import { suggestedSettings } from '@/shared/services/suggestedSettings';

/** Why nothing was saved. The message for the user is at `storage.errors.<code>`. */
export type SaveError = 'notLoaded' | 'invalid' | 'tooMany' | 'tooLarge' | 'writeFailed';

type LoadFailure = 'readFailed' | 'damaged' | 'newerVersion';

interface DataState {
  status: 'loading' | 'ready' | 'failed';
  /** Never ahead of the device: it changes only once a write has succeeded. */
  data: PersonalData;
  failure: LoadFailure | null;
  /** What the device held at the last read or write, whether or not it could be understood. */
  storedText: string | null;
}

function firstRunData(): PersonalData {
  return emptyData(suggestedSettings());
}

export const useDataStore = create<DataState>(() => ({
  status: 'loading',
  // Never shown. It spares an ordinary start from asking the system for its locales.
  data: emptyData({
    language: 'en',
    countryCode: 'GB',
    currency: 'GBP',
    notificationsEnabled: true,
    onboarded: false,
  }),
  failure: null,
  storedText: null,
}));

function show(data: PersonalData, storedText: string | null): void {
  useDataStore.setState({ status: 'ready', data, failure: null, storedText });
}

function fail(failure: LoadFailure, storedText: string | null): void {
  useDataStore.setState(({ status, data }) => ({
    status: 'failed',
    failure,
    storedText,
    data: status === 'loading' ? firstRunData() : data,
  }));
}

/** Brings memory level with the device. False if what it holds is unknown, and so must not be written over. */
async function catchUp(): Promise<boolean> {
  const known = useDataStore.getState();
  let storedText: string | null;
  try {
    storedText = await AsyncStorage.getItem(DATA_KEY);
  } catch {
    if (known.status !== 'ready') fail('readFailed', known.storedText);
    return false;
  }
  if (known.status === 'ready' && storedText === known.storedText) return true;

  const read = storedText === null ? { data: firstRunData() } : readDocument(storedText);
  if ('fault' in read) {
    fail(read.fault === 'newerVersion' ? 'newerVersion' : 'damaged', storedText);
    return false;
  }
  show(read.data, storedText);
  return true;
}

/** Never writes or rejects, so the app, Retry and the background task may all call it at any time. */
export async function loadData(): Promise<void> {
  await enqueue(catchUp);
}

/**
 * The only way to store personal data. `change` gets what the device holds at that moment, even if a
 * background task wrote it, and returns a changed copy.
 */
export function changeData(change: (data: PersonalData) => PersonalData): Promise<SaveError | null> {
  return enqueue(async () => {
    if (!(await catchUp())) return 'notLoaded';
    const { data, storedText } = useDataStore.getState();
    const changed = checkChange(data, change(data));
    if (typeof changed === 'string') return changed;
    if (changed === data) return null;

    const text = writeDocument(changed);
    const size = byteLength(text);
    if (size > MAX_DATA_BYTES && size > byteLength(storedText ?? '')) return 'tooLarge';
    try {
      await AsyncStorage.setItem(DATA_KEY, text);
    } catch {
      return 'writeFailed';
    }
    show(changed, text);
    return null;
  });
}

/** Empties the store. The entries go last, so that no stop halfway shows First run over leftovers. */
export function eraseData(): Promise<void> {
  return enqueue(async () => {
    await removeStoredCaches();
    await AsyncStorage.removeItem(DATA_KEY);
    forgetCaches();
    show(firstRunData(), null);
  });
}
