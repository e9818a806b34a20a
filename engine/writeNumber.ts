import { marksOf } from './numberMarks';
import type { NumberKind } from './parseNumber';

/** The shortest decimal text of a number, with a dot and no exponent for small ones. */
export function plainDecimal(value: number): string {
  const small = /^(-?)(\d)\.?(\d*)e-(\d+)$/.exec(String(value));
  if (!small) return String(value);
  const [, sign, first, rest, exponent] = small;
  return `${sign}0.${'0'.repeat(Number(exponent) - 1)}${first}${rest}`;
}

/** Text for a field that reads back the same in every locale: no grouping, and no doubtful three decimals. */
export function writeNumber({
  value,
  kind,
  locale,
}: {
  value: number;
  kind: NumberKind;
  locale: string;
}): string {
  const text = plainDecimal(value);
  const isDoubtful = kind !== 'percent' && /\.\d{3}$/.test(text);
  return (isDoubtful ? `${text}0` : text).replace('.', marksOf(locale).decimal);
}
