/** What one gross gives. Gross, shortfall and gap are counted in the same unit, usually cents. */
export interface Probe {
  /** How far the net is below the one wanted. */
  shortfall: number;
  /** Never falls as the gross rises. Inside one stage, the net cannot leap upwards. */
  stage: number;
  /** What more gross must make up at the least, even if every rounding falls the employee's way. */
  gap: number;
}

/** The net can rise a little faster than the gross: 1.15 times as fast in the smallest Minijob. */
const STEEPEST_RISE = 1.2;

/** Up to this gross every cent near the answer is tried. Above it the stride grows, to bound the work. */
const EXHAUSTIVE_UP_TO = 1e8;

function firstOfNextStage(probe: (gross: number) => Probe, stage: number, from: number, to: number): number {
  let [inside, beyond] = [from, to];
  while (beyond - inside > 1) {
    const middle = Math.floor((inside + beyond) / 2);
    if (probe(middle).stage === stage) inside = middle;
    else beyond = middle;
  }
  return beyond;
}

/**
 * The lowest whole gross up to `limit` that has no shortfall, or `null`.
 *
 * Bisection would miss it, because cliffs and rounding make the net fall in places. This climbs
 * from 0 instead: a net that is short by some amount needs about that much more gross at the very
 * least, so a stride of that length skips no answer, whatever cliffs lie under it. The net can
 * only leap up where a stage begins, so the climb stops at each of those too.
 */
export function lowestReaching(probe: (gross: number) => Probe, limit: number): number | null {
  let gross = 0;
  let here = probe(gross);
  while (here.shortfall > 0) {
    if (gross === limit) return null;
    const safe = Math.max(here.gap, Math.min(here.shortfall, gross / EXHAUSTIVE_UP_TO));
    const next = Math.min(limit, gross + Math.max(1, Math.floor(safe / STEEPEST_RISE)));
    const there = probe(next);
    gross = there.stage === here.stage ? next : firstOfNextStage(probe, here.stage, gross, next);
    here = gross === next ? there : probe(gross);
  }
  return gross;
}
