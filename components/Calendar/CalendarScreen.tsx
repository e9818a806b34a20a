import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { amountRow } from '@/components/EntryList/amountRow';
import { EntryListScreen } from '@/components/EntryList/EntryListScreen';
import { useEntryEditor } from '@/components/EntryList/useEntryEditor';
import { NotificationsBanner } from '@/components/Notifications/NotificationsBanner';
import { Chip } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import type { RowProps } from '@/components/ui/Row';
import { dueInMonth, isFailure } from '@/engine';
import { TOOLS } from '@/shared/config/tools';
import type { CalendarEvent } from '@/shared/entities/calendarEvent';
import { useFormat } from '@/shared/i18n/useFormat';
import { EventSheet } from './EventSheet';
import { MonthGrid } from './MonthGrid';
import { firstOfMonth } from './months';
import { useToday } from './useToday';

/** The events of a month in the order of their days. None falls due twice in one month. */
function dueDaysIn(month: string, events: readonly CalendarEvent[]): Map<CalendarEvent, string> {
  const due = dueInMonth({ events, day: month });
  return new Map(isFailure(due) ? [] : due.occurrences.map(({ event, day }) => [event, day]));
}

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const editor = useEntryEditor('events');
  const { entries: events } = editor;
  const today = useToday();
  const [chosen, setChosen] = useState(today);
  const month = firstOfMonth(chosen);
  const dueDays = useMemo(() => dueDaysIn(month, events), [month, events]);
  const onChosenDay = [...dueDays.keys()].filter((event) => dueDays.get(event) === chosen);
  const onOtherDays = [...dueDays.keys()].filter((event) => dueDays.get(event) !== chosen);

  function row(event: CalendarEvent): RowProps {
    const { title, amount, currency, dueDate, repeat, remind } = event;
    const facts = [
      format.dayMonth(dueDays.get(event) ?? dueDate),
      repeat !== 'none' && t(`calendar.repeats.${repeat}`),
      remind && t('calendar.reminder'),
    ];
    return amountRow({
      title,
      subtitle: facts.filter(Boolean).join(' · '),
      amount: amount === null ? undefined : format.money(amount, currency),
    });
  }

  return (
    <EntryListScreen
      title={t('tools.names.calendar')}
      actions={<Chip label={t('calendar.today')} testID="today" onPress={() => setChosen(today)} />}
      editor={editor}
      above={
        <>
          {events.some((event) => event.remind) && <NotificationsBanner />}
          <MonthGrid
            month={month}
            chosen={chosen}
            dueDays={new Set(dueDays.values())}
            onChoose={setChosen}
            onTurn={(next) => setChosen(next === firstOfMonth(today) ? today : next)}
          />
        </>
      }
      sections={[
        { title: format.date(chosen), items: onChosenDay },
        {
          title: t(onChosenDay.length > 0 ? 'calendar.alsoInMonth' : 'calendar.inMonth'),
          items: onOtherDays,
        },
      ]}
      row={row}
      empty={
        <EmptyState
          icon={TOOLS.calendar.icon}
          title={t('calendar.empty.title')}
          message={t('calendar.empty.message')}
        />
      }
      addLabel={t('calendar.add')}
      sheet={<EventSheet editor={editor} day={chosen} onPlaced={setChosen} />}
    />
  );
}
