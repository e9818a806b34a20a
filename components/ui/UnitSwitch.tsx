import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { size } from '@/shared/theme';
import type { ButtonProps } from './Button';
import { useStyles } from './Field.styles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The small grey control at the right of a field. A tap changes to the field's other unit. */
export function UnitSwitch({
  unit,
  ...control
}: { unit: string } & Pick<ButtonProps, 'label' | 'onPress' | 'testID'>): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="button" {...control}>
      <View style={styles.unit}>
        <Text variant="label" weight="medium">
          {unit}
        </Text>
        <Icon of={ChevronsUpDown} size={size.inlineIcon} color="textMuted" />
      </View>
    </Touchable>
  );
}
