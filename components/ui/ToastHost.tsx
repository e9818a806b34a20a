import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager from 'toastify-react-native';
import { size, space } from '@/shared/theme';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';
import { useStyles } from './ToastHost.styles';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface ToastProps {
  type: string;
  text1: string;
  props?: { label: string; onPress: () => void };
  hide: () => void;
}

function ToastBar({ type, text1: message, props: action, hide }: ToastProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={styles.column}>
      <Inline role="alert" testID="toast" gap="md" style={styles.bar}>
        <Icon of={type === 'error' ? CircleAlert : CircleCheck} color="onAction" />
        <Text variant="label" weight="medium" color="onAction" grow style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            role="button"
            label={action.label}
            testID="toast-action"
            onPress={() => {
              hide();
              action.onPress();
            }}
          >
            <Text weight="bold" color="onAction">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Inline>
    </View>
  );
}

const draw = (props: ToastProps): ReactNode => <ToastBar {...props} />;
const KINDS = { success: draw, error: draw, info: draw };

/** Shows what `toast` is given, clear of a button pinned to the foot of the screen. */
export function ToastHost(): ReactNode {
  const bottomOffset = useSafeAreaInsets().bottom + size.touch + space.section;
  return (
    <ToastManager
      config={KINDS}
      position="bottom"
      bottomOffset={bottomOffset}
      useModal={false}
      showProgressBar={false}
    />
  );
}
