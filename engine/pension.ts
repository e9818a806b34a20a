import { outOfRange, RESULT_TOO_LARGE, type Outcome } from './failure';
import { roundFraction } from './fraction';
import { isAmount, isBetween, isPercent, isWholeBetween, MAX_RESULT } from './limits';
import { fromCents, MILLIONTHS, roundWhole, toCents, toMillionths } from './money';

export const MAX_AGE = 100;

/** The years of contributions that earn the whole replacement rate. */
export const FULL_CAREER_YEARS = 40;

interface PensionInput {
  currentAge: number;
  retirementAge: number;
  /** Today's monthly salary. */
  salary: number;
  /** The years paid in so far, to two decimals. */
  contributionYears: number;
  replacementRatePct: number;
  salaryGrowthPct: number;
}

/** Amounts are monthly, in the money of the year of retirement. */
export interface PensionResult {
  monthlyPension: number;
  finalSalary: number;
  yearsLeft: number;
  totalYears: number;
  /** How much of a full pension those years earn. */
  earnedPct: number;
}

export function pension(
  input: PensionInput,
): Outcome<PensionResult, 'retirementInPast' | 'moreYearsThanAge'> {
  const { currentAge, retirementAge, salary, contributionYears, replacementRatePct, salaryGrowthPct } = input;
  const failure = outOfRange({
    currentAge: isWholeBetween(currentAge, 0, MAX_AGE),
    retirementAge: isWholeBetween(retirementAge, 0, MAX_AGE),
    salary: isAmount(salary),
    contributionYears: isBetween(contributionYears, 0, MAX_AGE),
    replacementRatePct: isPercent(replacementRatePct),
    salaryGrowthPct: isPercent(salaryGrowthPct),
  });
  if (failure) return failure;
  if (retirementAge < currentAge) return { error: 'retirementInPast', field: 'retirementAge' };
  if (contributionYears > currentAge) return { error: 'moreYearsThanAge', field: 'contributionYears' };

  const yearsLeft = retirementAge - currentAge;
  const totalYears = roundWhole((contributionYears + yearsLeft) * 100) / 100;
  const earned = roundWhole(Math.min(1, totalYears / FULL_CAREER_YEARS) * MILLIONTHS);

  const growth = BigInt(MILLIONTHS + toMillionths(salaryGrowthPct)) ** BigInt(yearsLeft);
  const grownSalary = BigInt(toCents(salary)) * growth;
  const scale = BigInt(MILLIONTHS) ** BigInt(yearsLeft);
  const finalSalary = fromCents(roundFraction(grownSalary, scale));
  if (finalSalary > MAX_RESULT) return RESULT_TOO_LARGE;

  const share = BigInt(toMillionths(replacementRatePct) * earned);
  const monthlyPension = fromCents(roundFraction(grownSalary * share, scale * BigInt(MILLIONTHS ** 2)));
  return { monthlyPension, finalSalary, yearsLeft, totalYears, earnedPct: (earned * 100) / MILLIONTHS };
}
