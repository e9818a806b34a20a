import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useIsCramped } from '@/shared/theme';
import { useStyles } from './Button.styles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INK = { action: 'onAction', quiet: 'text', danger: 'danger' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `action` button. */
  tone?: keyof typeof INK;
  icon?: LucideIcon;
  disabled?: boolean;
  testID?: string;
}

export function Button({ tone = 'action', icon, ...control }: ButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="button" style={[styles.button, styles[tone]]} {...control}>
      {!useIsCramped() && icon && <Icon of={icon} color={INK[tone]} />}
      <Text weight="semibold" color={INK[tone]} align="center">
        {control.label}
      </Text>
    </Touchable>
  );
}
