import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Inline, Stack } from '@/components/ui/Layout';
import { Caption } from '@/components/ui/Text';
import { dateLocale } from '@/shared/i18n/dateFormats';
import { toDay } from '@/shared/services/clock';
import { useSettings } from '@/shared/stores/settings';
import { maxTextScale } from '@/shared/theme';
import { DayCell } from './DayCell';
import { MonthHeader, type MonthHeaderProps } from './MonthHeader';
import { firstOfMonth, weeksOf } from './months';
import { useToday } from './useToday';

interface MonthGridProps extends MonthHeaderProps {
  chosen: string;
  dueDays?: ReadonlySet<string>;
  onChoose: (day: string) => void;
}

export function MonthGrid({ month, chosen, dueDays, onChoose, onTurn }: MonthGridProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const locale = dateLocale(useSettings().language);
  const weeks = weeksOf(month, locale);

  function cell(date: Date): ReactNode {
    const day = toDay(date);
    return (
      <DayCell
        key={day}
        testID={`day-${day}`}
        number={date.getDate()}
        spokenDate={format(date, 'PPPP', { locale })}
        isChosen={day === chosen}
        isToday={day === today}
        isOutside={firstOfMonth(day) !== month}
        isDue={dueDays?.has(day) ?? false}
        onPress={() => onChoose(day)}
      />
    );
  }

  return (
    <Stack gap="md">
      <MonthHeader month={month} onTurn={onTurn} />
      <View role="radiogroup" aria-label={t('calendar.day')}>
        <Inline gap="none" testID="weekdays" aria-hidden>
          {weeks[0]?.map((date) => (
            <Caption key={date.getDay()} align="center" maxFontSizeMultiplier={maxTextScale.large} grow>
              {format(date, 'EEEEEE', { locale })}
            </Caption>
          ))}
        </Inline>
        {weeks.map((week, place) => (
          <Inline key={place} gap="none">
            {week.map(cell)}
          </Inline>
        ))}
      </View>
    </Stack>
  );
}
