import { roundFraction } from './fraction';

/** A percentage has at most four decimals, so it is a whole number of millionths. */
export const MILLIONTHS = 1_000_000;

/** A few units in the last place: the error that a short chain of float operations leaves. */
const FLOAT_NOISE = 2 ** -50;

/**
 * value × scale, rounded half away from zero, reading a float as the decimal it stands for: 2.5 × 1.19
 * is 2.9749999999999996 and gives 298 cents. Never returns a negative zero.
 */
export function roundWhole(value: number, scale = 1): number {
  const size = Math.abs(value);
  if (size === Infinity) return value;
  // Only the fraction is multiplied inexactly, as a large sum times 100 can land on the next cent.
  const whole = Math.floor(size);
  const rounded =
    whole * scale + Math.round((size - whole) * scale + Math.min(size * scale * FLOAT_NOISE, 0.001));
  return value < 0 ? 0 - rounded : rounded;
}

export function toCents(amount: number): number {
  return roundWhole(amount, 100);
}

export function fromCents(cents: number): number {
  return cents / 100 + 0;
}

export function roundToCent(amount: number): number {
  return fromCents(toCents(amount));
}

export function toMillionths(percent: number): number {
  return roundWhole(percent * 10_000);
}

/** a × b ÷ divisor for whole numbers of 0 or more, rounded half up with no floating-point error. */
export function mulDivRound(a: number, b: number, divisor: number): number {
  const product = a * b;
  if (product > Number.MAX_SAFE_INTEGER) return roundFraction(BigInt(a) * BigInt(b), BigInt(divisor));
  const remainder = product % divisor;
  return (product - remainder) / divisor + (2 * remainder >= divisor ? 1 : 0);
}

/** A percentage of a sum in cents, rounded half up to the cent. */
export function percentOfCents(cents: number, percent: number): number {
  return mulDivRound(cents, toMillionths(percent), MILLIONTHS);
}
