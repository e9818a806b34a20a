import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { toast } from '@/components/ui/toast';
import { i18n } from '@/shared/i18n/i18n';
import { onUnseen, takeUnseen } from '@/shared/services/alerts/unseen';
import { onReturn } from '@/shared/services/connection';

async function showUnseen(): Promise<void> {
  if (AppState.currentState === 'background') return;
  const [first, ...others] = await takeUnseen();
  if (!first) return;
  toast.offer(others.length > 0 ? i18n.t('alerts.severalCrossed') : first, {
    label: i18n.t('alerts.view'),
    onPress: () => router.navigate('/alerts'),
  });
}

/** Tells of alerts that fired with no notification, on whichever screen is open. */
export function UnseenAlerts(): null {
  useEffect(() => {
    void showUnseen();
    const stops = [onUnseen(showUnseen), onReturn(showUnseen)];
    return () => stops.forEach((stop) => stop());
  }, []);
  return null;
}
