import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Caption } from '@/components/ui/Text';
import { ChoicesGroup } from './ChoicesGroup';
import { CountriesGroup } from './CountriesGroup';
import { DataGroup } from './DataGroup';
import { NotificationsGroup } from './NotificationsGroup';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={t('settings.title')} disclaimer>
      <Stack gap="xl">
        <ChoicesGroup />
        <NotificationsGroup />
        <DataGroup />
        <CountriesGroup />
      </Stack>
      <Caption align="center">{version && t('settings.version', { version })}</Caption>
    </Screen>
  );
}
