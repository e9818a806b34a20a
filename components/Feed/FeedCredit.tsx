import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Inline, Stack } from '@/components/ui/Layout';
import { SourceLink } from '@/components/ui/SourceLink';
import { Caption } from '@/components/ui/Text';
import { useFormat } from '@/shared/i18n/useFormat';
import { RefreshButton } from './RefreshButton';
import type { FeedsProps } from './useRefresh';

interface FeedCreditProps extends FeedsProps {
  label: string;
  url: string;
  /** What the publisher's terms ask to be said, such as a licence or what was calculated. */
  notes?: readonly string[];
}

/** Names and links the publisher, says when the oldest of the feeds was fetched, and refreshes them. */
export function FeedCredit({ feeds, notes = [], ...link }: FeedCreditProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [oldest] = feeds.flatMap((feed) => feed.fetchedAt ?? []).sort();
  return (
    <Card testID="credit">
      <Inline gap="lg">
        <Stack grow>
          <SourceLink {...link} detail={oldest && t('feed.fetched', { age: format.ago(oldest) })} />
        </Stack>
        <RefreshButton feeds={feeds} />
      </Inline>
      <Caption>{notes.join(' ')}</Caption>
    </Card>
  );
}
