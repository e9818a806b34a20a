import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { size, useIsCramped } from '@/shared/theme';
import { useStyles } from './Field.styles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectBoxProps {
  label: string;
  /** The current choice. */
  text: string;
  leading?: ReactNode;
  onPress: () => void;
  testID?: string;
}

/** A closed picker: a field with the current choice and a chevron. */
export function SelectBox({ label, text, leading, ...control }: SelectBoxProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="button" label={`${label}, ${text}`} style={styles.box} {...control}>
      {!useIsCramped() && leading}
      <View style={styles.content}>
        <Text variant="label" color="textMuted">
          {label}
        </Text>
        <Text variant="value">{text}</Text>
      </View>
      <Icon of={ChevronDown} color="textMuted" size={size.inlineIcon} />
    </Touchable>
  );
}
