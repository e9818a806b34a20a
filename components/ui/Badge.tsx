import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { radius, size, space, useColors } from '@/shared/theme';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  testID?: string;
}

const PILL = {
  minHeight: size.badge,
  paddingHorizontal: space.sm,
  borderRadius: radius.iconButton,
  flexShrink: 1,
};

export function Badge({ label, tone = 'neutral', icon, testID }: BadgeProps): ReactNode {
  const { ink, fill } = TONES[tone];
  return (
    <Inline gap="xs" testID={testID} style={[PILL, { backgroundColor: useColors()[fill] }]}>
      {icon && <Icon of={icon} color={ink} size={size.inlineIcon} />}
      <Text variant="caption" weight="medium" color={ink}>
        {label}
      </Text>
    </Inline>
  );
}
