import fc from 'fast-check';
import { salaryCountries, salaryRules } from '@/engine';
import { anyAmount } from './arbitraries';
import { cents as exactCents } from './exact';

export const cents = (amount) => Number(exactCents(amount));

function anyValue({ default: initial, values, max, step = 0.01 }) {
  if (values) return fc.constantFrom(...values);
  if (typeof initial === 'boolean') return fc.boolean();
  if (max === undefined)
    return fc.oneof(fc.integer({ min: 0, max: 1_000 }), fc.integer({ min: 0, max: 60_000 }), anyAmount);
  return fc.integer({ min: 0, max: Math.round(max / step) }).map((count) => count / (1 / step));
}

/** A country with any allowed mix of its options, some of them left out. */
export function anyEmployeeOf(country) {
  const values = Object.entries(salaryRules[country].options).map(([key, rule]) => [key, anyValue(rule)]);
  return fc
    .record(Object.fromEntries(values), { requiredKeys: [] })
    .filter(({ children = 0, childrenUnder3 = 0 }) => childrenUnder3 <= children)
    .map((options) => ({ country, options }));
}

/** Pay from 0 to 1e12, most often where the thresholds are. */
export const anyGross = fc.oneof(
  anyAmount,
  ...[4e6, 15e6].map((max) => fc.noBias(fc.integer({ min: 0, max })).map((amount) => amount / 100)),
);

/** While the allowance tapers, a large pension and both loans can claim all of a British raise, or more. */
export function keepsNothingOfRaise({ options }, gross) {
  const { pensionPercent = 0, studentLoanPlan = 'none', postgraduateLoan } = options;
  const pay = gross * (1 - pensionPercent / 100);
  const hasBothLoans = studentLoanPlan !== 'none' && postgraduateLoan;
  return hasBothLoans && pensionPercent > 45 && pay > 100_000 && pay < 126_000;
}

/** States a property once for each country, over its options and any gross. */
export function testEveryCountry(title, check) {
  test.each(salaryCountries)(`%s: ${title}`, (country) => {
    const examples = fc
      .sample(anyEmployeeOf(country), 5)
      .flatMap((employee) => [0, 0.01, 1e12].map((gross) => [employee, gross]));
    fc.assert(fc.property(anyEmployeeOf(country), anyGross, check), { examples });
  });
}
