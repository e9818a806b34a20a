import { Toast } from 'toastify-react-native';
import { i18n } from '@/shared/i18n/i18n';
import { haptics } from '@/shared/services/haptics';
import type { SaveError } from '@/shared/stores/useDataStore';

const LONG_MS = 7000;

export const toast = {
  success(message: string): void {
    haptics.success();
    Toast.show({ type: 'success', text1: message });
  },
  error(message: string): void {
    Toast.show({ type: 'error', text1: message, visibilityTime: LONG_MS });
  },
  /** Tells of a failed write that has no form to show it in. */
  ifUnsaved(error: SaveError | null): void {
    if (error) toast.error(i18n.t(`storage.errors.${error}`));
  },
  /** A message with a button, such as Undo. */
  offer(message: string, action: { label: string; onPress: () => void }): void {
    Toast.show({ type: 'info', text1: message, props: action, visibilityTime: LONG_MS });
  },
};
