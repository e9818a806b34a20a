import { startPhone } from '../support/notifeePhone';

const rent = {
  id: 'rent',
  title: 'Rent',
  amount: 987.65,
  currency: 'EUR',
  dueDate: '2027-01-31',
  repeat: 'monthly',
  remind: true,
};
const once = { ...rent, repeat: 'none' };

async function startApp(options) {
  const phone = startPhone(options);
  const store = jest.requireActual('@/shared/stores/useDataStore');
  const { changeSettings } = jest.requireActual('@/shared/stores/settings');
  const reminders = jest.requireActual('@/shared/services/reminders');
  const settle = async (work) => (await Promise.all([work, jest.runAllTimersAsync()]))[0];
  await settle(reminders.watchReminders());
  return {
    ...store,
    ...reminders,
    phone,
    settle,
    pending: () => [...phone.pending.keys()],
    setEvents: (events) => settle(store.changeData((data) => ({ ...data, events }))),
    setSettings: (settings) => settle(changeSettings(() => settings)),
  };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 7, 15) }));
afterEach(() => jest.useRealTimers());

test('a reminder comes at 09:00 local time, with the title and date but no amount', async () => {
  const app = await startApp();
  await app.setEvents([
    { ...once, dueDate: '2027-03-28' },
    { ...rent, id: 'silent', remind: false },
  ]);
  expect([...app.phone.pending.values()]).toMatchObject([
    {
      title: 'Rent',
      body: 'Due on 28 Mar 2027',
      trigger: { timestamp: new Date(2027, 2, 28, 9).getTime() },
    },
  ]);
});

test('of 60 monthly events the soonest 48 are pending', async () => {
  const app = await startApp();
  const dueDates = ['2027-01-07', '2027-01-09', '2027-01-10', '2027-01-11', '2027-01-08'];
  const events = Array.from({ length: 60 }, (_, index) => ({
    ...rent,
    id: `${index}`,
    dueDate: dueDates[index % 5],
  }));
  await app.setEvents(events);
  const ahead = events.filter(({ dueDate }) => dueDate !== '2027-01-07');
  expect(app.pending().sort()).toEqual(ahead.map(({ id, dueDate }) => `${id}@${dueDate}`).sort());
});

test('a repeat is topped up as its reminders are delivered', async () => {
  const app = await startApp();
  await app.setEvents([rent]);
  expect(app.pending().slice(0, 3)).toEqual(['rent@2027-01-31', 'rent@2027-02-28', 'rent@2027-03-31']);
  app.phone.pending.delete('rent@2027-01-31');
  jest.setSystemTime(new Date(2027, 0, 31, 9, 1));
  await app.rebuildReminders();
  expect(app.pending()).toHaveLength(48);
  expect(app.pending().at(-1)).toBe('rent@2031-01-31');
});

test.each([
  [8, ['rent@2027-01-07']],
  [15, []],
])('an event due today and added at %i:00 is saved, with the reminders %j', async (hour, pending) => {
  jest.setSystemTime(new Date(2027, 0, 7, hour));
  const app = await startApp();
  expect(await app.setEvents([{ ...once, dueDate: '2027-01-07' }])).toBeNull();
  expect(app.pending()).toEqual(pending);
});

test('reminders follow an event that is moved, deleted, restored and erased', async () => {
  const app = await startApp();
  await app.setEvents([rent]);
  await app.setEvents([{ ...once, dueDate: '2027-02-01' }]);
  expect(app.pending()).toEqual(['rent@2027-02-01']);
  await app.setEvents([]);
  expect(app.pending()).toEqual([]);
  await app.setEvents([once]);
  expect(app.pending()).toEqual(['rent@2027-01-31']);
  await app.settle(app.eraseData());
  expect(app.pending()).toEqual([]);
});

test('reminders follow the language and the notifications switch', async () => {
  const app = await startApp();
  await app.setEvents([once]);
  await app.setSettings({ language: 'de' });
  expect(app.phone.pending.get('rent@2027-01-31').body).toBe('Fällig am 31. Jan. 2027');
  await app.setSettings({ notificationsEnabled: false });
  expect(app.pending()).toEqual([]);
});

test('nothing is asked or scheduled without permission, and granting it schedules', async () => {
  const app = await startApp({ status: 0 });
  await app.setEvents([once]);
  expect(app.pending()).toEqual([]);
  expect(app.phone.native.requestPermission).not.toHaveBeenCalled();
  await app.settle(jest.requireActual('@/shared/services/notifications').askPermission());
  expect(app.pending()).toEqual(['rent@2027-01-31']);
});

test('a scheduling failure keeps the event, and the next run makes up for it', async () => {
  const app = await startApp();
  app.phone.native.getTriggerNotificationIds.mockRejectedValueOnce(new Error('unavailable'));
  expect(await app.setEvents([once])).toBeNull();
  expect(app.pending()).toEqual([]);
  await app.rebuildReminders();
  expect(app.pending()).toEqual(['rent@2027-01-31']);
});

test('a slow run cannot bring back the reminder of an event deleted meanwhile', async () => {
  const app = await startApp();
  app.phone.native.getTriggerNotificationIds.mockImplementationOnce(async () => {
    await app.changeData((data) => ({ ...data, events: [] }));
    return new Promise((resolve) => setTimeout(resolve, 1000, []));
  });
  await app.setEvents([once]);
  expect(app.phone.native.createTriggerNotification).toHaveBeenCalledTimes(1);
  expect(app.pending()).toEqual([]);
});

test('reminders stay when the stored data cannot be read', async () => {
  const app = await startApp();
  await app.setEvents([once]);
  app.useDataStore.setState({ ...app.useDataStore.getInitialState(), status: 'failed' });
  await app.rebuildReminders();
  expect(app.pending()).toEqual(['rent@2027-01-31']);
});
