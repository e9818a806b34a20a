import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import { wiring } from '@/shared/config/wiring';
import { createFeed } from '@/shared/services/feed/createFeed';
import { profileToday } from '@/shared/services/places/profileToday';
import { type Indicator, type IndicatorSeries, seriesSchema } from './IndicatorSource';

type SeriesKey = `${string}.${Indicator}`;

export function seriesKey(countryCode: string, indicator: Indicator): SeriesKey {
  return `${profileToday(countryCode).iso3}.${indicator}`;
}

function lastYear({ points }: IndicatorSeries): number {
  return points.at(-1)?.year ?? 0;
}

export const indicatorFeed = createFeed<IndicatorSeries, SeriesKey>({
  name: 'indicator',
  schema: seriesSchema,
  pace: { gapMs: millisecondsInMinute, strict: false },
  load: (key) => wiring.indicators.series(...(key.split('.') as [string, Indicator])),
  isCurrent: ({ fetchedAt }) => Math.abs(Date.now() - Date.parse(fetchedAt)) < millisecondsInWeek,
  isOlder: (reply, saved) =>
    lastYear(reply) === lastYear(saved) ? reply.release < saved.release : lastYear(reply) < lastYear(saved),
});
