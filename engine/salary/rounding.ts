import { fromCents, roundWhole, toCents } from '../money';

/**
 * Statutes round exact decimals. Subtracting a threshold from pay leaves a float error that is
 * large beside the difference, so anything this close to a rounding boundary is read as on it.
 */
const NOISE = 1e-8;

export function nearestWhole(value: number): number {
  return roundWhole(value + Math.sign(value) * NOISE);
}

export function wholeDown(value: number): number {
  return Math.floor(value + NOISE);
}

export function wholeUp(value: number): number {
  return 0 - wholeDown(-value);
}

export function nearestCent(amount: number): number {
  return fromCents(nearestWhole(amount * 100));
}

/** Drops the decimals after the given number, without rounding. */
export function cut(value: number, decimals = 2): number {
  return wholeDown(value * 10 ** decimals) / 10 ** decimals;
}

/**
 * Rounds each amount to the cent so that together they make `total`. The odd cents go to the
 * amounts that rounding moved furthest the other way.
 */
export function roundToTotal<Item extends { amount: number }>(items: readonly Item[], total: number): Item[] {
  const shares = items.map((item) => ({ item, cents: nearestWhole(item.amount * 100) }));
  let odd = shares.reduce((rest, { cents }) => rest - cents, toCents(total));
  const loss = ({ item, cents }: (typeof shares)[number]): number =>
    Math.sign(odd) * (item.amount * 100 - cents);
  const takers = shares.filter(({ item }) => item.amount !== 0).sort((a, b) => loss(b) - loss(a));
  takers.forEach((share, index) => {
    const taken = Math.sign(odd) * Math.ceil(Math.abs(odd) / (takers.length - index));
    share.cents += taken;
    odd -= taken;
  });
  return shares.map(({ item, cents }) => ({ ...item, amount: fromCents(cents) }));
}
