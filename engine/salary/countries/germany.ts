import { excess, percent, total } from '../brackets';
import { entryFor } from '../options';
import { MONTHLY } from '../payslip';
import { cut, nearestCent, wholeUp } from '../rounding';
import { type OptionsOf, type PayslipLineId, ruleSets } from '../ruleSets';
import type { Assessment, Charge } from '../types';
import { splitting, wageTax, wageTaxSteps } from './germanyTariff';

type Options = OptionsOf<'DE'>;

const { insurance, lowPay, allowances, surtaxes } = ruleSets.DE.figures;
const { minijob, midijob } = lowPay;

/** An allowance that rounds up can take a step off the wage tax: 2 euros at most, plus surtaxes. */
const WOBBLE = 2.5;
/** The employer's share of the smallest Minijobs grows by a cent a month at a time. */
const MINIJOB_WOBBLE = 0.12;

function careRates({ saxony, children, careSurchargeExempt }: Options): {
  carePct: number;
  childlessPct: number;
} {
  const { care } = insurance;
  const discounts = Math.min(excess(children, 1), care.mostDiscounts);
  return {
    carePct: (saxony ? care.saxonyPct : care.ratePct) - discounts * care.childDiscountPct,
    childlessPct: children === 0 && !careSurchargeExempt ? care.childlessPct : 0,
  };
}

function monthlyCharge(id: PayslipLineId, ratePct: number, base: number): Charge {
  const perPayslip = nearestCent(percent(ratePct, base));
  return { id, ratePct, base: 12 * base, amount: 12 * perPayslip, perPayslip };
}

/** Below the minimum base, the employee pays all of the contribution on it that the employer does not. */
function minijobPension(monthly: number): Charge {
  const { employeePct, employerPct, minimumBase } = minijob;
  if (monthly >= minimumBase) return monthlyCharge('pension', employeePct, monthly);
  const due = nearestCent(
    percent(employeePct + employerPct, minimumBase) - nearestCent(percent(employerPct, monthly)),
  );
  return { id: 'pension', amount: 12 * due };
}

/** In a Midijob the employee's base climbs from 0, but the childless surcharge is on the overall base. */
function midijobBases(monthly: number): { base: number; overallBase: number } {
  const progress = (monthly - minijob.upTo) / (midijob.upTo - minijob.upTo);
  const start = midijob.factor * minijob.upTo;
  return { base: midijob.upTo * progress, overallBase: start + (midijob.upTo - start) * progress };
}

function careCharge(base: number, overallBase: number | null, options: Options): Charge {
  const { carePct, childlessPct } = careRates(options);
  if (overallBase === null || childlessPct === 0) return monthlyCharge('care', carePct + childlessPct, base);
  const ordinary = monthlyCharge('care', carePct, base);
  const surcharge = monthlyCharge('care', childlessPct, overallBase);
  return {
    id: 'care',
    amount: ordinary.amount + surcharge.amount,
    explain: () => ({
      steps: [ordinary, surcharge].map((part) => ({
        ratePct: part.ratePct,
        base: part.base,
        amount: part.amount,
      })),
    }),
  };
}

function fullInsurance(monthly: number, options: Options): Charge[] {
  const { base, overallBase } =
    monthly <= midijob.upTo ? midijobBases(monthly) : { base: monthly, overallBase: null };
  const healthBase = Math.min(base, insurance.healthCeilingMonthly);
  const pensionBase = Math.min(base, insurance.pensionCeilingMonthly);
  return [
    monthlyCharge('health', insurance.healthPct + options.healthExtraPercent / 2, healthBase),
    careCharge(healthBase, overallBase, options),
    monthlyCharge('pension', insurance.pensionPct, pensionBase),
    monthlyCharge('unemployment', insurance.unemploymentPct, pensionBase),
  ];
}

/** The Vorsorgepauschale: the lump sum for insurance that comes off taxable pay. */
function insuranceAllowance(gross: number, options: Options): number {
  const { carePct, childlessPct } = careRates(options);
  const healthPct = allowances.healthPct + options.healthExtraPercent / 2 + carePct + childlessPct;
  const health = cut(percent(healthPct, Math.min(gross, 12 * insurance.healthCeilingMonthly)));
  const pensionBase = Math.min(gross, 12 * insurance.pensionCeilingMonthly);
  const pension = cut(percent(insurance.pensionPct, pensionBase));
  const unemployment = options.taxClass === 6 ? 0 : cut(percent(insurance.unemploymentPct, pensionBase));
  return wholeUp(pension + Math.max(health, Math.min(health + unemployment, allowances.otherInsuranceCap)));
}

function taxesOn(taxable: number, { taxClass, childAllowances, churchTaxPercent }: Options): Charge[] {
  const tax = wageTax(taxable, taxClass);
  const forChildren = childAllowances * entryFor(surtaxes.childAllowanceByClass, taxClass);
  const base = forChildren > 0 ? wageTax(excess(taxable, forChildren), taxClass) : tax;
  const { ratePct, phaseInPct, exemptUpTo } = surtaxes.solidarity;
  const aboveExemption = excess(base, exemptUpTo * splitting(taxClass));
  const isPhasingIn = phaseInPct * aboveExemption < ratePct * base;
  const solidarityPct = isPhasingIn ? phaseInPct : ratePct;
  const solidarityBase = isPhasingIn ? aboveExemption : base;
  const solidarity = cut(percent(solidarityPct, solidarityBase));
  return [
    {
      id: 'incomeTax',
      amount: tax,
      perPayslip: cut(tax / 12),
      explain: () => ({
        notes: [{ id: 'taxable', amount: taxable }],
        steps: wageTaxSteps(taxable, taxClass),
      }),
    },
    {
      id: 'solidaritySurcharge',
      ratePct: solidarityPct,
      base: solidarityBase,
      amount: solidarity,
      perPayslip: cut(solidarity / 12),
    },
    {
      id: 'churchTax',
      ratePct: churchTaxPercent,
      base,
      amount: cut(percent(churchTaxPercent, base)),
      perPayslip: cut(percent(churchTaxPercent, cut(base / 12))),
    },
  ];
}

/** The employer is taken to bear the flat tax, so the employee pays none in any class. */
function assessMinijob(gross: number, monthly: number, options: Options): Assessment {
  const due = options.minijobPensionExempt ? [] : [minijobPension(monthly)];
  return {
    runs: [MONTHLY],
    scheme: gross > 0 ? 'minijob' : undefined,
    contributions: due.map((charge) => ({ ...charge, amount: Math.min(charge.amount, gross) })),
    taxable: 0,
    taxes: taxesOn(0, options),
    wobble: MINIJOB_WOBBLE,
    notch: monthly,
    unpaid: excess(total(due), gross),
  };
}

export function assessGermany(gross: number, options: Options): Assessment {
  const monthly = nearestCent(gross / 12);
  if (monthly <= minijob.upTo) return assessMinijob(gross, monthly, options);
  const forInsurance = insuranceAllowance(gross, options);
  const taxable = excess(gross, entryFor(allowances.fixedByClass, options.taxClass) + forInsurance);
  return {
    runs: [MONTHLY],
    scheme: monthly <= midijob.upTo ? 'midijob' : undefined,
    contributions: fullInsurance(monthly, options),
    taxable,
    taxes: taxesOn(taxable, options),
    stage: 1,
    wobble: WOBBLE,
    notch: Math.floor(gross) + forInsurance,
  };
}
