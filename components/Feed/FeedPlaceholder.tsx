import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from './Skeleton';
import { type FeedsProps, useRefresh } from './useRefresh';

interface FeedPlaceholderProps extends FeedsProps {
  title: string;
  message: string;
}

/** Takes a result's place while there is no data: a skeleton during a first request, and then Retry. */
export function FeedPlaceholder({ feeds, ...texts }: FeedPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const retry = useRefresh(feeds);
  if (feeds.some((feed) => feed.status === 'loading')) return <Skeleton />;
  return (
    <Card>
      <EmptyState icon={CloudOff} testID="feed-empty" {...texts}>
        <Button icon={RefreshCw} label={t('feed.retry')} testID="retry" onPress={retry} />
      </EmptyState>
    </Card>
  );
}
