import type { ReactNode } from 'react';
import { FeedCredit } from '@/components/Feed/FeedCredit';
import type { MarketProps } from './useMarket';

/** CoinGecko's terms ask for these very words, in every language. */
const CREDIT = { label: 'Powered by CoinGecko', url: 'https://www.coingecko.com' };

export function MarketCredit({ market: { feed }, notes }: MarketProps & { notes: string[] }): ReactNode {
  return feed.data && <FeedCredit feeds={[feed]} notes={notes} {...CREDIT} />;
}
