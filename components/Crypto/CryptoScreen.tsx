import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedPlaceholder } from '@/components/Feed/FeedPlaceholder';
import { Segmented } from '@/components/ui/Segmented';
import { PortfolioTab } from './PortfolioTab';
import { PricesTab } from './PricesTab';
import { useMarket } from './useMarket';

const TABS = ['prices', 'portfolio'] as const;

export function CryptoScreen(): ReactNode {
  const { t } = useTranslation();
  const market = useMarket();
  const tab = useLocalSearchParams().tab === 'portfolio' ? 'portfolio' : 'prices';
  const Tab = tab === 'prices' ? PricesTab : PortfolioTab;
  return (
    <Tab market={market}>
      <Segmented
        label={t('crypto.view')}
        options={TABS.map((value) => ({ value, label: t(`crypto.tabs.${value}`) }))}
        value={tab}
        onChange={(picked) => router.setParams({ tab: picked })}
      />
      {!market.feed.data && (
        <FeedPlaceholder
          feeds={[market.feed]}
          title={t('crypto.empty.title')}
          message={t('crypto.empty.message')}
        />
      )}
    </Tab>
  );
}
