import { anAlert } from '../support/alerts';
import { expect, test } from './app';
import { answerBanks } from './feeds';
import { watchNotifications } from './notifications';

async function createAlert(app, threshold) {
  await app.tap('add-entry');
  await app.fill({ threshold });
  await app.tap('save-entry');
  await expect(app.id('sheet')).toBeHidden();
}

/** Each refresh brings another rate, so that the screen shows when it is done. */
async function refreshTo(app, page, rate) {
  await answerBanks(page, { ecb: { '2027-01-06': { USD: rate } } });
  await app.tap('refresh');
  await expect(app.id('entry')).toContainText(`Latest rate: ${rate}`);
}

test.beforeEach(({ page }) => answerBanks(page));

test('acceptance 7: rate alert', async ({ app, page }) => {
  const seen = await watchNotifications(page, 'granted');
  await app.open('/alerts');
  await expect(page.getByText('No alerts yet')).toBeVisible();
  expect(seen.questions).toBe(0);

  await createAlert(app, '0.5');
  await expect(app.id('entry')).toContainText('EUR/USD above 0.5000');
  await refreshTo(app, page, '1.1100');
  await expect.poll(() => seen.shown).toHaveLength(1);

  await refreshTo(app, page, '1.1200');
  await page.reload();
  await refreshTo(app, page, '1.1300');
  await expect(app.id('triggered')).toHaveText('Triggered on 7 Jan 2027');
  expect(seen).toMatchObject({ questions: 1, shown: [{ title: 'EUR/USD is above 0.5000' }] });
});

test('with permission denied, a crossing shows in the app under the banner', async ({ app, page }) => {
  const seen = await watchNotifications(page, 'denied');
  await app.open('/alerts');
  await createAlert(app, '1,2');
  await expect(app.id('notifications-banner')).toBeVisible();
  await refreshTo(app, page, '1.2100');
  await expect(app.id('toast')).toContainText('EUR/USD is above 1.2000');
  await expect(app.id('triggered')).toBeVisible();
  expect(seen.shown).toEqual([]);

  await refreshTo(app, page, '1.1900');
  await expect(app.id('triggered')).toBeHidden();
});

test('opening the app checks the alerts, whatever the screen', async ({ app, page }) => {
  await watchNotifications(page, 'denied');
  await app.open('/', { alerts: [anAlert()] });
  await expect(app.id('toast')).toContainText('EUR/USD is above 0.5000');
  await app.tap('toast-action');
  await expect(app.id('triggered')).toBeVisible();
});

test("the converter's bell opens a new alert for its pair", async ({ app }) => {
  await app.open('/converter?from=CHF&to=RON');
  await app.tap('new-alert');
  await expect(app.id('sheet')).toContainText('Latest rate: 5.2500 (BNR, 5 Jan 2027)');
  await app.fill({ threshold: '5.12345' });
  await expect(app.id('sheet')).toContainText('already past');
  await app.tap('option-below');
  await app.tap('save-entry');
  await expect(app.id('entry')).toContainText('CHF/RON below 5.12345');
  await app.tap('back');
  await expect(app.id('open-alerts')).toContainText('1 active');
});

test('an alert is armed again by a new rule or its switch, but not by saving it as it is', async ({
  app,
  page,
}) => {
  const storedAlert = async () => (await app.stored()).alerts[0];
  await app.open('/alerts', { alerts: [anAlert()] });
  await expect(app.id('triggered')).toBeVisible();

  await app.tap('entry');
  await app.tap('save-entry');
  await expect(app.id('sheet')).toBeHidden();
  expect(await storedAlert()).toMatchObject({ armed: false });

  await app.tap('entry');
  await app.fill({ threshold: '0.6' });
  await app.tap('save-entry');
  await expect.poll(storedAlert).toMatchObject({ threshold: 0.6, armed: true });

  await refreshTo(app, page, '1.1100');
  await expect(app.id('triggered')).toBeVisible();
  await app.tap('switch-active');
  await expect(app.id('switch-active')).not.toBeChecked();
  await app.tap('switch-active');
  await expect.poll(storedAlert).toMatchObject({ active: true, armed: true });
});

test('an alert whose currency the bank dropped says so, and can be deleted', async ({ app, page }) => {
  await app.open('/alerts', { alerts: [anAlert({ to: 'JPY' })] });
  await expect(app.id('entry')).toContainText('no rate for this currency');
  await app.tap('entry');
  await app.tap('delete-entry');
  await expect(page.getByText('No alerts yet')).toBeVisible();
});

for (const [to, threshold, fieldAtFault] of [
  ['BAM', '2', 'to'],
  ['MKD', '60', 'to'],
  ['USD', '0', 'threshold'],
]) {
  test(`an alert on EUR/${to} at ${threshold} is refused`, async ({ app }) => {
    await app.open(`/alerts?from=EUR&to=${to}`);
    await app.fill({ threshold });
    await expect(app.error(fieldAtFault)).toBeVisible();
    await expect(app.id('save-entry')).toBeDisabled();
  });
}
