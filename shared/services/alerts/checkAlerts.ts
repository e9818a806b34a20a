import { alertRate, alertStep, isFailure, type RateTables } from '@/engine';
import type { Alert } from '@/shared/entities/alert';
import { cachedRates } from '@/shared/services/rates/latestRates';
import { changeData } from '@/shared/stores/useDataStore';

import { announce, type Crossing } from './announce';

/**
 * Holds every active alert against the saved rates. Checks take turns in the store's queue, and a crossing
 * is announced only once its alert is stored as disarmed, so it is never announced twice.
 */
export async function checkAlerts(): Promise<void> {
  const tables = await cachedRates();
  let crossings: Crossing[] = [];
  const error = await changeData((data) => {
    const checked = data.alerts.map((alert) => check(alert, tables));
    crossings = checked.flatMap(({ crossing }) => crossing ?? []);
    return { ...data, alerts: checked.map(({ alert }) => alert) };
  });
  if (!error && crossings.length > 0) await announce(crossings);
}

function check(alert: Alert, tables: RateTables): { alert: Alert; crossing?: Crossing } {
  const quote = alertRate({ ...alert, tables });
  if (!alert.active || isFailure(quote)) return { alert };

  switch (alertStep({ ...alert, rate: quote.rate })) {
    case 'fire':
      return {
        alert: { ...alert, armed: false, lastTriggeredAt: new Date().toISOString() },
        crossing: { alert, quote },
      };
    case 'arm':
      return { alert: { ...alert, armed: true } };
    case 'wait':
      return { alert };
  }
}
