import { firstPassing } from '../firstPassing';

/** What one gross gives. Gross, shortfall, gap and wobble are counted in the same unit, usually cents. */
export interface Probe {
  /** How far the net is below the one wanted. */
  shortfall: number;
  /** What more gross must make up at the least, even if every line rounds the employee's way. */
  gap: number;
  /** Never falls as the gross rises. Inside one stage, the net cannot leap up by more than `wobble`. */
  stage: number;
  wobble?: number;
  /** Never falls either. Inside one notch of a stage, the net cannot leap up at all. */
  notch?: number;
}

/** The net can rise a little faster than the gross: 1.15 times as fast in the smallest Minijob. */
const STEEPEST_RISE = 1.2;

/**
 * Only a net that is all but flat takes more strides than this, where deductions claim the whole of a
 * raise. Later strides grow, to bound the work, and can pass over a gross that only just suffices.
 */
const CAREFUL_STRIDES = 1200;

/**
 * The lowest whole gross up to `limit` that has no shortfall, or `null`.
 *
 * Bisection would miss it, because cliffs and rounding make the net fall in places. This climbs
 * from 0 instead: a net that is short by some amount needs about that much more gross at the very
 * least, so a stride of that length skips no answer, whatever cliffs lie under it. The net can
 * leap up where a stage begins, so the climb stops at each of those, and at each notch too once
 * a wobble could close the gap.
 */
export function lowestReaching(probe: (gross: number) => Probe, limit: number): number | null {
  let gross = 0;
  let here = probe(gross);
  for (let strides = 0; here.shortfall > 0; strides++) {
    if (gross === limit) return null;
    const { gap, stage, wobble = 0, notch } = here;
    const isNear = gap <= wobble;
    const isStop = (there: Probe): boolean =>
      there.shortfall <= 0 || there.stage !== stage || (isNear && there.notch !== notch);
    const safeStride = Math.floor((isNear ? gap : gap - wobble) / STEEPEST_RISE);
    const leastStride = Math.max(1, strides - CAREFUL_STRIDES) ** 2;
    const next = Math.min(limit, gross + Math.max(safeStride, leastStride));
    const atNext = probe(next);
    gross = isStop(atNext) ? firstPassing((middle) => isStop(probe(middle)), gross, next) : next;
    here = gross === next ? atNext : probe(gross);
  }
  return gross;
}
