import { percent, total } from '../brackets';
import { AVERAGE_MONTH } from '../payslip';
import { nearestCent, nearestWhole, roundToTotal } from '../rounding';
import { type OptionsOf, type PayslipLineId, ruleSets } from '../ruleSets';
import type { Assessment, Charge } from '../types';
import { taxByScale } from './franceScale';

type Options = OptionsOf<'FR'>;

const { social, csg, neutralRate } = ruleSets.FR.figures;

function charge(id: PayslipLineId, ratePct: number, base: number): Charge {
  return { id, ratePct, base, amount: percent(ratePct, base) };
}

/** The unrounded lines, and what is taxed although the employee never receives it. */
function contributionsOn(gross: number, options: Options): { lines: Charge[]; addedBack: number } {
  const upToCeilings = (count: number): number => Math.min(gross, count * social.ceiling);
  const tranche1 = upToCeilings(1);
  const bothTranches = upToCeilings(social.tranche2Ceilings);
  const healthPlan = 12 * options.healthPlanMonthly;
  const employerPlan = percent(social.healthPlanEmployerPct, healthPlan);
  const employerCover = employerPlan + (options.cadre ? percent(social.cadreDeathCoverPct, tranche1) : 0);
  const csgBase = gross - percent(csg.abatementPct, upToCeilings(csg.abatementCeilings)) + employerCover;
  const nonDeductible = charge('csgNonDeductible', csg.nonDeductiblePct, csgBase);
  const lines: Charge[] = [
    charge('oldAgeCapped', social.oldAgeCappedPct, tranche1),
    charge('oldAgeUncapped', social.oldAgeUncappedPct, gross),
    charge('pensionTranche1', social.tranche1Pct, tranche1),
    charge('pensionTranche2', social.tranche2Pct, bothTranches - tranche1),
    charge('pensionBalancing', social.balancingPct, gross > social.ceiling ? bothTranches : 0),
    charge('apec', social.apecPct, options.cadre ? upToCeilings(social.apecCeilings) : 0),
    charge('health', social.alsaceMosellePct, options.alsaceMoselle ? gross : 0),
    { id: 'healthPlan', amount: healthPlan - employerPlan },
    charge('csgDeductible', csg.deductiblePct, csgBase),
    nonDeductible,
  ];
  return { lines, addedBack: nonDeductible.amount + employerCover };
}

function taxAtSource(taxable: number, options: Options): Charge {
  const ratePct =
    options.taxMethod === 'personal'
      ? options.personalRatePercent
      : (neutralRate.monthlyGrid.find(({ below }) => taxable / 12 < below)?.ratePct ?? neutralRate.topPct);
  return {
    id: 'withholding',
    ratePct,
    amount: percent(ratePct, taxable),
    explain: () => ({ notes: [{ id: 'taxable', amount: taxable }] }),
  };
}

/** The tax at the amount really taken, with a last step that accounts for the difference. */
function settled(tax: Charge, amount: number): Charge {
  const explain: Charge['explain'] = () => {
    const { notes, steps } = tax.explain?.() ?? {};
    return { notes, steps: steps && [...steps, { id: 'adjustment', amount: amount - tax.amount }] };
  };
  return { ...tax, amount, explain };
}

/** As in URSSAF's simulator, the year is worked unrounded and only the two totals are rounded. */
export function assessFrance(gross: number, options: Options): Assessment {
  const { lines, addedBack } = contributionsOn(gross, options);
  const due = total(lines);
  const isCovered = due < gross;
  // Pay too small for the health plan is shared among the lines, and no tax can exceed what is left.
  const payable = isCovered
    ? lines
    : lines.map(({ id, amount }) => ({ id, amount: amount && (amount * gross) / due }));
  const paid = isCovered ? nearestCent(due) : gross;
  const taxable = isCovered ? gross - due + addedBack : 0;
  const tax = options.taxMethod === 'scale' ? taxByScale(taxable, options) : taxAtSource(taxable, options);
  const taxDue = nearestWhole(tax.amount);
  const taxPaid = Math.min(taxDue, nearestCent(gross - paid));
  return {
    runs: [AVERAGE_MONTH],
    contributions: roundToTotal(payable, paid),
    taxable,
    taxes: [settled(tax, taxPaid)],
    stage: gross > social.ceiling ? 1 : 0,
    unpaid: isCovered ? taxDue - taxPaid : due - gross,
  };
}
