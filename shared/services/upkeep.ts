import { loadData, useDataStore } from '@/shared/stores/useDataStore';

import { checkAlerts } from './alerts/checkAlerts';
import { scheduleBackgroundTask } from './backgroundTask';
import { onReturn } from './connection';
import { onNewRates, refreshRates } from './rates/latestRates';
import { rebuildReminders, watchReminders } from './reminders';

/** Long enough for the first screen to be drawn before any of this is even loaded. */
const START_DELAY_MS = 300;

/** One round: fresh rates, the alerts held against them, and the next reminders. Never rejects. */
export async function runUpkeep(): Promise<void> {
  await loadData();
  const { status, data } = useDataStore.getState();
  if (status !== 'ready' || !data.settings.onboarded) return;
  await Promise.all([refreshRates('auto').then(checkAlerts), rebuildReminders()]);
}

/** Keeps rates, alerts and reminders current while the app is open. Returns the way to stop. */
export function startUpkeep(): () => void {
  let stops: (() => void)[] = [];
  const start = setTimeout(() => {
    stops = [onReturn(runUpkeep), onNewRates(checkAlerts), watchReminders()];
    void refreshRates('auto').then(checkAlerts);
    void scheduleBackgroundTask();
  }, START_DELAY_MS);

  return () => {
    clearTimeout(start);
    stops.forEach((stop) => stop());
  };
}
