import * as z from 'zod/mini';
import { alertSchema } from './alert';
import { calendarEventSchema } from './calendarEvent';
import { listOf } from './collections';
import { debtSchema } from './debt';
import { holdingSchema } from './holding';
import { MAX_ENTRIES, MAX_SNAPSHOTS } from './limits';
import { netWorthItemSchema, netWorthSnapshotSchema } from './netWorth';
import { scenarioSchema } from './scenario';
import { type Settings, settingsSchema } from './settings';

/** Everything of which the device holds the only copy. This one schema guards save, load and import. */
export const personalDataSchema = z.object({
  settings: settingsSchema,
  scenarios: listOf(scenarioSchema, 'id', MAX_ENTRIES),
  alerts: listOf(alertSchema, 'id', MAX_ENTRIES),
  debts: listOf(debtSchema, 'id', MAX_ENTRIES),
  netWorthItems: listOf(netWorthItemSchema, 'id', MAX_ENTRIES),
  netWorthSnapshots: listOf(netWorthSnapshotSchema, 'date', MAX_SNAPSHOTS),
  events: listOf(calendarEventSchema, 'id', MAX_ENTRIES),
  holdings: listOf(holdingSchema, 'id', MAX_ENTRIES),
});

export type PersonalData = z.infer<typeof personalDataSchema>;

export function emptyData(settings: Settings): PersonalData {
  return {
    settings,
    scenarios: [],
    alerts: [],
    debts: [],
    netWorthItems: [],
    netWorthSnapshots: [],
    events: [],
    holdings: [],
  };
}

export function wantsNotifications({ settings, alerts, events }: PersonalData): boolean {
  const hasAny = alerts.some((alert) => alert.active) || events.some((event) => event.remind);
  return settings.notificationsEnabled && hasAny;
}
