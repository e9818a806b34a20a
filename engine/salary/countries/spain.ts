import { bandOf, bracketSteps, excess, marginalCharge, percent, scaled, total } from '../brackets';
import { entryFor } from '../options';
import { cut, nearestCent } from '../rounding';
import { type OptionsOf, type PayslipLineId, ruleSets } from '../ruleSets';
import type { Assessment, Charge, PayRun } from '../types';

type Options = OptionsOf<'ES'>;

const { social, reductions, minimum, withholding } = ruleSets.ES.figures;

/** Contributions rise in steps, and each lowers the tax a little: enough to tip the cut rate back. */
const TAX_WOBBLE = 0.3;

function contributionsOn(monthly: number, base: number, contract: string): Charge[] {
  const charge = (id: PayslipLineId, ratePct: number): Charge => ({
    id,
    ratePct,
    amount: 12 * nearestCent(percent(ratePct, base)),
  });
  const steps = bracketSteps(social.solidarityMonthly, monthly)
    .filter((step) => step.amount > 0)
    .map((step) => scaled({ ...step, amount: nearestCent(step.amount) }, 12));
  return [
    charge('commonContingencies', social.commonPct),
    charge('unemployment', entryFor(social.unemploymentPct, contract)),
    charge('training', social.trainingPct),
    charge('pensionEquity', social.equityPct),
    { id: 'solidarityContribution', amount: total(steps), explain: () => ({ steps }) },
  ];
}

function taxableBase(earned: number, children: number): number {
  const { workIncome, workCosts, largeFamily } = reductions;
  const band = bandOf(workIncome, earned);
  const forWork = band ? nearestCent(excess(band.amount, band.slope * (earned - band.from))) : 0;
  return excess(
    earned,
    workCosts + forWork + (children >= largeFamily.fromChildren ? largeFamily.amount : 0),
  );
}

function familyMinimum({ children, childrenUnder3, childrenInFull, familySituation }: Options): number {
  let forChildren = childrenUnder3 * minimum.perChildUnder3;
  for (let child = 1; child <= children; child++) forChildren += bandOf(minimum.byChild, child)?.amount ?? 0;
  return (
    minimum.personal + (childrenInFull || familySituation === 'singleParent' ? forChildren : forChildren / 2)
  );
}

/** The payslip's rate for a tax by the scale, after the exemption and the limits for low pay. */
function withholdingRate(
  scaleTax: number,
  gross: number,
  { familySituation, children, contract }: Options,
): number {
  const { exemptByChildren, lowPayCap, shortContractMinimumPct } = withholding;
  const situation = familySituation === 'singleParent' && children === 0 ? 'other' : familySituation;
  const exempt = bandOf(entryFor(exemptByChildren, situation), children)?.amount ?? 0;
  const leastPct = contract === 'underOneYear' ? shortContractMinimumPct : 0;
  if (gross <= exempt || scaleTax <= 0) return leastPct;
  const tax =
    gross <= lowPayCap.upTo ? Math.min(scaleTax, percent(lowPayCap.ratePct, gross - exempt)) : scaleTax;
  return Math.max(leastPct, cut((tax / gross) * 100));
}

export function assessSpain(gross: number, options: Options): Assessment {
  const monthly = nearestCent(gross / 12);
  const base = Math.min(monthly, social.maximumBaseMonthly);
  const contributions = contributionsOn(monthly, base, options.contract);
  const contributed = total(contributions);
  const taxable = taxableBase(nearestCent(gross - contributed), options.children);
  const brackets = bracketSteps(withholding.brackets, taxable);
  const relief = marginalCharge(withholding.brackets, familyMinimum(options));
  const scaleTax = total(brackets) - relief;
  const ratePct = withholdingRate(scaleTax, gross, options);
  const amount = nearestCent(percent(ratePct, gross));
  const month: PayRun = { period: 'month', perYear: options.payments };
  return {
    runs: options.payments > 12 ? [month, { period: 'extraPayment', perYear: options.payments }] : [month],
    grossNotes: [{ id: 'contributionBase', amount: 12 * base }],
    contributions,
    taxable,
    taxes: [
      {
        id: 'withholding',
        ratePct,
        amount,
        perPayslip: nearestCent(percent(ratePct, nearestCent(gross / options.payments))),
        explain: () => ({
          notes: [{ id: 'taxable', amount: taxable }],
          steps: [
            ...brackets,
            { id: 'familyMinimum', amount: -relief },
            { id: 'adjustment', amount: amount - scaleTax },
          ],
        }),
      },
    ],
    wobble: percent(ratePct - withholdingRate(scaleTax - TAX_WOBBLE, gross, options), gross),
    notch: contributed,
  };
}
