import { bandOf, excess, percent } from '../brackets';
import { entryFor } from '../options';
import { MONTHLY } from '../payslip';
import { nearestWhole, wholeUp } from '../rounding';
import { type OptionsOf, ruleSets } from '../ruleSets';
import type { Assessment } from '../types';

type Options = OptionsOf<'RO'>;

const { rates, minimumWage, deduction } = ruleSets.RO.figures;

function personalDeduction(income: number, wage: number, options: Options): number {
  if (!options.mainJob) return 0;
  const forChildren = options.schoolChildren * deduction.perSchoolChild;
  if (income > wage + deduction.rangeAboveMinimumWage) return forChildren;

  // Here, unlike on the other lines, exactly 50 bani round down.
  const ofWage = (ratePct: number): number => wholeUp(percent(ratePct, wage) - 0.5);
  const startPct = bandOf(deduction.startPctByDependants, options.dependants)?.ratePct ?? 0;
  const steps = Math.ceil(excess(income, wage) / deduction.stepSize);
  const forYouth = options.under26 ? ofWage(deduction.under26Pct) : 0;
  return ofWage(startPct - steps * deduction.stepPct) + forYouth + forChildren;
}

/** Payroll is monthly and final, in whole lei: the year is twelve times one month. */
export function assessRomania(gross: number, options: Options): Assessment {
  const { wage, taxFreeSum } = entryFor(minimumWage.periods, options.period);
  const monthly = nearestWhole(gross / 12);
  const vouchers = nearestWhole(options.mealVouchersMonthly);
  const taxFree = options.mainJob && monthly === wage ? taxFreeSum : 0;
  const pensionBase = monthly - taxFree;
  const healthBase = pensionBase + vouchers;
  const pension = nearestWhole(percent(rates.pensionPct, pensionBase));
  const health = nearestWhole(percent(rates.healthPct, healthBase));
  const income = healthBase - pension - health;
  const taxable = excess(income, personalDeduction(monthly + vouchers, wage, options));
  return {
    runs: [MONTHLY],
    grossNotes: [
      { id: 'mealVouchers', amount: 12 * vouchers },
      { id: 'taxFreePay', amount: 12 * taxFree },
    ],
    contributions: [
      { id: 'pension', ratePct: rates.pensionPct, base: 12 * pensionBase, amount: 12 * pension },
      { id: 'health', ratePct: rates.healthPct, base: 12 * healthBase, amount: 12 * health },
    ],
    taxable: 12 * taxable,
    taxes: [
      {
        id: 'incomeTax',
        ratePct: rates.taxPct,
        amount: 12 * nearestWhole(percent(rates.taxPct, taxable)),
        explain: () => ({
          notes: [
            { id: 'personalDeduction', amount: 12 * (income - taxable) },
            { id: 'taxable', amount: 12 * taxable },
          ],
        }),
      },
    ],
    stage: monthly >= wage ? 1 : 0,
  };
}
