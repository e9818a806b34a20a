import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoRateNotice } from '@/components/Feed/NoRateNotice';
import { RateDateNote } from '@/components/Feed/RateDateNote';
import { Skeleton } from '@/components/Feed/Skeleton';
import { ResultCard } from '@/components/ui/ResultCard';
import type { Figure } from '@/components/ui/Stat';
import type { NetWorth } from '@/engine';
import type { NetWorthItem } from '@/shared/entities/netWorth';
import { useFormat } from '@/shared/i18n/useFormat';
import type { Rates } from '@/shared/services/rates/useRates';

interface NetWorthTotalProps {
  /** Null if it is too large to show. */
  worth: NetWorth<NetWorthItem> | null;
  items: readonly NetWorthItem[];
  currency: string;
  rates: Rates;
}

export function NetWorthTotal({ worth, items, currency, rates }: NetWorthTotalProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const unrated = worth?.unrated ?? [];
  if (rates.loading && unrated.length > 0) return <Skeleton />;

  const figure = (name: 'total' | 'assets' | 'liabilities'): Figure => ({
    name,
    label: t(`netWorth.totals.${name}`),
    text: worth && format.money(worth[name], currency),
  });
  return (
    <>
      <ResultCard
        main={figure('total')}
        details={[figure('assets'), figure('liabilities')]}
        prompt={t('calculator.resultTooLarge')}
      />
      <RateDateNote entries={items} currency={currency} tables={rates.tables} />
      <NoRateNotice entries={unrated} currency={currency} rates={rates} />
    </>
  );
}
