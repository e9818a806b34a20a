import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FeedView } from '@/shared/services/feed/useFeed';
import type { IndicatorSeries, Measure } from '@/shared/services/indicators/IndicatorSource';
import { FeedCredit } from './FeedCredit';

/** The licence asks for the data sets' own names, so they are not translated. */
function dataSetOf(measure: Measure): string {
  return measure === 'generalDebt' ? 'Quarterly Public Sector Debt' : 'World Development Indicators';
}

/** Credits the data sets behind the series on screen, once there are any. */
export function WorldBankCredit({ feeds }: { feeds: readonly FeedView<IndicatorSeries>[] }): ReactNode {
  const { t } = useTranslation();
  const measures = feeds.flatMap(({ data }) => (data?.points.length ? data.measure : []));
  if (measures.length === 0) return null;
  return (
    <FeedCredit
      feeds={feeds}
      label={t('economy.source', { dataSets: [...new Set(measures.map(dataSetOf))].join(', ') })}
      url="https://data.worldbank.org"
      notes={[t('economy.licence'), ...(measures.includes('generalDebt') ? [t('economy.debtIsSum')] : [])]}
    />
  );
}
