import { type ErrorBoundaryProps, router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { forgetRememberedInputs } from '@/shared/stores/rememberedInputs';

/** Takes the place of a screen that threw. The error is neither shown nor sent, as it may quote an entry. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  // At once, not on a tap: the user may close the app here, and the input at fault must not come back.
  useEffect(() => forgetRememberedInputs(), []);

  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon={TriangleAlert}
        title={t('storage.crash.title')}
        message={t('storage.crash.message')}
        testID="crashed"
      >
        <Button icon={RefreshCw} label={t('storage.retry')} testID="retry" onPress={retry} />
        <Button
          tone="quiet"
          label={t('storage.crash.home')}
          testID="home"
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    </Screen>
  );
}
