import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Stack } from '@/components/ui/Layout';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { TOOL_GROUPS } from '@/shared/config/tools';
import { wiring } from '@/shared/config/wiring';
import { size, useContentWidth } from '@/shared/theme';
import { useStyles } from './Home.styles';
import { PlaceChip } from './PlaceChip';
import { ToolGroup } from './ToolGroup';

const FULL_HEADER_WIDTH = 324;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasRoomForLogo = useContentWidth() >= FULL_HEADER_WIDTH;
  const { AdSlot } = wiring;
  return (
    <Screen
      title={t('common.appName')}
      leading={hasRoomForLogo ? <Logo size={size.flag} /> : null}
      actions={
        <>
          <PlaceChip />
          <IconButton
            icon={Bookmark}
            label={t('scenarios.title')}
            testID="open-scenarios"
            onPress={() => router.push('/scenarios')}
          />
          <IconButton
            icon={Settings}
            label={t('home.settings')}
            testID="open-settings"
            onPress={() => router.push('/settings')}
          />
        </>
      }
      footer={
        AdSlot && (
          <View testID="ad-slot" style={styles.adSlot}>
            <AdSlot />
          </View>
        )
      }
    >
      <Stack>
        {TOOL_GROUPS.map((group) => (
          <ToolGroup key={group} group={group} />
        ))}
      </Stack>
    </Screen>
  );
}
