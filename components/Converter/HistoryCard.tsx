import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chart } from '@/components/Chart/Chart';
import { Badge } from '@/components/ui/Badge';
import { Card, Divider } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Layout';
import { Stat } from '@/components/ui/Stat';
import type { Pair, RateHistory } from '@/engine';
import { withSign } from '@/shared/i18n/numberFormats';
import { pairName } from '@/shared/i18n/rates';
import { useFormat } from '@/shared/i18n/useFormat';
import { toDay } from '@/shared/services/clock';

const MEASURES = ['low', 'average', 'high'] as const;

export function HistoryCard({ pair, history }: { pair: Pair; history: RateHistory }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { low, high, changePct } = history;
  const change = withSign(changePct, format.percent(changePct, 2));

  const now = new Date();
  const points = history.points.map(({ date, rate }) => ({
    x: differenceInCalendarDays(parseISO(date), now),
    y: rate,
  }));
  return (
    <Card
      title={t('converter.history.title', { pair: pairName(pair) })}
      aside={
        <Badge icon={changePct < 0 ? TrendingDown : TrendingUp} label={change} testID="result-changePct" />
      }
    >
      <Chart
        fit
        series={[
          { label: t('converter.rateFor', { currency: pair.from }), color: 'chart2', filled: true, points },
        ]}
        summary={t('converter.history.summary', {
          pair: pairName(pair),
          low: format.rate(low),
          high: format.rate(high),
          change,
        })}
        formatX={(days) => format.dayMonth(toDay(addDays(now, days)))}
        formatValue={format.rate}
      />
      <Divider />
      <Columns minWidth={76}>
        {MEASURES.map((name) => (
          <Stat
            key={name}
            name={name}
            label={t(`converter.history.${name}`)}
            text={format.rate(history[name])}
          />
        ))}
      </Columns>
    </Card>
  );
}
