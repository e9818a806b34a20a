import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chart } from '@/components/Chart/Chart';
import { Card } from '@/components/ui/Card';
import { Caption } from '@/components/ui/Text';
import { countryName } from '@/shared/i18n/places';
import { useFormat } from '@/shared/i18n/useFormat';
import type { FeedView } from '@/shared/services/feed/useFeed';
import type { IndicatorSeries } from '@/shared/services/indicators/IndicatorSource';
import { indicatorText } from './indicatorText';

/** Further back, the hyperinflations of the 1990s would flatten every later year. */
const YEARS_SHOWN = 25;

const LOOKS = [
  { color: 'chart2' },
  { color: 'chart1', dash: 'long' },
  { color: 'chart3', dash: 'short' },
] as const;

interface IndicatorChartProps {
  codes: readonly string[];
  /** One for each country. */
  feeds: readonly FeedView<IndicatorSeries>[];
}

export function IndicatorChart({ codes, feeds }: IndicatorChartProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const lines = LOOKS.flatMap((look, place) => {
    const [code, data] = [codes[place], feeds[place]?.data];
    return code && data?.points.length ? { look, country: countryName(t, code), ...data } : [];
  });
  if (!lines[0]) return null;

  const { measure } = lines[0];
  const years = lines.flatMap(({ points }) => points.map(({ year }) => year));
  const to = Math.max(...years);
  const from = Math.max(Math.min(...years), to - YEARS_SHOWN + 1);
  const series = lines.map(({ look, country, ...line }) => ({
    ...look,
    label: line.measure === 'centralDebt' ? t('economy.centralOnly', { country }) : country,
    filled: lines.length === 1,
    points: line.points.filter(({ year }) => year >= from).map(({ year, value }) => ({ x: year, y: value })),
  }));

  return (
    <Card title={t('economy.chartTitle', { from, to })}>
      <Chart
        series={series}
        summary={t('economy.chartSummary', {
          from,
          to,
          countries: series.map(({ label }) => label).join(', '),
        })}
        formatX={String}
        formatValue={(value) => indicatorText(value, measure, t, format)}
        formatValueTick={measure === 'gdp' ? format.compact : format.percent}
      />
      {lines.some((line) => line.measure === 'centralDebt') && (
        <Caption>{t('economy.centralExplained')}</Caption>
      )}
    </Card>
  );
}
