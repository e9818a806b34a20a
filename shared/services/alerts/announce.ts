import type { AlertRate } from '@/engine';
import type { Alert } from '@/shared/entities/alert';
import type { Settings } from '@/shared/entities/settings';
import { formatFor } from '@/shared/i18n/format';
import { translatorFor } from '@/shared/i18n/i18n';
import { latestRateText, pairName, thresholdText } from '@/shared/i18n/rates';
import { checkPermission, notifier } from '@/shared/services/notifications';
import type { Notice } from '@/shared/services/notifications/types';
import { useDataStore } from '@/shared/stores/useDataStore';

import { keepUnseen } from './unseen';

export interface Crossing {
  alert: Alert;
  quote: AlertRate;
}

/** One notification for each crossing. What cannot be shown so is kept for the app to show. */
export async function announce(crossings: readonly Crossing[]): Promise<void> {
  const { settings } = useDataStore.getState().data;
  const notices = crossings.map((crossing) => noticeOf(crossing, settings));
  const mayNotify = settings.notificationsEnabled && (await checkPermission());
  const attempts = mayNotify ? await Promise.allSettled(notices.map((notice) => notifier.show(notice))) : [];

  const unseen = notices.filter((_notice, index) => attempts[index]?.status !== 'fulfilled');
  if (unseen.length > 0) await keepUnseen(unseen.map((notice) => notice.title));
}

function noticeOf({ alert, quote }: Crossing, { language, countryCode }: Settings): Notice {
  const t = translatorFor(language);
  const format = formatFor(language, countryCode);
  return {
    id: alert.id,
    channel: 'alerts',
    language,
    title: t(`alerts.crossed.${alert.direction}`, {
      pair: pairName(alert),
      threshold: thresholdText(format, alert.threshold),
    }),
    body: latestRateText(t, format, quote),
  };
}
