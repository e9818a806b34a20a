import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { haptics } from '@/shared/services/haptics';
import { size } from '@/shared/theme';
import { Icon } from './Icon';
import { type Option, optionId } from './option';
import { useStyles } from './OptionRow.styles';
import { Row } from './Row';

interface OptionRowProps<Value> {
  option: Option<Value>;
  chosen: boolean;
  onPick: (value: Value) => void;
  /** `checkbox` where several can be chosen. */
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
}

/** A row of a picker: the chosen one is gold and has a tick. */
export function OptionRow<Value>({
  option,
  chosen,
  onPick,
  role = 'radio',
  disabled,
}: OptionRowProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row
      role={role}
      aria-checked={chosen}
      disabled={disabled}
      testID={optionId(option)}
      title={option.label}
      subtitle={option.detail}
      leading={option.leading}
      style={[styles.row, chosen && styles.chosen]}
      trailing={
        <View style={[styles.mark, chosen && styles.ticked]}>
          {chosen && <Icon of={Check} color="onAction" size={size.inlineIcon} />}
        </View>
      }
      onPress={() => {
        haptics.select();
        onPick(option.value);
      }}
    />
  );
}
