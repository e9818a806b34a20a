import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorRole } from '@/shared/theme';
import { Text } from './Text';

/** One labelled result. Without a text it shows as a dash. */
export interface Figure {
  /** Gives the test id `result-<name>`. */
  name: string;
  label: string;
  text: string | null | undefined;
}

interface StatProps extends Figure {
  onHero?: boolean;
  color?: ColorRole;
}

/** A small label over its figure. */
export const Stat = memo(function Stat({ name, label, text, onHero, color }: StatProps): ReactNode {
  return (
    <View accessible>
      <Text variant="caption" color={onHero ? 'onHeroMuted' : 'textMuted'}>
        {label}
      </Text>
      <Text
        variant="value"
        tabular
        color={onHero ? 'onHero' : color}
        testID={text ? `result-${name}` : undefined}
      >
        {text ?? '–'}
      </Text>
    </View>
  );
});
