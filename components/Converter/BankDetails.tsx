import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedCredit } from '@/components/Feed/FeedCredit';
import { Skeleton } from '@/components/Feed/Skeleton';
import { Notice } from '@/components/ui/Notice';
import { type Bank, isFailure, type Pair, type RateDay, rateHistory } from '@/engine';
import { type FeedView, useFeed } from '@/shared/services/feed/useFeed';
import { rateHistoryFeed } from '@/shared/services/rates/rateFeeds';
import { HistoryCard } from './HistoryCard';

const HOME_PAGES: Record<Bank, string> = { ECB: 'https://www.ecb.europa.eu', BNR: 'https://www.bnr.ro' };

interface BankDetailsProps {
  pair: Pair;
  bank: Bank;
  latest: FeedView<RateDay>;
}

/** The pair's last 30 days and the credit, both of the bank that gave the result. */
export function BankDetails({ pair, bank, latest }: BankDetailsProps): ReactNode {
  const { t } = useTranslation();
  const past = useFeed(rateHistoryFeed, bank);
  // The two feeds refresh apart, and the line must end on the rate that the result shows.
  const days = past.data && latest.data ? [...past.data, latest.data] : [];
  const history = rateHistory({ ...pair, bank, days });
  const withoutChart =
    past.status === 'loading' ? (
      <Skeleton />
    ) : (
      <Notice testID="no-history" message={t('converter.history.missing')} />
    );
  return (
    <>
      {isFailure(history) ? withoutChart : <HistoryCard pair={pair} history={history} />}
      <FeedCredit
        feeds={[latest, past]}
        label={t(`converter.credits.${bank}`)}
        url={HOME_PAGES[bank]}
        notes={[t('converter.terms')]}
      />
    </>
  );
}
