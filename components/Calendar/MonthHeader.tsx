import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/shared/i18n/useFormat';
import { useLabelRoom } from '@/shared/theme';
import { monthAfter } from './months';

const TURNS = [
  { id: 'previousYear', months: -12, icon: ChevronsLeft },
  { id: 'previousMonth', months: -1, icon: ChevronLeft },
  { id: 'nextMonth', months: 1, icon: ChevronRight },
  { id: 'nextYear', months: 12, icon: ChevronsRight },
] as const;

export interface MonthHeaderProps {
  month: string;
  onTurn: (month: string) => void;
}

export function MonthHeader({ month, onTurn }: MonthHeaderProps): ReactNode {
  const { t } = useTranslation();
  const name = useFormat().monthYear(month);
  return (
    <Inline justify="flex-end" wrap>
      <View style={useLabelRoom(name, 'value')}>
        <Text variant="value" role="heading" aria-level={2} aria-live="polite" testID="month">
          {name.charAt(0).toUpperCase() + name.slice(1)}
        </Text>
      </View>
      <Inline>
        {TURNS.map(({ id, months, icon }) => (
          <IconButton
            key={id}
            icon={icon}
            label={t(`calendar.turns.${id}`)}
            testID={id}
            onPress={() => onTurn(monthAfter(month, months))}
          />
        ))}
      </Inline>
    </Inline>
  );
}
