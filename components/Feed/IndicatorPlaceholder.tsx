import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import type { FeedView } from '@/shared/services/feed/useFeed';
import type { IndicatorSeries } from '@/shared/services/indicators/IndicatorSource';
import { FeedPlaceholder } from './FeedPlaceholder';

/** Takes the place of a series with no values. One that is not published has no Retry. */
export function IndicatorPlaceholder({ feed }: { feed: FeedView<IndicatorSeries> }): ReactNode {
  const { t } = useTranslation();
  if (!feed.data) {
    return (
      <FeedPlaceholder feeds={[feed]} title={t('economy.empty.title')} message={t('economy.empty.message')} />
    );
  }
  return (
    <Card>
      <EmptyState
        icon={SearchX}
        testID="unpublished"
        title={t('economy.unpublished.title')}
        message={t('economy.unpublished.message')}
      />
    </Card>
  );
}
