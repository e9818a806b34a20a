import fc from 'fast-check';
import { countries, netSalary, salaryCountries, salaryRules } from '@/engine';
import { wageTax } from '@/engine/salary/countries/germanyTariff';
import { payrollFor } from '@/engine/salary/payroll';
import { netIn, YEARLY } from '@/engine/salary/payslip';
import { testReferenceCases } from '../../support/referenceCases';
import { anyEmployeeOf, keepsNothingOfRaise, testEveryCountry } from '../../support/salary';

describe.each(salaryCountries)('%s', (country) => {
  testReferenceCases(jest.requireActual(`../../reference/salary-${country}.json`), netSalary);

  test('a gross of 0 leaves nothing to tax and nothing to pay', () => {
    expect(netSalary({ country, grossAnnual: 0 })).toMatchObject({
      contributionsAnnual: 0,
      taxableAnnual: 0,
      incomeTaxAnnual: 0,
      netAnnual: 0,
      averageRatePct: null,
    });
  });

  test('every group of figures names its source', () => {
    for (const group of Object.values(salaryRules[country].figures)) expect(group.source).toMatch(/\w{3}/);
  });
});

test('the profiles and the rule sets agree on the countries and their currencies', () => {
  const supported = countries.filter((profile) => profile.salarySupported);
  expect(supported.map(({ code, currency }) => [code, currency]).sort()).toEqual(
    salaryCountries.map((code) => [code, salaryRules[code].currency]),
  );
});

test('a monthly gross is multiplied by the number of payments', () => {
  expect(netSalary({ country: 'DE', grossMonthly: 4000 }).grossAnnual).toBe(48_000);
  expect(netSalary({ country: 'IT', grossMonthly: 2000 }).grossAnnual).toBe(26_000);
  expect(netSalary({ country: 'ES', grossMonthly: 1221 }).grossAnnual).toBe(17_094);
});

test.each([
  [{ country: 'NO' }, 'unsupportedCountry', 'country'],
  [{ country: 'constructor' }, 'unsupportedCountry', 'country'],
  [{ grossAnnual: -1 }, 'outOfRange', 'grossAnnual'],
  [{ grossAnnual: NaN }, 'outOfRange', 'grossAnnual'],
  [{ grossAnnual: 1e12 + 1 }, 'outOfRange', 'grossAnnual'],
  [{ options: { taxClass: 7 } }, 'outOfRange', 'taxClass'],
  [{ options: { children: 1.5 } }, 'outOfRange', 'children'],
  [{ options: { childAllowances: 0.25 } }, 'outOfRange', 'childAllowances'],
  [{ options: { saxony: 'false' } }, 'outOfRange', 'saxony'],
  [{ options: { taxclass: 3 } }, 'unknownOption', 'taxclass'],
  [{ country: 'ES', options: { children: 1, childrenUnder3: 2 } }, 'exceedsOtherOption', 'childrenUnder3'],
])('%j is refused', (input, error, field) => {
  expect(netSalary({ country: 'DE', grossAnnual: 48_000, ...input })).toEqual({ error, field });
});

test('the German tariff equals exact arithmetic at every euro of its two curved zones', () => {
  const exact = (income) => {
    const [origin, square, linear, constant] =
      income <= 17_799 ? [12_348, 91_451n, 1400n, 0n] : [17_799, 17_310n, 2397n, 103_487n];
    const y = BigInt(income - origin);
    return Number((square * y * y + linear * y * 10n ** 6n + constant * 10n ** 8n) / 10n ** 10n);
  };
  const incomes = Array.from({ length: 69_878 - 12_348 }, (_, index) => 12_349 + index);
  expect(incomes.filter((income) => wageTax(income, 1) !== exact(income))).toEqual([]);
});

describe('net rises with gross', () => {
  test('in Germany from 55,000 to 60,000', () => {
    const net = (grossAnnual) => netSalary({ country: 'DE', grossAnnual }).netAnnual;
    for (let gross = 55_000; gross < 60_000; gross += 1000)
      expect(net(gross + 1000)).toBeGreaterThan(net(gross));
  });

  const line = (salary, id) => salary.payslips.at(-1).taxLines.find((entry) => entry.id === id);

  /** Differs between two salaries exactly when one of the country's cliffs lies between them. */
  const sideOfCliffs = {
    DE: (salary) => salary.scheme === 'minijob',
    ES: () => 'none',
    FR: (salary) => [salary.grossAnnual > 48_060, line(salary, 'withholding')?.ratePct],
    GB: () => 'none',
    IT: (salary, { municipalExemptUpTo = 0 }) => [
      line(salary, 'incomeTax').amount > 0,
      [8500, 15_000, 20_000, 28_000, 30_000, 35_000, 35_100, 35_200, 50_000, 90_000, municipalExemptUpTo].map(
        (limit) => salary.taxableAnnual > limit,
      ),
    ],
    RO: ({ payslips: [month] }, { period, mealVouchersMonthly = 0 }) => {
      const wage = period === 'janJun' ? 4050 : 4325;
      return [month.gross > wage, month.gross + Math.round(mealVouchersMonthly) > wage + 2000];
    },
  };

  /** A raise that outweighs statutory rounding. Spain cuts its rate, so its steps grow with the pay. */
  const raiseFor = (country, gross) => ({ ES: 5 + gross / 2000, GB: 600, RO: 120 })[country] ?? 20;

  function expectRiseUpTo(employee, gross) {
    if (keepsNothingOfRaise(employee, gross)) return;
    const { country, options } = employee;
    const higher = netSalary({ ...employee, grossAnnual: gross });
    const lower = netSalary({ ...employee, grossAnnual: Math.max(0, gross - raiseFor(country, gross)) });
    const [before, after] = [lower, higher].map((salary) =>
      JSON.stringify(sideOfCliffs[country](salary, options)),
    );
    if (before !== after || lower.grossAnnual === 0) return;
    if (higher.netAnnual === 0) expect(lower.netAnnual).toBeLessThanOrEqual(0);
    else expect(higher.netAnnual).toBeGreaterThan(lower.netAnnual);
  }

  testEveryCountry('except across a cliff', expectRiseUpTo);

  // A random gross seldom lands beside a cliff, so this walks over all the pay that has thresholds.
  test.each(salaryCountries)('%s: there is no other cliff up to 130,000', (country) => {
    const walk = (employee) => {
      const { yearAt } = payrollFor(employee);
      let [higher, higherNet] = [130_000, Infinity];
      for (let gross = higher; gross > 0; gross -= raiseFor(country, gross)) {
        const net = netIn(yearAt(gross), YEARLY);
        if (net >= higherNet) expectRiseUpTo(employee, higher);
        [higher, higherNet] = [gross, net];
      }
    };
    fc.assert(fc.property(fc.noShrink(anyEmployeeOf(country)), walk), {
      examples: [[{ country, options: {} }]],
      numRuns: Math.ceil(fc.readConfigureGlobal().numRuns / 75),
    });
  });

  test('but not where British deductions come to 104% of a raise', () => {
    const options = { scotland: true, pensionPercent: 60, studentLoanPlan: 'plan4', postgraduateLoan: true };
    expect(netSalary({ country: 'GB', grossAnnual: 280_000, options }).payslips.at(-1).keptOfNext100).toBe(
      -4,
    );
  });
});
