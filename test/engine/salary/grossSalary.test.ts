import { grossSalary, netSalary } from '@/engine';
import { payrollFor } from '@/engine/salary/payroll';
import { MONTHLY, netIn, YEARLY } from '@/engine/salary/payslip';
import { lowestReaching } from '@/engine/salary/solver';
import { cents, keepsNothingOfRaise, testEveryCountry } from '../../support/salary';

testEveryCountry('net to gross inverts gross to net, by year', (employee, grossAnnual) => {
  const { netAnnual } = netSalary({ ...employee, grossAnnual });
  if (netAnnual < 0) return;
  const found = grossSalary({ ...employee, netAnnual });
  expect(found.netAnnual).toBeGreaterThanOrEqual(netAnnual);
  if (!keepsNothingOfRaise(employee, grossAnnual)) expect(found.grossAnnual).toBeLessThanOrEqual(grossAnnual);
  expect(found).toEqual(netSalary({ ...employee, grossAnnual: found.grossAnnual }));
  if (found.grossAnnual === 0) return;
  expect(netSalary({ ...employee, grossAnnual: found.grossAnnual - 0.01 }).netAnnual).toBeLessThan(netAnnual);
});

testEveryCountry('net to gross inverts gross to net, by month', (employee, gross) => {
  const [payslip] = netSalary({ ...employee, grossMonthly: Math.floor(cents(gross) / 15) / 100 }).payslips;
  if (payslip.net < 0) return;
  const [found] = grossSalary({ ...employee, netMonthly: payslip.net }).payslips;
  expect(found.net).toBeGreaterThanOrEqual(payslip.net);
  expect(found.gross).toBeLessThanOrEqual(payslip.gross);
});

/** Tries every cent of a range, and keeps each gross whose net beats all before it. */
function recordsBetween(employee, from, to) {
  const { yearAt } = payrollFor(employee);
  const records = [];
  // The first few could be beaten by rounding just below the range.
  let best = netIn(yearAt(from), YEARLY) + (employee.country === 'RO' ? 30 : 5);
  for (let gross = cents(from); gross <= cents(to); gross++) {
    const net = netIn(yearAt(gross / 100), YEARLY);
    if (net <= best) continue;
    records.push({ gross: gross / 100, lowestNet: (cents(best) + 1) / 100, net });
    best = net;
  }
  return records;
}

test.each([
  ['the end of the Minijob', 'DE', {}, 7200, 7300],
  ['the end of the Minijob in class 6', 'DE', { taxClass: 6 }, 7200, 8600],
  ['the uneven tariff of class 5', 'DE', { taxClass: 5, churchTaxPercent: 9 }, 36_000, 36_100],
  ['the two-euro steps of class 3', 'DE', { taxClass: 3, churchTaxPercent: 9 }, 60_000, 60_060],
  ['a rate that tips back and forth', 'ES', {}, 44_000, 44_200],
  ['the social security ceiling', 'FR', {}, 48_030, 48_200],
  ['a step of the neutral rate', 'FR', { taxMethod: 'neutral' }, 23_800, 24_100],
  ['the first loan repayment', 'GB', { studentLoanPlan: 'plan1' }, 27_000, 27_100],
  ['the start of the supplement', 'IT', {}, 8950, 9600],
  ['15,000 of taxable income', 'IT', {}, 16_480, 16_800],
  ['20,000 of taxable income', 'IT', {}, 21_980, 22_100],
  ['35,000 of taxable income', 'IT', { dependentSpouse: true }, 38_500, 38_900],
  ['the minimum wage', 'RO', {}, 51_800, 51_950],
])('the solver agrees with trying every cent around %s in %s', (_title, country, options, from, to) => {
  const records = recordsBetween({ country, options }, from, to);
  const isAfterGap = (index) => records[index].gross - records[index - 1]?.gross > 0.5;
  const sample = records.filter(
    ({ net, lowestNet }, index) => index % 997 === 0 || isAfterGap(index) || net - lowestNet > 0.5,
  );
  expect(sample.length).toBeGreaterThan(1);
  for (const { gross, lowestNet, net } of sample) {
    const found = [lowestNet, net].map(
      (netAnnual) => grossSalary({ country, options, netAnnual }).grossAnnual,
    );
    expect(found).toEqual([gross, gross]);
  }
});

test.each([{}, { period: 'janJun', dependants: 4, under26: true, mealVouchersMonthly: 600 }])(
  'the solver agrees with trying every leu of a Romanian month, with %j',
  (options) => {
    const { yearAt } = payrollFor({ country: 'RO', options });
    const nets = Array.from({ length: 8000 }, (_, gross) => netIn(yearAt(12 * gross), MONTHLY));
    for (let netMonthly = 2300; netMonthly < 4300; netMonthly += 7) {
      const [found] = grossSalary({ country: 'RO', options, netMonthly }).payslips;
      expect(found.gross).toBe(nets.findIndex((net) => net >= netMonthly));
    }
  },
);

test.each([
  [2699, 4325, 2699],
  [2650, 4325, 2699],
  [4504, 7699, 4504],
])('a Romanian net of %d a month needs %d, which pays %d', (netMonthly, gross, net) => {
  expect(grossSalary({ country: 'RO', netMonthly }).payslips[0]).toMatchObject({ gross, net });
});

test('a monthly net in Spain is that of an ordinary month', () => {
  const { payslips, grossAnnual } = grossSalary({ country: 'ES', netMonthly: 1628.5 });
  expect(payslips[0].net).toBe(1628.5);
  expect(Math.abs(grossAnnual - 30_000)).toBeLessThan(5);
});

test('a net that no allowed gross reaches is refused', () => {
  expect(grossSalary({ country: 'DE', netAnnual: 1e12 })).toEqual({
    error: 'netOutOfReach',
    field: 'netAnnual',
  });
  expect(grossSalary({ country: 'DE', netMonthly: NaN })).toEqual({
    error: 'outOfRange',
    field: 'netMonthly',
  });
});

test('the number of tries grows with the digits of the answer, not with its size', () => {
  const probe = jest.fn((gross) => {
    const shortfall = 4e13 - gross / 2;
    return { shortfall, gap: shortfall - 2, stage: 0, wobble: 250, notch: Math.floor(gross / 100) };
  });
  expect(lowestReaching(probe, 1e14)).toBe(8e13);
  expect(probe.mock.calls.length).toBeLessThan(150);
});

test('the number of tries is bounded where the net stays a cent short', () => {
  const probe = jest.fn((gross) => ({ shortfall: gross < 5e6 ? 1 : 0, gap: 0, stage: 0 }));
  expect(lowestReaching(probe, 1e14)).toBe(5e6);
  expect(probe.mock.calls.length).toBeLessThan(1500);
});
