import Coins from 'lucide-react-native/icons/coins';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryListScreen } from '@/components/EntryList/EntryListScreen';
import { useEntryEditor } from '@/components/EntryList/useEntryEditor';
import { EmptyState } from '@/components/ui/EmptyState';
import { COIN_CURRENCY } from '@/engine';
import { useFormat } from '@/shared/i18n/useFormat';
import { holdingRow } from './holdingRow';
import { HoldingSheet } from './HoldingSheet';
import { MarketCredit } from './MarketCredit';
import { PortfolioTotal } from './PortfolioTotal';
import { positionOf } from './positions';
import type { MarketProps } from './useMarket';

export function PortfolioTab({ market, children }: PropsWithChildren<MarketProps>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const editor = useEntryEditor('holdings');
  const holdings = editor.entries;
  const hasQuotes = market.feed.data !== null;
  const hasTotal = hasQuotes && holdings.length > 0;
  const converts =
    market.conversion !== null || holdings.some(({ buyCurrency }) => buyCurrency !== COIN_CURRENCY);

  return (
    <EntryListScreen
      title={t('tools.names.crypto')}
      disclaimer
      editor={editor}
      above={
        <>
          {children}
          {hasTotal && <PortfolioTotal market={market} holdings={holdings} />}
        </>
      }
      row={(holding) => holdingRow(positionOf(holding, market), market.tables, t, format)}
      empty={
        hasQuotes && (
          <EmptyState
            icon={Coins}
            testID="no-holdings"
            title={t('crypto.noHoldings.title')}
            message={t('crypto.noHoldings.message')}
          />
        )
      }
      below={hasTotal && <MarketCredit market={market} notes={converts ? [t('crypto.converted')] : []} />}
      addLabel={hasQuotes ? t('crypto.add') : undefined}
      sheet={<HoldingSheet market={market} editor={editor} />}
    />
  );
}
