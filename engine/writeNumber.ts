import { marksOf } from './numberMarks';

/** The shortest decimal text of a number, with a dot and no exponent for small ones. */
export function plainDecimal(value: number): string {
  const small = /^(-?)(\d)\.?(\d*)e-(\d+)$/.exec(String(value));
  if (!small) return String(value);
  const [, sign, first, rest, exponent] = small;
  return `${sign}0.${'0'.repeat(Number(exponent) - 1)}${first}${rest}`;
}

/** Text for a field that reads back the same in every locale: no grouping, and never three decimals. */
export function writeNumber({ value, locale }: { value: number; locale: string }): string {
  return plainDecimal(value)
    .replace(/\.\d{3}$/, (decimals) => `${decimals}0`)
    .replace('.', marksOf(locale).decimal);
}
