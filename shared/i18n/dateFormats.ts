import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { ro } from 'date-fns/locale/ro';
import { parseISO } from 'date-fns/parseISO';
import type { Language } from './languages';

export function dateLocale(language: Language): Locale {
  return { en: enGB, ro, it, de, fr, es }[language];
}

/** Each takes a `YYYY-MM-DD` day or an ISO timestamp. */
export interface DateFormats {
  /** `6 Jan 2027` */
  date: (day: string) => string;
  /** `6 Jan` */
  dayMonth: (day: string) => string;
  /** `January 2027` */
  monthYear: (day: string) => string;
  /** `3 hours ago` */
  ago: (timestamp: string) => string;
}

export function dateFormats(language: Language): DateFormats {
  const dayOfMonth = language === 'de' ? 'd.' : 'd';
  const withPattern = (pattern: string) => (day: string) =>
    format(parseISO(day), pattern, { locale: dateLocale(language) });
  return {
    date: withPattern(`${dayOfMonth} MMM yyyy`),
    dayMonth: withPattern(`${dayOfMonth} MMM`),
    monthYear: withPattern('LLLL yyyy'),
    ago: (timestamp) =>
      formatDistanceToNowStrict(parseISO(timestamp), { addSuffix: true, locale: dateLocale(language) }),
  };
}
