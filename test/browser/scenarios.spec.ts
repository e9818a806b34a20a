import { expect, test } from './app';

const flat = {
  id: 'flat',
  tool: 'loan',
  name: 'Flat',
  currency: 'RON',
  inputs: { principal: 12000, annualRatePct: 0, months: 12 },
  createdAt: '2027-01-04T09:00:00.000Z',
};

test('a scenario is saved and reopened as it was typed', async ({ app }) => {
  await app.open('/loan');
  await app.fill({ principal: '100000', annualRatePct: '6,875', months: '30' });
  await app.tap('save-scenario');
  await app.fill({ name: '<b>House</b>' });
  await app.tap('save-entry');
  await expect(app.id('sheet')).toHaveCount(0);
  await app.fill({ principal: '5' });

  await app.visit('/scenarios');
  await expect(app.id('entry')).toContainText('<b>House</b>');
  await app.tap('entry');
  await expect(app.result('payment')).toHaveText('€656.93');
  await expect(app.field('months')).toHaveValue('30');
});

test('a scenario keeps its own currency', async ({ app }) => {
  await app.open('/scenarios', { scenarios: [flat] });
  await app.tap('entry');
  await expect(app.result('payment')).toHaveText('RON 1,000.00');
});

test('a scenario is renamed, deleted and brought back', async ({ app }) => {
  await app.open('/scenarios', { scenarios: [flat] });
  await app.tap('edit-entry');
  await app.fill({ name: 'Studio' });
  await app.tap('save-entry');
  await expect(app.id('entry')).toContainText('Studio');

  await app.tap('edit-entry');
  await app.tap('delete-entry');
  await expect(app.id('entry')).toHaveCount(0);
  await app.tap('toast-action');
  await expect(app.id('entry')).toHaveCount(1);
  expect((await app.stored()).scenarios).toEqual([{ ...flat, name: 'Studio' }]);
});

test('a sheet asks before it drops what was typed', async ({ app }) => {
  await app.open('/scenarios', { scenarios: [flat] });
  await app.tap('edit-entry');
  await app.fill({ name: 'Studio' });
  await app.tap('close-sheet');
  await app.tap('cancel');
  await expect(app.field('name')).toHaveValue('Studio');
  await app.tap('close-sheet');
  await app.tap('confirm');
  await expect(app.id('sheet')).toHaveCount(0);
  await expect(app.id('entry')).toContainText('Flat');
});
