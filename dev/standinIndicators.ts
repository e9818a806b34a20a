import type { IndicatorSource, Measure } from '@/shared/services/indicators/IndicatorSource';
import { measureOf, NO_DEBT_PUBLISHED } from '@/shared/services/indicators/worldBank';
import { answer } from './standin';

/** Made-up curves. `trait` lies between 0 and 1 and sets one country apart from the next. */
const CURVES: Record<Measure, { years: number; at(step: number, trait: number): number }> = {
  cpi: {
    years: 35,
    at: (step, trait) => 1.5 + 3 * trait + 1.4 * Math.sin(step / 2 + 9 * trait) + 6 / (1 + (step - 31) ** 2),
  },
  gdp: {
    years: 35,
    at: (step, trait) => (1e11 + 9e11 * trait) * 1.04 ** step * (1 + Math.sin(step + 9 * trait) / 25),
  },
  generalDebt: { years: 11, at: (step, trait) => 30 + 80 * trait + 6 * Math.sin(step / 2 + 9 * trait) },
  centralDebt: { years: 20, at: (step, trait) => 40 + step + 30 * trait },
};

export const standinIndicators: IndicatorSource = {
  series: (iso3, indicator) =>
    answer(() => {
      const measure = measureOf(iso3, indicator);
      if (!measure) return NO_DEBT_PUBLISHED;
      const { years, at } = CURVES[measure];
      const trait = (parseInt(iso3, 36) % 97) / 97;
      const firstYear = new Date().getFullYear() - 1 - years;
      const points = Array.from({ length: years }, (_, step) => ({
        year: firstYear + step,
        value: at(step, trait),
      }));
      return { measure, release: '', points };
    }),
};
