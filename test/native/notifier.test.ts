import { startPhone } from '../support/notifeePhone';

const NOW = new Date('2027-01-07T12:00:00Z').getTime();
const HOUR = 3_600_000;

const load = () => jest.requireActual('@/shared/services/notifications');
const notice = (id, rest = {}) => ({
  id,
  channel: 'reminders',
  language: 'de',
  title: 'Miete',
  body: 'Heute',
  ...rest,
});
const inHours = (id, hours) => notice(id, { at: new Date(NOW + hours * HOUR) });

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

describe.each(['android', 'ios'])('on %s', (os) => {
  test('reading the permission asks nothing; asking records the answer', async () => {
    const phone = startPhone({ os, status: os === 'ios' ? -1 : 0 });
    const { askPermission, checkPermission, usePermissionStore } = load();
    expect(await checkPermission()).toBe(false);
    expect(phone.native.requestPermission).not.toHaveBeenCalled();
    expect(await askPermission()).toBe(true);
    expect(usePermissionStore.getState().allowed).toBe(true);
  });

  test('a new set replaces the pending one, skips past times and leaves what is shown', async () => {
    const phone = startPhone({ os });
    const { notifier } = load();
    await notifier.show(notice('seen'));
    await notifier.replaceScheduled([inHours('old', 1), inHours('both', 2)]);
    await notifier.replaceScheduled([
      inHours('past', -1),
      inHours('now', 0),
      inHours('both', 3),
      inHours('new', 4),
    ]);
    expect([...phone.pending.keys()]).toEqual(['both', 'new']);
    expect(phone.pending.get('both').trigger.timestamp).toBe(NOW + 3 * HOUR);
    expect([...phone.shown.keys()]).toEqual(['seen']);
  });

  test('cancelling everything removes pending and shown notifications', async () => {
    const phone = startPhone({ os });
    const { notifier } = load();
    await notifier.show(notice('seen'));
    await notifier.replaceScheduled([inHours('later', 1)]);
    await notifier.cancelAll();
    expect([phone.pending.size, phone.shown.size]).toEqual([0, 0]);
  });
});

test('a notification that is running late stays pending', async () => {
  const phone = startPhone();
  const { notifier } = load();
  await notifier.replaceScheduled([inHours('late', 1)]);
  jest.setSystemTime(NOW + 1.5 * HOUR);
  await notifier.replaceScheduled([inHours('late', 1), inHours('next', 24)]);
  expect([...phone.pending.keys()]).toEqual(['late', 'next']);
});

test('one refused notification does not hold back the rest', async () => {
  const phone = startPhone();
  phone.native.createTriggerNotification.mockRejectedValueOnce(new Error('refused'));
  await load().notifier.replaceScheduled([inHours('first', 1), inHours('second', 2)]);
  expect([...phone.pending.keys()]).toEqual(['second']);
});

test.each([
  ['android', '&lt;b&gt;Gas&lt;/b&gt; &amp;amp; water'],
  ['ios', '<b>Gas</b> &amp; water'],
])('markup in a text stays text on %s', async (os, sent) => {
  const phone = startPhone({ os });
  const typed = '<b>Gas</b> &amp; water';
  await load().notifier.show(notice('a', { title: typed, body: typed }));
  expect(phone.shown.get('a')).toMatchObject({ title: sent, body: sent });
});

test('an Android notification has a named channel and the icon, and opens the app', async () => {
  const phone = startPhone();
  await load().notifier.show(notice('a'));
  expect(phone.channels.get('reminders').name).toBe('Erinnerungen');
  expect(phone.shown.get('a').android).toMatchObject({
    channelId: 'reminders',
    smallIcon: 'notification_icon',
    pressAction: { id: 'default' },
  });
});

test.each([
  [30, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  [31, 'SET_AND_ALLOW_WHILE_IDLE'],
])('Android API %i gets an alarm that needs no permission', async (version, type) => {
  const phone = startPhone({ version });
  await load().notifier.replaceScheduled([inHours('a', 1)]);
  const { AlarmType } = jest.requireActual('@notifee/react-native');
  expect(phone.pending.get('a').trigger.alarmManager.type).toBe(AlarmType[type]);
});

test('only a delivery runs the background task, so scheduling from it cannot loop', async () => {
  startPhone();
  const register = jest.spyOn(jest.requireActual('react-native').AppRegistry, 'registerHeadlessTask');
  const task = jest.fn(async () => undefined);
  load().notifier.onBackgroundDelivery(task);
  const { EventType } = jest.requireActual('@notifee/react-native');
  const [, provider] = register.mock.calls.find(([name]) => name === 'app.notifee.notification-event');
  await provider()({ type: EventType.TRIGGER_NOTIFICATION_CREATED, detail: {} });
  expect(task).not.toHaveBeenCalled();
  await provider()({ type: EventType.DELIVERED, detail: {} });
  expect(task).toHaveBeenCalledTimes(1);
});

test('without the native module, as in Expo Go, permission counts as denied', async () => {
  startPhone();
  delete jest.requireActual('react-native').NativeModules.NotifeeApiModule;
  expect(await load().askPermission()).toBe(false);
});
