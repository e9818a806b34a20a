import { bracketSteps, excess, percent, total } from '../brackets';
import { entryFor } from '../options';
import { MONTHLY } from '../payslip';
import { cut, nearestCent, wholeDown } from '../rounding';
import { type OptionsOf, type PayslipLineId, ruleSets } from '../ruleSets';
import type { Assessment, Charge } from '../types';

const { allowance, incomeTax, nationalInsurance, loans } = ruleSets.GB.figures;

function repayment(id: PayslipLineId, loan: typeof loans.postgraduate | null, gross: number): Charge {
  if (!loan) return { id, amount: 0 };
  const base = excess(gross, loan.threshold);
  const due = percent(loan.ratePct, base);
  const amount = cut(due) < loans.leastAnnual ? 0 : wholeDown(nearestCent(due));
  return { id, ratePct: loan.ratePct, base, amount, perPayslip: wholeDown(nearestCent(amount / 12)) };
}

export function assessUnitedKingdom(gross: number, options: OptionsOf<'GB'>): Assessment {
  const { taxCode, bands } = options.scotland ? incomeTax.scotland : incomeTax.restOfUk;
  const pension = percent(options.pensionPercent, gross);
  const pay = gross - pension;
  const taxFree = excess(allowance.amount, percent(allowance.taperPct, excess(pay, allowance.taperFrom)));
  const taxable = excess(pay, taxFree);
  const taxSteps = bracketSteps(bands, taxable);
  const insuranceSteps = options.overStatePensionAge ? [] : bracketSteps(nationalInsurance.bands, gross);
  return {
    runs: [MONTHLY],
    contributions: [
      { id: 'workplacePension', ratePct: options.pensionPercent, amount: nearestCent(pension) },
      {
        id: 'nationalInsurance',
        amount: nearestCent(total(insuranceSteps)),
        explain: () => ({ steps: insuranceSteps.filter((step) => step.amount > 0) }),
      },
      repayment('studentLoan', entryFor(loans.plans, options.studentLoanPlan), gross),
      repayment('postgraduateLoan', options.postgraduateLoan ? loans.postgraduate : null, gross),
    ],
    taxable,
    taxes: [
      {
        id: 'incomeTax',
        amount: nearestCent(total(taxSteps)),
        explain: () => ({
          notes: [
            { id: 'taxFreePay', code: taxCode, amount: taxFree },
            { id: 'taxable', amount: taxable },
          ],
          steps: taxSteps,
        }),
      },
    ],
  };
}
