import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { haptics } from '@/shared/services/haptics';
import { maxTextScale } from '@/shared/theme';
import { useStyles } from './DayCell.styles';

interface DayCellProps {
  number: number;
  spokenDate: string;
  isChosen: boolean;
  isToday: boolean;
  /** Belongs to the month before or after. */
  isOutside: boolean;
  isDue: boolean;
  onPress: () => void;
  testID: string;
}

export function DayCell(props: DayCellProps): ReactNode {
  const { number, spokenDate, isChosen, isToday, isOutside, isDue, onPress, testID } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const spoken = [spokenDate, isToday && t('calendar.today'), isDue && t('calendar.paymentDue')];
  const restingInk = isOutside ? 'textMuted' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      label={spoken.filter(Boolean).join(', ')}
      testID={testID}
      style={styles.cell}
      onPress={() => {
        haptics.select();
        onPress();
      }}
    >
      <View style={[styles.disc, isDue && styles.due, isToday && styles.today, isChosen && styles.chosen]}>
        <Text
          weight={isOutside ? 'regular' : 'semibold'}
          color={isChosen ? 'onAction' : restingInk}
          maxFontSizeMultiplier={maxTextScale.large}
        >
          {number}
        </Text>
        {isDue && <View style={[styles.dot, isChosen && styles.dotOnChosen]} />}
      </View>
    </Touchable>
  );
}
