import { Toast } from 'toastify-react-native';
import { haptics } from '@/shared/services/haptics';

const LONG_MS = 7000;

export const toast = {
  success(message: string): void {
    haptics.success();
    Toast.show({ type: 'success', text1: message });
  },
  error(message: string): void {
    Toast.show({ type: 'error', text1: message, visibilityTime: LONG_MS });
  },
  /** A message with a button, such as Undo. */
  offer(message: string, action: { label: string; onPress: () => void }): void {
    Toast.show({ type: 'info', text1: message, props: action, visibilityTime: LONG_MS });
  },
};
