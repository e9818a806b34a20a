import AsyncStorage from '@react-native-async-storage/async-storage';

import { checkAlerts } from '@/shared/services/alerts/checkAlerts';
import { takeUnseen } from '@/shared/services/alerts/unseen';
import { notifier } from '@/shared/services/notifications';
import { refreshRates } from '@/shared/services/rates/latestRates';
import { changeSettings } from '@/shared/stores/settings';
import { changeData, useDataStore } from '@/shared/stores/useDataStore';

import { anAlert } from '../support/alerts';
import { setUpBanks } from '../support/banks';
import { FAULTS } from '../support/feedServer';
import { bnrFile, ecbFile } from '../support/rateFiles';

jest.mock('@/shared/services/notifications/notifier', () => jest.requireActual('../support/fakeNotifier'));

const server = setUpBanks();

const store = (...alerts) => changeData((data) => ({ ...data, alerts }));
const dollarAt = (USD, date = '2027-01-06') => ecbFile({ [date]: { USD } });

/** The number of notifications that a refresh with this reply sends. */
async function refreshWith(reply, fault) {
  notifier.show.mockClear();
  server.serve(reply, fault);
  await refreshRates('user').then(checkAlerts);
  return notifier.show.mock.calls.length;
}

beforeEach(() => store(anAlert({ threshold: 1.1 })));

test('one notification for each crossing', async () => {
  const sent = [];
  for (const rate of [1.11, 1.12, 1.1, 1.11, 1.09, 1.11]) sent.push(await refreshWith(dollarAt(rate)));
  expect(sent).toEqual([1, 0, 0, 0, 0, 1]);
  expect(await takeUnseen()).toEqual([]);
});

test("the notification gives the threshold, the rate, its bank and its day in the user's language", async () => {
  await changeSettings(() => ({ language: 'de' }));
  await store(anAlert({ threshold: 1.10125 }));
  await refreshWith(dollarAt(1.11));
  expect(notifier.show.mock.calls[0][0]).toMatchObject({
    title: 'EUR/USD liegt über 1,10125',
    body: 'Letzter Kurs: 1,1100 (EZB, 6. Jan. 2027)',
  });
});

test('two refreshes at once, a restart and another refresh send one notification', async () => {
  await Promise.all([refreshWith(dollarAt(1.11)), refreshWith(dollarAt(1.11))]);
  expect(notifier.show).toHaveBeenCalledTimes(1);

  useDataStore.setState(useDataStore.getInitialState());
  expect(await refreshWith(dollarAt(1.11))).toBe(0);
});

test('nothing is sent until the alert is stored as disarmed', async () => {
  server.serve(dollarAt(1.11));
  await refreshRates('user');
  notifier.show.mockClear();

  AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full'));
  await checkAlerts();
  expect(notifier.show).not.toHaveBeenCalled();
  await checkAlerts();
  expect(notifier.show).toHaveBeenCalledTimes(1);
});

test.each([
  ...Object.entries(FAULTS).map(([name, fault]) => [name, dollarAt(1.2), fault]),
  ['an older reply', dollarAt(1.2, '2027-01-05'), undefined],
  ['a rate of zero', dollarAt(0), undefined],
  ['a negative rate', dollarAt(-1.2), undefined],
  ['a list without the currency', ecbFile({ '2027-01-07': { GBP: 0.85 } }), undefined],
])('%s fires no alert', async (_name, reply, fault) => {
  await store(anAlert({ threshold: 1.1 }), anAlert({ id: 'low', direction: 'below', threshold: 1 }));
  await refreshWith(dollarAt(1.05));
  expect(await refreshWith(reply, fault)).toBe(0);
});

test("the other bank's rate fires no alert", async () => {
  expect(await refreshWith(bnrFile({ '2027-01-06': { EUR: 5, USD: 4 } }))).toBe(0);
});

test('an alert that is switched off stays silent', async () => {
  await store(anAlert({ active: false }));
  expect(await refreshWith(dollarAt(1.11))).toBe(0);
});

test.each([
  ['permission is denied', () => notifier.isAllowed.mockResolvedValueOnce(false)],
  ['notifications are off', () => changeSettings(() => ({ notificationsEnabled: false }))],
  ['the system fails to show it', () => notifier.show.mockRejectedValueOnce(new Error('No channel'))],
])('when %s, the crossing waits to be shown in the app, once', async (_name, arrange) => {
  await arrange();
  await refreshWith(dollarAt(1.11));
  await refreshWith(dollarAt(1.12));
  expect(await Promise.all([takeUnseen(), takeUnseen()])).toEqual([['EUR/USD is above 1.1000'], []]);
});
