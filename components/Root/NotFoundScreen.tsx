import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState icon={Signpost} title={t('home.notFound.title')} message={t('home.notFound.message')}>
        <Button label={t('home.notFound.allTools')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
