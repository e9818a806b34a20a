import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Inline } from '@/components/ui/Layout';
import type { FeedsProps } from './useRefresh';

/** Marks data that comes from the device's copy, and in amber data that is too old to rely on. */
export function CachedBadge({ feeds, outOfDate }: FeedsProps & { outOfDate?: boolean }): ReactNode {
  const { t } = useTranslation();
  const isCached = feeds.some((feed) => feed.status === 'cached');
  if (!isCached && !outOfDate) return null;
  return (
    <Inline gap="xs" wrap>
      {isCached && (
        <Badge
          icon={CloudOff}
          label={t('feed.cached')}
          tone={outOfDate ? 'warning' : 'neutral'}
          testID="cached-badge"
        />
      )}
      {outOfDate && (
        <Badge icon={TriangleAlert} label={t('feed.outOfDate')} tone="warning" testID="stale-badge" />
      )}
    </Inline>
  );
}
