import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { isWeekend } from 'date-fns/isWeekend';
import { subBusinessDays } from 'date-fns/subBusinessDays';
import { subDays } from 'date-fns/subDays';

import { type Bank, RATE_HISTORY_DAYS, type RateDay } from '@/engine';
import { toDay } from '@/shared/services/clock';
import type { RateSource } from '@/shared/services/rates/RateSource';

import { answer } from './standin';

/** Made-up units per euro, of a plausible size. */
// prettier-ignore
const PER_EURO = {
  AED: 4.3, AUD: 1.64, BRL: 5.92, CAD: 1.62, CHF: 0.934, CNY: 7.79, CZK: 24.2, DKK: 7.47, EGP: 57.5,
  EUR: 1, GBP: 0.857, HKD: 9.05, HUF: 362, IDR: 20_700, ILS: 3.47, INR: 110, ISK: 142, JPY: 182,
  KRW: 1650, MDL: 20.1, MXN: 19.9, MYR: 4.73, NOK: 11, NZD: 1.97, PHP: 70.2, PLN: 4.3, RON: 5.25,
  RSD: 117.4, RUB: 93, SEK: 10.96, SGD: 1.48, THB: 38.3, TRY: 54.9, UAH: 51.6, USD: 1.17, ZAR: 18.9,
};

/** Each currency swings by up to 1% on a wave of its own, so a day always has the same rate. */
function perEuroOn(date: Date, level: number): number {
  const phase = Date.parse(toDay(date)) / 86_400_000 + level * 100;
  return level === PER_EURO.EUR ? level : level * (1 + 0.007 * Math.sin(phase / 6) + 0.003 * Math.sin(phase));
}

function ratesOn(bank: Bank, date: Date): RateDay {
  const quotes = Object.entries(PER_EURO).map(([currency, level]) => {
    const perEuro = perEuroOn(date, level);
    const quote = bank === 'ECB' ? perEuro : perEuroOn(date, PER_EURO.RON) / perEuro;
    return [currency, Number(quote.toPrecision(5))] as const;
  });
  return { date: toDay(date), rates: Object.fromEntries(quotes) };
}

function lastWorkingDay(): Date {
  return subBusinessDays(new Date(), 1);
}

function recentWorkingDays(): Date[] {
  const end = lastWorkingDay();
  return eachDayOfInterval({ start: subDays(end, RATE_HISTORY_DAYS), end }).filter((day) => !isWeekend(day));
}

export function standinRates(bank: Bank): RateSource {
  return {
    latest: () => answer(() => ratesOn(bank, lastWorkingDay())),
    history: () => answer(() => recentWorkingDays().map((day) => ratesOn(bank, day))),
  };
}
