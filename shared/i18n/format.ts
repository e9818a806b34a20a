import { type DateFormats, dateFormats } from './dateFormats';
import { translatorFor } from './i18n';
import { type Language, localeOf } from './languages';
import { type NumberFormats, numberFormats } from './numberFormats';

export interface Format extends NumberFormats, DateFormats {
  locale: string;
  /** `1.5M`, for chart axes and national figures. */
  compact: (value: number) => string;
  /** `25 years`, `7 months` or `2 years, 6 months`. */
  term: (months: number) => string;
}

const MAGNITUDES = [
  [1e12, 'trillion'],
  [1e9, 'billion'],
  [1e6, 'million'],
  [1e3, 'thousand'],
] as const;

function createFormat(language: Language, locale: string): Format {
  const t = translatorFor(language);
  const numbers = numberFormats(locale);
  return {
    ...numbers,
    ...dateFormats(language),
    locale,
    compact(value) {
      const [unit = 1, name] = MAGNITUDES.find(([size]) => Math.abs(value) >= size) ?? [];
      const digits = numbers.number(Number((value / unit).toFixed(2)));
      return name ? t(`common.compact.${name}`, { digits }) : digits;
    },
    term(months) {
      const years = t('common.years', { count: Math.floor(months / 12) });
      const rest = t('common.months', { count: months % 12 });
      if (months < 12) return rest;
      return months % 12 === 0 ? years : `${years}, ${rest}`;
    },
  };
}

const formats = new Map<string, Format>();

export function formatFor(language: Language, countryCode: string): Format {
  const locale = localeOf(language, countryCode);
  const format = formats.get(locale) ?? createFormat(language, locale);
  formats.set(locale, format);
  return format;
}
