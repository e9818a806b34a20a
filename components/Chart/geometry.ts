import type { ColorRole } from '@/shared/theme';

export interface Point {
  x: number;
  /** Null leaves a gap in the line. */
  y: number | null;
  /** The foot of a band that is stacked on another series. Its value is then `y − y0`. */
  y0?: number;
}

export interface Series {
  label: string;
  color: ColorRole;
  /** In rising order of x. */
  points: readonly Point[];
  /** Lines that are compared differ in dash as well as colour. */
  dash?: 'long' | 'short';
  filled?: boolean;
}

export const DASHES = { long: '6 4', short: '2 3' } as const;

/** More points than this cost time and cannot be told apart on a phone. */
const MOST_POINTS = 70;

/** The smallest of 1, 2, 2.5 and 5 times a power of ten that is at least `least`. */
function roundStep(least: number, factors: readonly number[]): number {
  const power = 10 ** Math.floor(Math.log10(least));
  return power * (factors.find((factor) => factor * power >= least) ?? 10);
}

function multiples(step: number, first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, place) =>
    Number(((first + place) * step).toPrecision(12)),
  );
}

/** Up to five round values that enclose a range. */
export function valueTicks(low: number, high: number): number[] {
  const span = high - low > Math.abs(high) * 1e-9 ? high - low : Math.abs(high) / 100 || 3;
  const step = roundStep(span / 3, [1, 2, 2.5, 5]);
  const first = Math.floor(low / step);
  return multiples(step, first, Math.max(Math.ceil(high / step), first + 1));
}

/** At most `most` round whole numbers within a range. */
export function wholeTicks(low: number, high: number, most: number): number[] {
  const step = roundStep(Math.max((high - low) / (most - 0.01), 1), [1, 2, 5]);
  return multiples(step, Math.ceil(low / step), Math.floor(high / step));
}

/** Evenly spaced points, with the first, last, lowest and highest among them. */
export function thinned(points: readonly Point[]): Point[] {
  const stride = Math.ceil(points.length / MOST_POINTS);
  const values = points.map(({ y }) => y);
  const known = values.filter((y) => y !== null);
  const kept = [points.length - 1, values.indexOf(Math.min(...known)), values.indexOf(Math.max(...known))];
  return points.filter((_, place) => place % stride === 0 || kept.includes(place));
}

export function nearest(values: readonly number[], target: number): number {
  return values.reduce((best, value) => (Math.abs(value - target) < Math.abs(best - target) ? value : best));
}

/** A series' point at x, or without an x its last point that has a value. */
export function pointAt({ points }: Series, x: number | undefined): Point | undefined {
  return points.filter((point) => point.y !== null && (x === undefined || point.x === x)).at(-1);
}
