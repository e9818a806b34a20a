import type { Alert } from '@/shared/entities/alert';
import { changeData, type SaveError } from '@/shared/stores/useDataStore';

const RULE_PARTS = ['from', 'to', 'direction', 'threshold'] as const;

export type AlertRule = Pick<Alert, (typeof RULE_PARTS)[number]>;

/** A new or changed rule starts armed. Saved as it was, an alert that has fired does not fire again. */
export function alertWithRule(rule: AlertRule, stored: Alert | undefined): Omit<Alert, 'id'> {
  if (stored && RULE_PARTS.every((part) => rule[part] === stored[part])) return stored;
  return { ...rule, active: stored?.active ?? true, armed: true, lastTriggeredAt: null };
}

/** An alert that is switched on starts armed. */
export function switchAlert(id: string, active: boolean): Promise<SaveError | null> {
  return changeData((data) => ({
    ...data,
    alerts: data.alerts.map((alert) => (alert.id === id ? { ...alert, active, armed: true } : alert)),
  }));
}
