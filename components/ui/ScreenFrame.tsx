import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, type HeaderProps } from './Header';
import { useStyles } from './Screen.styles';

export interface FrameProps extends HeaderProps {
  /** Pinned to the foot, outside the scroll and above the keyboard. */
  footer?: ReactNode;
}

/** Owns safe areas, the header and the keyboard, and tells its scrolling child how to behave. */
export function ScreenFrame({
  footer,
  children,
  ...header
}: FrameProps & { children: (scrolling: ScrollViewProps) => ReactNode }): ReactNode {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  // iOS can inset a scroll view and bring the focused field into view. Android does so when the view shrinks.
  const insetsItself = Platform.OS === 'ios' && !footer;
  return (
    <View
      role="main"
      style={[
        styles.screen,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" enabled={!insetsItself} style={styles.screen}>
        <Header {...header} />
        {children({
          automaticallyAdjustKeyboardInsets: insetsItself,
          keyboardShouldPersistTaps: 'handled',
          keyboardDismissMode: 'interactive',
        })}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}
