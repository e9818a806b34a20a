import { netSalary } from '@/engine';
import { cents, testEveryCountry } from '../../support/salary';
import { expectSane } from '../../support/sane';

const sum = (items) => items.reduce((total, item) => total + cents(item.amount), 0);
const payslips = (country, grossAnnual, options) =>
  Object.fromEntries(
    netSalary({ country, grossAnnual, options }).payslips.map((slip) => [slip.period, slip]),
  );
const amounts = (items) =>
  items.map(({ id, name, ratePct, amount, count }) => [id ?? name ?? ratePct, amount ?? count]);

testEveryCountry(
  'lines add up to the net and steps to their line, with no odd number',
  (employee, grossAnnual) => {
    const salary = netSalary({ ...employee, grossAnnual });
    expectSane(salary);
    expect(salary.payslips.at(-1)).toMatchObject({ gross: grossAnnual, net: salary.netAnnual });
    for (const { gross, contributionLines, contributions, taxLines, tax, net } of salary.payslips) {
      expect([sum(contributionLines), sum(taxLines)]).toEqual([cents(contributions), cents(tax)]);
      expect(cents(gross) - cents(contributions) - cents(tax)).toBe(cents(net));
      for (const { steps, amount } of [...contributionLines, ...taxLines]) {
        if (steps.length > 0) expect(sum(steps)).toBe(cents(amount));
      }
    }
  },
);

testEveryCountry('a rate and base that are shown give the amount beside them', (employee, grossAnnual) => {
  const lines = netSalary({ ...employee, grossAnnual }).payslips.flatMap((slip) => [
    ...slip.contributionLines,
    ...slip.taxLines,
  ]);
  // Statutory rounding: whole euros for each spouse, whole pounds, and twelve months of lei or cents.
  const allowed = { DE: 2, GB: 1.01, RO: 6.01 }[employee.country] ?? 0.07;
  for (const { ratePct, toRatePct, base, amount } of lines.flatMap((line) => [line, ...line.steps])) {
    if (base === undefined || toRatePct) continue;
    expect(Math.abs((ratePct * base) / 100 - Math.abs(amount))).toBeLessThanOrEqual(allowed);
  }
});

testEveryCountry('only the tax on meal vouchers can take a net below 0', (employee, grossAnnual) => {
  if (employee.options.mealVouchersMonthly) return;
  for (const { net } of netSalary({ ...employee, grossAnnual }).payslips)
    expect(net).toBeGreaterThanOrEqual(0);
});

test('a German month cuts the taxes as payroll does', () => {
  const { month, year } = payslips('DE', 48_000, { churchTaxPercent: 9 });
  expect(amounts([...month.contributionLines, ...month.taxLines])).toEqual([
    ['health', 350],
    ['care', 96],
    ['pension', 372],
    ['unemployment', 52],
    ['incomeTax', 524.5],
    ['churchTax', 47.2],
  ]);
  expect(amounts(year.taxLines[0].notes)).toEqual([['taxable', 37_062]]);
  expect(amounts(year.taxLines[0].steps)).toEqual([
    [0, 0],
    [14, 1034],
    [24, 5260],
  ]);
});

test.each([
  [603, 'minijob'],
  [603.01, 'midijob'],
  [2000, 'midijob'],
  [2000.01, undefined],
])('%d a month in Germany is: %s', (grossMonthly, scheme) => {
  expect(netSalary({ country: 'DE', grossMonthly }).scheme).toBe(scheme);
});

test('a Spanish extra payment bears tax but no contributions', () => {
  const { month, extraPayment } = payslips('ES', 30_000);
  expect([month.net, extraPayment.net, extraPayment.contributions]).toEqual([1628.5, 1791, 0]);
  expect(month.taxLines[0].ratePct).toBe(16.42);
  expect(amounts(month.grossNotes)).toEqual([['contributionBase', 2500]]);
  const inTwelve = payslips('ES', 30_000, { payments: 12 });
  expect([inTwelve.month.net, inTwelve.extraPayment]).toEqual([1927, undefined]);
});

test('an Italian payment is the average of the year', () => {
  const { year, month, payment } = payslips('IT', 30_000);
  expect([year.net, month.net, payment.net]).toEqual([23_425.49, 1952.12, 1801.96]);
  expect(amounts(year.taxLines)).toEqual([
    ['incomeTax', 3221.63],
    ['regionalTax', 377.94],
    ['municipalTax', 217.94],
  ]);
  expect(amounts(year.taxLines[0].steps)).toEqual([
    [23, 6265.89],
    ['workCredit', -2044.26],
    ['wedgeCredit', -1000],
  ]);
});

test('a French payslip has the net before tax and the taxable net', () => {
  const { year } = payslips('FR', 36_000);
  expect(year.netBeforeTax).toBe(28_234.23);
  expect(amounts(year.taxLines[0].notes)).toEqual([
    ['taxable', 29_506.92],
    ['householdIncome', 26_556.23],
    ['householdParts', 1],
  ]);
});

test('a British month rounds the student loan down to whole pounds', () => {
  const { month } = payslips('GB', 40_000, { studentLoanPlan: 'plan2' });
  expect(amounts(month.contributionLines)).toEqual([
    ['nationalInsurance', 182.87],
    ['studentLoan', 79],
  ]);
  expect(amounts(month.taxLines[0].steps)).toEqual([['Basic rate', 457.02]]);
});

test('a Romanian minimum wage has its tax-free sum, which one leu more loses', () => {
  const { month } = payslips('RO', 12 * 4325);
  expect(amounts([...month.grossNotes, ...month.taxLines[0].notes])).toEqual([
    ['taxFreePay', 200],
    ['personalDeduction', 865],
    ['taxable', 1816],
  ]);
  expect([month.net, payslips('RO', 12 * 4326).month.net]).toEqual([2699, 2614]);
  expect(month.keptOfNext100).toBeLessThan(0);
});

test.each([
  [30_000, 72],
  [60_000, 58],
  [110_000, 38],
])('at %d pounds, %d of the next 100 are left', (gross, kept) => {
  expect(payslips('GB', gross).year.keptOfNext100).toBe(kept);
});
