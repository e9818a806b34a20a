import { bracketSteps, excess, marginalCharge, percent, scaled, total } from '../brackets';
import { type OptionsOf, ruleSets } from '../ruleSets';
import type { Charge } from '../types';

type Options = OptionsOf<'FR'>;

const { scale, highIncome } = ruleSets.FR.figures;

/** The quotient familial: the household's parts, and the most that its children may save it. */
function householdOf({ household, children }: Options): { adults: number; parts: number; cap: number } {
  const { halfPartChildren, capPerHalfPart, singleParentFirstChildCap } = scale.parts;
  const adults = household === 'couple' ? 2 : 1;
  const halfParts = children + excess(children, halfPartChildren);
  if (household === 'singleParent' && children > 0) {
    const cap = singleParentFirstChildCap + capPerHalfPart * (halfParts - 1);
    return { adults, parts: adults + (halfParts + 1) / 2, cap };
  }
  return { adults, parts: adults + halfParts / 2, cap: capPerHalfPart * halfParts };
}

/** This salary's share of the household's tax by the barème. */
export function taxByScale(taxable: number, options: Options): Charge {
  const { brackets, workCosts, decote } = scale;
  const { adults, parts, cap } = householdOf(options);
  const costs = Math.min(Math.max(percent(workCosts.ratePct, taxable), workCosts.min), workCosts.max);
  const income = excess(taxable, costs) + options.otherTaxableIncome;

  const stepsOfOnePart = bracketSteps(brackets, income / parts);
  const uncapped = parts * total(stepsOfOnePart);
  const capped = Math.max(uncapped, adults * marginalCharge(brackets, income / adults) - cap);
  const relief = Math.min(
    capped,
    excess(adults > 1 ? decote.couple : decote.single, percent(decote.ratePct, capped)),
  );
  const surtax = adults * marginalCharge(highIncome.brackets, income / adults);
  const householdTax = capped - relief + surtax;
  const ownTax = taxable > 0 ? householdTax * (taxable / (taxable + options.otherTaxableIncome)) : 0;
  return {
    id: 'incomeTax',
    amount: ownTax,
    explain: () => ({
      notes: [
        { id: 'taxable', amount: taxable },
        { id: 'householdIncome', amount: income },
        { id: 'householdParts', count: parts },
      ],
      steps: [
        ...stepsOfOnePart.map((step) => scaled(step, parts)),
        { id: 'childAdvantageCap', amount: capped - uncapped },
        { id: 'lowIncomeRelief', amount: -relief },
        { id: 'highIncomeTax', amount: surtax },
        { id: 'otherIncomeShare', amount: ownTax - householdTax },
      ],
    }),
  };
}
