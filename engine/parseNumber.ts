import { currencyCodes } from './currencies';
import { MAX_AMOUNT, MAX_PERCENT } from './limits';
import { marksOf } from './numberMarks';

export type NumberKind = 'amount' | 'percent' | 'rate' | 'quantity' | 'integer';

type NumberError = 'empty' | 'negative' | 'invalid' | 'ambiguous' | 'tooManyDecimals' | 'tooLarge';

interface NumberText {
  text: string;
  kind: NumberKind;
  locale: string;
}

/** An ambiguous text comes with its two readings, each as text that reads only one way. */
type ParsedNumber = { value: number } | { error: NumberError; readings?: [string, string] };

function atEitherEnd(unit: string): RegExp {
  return new RegExp(`^(?:${unit})|(?:${unit})$`, 'i');
}

const CURRENCY = atEitherEnd(
  [...currencyCodes, '[€£$₺₴]', 'lei', 'zł', 'Kč', 'Ft', 'kr\\.?', 'Fr\\.?'].join('|'),
);

export const NUMBER_KINDS: Record<NumberKind, { decimals: number; max: number; unit?: RegExp }> = {
  amount: { decimals: 2, max: MAX_AMOUNT, unit: CURRENCY },
  percent: { decimals: 4, max: MAX_PERCENT, unit: atEitherEnd('%') },
  rate: { decimals: 18, max: MAX_AMOUNT, unit: CURRENCY },
  quantity: { decimals: 18, max: MAX_AMOUNT },
  integer: { decimals: 0, max: MAX_AMOUNT },
};

/** The one shape in doubt: a lone mark between a non-zero whole part and exactly three digits. */
const DOUBTFUL = /^(0*[1-9]\d*)([.,])(\d{3})$/;
const GROUPED = /^[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*$/;

function tidy(text: string, kind: NumberKind): string {
  const { unit } = NUMBER_KINDS[kind];
  const bare = unit ? text.trim().replace(unit, '').trim() : text.trim();
  const withCents = kind === 'amount' ? bare.replace(/([.,])(?:--?|[–—])$/, (_, mark) => `${mark}00`) : bare;
  return withCents
    .replace(/[.,]$/, '')
    .replace(/[\u00a0\u2009\u202f]/g, ' ')
    .replace(/’/g, "'");
}

/** The last dot or comma is the decimal mark, unless that same character occurs twice. */
function splitAtDecimalMark(text: string): [whole: string, fraction?: string] {
  const at = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  return at < 0 || text.indexOf(text.charAt(at)) < at ? [text] : [text.slice(0, at), text.slice(at + 1)];
}

function readingsOf(whole: string, fraction: string, decimals: number, mark: string): [string, string] {
  const thousands = whole + fraction;
  if (decimals > 3) return [thousands, `${whole}${mark}${fraction}0`];
  const rounded = Math.round(Number(thousands) / 10 ** (3 - decimals)) / 10 ** decimals;
  return [thousands, rounded.toFixed(decimals).replace('.', mark)];
}

/** Reads a number as people type it, with a dot or a comma as the decimal mark. See docs/numbers.md. */
export function parseNumber({ text, kind, locale }: NumberText): ParsedNumber {
  const { decimals, max } = NUMBER_KINDS[kind];
  const bare = tidy(text, kind);
  if (bare === '') return { error: 'empty' };
  if (/^[-−–]/.test(bare)) return { error: 'negative' };
  if (/[^0-9., ']/.test(bare)) return { error: 'invalid' };

  const doubt = kind === 'percent' ? null : DOUBTFUL.exec(bare);
  if (doubt) {
    const [, before = '', mark, after = ''] = doubt;
    const marks = marksOf(locale);
    const marksThousands = (kind === 'amount' || kind === 'integer') && mark === marks.thousands;
    if (!marksThousands)
      return { error: 'ambiguous', readings: readingsOf(before, after, decimals, marks.decimal) };
  }

  const [whole, fraction] = doubt ? [bare] : splitAtDecimalMark(bare);
  if (!/^\d*$/.test(whole) && !GROUPED.test(whole)) return { error: 'invalid' };
  if (fraction !== undefined && !/^\d+$/.test(fraction)) return { error: 'invalid' };
  if ((fraction?.length ?? 0) > decimals) return { error: 'tooManyDecimals' };

  const value = Number(`${whole.replace(/\D/g, '')}.${fraction ?? '0'}`);
  return value > max ? { error: 'tooLarge' } : { value };
}
