import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { radius, space, useColors, useIsCramped } from '@/shared/theme';
import { Icon } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** A way on, such as a button. */
  children?: ReactNode;
  testID?: string;
}

const BOX = { padding: space.md, borderRadius: radius.control };

/** A sentence on a soft fill: a note, a warning or an error. */
export function Notice({ message, tone = 'neutral', icon, children, testID }: NoticeProps): ReactNode {
  const { ink, fill } = TONES[tone];
  const alarming = tone === 'warning' || tone === 'danger';
  return (
    <Stack
      role={alarming ? 'alert' : undefined}
      testID={testID}
      style={[BOX, { backgroundColor: useColors()[fill] }]}
    >
      <Inline gap="md">
        {!useIsCramped() && <Icon of={icon ?? (alarming ? CircleAlert : Info)} color={ink} />}
        <Text variant="label" color={ink} grow>
          {message}
        </Text>
      </Inline>
      {children}
    </Stack>
  );
}
