import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { styles } from './Touchable.styles';

interface TouchableProps extends Pick<PressableProps, 'testID' | 'aria-checked' | 'aria-expanded'> {
  role: 'button' | 'link' | 'radio' | 'checkbox' | 'switch';
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it has a role, a spoken label and a 48-point target, and shows a press. */
export function Touchable({ label, onPress, disabled, style, ...rest }: TouchableProps): ReactNode {
  return (
    <Pressable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}
