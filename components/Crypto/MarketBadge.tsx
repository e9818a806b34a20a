import type { ReactNode } from 'react';
import { CachedBadge } from '@/components/Feed/CachedBadge';
import { isOutOfDate } from '@/shared/services/quotes/quoteFeed';
import type { MarketProps } from './useMarket';

export function MarketBadge({ market: { feed } }: MarketProps): ReactNode {
  return <CachedBadge feeds={[feed]} outOfDate={feed.data?.listed.every(isOutOfDate)} />;
}
