import { roundWhole } from '@/engine';

/** Other currencies show their code: their signs are shared (kr) or missing from the font. */
const SYMBOLS: Record<string, string> = { EUR: '€', GBP: '£', USD: '$', TRY: '₺', UAH: '₴' };

export function currencySymbol(currency: string): string {
  return SYMBOLS[currency] ?? currency;
}

export interface NumberFormats {
  /** `€1,055.67`, always with two decimals. */
  money: (amount: number, currency: string) => string;
  /** Money that can be far below a cent: under 1 it has four significant digits. */
  price: (amount: number, currency: string) => string;
  /** `1,055.67`: money without its currency. */
  amount: (amount: number) => string;
  /** With exactly `decimals` decimals, or else with those it has. */
  number: (value: number, decimals?: number) => string;
  /** `26.375%`: with exactly `decimals` decimals, or else with those it has, up to four. */
  percent: (percent: number, decimals?: number) => string;
  /** An exchange rate: four decimals, or four significant digits below 0.1. */
  rate: (rate: number) => string;
}

const MOST_DECIMALS = 18;

function decimalsForFourDigits(value: number): number {
  return value === 0 ? 2 : Math.min(3 - Math.floor(Math.log10(Math.abs(value))), MOST_DECIMALS);
}

/** Marks a gain: `withSign(change, format.percent(change, 2))`. A loss has its minus already. */
export function withSign(value: number, text: string): string {
  return value > 0 && /[1-9]/.test(text) ? `+${text}` : text;
}

/** Uses only what Hermes has on both platforms: no `formatToParts`, `signDisplay` or compact notation. */
export function numberFormats(locale: string): NumberFormats {
  const formatters = new Map<string, Intl.NumberFormat>();

  function write(value: number, least: number, most: number, currency?: string): string {
    const key = `${least} ${most} ${currency}`;
    const formatter =
      formatters.get(key) ??
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: least,
        maximumFractionDigits: most,
        ...(currency && { style: 'currency', currency, currencyDisplay: 'code' }),
      });
    formatters.set(key, formatter);
    // A phone's own formatter may round a tie to even, so ties are settled here.
    const size = most <= 4 ? roundWhole(Math.abs(value), 10 ** most) / 10 ** most : Math.abs(value);
    // The font's narrow space is too thin to part groups of digits.
    const text = formatter.format(size).replace(/\u202f/g, '\u00a0');
    return value < 0 && /[1-9]/.test(text) ? `−${text}` : text;
  }

  function writeMoney(amount: number, currency: string, decimals: number): string {
    const text = write(amount, 2, decimals, currency);
    const symbol = SYMBOLS[currency];
    // A line that is too short then breaks beside the code, and not between two digits.
    if (!symbol) return text.replace(/\u00a0(?=[A-Z])|([A-Z])\u00a0/, '$1 ');
    return locale.startsWith('en') ? text.replace(/[A-Z]{3}\s?/, symbol) : text.replace(currency, symbol);
  }

  const percentSign = new Intl.NumberFormat(locale, { style: 'percent' })
    .format(0)
    .slice(1)
    .replace(/\s/, '\u00a0');

  return {
    money: (amount, currency) => writeMoney(amount, currency, 2),
    price: (amount, currency) =>
      writeMoney(amount, currency, Math.abs(amount) < 1 ? decimalsForFourDigits(amount) : 2),
    amount: (amount) => write(amount, 2, 2),
    number: (value, decimals) => write(value, decimals ?? 0, decimals ?? MOST_DECIMALS),
    percent: (percent, decimals) => write(percent, decimals ?? 0, decimals ?? 4) + percentSign,
    rate: (rate) => {
      const decimals = Math.max(4, decimalsForFourDigits(rate));
      return write(rate, decimals, decimals);
    },
  };
}
