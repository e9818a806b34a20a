import { bandOf, excess, percent, scaled } from '../brackets';
import { wholeDown } from '../rounding';
import { ruleSets } from '../ruleSets';
import type { PayslipStep } from '../types';

const { tariff, classesFiveAndSix } = ruleSets.DE.figures;

/** The formula of § 32a EStG, on whole euros. */
function tariffTax(income: number): number {
  const zone = bandOf(tariff.zones, income);
  if (!zone) return 0;
  const y = (income - zone.origin) / 10_000;
  return wholeDown((zone.square * y + zone.linear) * y + zone.constant);
}

function secondIncomeFormula(income: number): number {
  const { upperFactor, lowerFactor, minimumPct } = classesFiveAndSix;
  const difference = tariffTax(wholeDown(upperFactor * income)) - tariffTax(wholeDown(lowerFactor * income));
  return Math.max(2 * difference, wholeDown(percent(minimumPct, income)));
}

/** Classes 5 and 6 take the basic allowance to be used up by another income. */
function secondIncomeTax(income: number): number {
  const { cappedFrom, flatFrom, flatPct, topFrom, topPct } = classesFiveAndSix;
  const flatAbove = (from: number): number =>
    wholeDown(secondIncomeFormula(from) + percent(flatPct, Math.min(income, topFrom) - from));
  if (income <= cappedFrom) return secondIncomeFormula(income);
  if (income <= flatFrom) return Math.min(secondIncomeFormula(income), flatAbove(cappedFrom));
  return flatAbove(flatFrom) + wholeDown(percent(topPct, excess(income, topFrom)));
}

/** Class 3 is taxed as two people with half of the income each. */
export function splitting(taxClass: number): number {
  return taxClass === 3 ? 2 : 1;
}

export function wageTax(taxable: number, taxClass: number): number {
  if (taxClass >= 5) return secondIncomeTax(wholeDown(taxable));
  const people = splitting(taxClass);
  return people * tariffTax(wholeDown(taxable / people));
}

/** The tax of each tariff zone reached. Classes 5 and 6 have no zones. */
export function wageTaxSteps(taxable: number, taxClass: number): PayslipStep[] {
  if (taxClass >= 5) return [];
  const people = splitting(taxClass);
  const income = wholeDown(taxable / people);
  return tariff.zones.flatMap(({ upTo, ratePct, toRatePct }, index) => {
    const from = tariff.zones[index - 1]?.upTo ?? 0;
    const to = Math.min(income, upTo ?? income);
    const step = { ratePct, toRatePct, base: to - from, amount: tariffTax(to) - tariffTax(from) };
    return to > from ? [scaled(step, people)] : [];
  });
}
