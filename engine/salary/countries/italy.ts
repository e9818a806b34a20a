import { bandOf, type Bracket, bracketSteps, excess, percent, total } from '../brackets';
import { entryFor } from '../options';
import { AVERAGE_MONTH } from '../payslip';
import { nearestCent } from '../rounding';
import { type OptionsOf, ruleSets } from '../ruleSets';
import type { Assessment, Charge, PayRun } from '../types';
import { creditJumps, type Credits, creditsFor } from './italyCredits';

type Options = OptionsOf<'IT'>;

interface Region {
  brackets: Bracket[];
  /** One rate on the whole income, in place of the brackets. */
  lowIncome?: { upTo: number; ratePct: number };
  credits?: { above: number; upTo: number | null; amount: number; phaseIn?: number }[];
}

const { inps, irpef, wedge, supplement, surtaxes } = ruleSets.IT.figures;

/** All that a higher gross can newly earn the employee. It can also cancel the surtaxes. */
const ALL_JUMPS = total(creditJumps) + supplement.amount;

/** The pension share stops at the ceiling; the wage-guarantee shares above it do not. */
function contributionsOn(gross: number, { inpsPercent, insuredBefore1996 }: Options): Charge[] {
  const capped = insuredBefore1996 ? gross : Math.min(gross, inps.ceiling);
  const pensionPct = Math.min(inpsPercent, inps.cappedPct);
  const guaranteePct = inpsPercent - pensionPct;
  const steps = [
    { ratePct: pensionPct, base: capped, amount: percent(pensionPct, capped) },
    { ratePct: guaranteePct, base: gross, amount: percent(guaranteePct, gross) },
  ];
  const amount = nearestCent(total(steps));
  const extraBase = excess(capped, inps.extraFrom);
  return [
    capped === gross
      ? { id: 'socialSecurity', ratePct: inpsPercent, amount }
      : { id: 'socialSecurity', amount, explain: () => ({ steps: steps.filter((step) => step.amount > 0) }) },
    {
      id: 'extraContribution',
      ratePct: inps.extraPct,
      base: extraBase,
      amount: nearestCent(percent(inps.extraPct, extraBase)),
    },
  ];
}

function regionalTax(income: number, { brackets, lowIncome, credits = [] }: Region): Charge {
  const steps = bracketSteps(lowIncome && income <= lowIncome.upTo ? [lowIncome] : brackets, income);
  const due = credits
    .filter(({ above, upTo }) => income > above && income <= (upTo ?? income))
    .map(({ above, amount, phaseIn }) => ({
      amount: phaseIn ? amount * Math.min(1, (income - above) / phaseIn) : amount,
    }));
  const credit = Math.min(total(due), total(steps));
  return {
    id: 'regionalTax',
    amount: nearestCent(total(steps) - credit),
    explain: () => ({ steps: [...steps, { id: 'regionalCredit', amount: -credit }] }),
  };
}

function surtaxesOn(income: number, { region, municipalPercent, municipalExemptUpTo }: Options): Charge[] {
  const base = income > municipalExemptUpTo ? income : 0;
  return [
    regionalTax(income, entryFor(surtaxes.regions, region)),
    {
      id: 'municipalTax',
      ratePct: municipalPercent,
      base,
      amount: nearestCent(percent(municipalPercent, base)),
    },
  ];
}

function wedgeBonus(income: number): Charge {
  const ratePct = bandOf(wedge.bonus, income)?.ratePct ?? 0;
  return { id: 'wedgeBonus', ratePct, base: income, amount: -nearestCent(percent(ratePct, income)) };
}

/** The trattamento integrativo. */
function supplementFor(income: number, grossTax: number, { work, family }: Credits): number {
  if (income <= supplement.inFullUpTo)
    return grossTax > work - supplement.workCreditMargin ? supplement.amount : 0;
  return income <= supplement.upTo
    ? Math.min(supplement.amount, nearestCent(excess(work + family, grossTax)))
    : 0;
}

/** The year as it stands after December's adjustment, so the shorter periods are averages. */
export function assessItaly(gross: number, options: Options): Assessment {
  const contributions = contributionsOn(gross, options);
  const taxable = nearestCent(gross - total(contributions));
  const brackets = bracketSteps(irpef.brackets, taxable);
  const grossTax = nearestCent(total(brackets));
  const credits = creditsFor(taxable, options);
  const allCredits = credits.work + credits.workTopUp + credits.family + credits.wedge;
  const netTax = nearestCent(excess(grossTax, allCredits));
  const localTaxes = netTax > 0 ? surtaxesOn(taxable, options) : [];
  const paidOut = supplementFor(taxable, grossTax, credits);
  const hasReachedSupplement = paidOut > 0 || taxable > supplement.inFullUpTo;
  const payment: PayRun = { period: 'payment', perYear: options.payments, isAverage: true };
  return {
    runs: options.payments > 12 ? [payment, AVERAGE_MONTH] : [AVERAGE_MONTH],
    contributions,
    taxable,
    taxes: [
      {
        id: 'incomeTax',
        amount: netTax,
        explain: () => ({
          notes: [
            { id: 'taxable', amount: taxable },
            { id: 'grossTax', amount: grossTax },
          ],
          steps: [
            ...brackets,
            { id: 'workCredit', amount: -credits.work - credits.workTopUp },
            { id: 'familyCredits', amount: -credits.family },
            { id: 'wedgeCredit', amount: -credits.wedge },
            { id: 'unusedCredits', amount: excess(allCredits, grossTax) },
          ],
        }),
      },
      ...localTaxes,
      wedgeBonus(taxable),
      { id: 'supplement', amount: -paidOut },
    ],
    wobble: ALL_JUMPS + total(localTaxes),
    notch: creditJumps.filter(({ above }) => taxable > above).length + (hasReachedSupplement ? 1 : 0),
  };
}
