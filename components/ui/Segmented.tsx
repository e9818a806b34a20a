import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { haptics } from '@/shared/services/haptics';
import { motion, space, useContentWidth, useTextWidth } from '@/shared/theme';
import { type ChoiceProps, optionId } from './option';
import { useStyles } from './Segmented.styles';
import { Select } from './Select';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Two to four choices in a pill with a sliding thumb. It becomes a select where a word does not fit. */
export function Segmented<Value>(props: ChoiceProps<Value>): ReactNode {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  const widthOf = useTextWidth();
  const room = useContentWidth() / options.length - space.lg;
  const transitionDuration = useReducedMotion() ? 0 : motion.slide;

  const words = options.flatMap((option) => option.label.split(' '));
  if (words.some((word) => widthOf(word, 'label') > room)) return <Select {...props} />;

  const chosen = options.findIndex((option) => option.value === value);
  const share = 100 / options.length;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {chosen >= 0 && (
        <Animated.View
          style={[
            styles.lane,
            { width: `${share}%`, left: `${share * chosen}%` },
            { transitionProperty: 'left', transitionDuration, transitionTimingFunction: 'ease-out' },
          ]}
        >
          <View style={styles.thumb} />
        </Animated.View>
      )}
      {options.map((option, index) => (
        <Touchable
          key={optionId(option)}
          testID={optionId(option)}
          role="radio"
          aria-checked={index === chosen}
          label={option.label}
          style={styles.segment}
          onPress={() => {
            haptics.select();
            onChange(option.value);
          }}
        >
          <Text
            variant="label"
            weight="semibold"
            align="center"
            color={index === chosen ? 'onAction' : 'textMuted'}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
