import { demoData } from '../../dev/demoData';
import { expect, test } from './app';
import { breakStorage } from './device';

async function pick(app, kind, code, query?) {
  await app.tap(`select-${kind}`);
  if (query) await app.id(`${kind}-search`).fill(query);
  await app.tap(`${kind}-${code}`);
}

test('acceptance 11: language and country are independent', async ({ app }) => {
  await app.open('/settings');
  await pick(app, 'language', 'fr');
  await expect(app.id('select-country')).toContainText('Allemagne');
  await pick(app, 'country', 'GB', 'UK');
  await expect(app.id('title')).toHaveText('Réglages');
  await expect(app.id('select-country')).toContainText('Royaume-Uni');
  await expect(app.id('select-currency')).toContainText('GBP');

  await app.tap('back');
  await app.tap('tool-vat');
  await expect(app.id('title')).toHaveText('TVA');
  await app.fill({ amount: '100' });
  await expect(app.result('gross')).toHaveText('120,00 £');
  await app.tap('option-5');
  await expect(app.result('gross')).toHaveText('105,00 £');
});

test('a currency chosen apart stays on a move, and all three choices survive a restart', async ({
  page,
  app,
}) => {
  await app.open('/settings');
  await pick(app, 'currency', 'CHF', 'chf');
  await pick(app, 'country', 'PL', 'poland');
  await pick(app, 'language', 'ro');
  await expect(app.id('title')).toHaveText('Setări');
  await page.reload();
  await expect(app.id('select-language')).toContainText('Română');
  await expect(app.id('select-country')).toContainText('Polonia');
  await expect(app.id('select-currency')).toContainText('CHF');
});

test('a choice that cannot be saved is not shown as made', async ({ page, app }) => {
  await app.open('/settings');
  await page.evaluate(breakStorage, 'setItem');
  await pick(app, 'language', 'de');
  await expect(app.id('toast')).toContainText('Not saved');
  await expect(app.id('select-language')).toContainText('English');
});

test('the notifications switch is kept, and says when the system blocks them', async ({ page, app }) => {
  await app.open('/settings', { events: demoData('2027-01-07').events });
  await app.tap('notifications');
  await expect(app.id('notifications')).not.toBeChecked();
  await page.reload();
  await expect(app.id('notifications')).not.toBeChecked();
  await expect(app.id('notifications-banner')).toHaveCount(0);

  await app.tap('notifications');
  await expect(app.id('notifications')).toBeChecked();
  await expect(app.id('notifications-banner')).toBeVisible();
});

test('Settings explains backups, gives the disclaimer and leads to the country profiles', async ({
  page,
  app,
}) => {
  await app.open('/settings');
  await expect(app.id('backup-note')).toContainText(/only backup.*not encrypted/);
  await expect(app.id('disclaimer')).toContainText('Not financial, tax or investment advice');
  await app.tap('open-profile');
  await expect(page).toHaveURL(/\/countries\/DE$/);
  await app.tap('back');
  await app.tap('open-countries');
  await expect(page).toHaveURL(/\/countries$/);
});
