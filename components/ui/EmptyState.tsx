import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { size } from '@/shared/theme';
import { useStyles } from './EmptyState.styles';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  testID?: string;
  /** One way on, usually a button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, testID, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.state} testID={testID}>
      <View style={styles.disc}>
        <Icon of={icon} color="textMuted" size={size.flag} />
      </View>
      <Text variant="title" align="center" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      {children ? <View style={styles.wayOn}>{children}</View> : null}
    </View>
  );
}
