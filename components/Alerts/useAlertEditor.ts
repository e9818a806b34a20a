import { router, useLocalSearchParams } from 'expo-router';
import { type EntryEditor, useEntryEditor } from '@/components/EntryList/useEntryEditor';
import { currencyCodes, type Pair } from '@/engine';

export interface AlertEditor extends EntryEditor<'alerts'> {
  linkedPair: Pair | null;
}

/** A link with a pair, as the converter's bell makes, opens the sheet on a new alert for it. */
export function useAlertEditor(): AlertEditor {
  const editor = useEntryEditor('alerts');
  const params = useLocalSearchParams();
  const [from, to] = [params.from, params.to].map((param) =>
    currencyCodes.find((code) => code === String(param).toUpperCase()),
  );
  if (!from || !to) return { ...editor, linkedPair: null };

  function close(): void {
    editor.close();
    router.setParams({ from: undefined, to: undefined });
  }
  return { ...editor, linkedPair: { from, to }, isOpen: true, close };
}
