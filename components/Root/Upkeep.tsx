import { type ReactNode, useEffect } from 'react';
import { UnseenAlerts } from '@/components/Alerts/UnseenAlerts';
import { startUpkeep } from '@/shared/services/upkeep';
import { useDataStore } from '@/shared/stores/useDataStore';

/** Keeps rates, alerts and reminders current while the app is open, from the end of First run. */
export function Upkeep(): ReactNode {
  const running = useDataStore(({ status, data }) => status === 'ready' && data.settings.onboarded);
  useEffect(() => (running ? startUpkeep() : undefined), [running]);
  return running && <UnseenAlerts />;
}
