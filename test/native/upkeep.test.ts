import NetInfo from '@react-native-community/netinfo';
import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import '@/index';
import { wiring } from '@/shared/config/wiring';
import { notifier } from '@/shared/services/notifications';
import { startUpkeep } from '@/shared/services/upkeep';
import { changeSettings } from '@/shared/stores/settings';
import { changeData, eraseData, useDataStore } from '@/shared/stores/useDataStore';

import { anAlert } from '../support/alerts';

jest.mock('expo-router/entry', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(async () => undefined),
}));
jest.mock('@/shared/services/notifications/notifier', () => jest.requireActual('../support/fakeNotifier'));

const HOUR = 3_600_000;
const [[taskName, runTask]] = defineTask.mock.calls;
const [[reportConnection]] = NetInfo.addEventListener.mock.calls;
const [[netInfoOptions]] = NetInfo.configure.mock.calls;
const asked = jest.spyOn(wiring.rates.ECB, 'latest');

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 10) });
  await eraseData();
  await changeSettings(() => ({ onboarded: true }));
  await changeData((data) => ({ ...data, alerts: [anAlert()] }));
  jest.clearAllMocks();
});

test('the background task reads the data itself, notifies once and renews the reminders', async () => {
  useDataStore.setState(useDataStore.getInitialState());
  expect([await runTask(), await runTask()]).toEqual([1, 1]);
  expect(notifier.show).toHaveBeenCalledTimes(1);
  expect(notifier.replaceScheduled).toHaveBeenCalledTimes(2);
});

test('the background task asks for nothing after Delete all', async () => {
  await eraseData();
  await runTask();
  expect(asked).not.toHaveBeenCalled();
});

test('opening the app checks the alerts and schedules the task, without asking for permission', async () => {
  const stop = startUpkeep();
  await jest.advanceTimersByTimeAsync(0);
  expect(asked).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1000);
  stop();
  expect(notifier.show).toHaveBeenCalledTimes(1);
  expect(notifier.replaceScheduled).toHaveBeenCalled();
  expect(notifier.requestPermission).not.toHaveBeenCalled();
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 120 });
});

test('returning to the app and reconnecting each refresh the rates, until upkeep is stopped', async () => {
  const reconnect = () => [false, true].forEach((isConnected) => reportConnection({ isConnected }));
  const comeBack = () => AppState.addEventListener.mock.lastCall[1]('active');
  const stop = startUpkeep();
  const requests = [];
  for (const step of [() => undefined, comeBack, reconnect, stop, reconnect]) {
    step();
    await jest.advanceTimersByTimeAsync(2 * HOUR);
    requests.push(asked.mock.calls.length);
  }
  expect(requests).toEqual([1, 2, 3, 3, 3]);
});

test('the connection is never tested against an outside address', () => {
  expect(netInfoOptions.reachabilityShouldRun()).toBe(false);
});
