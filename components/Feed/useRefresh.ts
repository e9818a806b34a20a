import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui/toast';
import { useFormat } from '@/shared/i18n/useFormat';
import type { FeedView } from '@/shared/services/feed/useFeed';

export interface FeedsProps {
  feeds: readonly FeedView<unknown>[];
}

/** The user's own refresh, which says so when it brings nothing. */
export function useRefresh(feeds: FeedsProps['feeds']): () => Promise<void> {
  const { t } = useTranslation();
  const format = useFormat();
  return async () => {
    const outcomes = await Promise.all(feeds.map((feed) => feed.refresh()));
    const waitUntil = feeds[outcomes.indexOf('skipped')]?.waitUntil;
    if (outcomes.includes('failed')) toast.error(t('feed.refreshFailed'));
    else if (waitUntil)
      toast.error(t('feed.tooSoon', { when: format.ago(new Date(waitUntil).toISOString()) }));
  };
}
