import { outOfRange, RESULT_TOO_LARGE, type Outcome } from './failure';
import { roundFraction } from './fraction';
import { isAmount, isPercent, isWholeBetween, MAX_RESULT, MAX_YEARS } from './limits';
import { fromCents, MILLIONTHS, toCents, toMillionths } from './money';

export const COMPOUNDINGS = ['yearly', 'monthly', 'simple'] as const;
type Compounding = (typeof COMPOUNDINGS)[number];

export interface SavingsInput {
  initial: number;
  /** Paid in at the end of each month. */
  monthly: number;
  annualRatePct: number;
  years: number;
  compounding: Compounding;
  taxPct: number;
  /** Interest that is free of tax each year. What is not used lapses. */
  allowance?: number;
}

/** The running totals at the end of a year: paid in + interest after tax = balance. */
export interface SavingsYear {
  year: number;
  paidIn: number;
  netInterest: number;
  taxPaid: number;
  balance: number;
}

export interface SavingsResult {
  /** The final balance of the same plan with no tax. */
  gross: number;
  net: number;
  taxPaid: number;
  paidIn: number;
  netInterest: number;
  /** From year 0, which holds the initial sum. */
  byYear: SavingsYear[];
}

/** A year's interest is (capital × onCapital + monthly deposit × onDeposit) ÷ divisor. */
interface YearlyYield {
  onCapital: bigint;
  onDeposit: bigint;
  divisor: bigint;
}

const ONE = BigInt(MILLIONTHS);

function yearlyYield(compounding: Compounding, rate: bigint): YearlyYield {
  // The twelve deposits earn simple interest for 11, 10, … 0 months, which is 5.5 years in all.
  if (compounding !== 'monthly') return { onCapital: 2n * rate, onDeposit: 11n * rate, divisor: 2n * ONE };

  const month = 12n * ONE;
  const divisor = month ** 12n;
  const interestOver = (months: bigint): bigint =>
    (month + rate) ** months * month ** (12n - months) - divisor;
  let onDeposit = 0n;
  for (let months = 1n; months < 12n; months += 1n) onDeposit += interestOver(months);
  return { onCapital: interestOver(12n), onDeposit, divisor };
}

/** Sums are carried to 60 decimals of a cent, of which fifty years of compounding can spoil the last 23. */
const CENT = 10n ** 60n;
/** Covers that error, so that an exact half cent still rounds up. */
const SLACK = 10n ** 30n;

const toFine = (amount: number): bigint => BigInt(toCents(amount)) * CENT;
const fromFine = (fine: bigint): number => fromCents(roundFraction(fine + SLACK, CENT));

function grow(input: SavingsInput): { byYear: SavingsYear[]; last: SavingsYear } {
  const rate = BigInt(toMillionths(input.annualRatePct));
  const { onCapital, onDeposit, divisor } = yearlyYield(input.compounding, rate);
  const deposit = toFine(input.monthly);
  const allowance = toFine(input.allowance ?? 0);
  const taxRate = BigInt(toMillionths(input.taxPct));

  let paidIn = toFine(input.initial);
  let [balance, taxPaid] = [paidIn, 0n];
  const totalsAfter = (year: number): SavingsYear => ({
    year,
    paidIn: fromFine(paidIn),
    netInterest: fromFine(balance - paidIn),
    taxPaid: fromFine(taxPaid),
    balance: fromFine(balance),
  });

  let last = totalsAfter(0);
  const byYear = [last];
  for (let year = 1; year <= input.years; year++) {
    const capital = input.compounding === 'simple' ? paidIn : balance;
    const interest = (capital * onCapital + deposit * onDeposit) / divisor;
    const tax = interest > allowance ? ((interest - allowance) * taxRate) / ONE : 0n;
    balance += 12n * deposit + interest - tax;
    taxPaid += tax;
    paidIn += 12n * deposit;
    last = totalsAfter(year);
    byYear.push(last);
  }
  return { byYear, last };
}

export function savings(input: SavingsInput): Outcome<SavingsResult> {
  const failure = outOfRange({
    initial: isAmount(input.initial),
    monthly: isAmount(input.monthly),
    annualRatePct: isPercent(input.annualRatePct),
    years: isWholeBetween(input.years, 1, MAX_YEARS),
    compounding: COMPOUNDINGS.includes(input.compounding),
    taxPct: isPercent(input.taxPct),
    allowance: isAmount(input.allowance ?? 0),
  });
  if (failure) return failure;

  const gross = grow({ ...input, taxPct: 0 }).last.balance;
  if (gross > MAX_RESULT) return RESULT_TOO_LARGE;
  const { byYear, last } = grow(input);
  const { balance: net, taxPaid, paidIn, netInterest } = last;
  return { gross, net, taxPaid, paidIn, netInterest, byYear };
}
