import * as z from 'zod/mini';
import { isYear } from '@/engine';

export const INDICATORS = ['CPI', 'GDP', 'DEBT'] as const;
export type Indicator = (typeof INDICATORS)[number];

export const seriesSchema = z.object({
  /** Debt has two measures, which are never joined in one series. */
  measure: z.enum(['cpi', 'gdp', 'generalDebt', 'centralDebt']),
  /** The day of the publisher's release, or empty if it names none. */
  release: z.string(),
  /** Every year from the first with a value to the last. Empty when nothing is published. */
  points: z.array(z.object({ year: z.number().check(z.refine(isYear)), value: z.nullable(z.number()) })),
});

export type IndicatorSeries = z.infer<typeof seriesSchema>;
export type Measure = IndicatorSeries['measure'];

export interface IndicatorSource {
  series(iso3: string, indicator: Indicator): Promise<IndicatorSeries>;
}
