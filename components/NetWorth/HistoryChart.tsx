import { millisecondsInDay } from 'date-fns/constants';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chart } from '@/components/Chart/Chart';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Caption } from '@/components/ui/Text';
import { isFailure, netWorthHistory } from '@/engine';
import { useFormat } from '@/shared/i18n/useFormat';
import type { Rates } from '@/shared/services/rates/useRates';
import { useDataStore } from '@/shared/stores/useDataStore';

/** Up to this span a day and month name a place on the axis without a year. */
const DAYS_WITHOUT_YEAR = 365;

// The axis counts days. Both directions work in UTC, so the device's time zone plays no part.
const toAxis = (day: string): number => Date.parse(day) / millisecondsInDay;
const fromAxis = (x: number): string => new Date(x * millisecondsInDay).toISOString().slice(0, 10);

export function HistoryChart({ currency, rates }: { currency: string; rates: Rates }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { tables, loading } = rates;
  const snapshots = useDataStore((state) => state.data.netWorthSnapshots);
  const history = useMemo(() => {
    const outcome = netWorthHistory({ snapshots, currency, tables });
    if (isFailure(outcome)) return null;
    return { ...outcome, points: outcome.points.map(({ date, total }) => ({ x: toAxis(date), y: total })) };
  }, [snapshots, currency, tables]);
  if (!history) return null;

  const { points, unratedCurrencies } = history;
  const currencies = unratedCurrencies.join(', ');
  if (currencies && loading) return null;
  const gaps = currencies && t('netWorth.history.noRate', { currencies });
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last)
    return <Notice icon={ChartLine} message={gaps || t('netWorth.history.tooShort')} />;

  const money = (amount: number): string => format.money(amount, currency);
  const date = (x: number): string => format.date(fromAxis(x));
  return (
    <Card testID="history">
      <Chart
        series={[{ label: t('netWorth.history.title'), color: 'chart2', filled: true, points }]}
        summary={t('netWorth.history.summary', {
          from: money(first.y),
          start: date(first.x),
          to: money(last.y),
          end: date(last.x),
        })}
        formatX={date}
        formatXTick={last.x - first.x > DAYS_WITHOUT_YEAR ? date : (x) => format.dayMonth(fromAxis(x))}
        formatValue={money}
        formatValueTick={format.compact}
      />
      <Caption>{gaps}</Caption>
    </Card>
  );
}
