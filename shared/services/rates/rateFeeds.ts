import { addDays } from 'date-fns/addDays';
import { millisecondsInHour } from 'date-fns/constants';
import * as z from 'zod/mini';

import { type Bank, isQuote, type RateDay, recentRateDays } from '@/engine';
import { wiring } from '@/shared/config/wiring';
import { toDay, today } from '@/shared/services/clock';
import { createFeed } from '@/shared/services/feed/createFeed';

const daySchema = z.object({
  date: z.iso.date(),
  rates: z.record(z.string(), z.number().check(z.refine(isQuote))),
});

const pace = { gapMs: millisecondsInHour, strict: false };

/** No time zone puts a bank's date past tomorrow. A saved day that claims so must not bar every later reply. */
function isOlder(reply: RateDay | undefined, saved: RateDay | undefined): boolean {
  if (!reply || !saved) return false;
  return reply.date < saved.date && saved.date <= toDay(addDays(new Date(), 1));
}

export const latestRatesFeed = createFeed<RateDay, Bank>({
  name: 'rates',
  schema: daySchema,
  pace,
  load: (bank) => wiring.rates[bank].latest(),
  isCurrent: ({ data }) => data.date === today(),
  isOlder,
});

/** Each bank's last 30 days, oldest first. */
export const rateHistoryFeed = createFeed<RateDay[], Bank>({
  name: 'rateHistory',
  schema: z.array(daySchema),
  pace,
  load: async (bank, saved) => recentRateDays(await wiring.rates[bank].history(saved ?? [])),
  isCurrent: ({ data }) => data.at(-1)?.date === today(),
  isOlder: (reply, saved) => isOlder(reply.at(-1), saved.at(-1)),
});
