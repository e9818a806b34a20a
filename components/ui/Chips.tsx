import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { haptics } from '@/shared/services/haptics';
import { useStyles } from './Chips.styles';
import { type ChoiceProps, optionId } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Pick<ComponentProps<typeof Touchable>, 'label' | 'onPress' | 'testID'> {
  /** What a screen reader says, where the label alone is too terse. */
  spoken?: string;
  /** Makes the chip one of a set; without it the chip is a plain button. */
  chosen?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Chip({ label, spoken, chosen, leading, trailing, onPress, testID }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      label={spoken ?? label}
      testID={testID}
      style={styles.target}
      onPress={() => {
        haptics.select();
        onPress();
      }}
    >
      <View style={[styles.chip, chosen && styles.chosen]}>
        {leading}
        <Text variant="label" weight="medium" color={chosen ? 'onAction' : 'text'}>
          {label}
        </Text>
        {trailing}
      </View>
    </Touchable>
  );
}

/** Presets that fill a field. They wrap. */
export function Chips<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={optionId(option)}
          testID={optionId(option)}
          label={option.label}
          leading={option.leading}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
