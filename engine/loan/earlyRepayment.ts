import { isFailure, type Outcome } from '../failure';
import { fromCents } from '../money';
import { loan, type LoanInput, type LoanResult } from './loan';
import { totalCents } from './schedule';

interface EarlyRepaymentResult {
  monthsSaved: number;
  interestSaved: number;
  asAgreed: LoanResult;
  withExtra: LoanResult;
}

/** Both sides come from the same schedule, so no extra saves exactly nothing. */
export function earlyRepayment(input: LoanInput): Outcome<EarlyRepaymentResult> {
  const withExtra = loan(input);
  if (isFailure(withExtra)) return withExtra;
  const asAgreed = loan({ ...input, extraMonthly: 0 });
  if (isFailure(asAgreed)) return asAgreed;
  return {
    monthsSaved: asAgreed.months - withExtra.months,
    interestSaved: fromCents(
      totalCents(asAgreed.schedule, 'interest') - totalCents(withExtra.schedule, 'interest'),
    ),
    asAgreed,
    withExtra,
  };
}
