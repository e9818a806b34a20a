import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { type FeedsProps, useRefresh } from './useRefresh';

export function RefreshButton({ feeds }: FeedsProps): ReactNode {
  const { t } = useTranslation();
  const refresh = useRefresh(feeds);
  const busy = feeds.some((feed) => feed.refreshing);
  return (
    <IconButton
      icon={RefreshCw}
      label={t('feed.refresh')}
      disabled={busy}
      testID="refresh"
      onPress={refresh}
    />
  );
}
