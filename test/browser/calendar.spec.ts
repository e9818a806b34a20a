import { expect, test } from './app';
import { watchNotifications } from './notifications';

const rent = {
  id: 'rent',
  title: 'Rent',
  amount: 950,
  currency: 'EUR',
  dueDate: '2027-01-31',
  repeat: 'monthly',
  remind: true,
};

test('a monthly payment on the 31st falls on the last day of shorter months', async ({ app, page }) => {
  await app.open('/calendar');
  await expect(page.getByText('Nothing due this month')).toBeVisible();
  await app.tap('day-2027-01-31');
  await app.tap('add-entry');
  await app.fill({ title: 'Rent', amount: 950 });
  await app.tap('option-monthly');
  await app.tap('save-entry');
  await expect(app.id('entry')).toHaveAccessibleName('Rent, 31 Jan · Monthly, €950.00');

  await app.tap('nextMonth');
  await expect(app.id('entry')).toContainText('28 Feb');
  await expect(app.id('day-2027-02-28')).toHaveAccessibleName('Sunday, 28 February 2027, payment due');
  await app.tap('entry');
  await app.fill({ amount: '' });
  await app.tap('save-entry');
  await app.tap('nextMonth');
  await expect(app.id('entry')).toHaveAccessibleName('Rent, 31 Mar · Monthly');

  await app.tap('entry');
  await app.tap('delete-entry');
  await app.tap('today');
  await expect(app.id('month')).toHaveText('January 2027');
  await expect(app.id('entry')).toHaveCount(0);
});

test('the calendar turns to a due date picked in another month', async ({ app }) => {
  await app.open('/calendar');
  await app.tap('add-entry');
  await app.fill({ title: 'Insurance' });
  await app.tap('option-yearly');
  await app.tap('select-dueDate');
  for (const id of ['nextYear', 'nextMonth', 'day-2028-02-29']) await app.id('sheet').getByTestId(id).click();
  await app.tap('save-entry');
  await expect(app.id('month')).toHaveText('February 2028');
  await expect(app.id('entry')).toContainText('29 Feb');
  await app.tap('nextYear');
  await expect(app.id('entry')).toContainText('28 Feb');
});

test.describe('in August 2027', () => {
  test.use({ now: '2027-08-10T12:00:00Z' });

  test('the grid opens on Monday 26 July', async ({ app, page }) => {
    await app.open('/calendar');
    await expect(page.getByRole('radio').first()).toHaveAccessibleName('Monday, 26 July 2027');
    await expect(app.id('weekdays')).toHaveText('MoTuWeThFrSaSu');
  });
});

for (const [timezoneId, day, nineOClock] of [
  ['Atlantic/Azores', '2027-03-01', '10:00'],
  ['Europe/Bucharest', '2027-03-01', '07:00'],
  ['Europe/Berlin', '2027-03-28', '07:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId, now: Date.parse(day) - 12 * 3_600_000 });

    test(`${day} stays that day, and its reminder comes at ${nineOClock} UTC`, async ({ app, page }) => {
      const { shown } = await watchNotifications(page);
      await app.open('/calendar');
      await app.tap(`day-${day}`);
      await app.tap('add-entry');
      await app.fill({ title: 'Rent', amount: 950 });
      await app.tap('switch-remind');
      await app.tap('save-entry');
      await expect(app.id(`day-${day}`)).toHaveAccessibleName(/payment due/);
      expect((await app.stored()).events[0].dueDate).toBe(day);

      await page.clock.pauseAt(Date.parse(`${day}T${nineOClock}Z`) - 60_000);
      expect(shown).toEqual([]);
      await page.clock.fastForward('02:00');
      await expect
        .poll(() => shown)
        .toEqual([{ title: 'Rent', body: `Due on ${Number(day.slice(8))} Mar 2027` }]);
    });
  });
}

test('permission is asked for on saving a reminder, and a refusal shows the banner', async ({
  app,
  page,
}) => {
  await watchNotifications(page, 'denied');
  await app.open('/calendar', { events: [{ ...rent, remind: false }] });
  await app.tap('entry');
  await app.tap('switch-remind');
  expect(await page.evaluate(() => Notification.permission)).toBe('default');
  await app.tap('save-entry');
  await expect(app.id('notifications-banner')).toContainText('no permission');
  expect(await page.evaluate(() => Notification.permission)).toBe('denied');
  await expect(app.id('entry')).toContainText('Reminder');
});

test('the banner switches notifications back on', async ({ app, page }) => {
  await watchNotifications(page);
  await app.open('/calendar', { settings: { notificationsEnabled: false }, events: [rent] });
  await expect(app.id('notifications-banner')).toContainText('switched off in Settings');
  await app.tap('allow-notifications');
  await expect(app.id('notifications-banner')).toHaveCount(0);
  expect((await app.stored()).settings.notificationsEnabled).toBe(true);
});
