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
  /** In place of the test id that the name gives. */
  testID?: string;
}

/** Only amounts are tabular: the wide 1 would pull a rate, a year or a date apart. */
const HAS_CENTS = /[.,]\d\d(?!\d|\s?%)/;

interface StatProps extends Figure {
  onHero?: boolean;
  color?: ColorRole;
}

/** A small label over its figure. */
export const Stat = memo(function Stat(props: StatProps): ReactNode {
  const { name, label, text, onHero, color, testID = `result-${name}` } = props;
  return (
    <View accessible>
      <Text variant="caption" color={onHero ? 'onHeroMuted' : 'textMuted'}>
        {label}
      </Text>
      <Text
        variant="value"
        tabular={HAS_CENTS.test(text ?? '')}
        color={onHero ? 'onHero' : color}
        testID={text ? testID : undefined}
      >
        {text ?? '–'}
      </Text>
    </View>
  );
});
