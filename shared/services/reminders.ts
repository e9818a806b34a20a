import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { dueInMonth, dueNext, type Occurrence } from '@/engine/calendar';
import { isFailure } from '@/engine/failure';
import type { CalendarEvent } from '@/shared/entities/calendarEvent';
import type { Settings } from '@/shared/entities/settings';
import { formatFor } from '@/shared/i18n/format';
import { translatorFor } from '@/shared/i18n/i18n';
import { loadData, useDataStore } from '@/shared/stores/useDataStore';
import { toDay } from './clock';
import { createQueue } from './createQueue';
import {
  checkPermission,
  MAX_SCHEDULED,
  notifier,
  type ScheduledNotice,
  usePermissionStore,
} from './notifications';

const LOCAL_TIME = '09:00';

const enqueue = createQueue();

/** Today's come on top of a full set, as those whose time has passed will take no place in it. */
function comingOccurrences(events: readonly CalendarEvent[]): Occurrence<CalendarEvent>[] {
  const now = new Date();
  const today = toDay(now);
  const thisMonth = dueInMonth({ events, day: today });
  const later = dueNext({ events, from: toDay(addDays(now, 1)), count: MAX_SCHEDULED });
  if (isFailure(thisMonth) || isFailure(later)) return [];
  return [...thisMonth.occurrences.filter(({ day }) => day === today), ...later.occurrences];
}

/** The amount stays out, as a notification can show on a locked screen. */
function reminderOf({ event, day }: Occurrence<CalendarEvent>, settings: Settings): ScheduledNotice {
  const { language, countryCode } = settings;
  const at = parseISO(`${day}T${LOCAL_TIME}`);
  const date = formatFor(language, countryCode).date(day);
  const body = translatorFor(language)('notifications.dueOn', { date });
  return { id: `${event.id}@${day}`, channel: 'reminders', language, title: event.title, body, at };
}

async function rebuild(): Promise<void> {
  if (useDataStore.getState().status === 'loading') await loadData();
  const allowed = await checkPermission();
  const { status, data } = useDataStore.getState();
  // Events that could not be read are not gone, so their reminders stay.
  if (status !== 'ready') return;

  const { events, settings } = data;
  const reminding = allowed && settings.notificationsEnabled ? events.filter((event) => event.remind) : [];
  await notifier.replaceScheduled(comingOccurrences(reminding).map((next) => reminderOf(next, settings)));
}

/** Makes the pending notifications match the stored events. Never rejects: the next run makes up for a failed one. */
export function rebuildReminders(): Promise<void> {
  return enqueue(rebuild).catch(() => undefined);
}

/** Rebuilds now and after every change that bears on reminders. Returns a function that stops it. */
export function watchReminders(): () => void {
  const stopWatchingData = useDataStore.subscribe(({ data }, { data: before }) => {
    if (data.events !== before.events || data.settings !== before.settings) void rebuildReminders();
  });
  const stopWatchingPermission = usePermissionStore.subscribe(({ allowed }, before) => {
    if (allowed && before.allowed === false) void rebuildReminders();
  });
  void rebuildReminders();
  return () => {
    stopWatchingData();
    stopWatchingPermission();
  };
}
