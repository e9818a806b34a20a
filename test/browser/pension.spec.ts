import { expect, test } from './app';

test('the pension follows the typing and lists its assumptions', async ({ app }) => {
  await app.open('/');
  await app.tap('tool-pension');
  await expect(app.result('monthlyPension')).toHaveText('€2,153.30');
  await expect(app.result('finalSalary')).toHaveText('€4,921.82');
  await expect(app.result('fullCareer')).toHaveText('40');
  await expect(app.result('earnedPct')).toHaveText('87.5%');
  await expect(app.id('assumptions')).toContainText('in the money of the year you retire');

  await app.fill({ contributionYears: '20', salaryGrowthPct: '0' });
  await expect(app.result('monthlyPension')).toHaveText('€1,500.00');
});

test('a retirement age below the current age is an error', async ({ app }) => {
  await app.open('/pension?currentAge=50&retirementAge=49');
  await expect(app.error('retirementAge')).toContainText('cannot be below your current age');
  await expect(app.id(/^result-/)).toHaveCount(0);
});
