import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, TextInput, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { motion, space } from '@/shared/theme';
import { IconButton } from './IconButton';
import { type InputComponent, InputContext } from './inputContext';
import { Inline } from './Layout';
import { useStyles } from './Sheet.styles';
import { Text } from './Text';

// The library's input throws on blur in a browser, where there is no keyboard to follow anyway.
const SHEET_INPUT = { Input: (Platform.OS === 'web' ? TextInput : BottomSheetTextInput) as InputComponent };
const SLIDE = { duration: motion.sheet, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  title: string;
  /** Called by the close button, a tap outside, a swipe down, and Android's back button. */
  onClose: () => void;
  /** Turns the swipe off, while the sheet holds something that closing would lose. */
  held?: boolean;
  children: ReactNode;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

function Background(): ReactNode {
  return <View style={useStyles().background} />;
}

/** Mount it to open it. The modal around it takes the focus and Android's back button. */
export function Sheet({ title, onClose, held, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <Pressable accessible={false} tabIndex={-1} style={styles.scrim} onPress={onClose} />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={SLIDE}
          topInset={insets.top + space.lg}
          enablePanDownToClose={!held}
          keyboardBlurBehavior="restore"
          handleComponent={Handle}
          backgroundComponent={Background}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View testID="sheet" style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}>
              <Inline gap="md">
                <Text variant="title" role="heading" grow>
                  {title}
                </Text>
                <IconButton icon={X} label={t('common.close')} testID="close-sheet" onPress={onClose} />
              </Inline>
              <InputContext value={SHEET_INPUT}>{children}</InputContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}
