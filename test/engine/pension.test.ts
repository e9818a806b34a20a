import fc from 'fast-check';
import { pension } from '@/engine';
import { anyAmount, anyPercent } from '../support/arbitraries';
import { testRefusals } from '../support/refusals';
import { expectSane } from '../support/sane';

const career = {
  currentAge: 40,
  retirementAge: 65,
  salary: 3000,
  contributionYears: 10,
  replacementRatePct: 50,
  salaryGrowthPct: 2,
};

test.each([
  [{}, { monthlyPension: 2153.3, finalSalary: 4921.82, yearsLeft: 25, totalYears: 35, earnedPct: 87.5 }],
  [
    { contributionYears: 22, salaryGrowthPct: 0 },
    { monthlyPension: 1500, totalYears: 47, earnedPct: 100 },
  ],
  [
    { retirementAge: 40, contributionYears: 10.5 },
    { monthlyPension: 393.75, yearsLeft: 0 },
  ],
  [{ salary: 2.01, contributionYears: 15, salaryGrowthPct: 0 }, { monthlyPension: 1.01 }],
  [{ retirementAge: 39 }, { error: 'retirementInPast', field: 'retirementAge' }],
  [{ contributionYears: 41 }, { error: 'moreYearsThanAge', field: 'contributionYears' }],
  [{ salary: 1e12, salaryGrowthPct: 100 }, { error: 'resultTooLarge' }],
])('%j gives %j', (change, expected) => {
  expect(pension({ ...career, ...change })).toMatchObject(expected);
});

testRefusals(pension, career, [
  ['currentAge', 40.5],
  ['retirementAge', 101],
  ['salary', -1],
  ['contributionYears', NaN],
  ['replacementRatePct', 101],
  ['salaryGrowthPct', -1],
]);

test('a pension is a sane figure and never above the final salary', () => {
  const anyAges = fc.array(fc.nat(100), { minLength: 3, maxLength: 3 });
  const anyPay = fc.record({
    salary: anyAmount,
    replacementRatePct: anyPercent,
    salaryGrowthPct: anyPercent,
  });
  fc.assert(
    fc.property(anyAges, anyPay, (ages, pay) => {
      const [contributionYears, currentAge, retirementAge] = [...ages].sort((a, b) => a - b);
      const result = pension({ contributionYears, currentAge, retirementAge, ...pay });
      expectSane(result);
      if (result.error) expect(result.error).toBe('resultTooLarge');
      else expect(result.monthlyPension).toBeLessThanOrEqual(result.finalSalary);
    }),
  );
});
