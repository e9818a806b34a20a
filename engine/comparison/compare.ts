import type { RateTables } from '../exchange';
import { roundToCent } from '../money';
import { commonBasis, figureOn, type Candidate, type CommonBasis } from './commonBasis';
import { MEASURE_UNITS, TOOL_MEASURES, type ComparedTool, type Decider, type Measure } from './measures';

interface CompareInput {
  tool: ComparedTool;
  candidates: readonly Candidate[];
  /** The user's own, for candidates in different currencies. */
  currency: string;
  tables: RateTables;
}

interface ComparedRow {
  measure: Measure;
  /** In the candidates' order. */
  values: (number | null)[];
}

interface Ranking {
  /** The places of the best values: several when they tie. */
  winners: number[];
  /** The gap to the next best value, or 0 when all tie. */
  lead: number;
}

export interface Verdict extends Ranking {
  measure: Decider;
}

export interface Comparison extends CommonBasis {
  /** The amounts and term that all candidates have in common. Those that differ are among the rows. */
  shared: ComparedRow[];
  rows: ComparedRow[];
  /** False when the terms or amounts differ so that totals would mislead. */
  ranksTotals: boolean;
  best: 'lowest' | 'highest';
  /** One for each measure that is fair to rank, the most telling first. */
  verdicts: Verdict[];
}

/** Ranks values as they are shown, to two decimals. Null when there is only one, or one is missing. */
export function rankValues(values: readonly (number | null)[], best: Comparison['best']): Ranking | null {
  const scores = values.flatMap((value) =>
    value === null ? [] : roundToCent(best === 'lowest' ? value : -value),
  );
  if (scores.length < Math.max(values.length, 2)) return null;
  const [top = 0, next = top] = [...new Set(scores)].sort((a, b) => a - b);
  return {
    winners: scores.flatMap((score, place) => (score === top ? place : [])),
    lead: roundToCent(next - top),
  };
}

/** Sets scenarios of one tool side by side, and ranks them only on measures that are fair between them. */
export function compare({ tool, candidates, currency, tables }: CompareInput): Comparison {
  const { basis, results, best, deciders } = TOOL_MEASURES[tool];
  const common = commonBasis(candidates, currency, tables);

  const rowOf = (measure: Measure): ComparedRow => ({
    measure,
    values: candidates.map((candidate) => figureOn(common, candidate, measure, tables)),
  });
  const hasOneUnit = (measure: Measure): boolean =>
    common.currency !== null || MEASURE_UNITS[measure] !== 'money';
  const isSame = (measure: Measure): boolean =>
    hasOneUnit(measure) && new Set(rowOf(measure).values).size === 1;

  return {
    ...common,
    shared: basis.filter(isSame).map(rowOf),
    rows: [...basis.filter((measure) => !isSame(measure)), ...results].map(rowOf),
    ranksTotals: deciders.every(({ needsSame }) => needsSame.every(isSame)),
    best,
    verdicts: deciders.flatMap(({ measure, needsSame }) => {
      const ranking =
        hasOneUnit(measure) && needsSame.every(isSame) && rankValues(rowOf(measure).values, best);
      return ranking ? { measure, ...ranking } : [];
    }),
  };
}
