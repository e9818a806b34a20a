import { demoData } from '../../dev/demoData';
import { expect, test } from './app';
import { breakStorage, chooseFile, exportFile, mendStorage } from './device';

const demo = { ...demoData('2027-01-07'), alerts: [] };
const backupOf = (changes) => JSON.stringify({ format: 'florin', version: 1, ...demo, ...changes }, null, 2);

test('acceptance 10: backup round trip', async ({ page, app }) => {
  await app.open('/', { settings: { countryCode: 'AT' } });
  await app.tap('tool-net-worth');
  for (const item of [
    { name: 'Current account', value: '1,234.50' },
    { name: 'Holiday savings', value: '800' },
  ]) {
    await app.tap('add-entry');
    await app.fill(item);
    await app.tap('save-entry');
    await expect(app.id('sheet')).toHaveCount(0);
  }
  const before = await app.stored();
  await app.tap('back');
  await page.getByRole('button', { name: 'Settings' }).click();

  const backup = await exportFile(page, app);
  expect(backup.name).toBe('florin-backup-2027-01-07.json');
  await app.tap('delete-all');
  await app.tap('confirm');
  await expect(app.id('language-en')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);

  await chooseFile(page, app, backup.text);
  await expect(app.result('netWorthItems')).toHaveText('2');
  await app.tap('confirm');
  await app.tap('tool-net-worth');
  await expect(app.id('entry')).toHaveCount(2);
  await expect(app.result('total')).toHaveText('€2,034.50');
  expect(await app.stored()).toEqual(before);
});

test('an import replaces everything, but only once it is confirmed', async ({ page, app }) => {
  const italian = { settings: { ...demo.settings, language: 'it' }, debts: [] };
  const fromWindows = `\ufeff${backupOf(italian).replaceAll('\n', '\r\n')}`;
  await app.open('/settings', demo);
  await chooseFile(page, app, fromWindows);
  await expect(app.id('sheet')).toContainText('It replaces all your settings and entries');
  await app.tap('cancel');
  expect(await app.stored()).toMatchObject(demo);

  await chooseFile(page, app, fromWindows);
  await app.tap('confirm');
  await expect(app.id('toast')).toHaveText('Backup importato');
  await expect(app.id('title')).toHaveText('Impostazioni');
  expect(await app.stored()).toMatchObject({ ...demo, ...italian });
});

test('a bad file changes nothing, and the message names the entry and the field', async ({ page, app }) => {
  const german = { ...demo, settings: { language: 'de' } };
  await app.open('/settings', german);
  await chooseFile(page, app, backupOf({ events: [{ ...demo.events[0], dueDate: '2027-02-30' }] }));
  await expect(app.id('import-error')).toContainText(
    'Fälligkeiten, Eintrag 1 („Rent“), Feld „Fällig am“ (dueDate)',
  );
  await chooseFile(page, app, '{}', 'choose-another');
  await expect(app.id('import-error')).toContainText('keine Florin-Sicherung');
  await expect(app.id('confirm')).toHaveCount(0);
  expect(await app.stored()).toMatchObject(german);
});

test('an import onto a full disk says so, keeps the old data and can be repeated', async ({ page, app }) => {
  await app.open('/settings', demo);
  await chooseFile(page, app, backupOf({ debts: [] }));
  await page.evaluate(breakStorage, 'setItem');
  await app.tap('confirm');
  await expect(app.id('import-error')).toContainText('storage may be full');
  expect(await app.stored()).toMatchObject(demo);

  await page.evaluate(mendStorage);
  await app.tap('confirm');
  await expect(app.id('toast')).toHaveText('Backup imported');
  expect((await app.stored()).debts).toEqual([]);
});

test('Delete all asks first, and forgets what was typed too', async ({ page, app }) => {
  await app.open('/loan', demo);
  await app.fill({ principal: '123456' });
  await app.tap('back');
  await page.getByRole('button', { name: 'Settings' }).click();
  await app.tap('delete-all');
  await app.tap('cancel');
  expect(await app.stored()).toMatchObject(demo);

  await app.tap('delete-all');
  await app.tap('confirm');
  await expect(page).toHaveURL(/\/welcome$/);
  await chooseFile(page, app, backupOf({}));
  await app.tap('confirm');
  await app.tap('tool-loan');
  await expect(app.result('payment')).toHaveText('€1,055.67');
});
