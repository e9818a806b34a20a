import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CachedBadge } from '@/components/Feed/CachedBadge';
import { IndicatorPlaceholder } from '@/components/Feed/IndicatorPlaceholder';
import { ResultCard } from '@/components/ui/ResultCard';
import { countryName } from '@/shared/i18n/places';
import { useFormat } from '@/shared/i18n/useFormat';
import type { FeedView } from '@/shared/services/feed/useFeed';
import type { IndicatorSeries } from '@/shared/services/indicators/IndicatorSource';
import { indicatorText } from './indicatorText';

export function LatestValue({ code, feed }: { code: string; feed: FeedView<IndicatorSeries> }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const latest = feed.data?.points.at(-1);
  if (!feed.data || !latest || latest.value === null) return <IndicatorPlaceholder feed={feed} />;

  const { measure } = feed.data;
  return (
    <ResultCard
      main={{
        name: 'value',
        label: t(`economy.measures.${measure}`),
        text: indicatorText(latest.value, measure, t, format),
      }}
      note={t(`economy.units.${measure}`)}
      badge={<CachedBadge feeds={[feed]} />}
      details={[
        { name: 'country', label: t('economy.country'), text: countryName(t, code) },
        { name: 'year', label: t('economy.latestYear'), text: String(latest.year) },
      ]}
    />
  );
}
