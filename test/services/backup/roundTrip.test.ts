import fc from 'fast-check';
import { createDevice } from '../../support/device';
import { anyPersonalData, fileOf, storedAs, sampleData } from '../../support/personalData';

beforeEach(() => void jest.useFakeTimers({ now: new Date(2027, 0, 7, 12) }));
afterEach(() => void jest.useRealTimers());

test('Export, Delete all and Import restore any data', async () => {
  const device = createDevice();
  const restarted = device.start();
  const app = await device.startAndLoad();
  await fc.assert(
    fc.asyncProperty(anyPersonalData, async (data) => {
      expect(await app.changeData(() => data)).toBeNull();
      await app.exportBackup();
      await app.deleteAll();
      device.chosenFile = fileOf(device.exported.pop().text);
      expect(await app.restoreBackup((await app.chooseBackup()).data)).toBeNull();
      await restarted.loadData();
      expect(restarted.state().data).toEqual(data);
    }),
  );
});

test('an export is named by its day, and one that fails says so', async () => {
  const device = createDevice(storedAs(sampleData));
  const app = await device.startAndLoad();
  expect(await app.exportBackup()).toBe(true);
  expect(device.exported[0].name).toBe('florin-backup-2027-01-07.json');
  app.backupFiles.share.mockRejectedValueOnce(new Error('No space left on device'));
  expect(await app.exportBackup()).toBe(false);
});

test('choosing a file changes nothing, whether it is good, unreadable or not chosen after all', async () => {
  const device = createDevice(storedAs(sampleData));
  const app = await device.startAndLoad();
  expect(await app.chooseBackup()).toBeNull();
  device.chosenFile = { size: 10, arrayBuffer: () => Promise.reject(new Error('Not downloaded')) };
  expect(await app.chooseBackup()).toEqual({ fault: 'unreadable' });
  device.chosenFile = fileOf(Object.values(storedAs({ ...sampleData, debts: [] }))[0]);
  expect(await app.chooseBackup()).toHaveProperty('data');
  expect(device.beforeWrite).not.toHaveBeenCalled();
});

describe('reminders', () => {
  const event = { ...sampleData.events[0], id: 'tax', dueDate: '2027-03-01', repeat: 'none', remind: true };
  const backup = { ...sampleData, events: [{ ...event, notificationId: 'from-the-old-phone' }] };

  test('are cancelled and scheduled afresh, once each, however often a backup is imported', async () => {
    const app = await createDevice(storedAs(sampleData)).startAndLoad();
    let pending = ['replaced-event'];
    app.notifier.cancelAll.mockImplementation(async () => (pending = []));
    app.notifier.replaceScheduled.mockImplementation(async (notices) =>
      pending.push(...notices.map(({ id }) => id)),
    );
    await app.restoreBackup(backup);
    await app.restoreBackup(backup);
    expect(pending).toEqual(['tax@2027-03-01']);
    expect(app.state().data.events).toEqual([event]);
  });

  test('stay, with the old data, when the import cannot be written', async () => {
    const device = createDevice(storedAs(sampleData));
    const app = await device.startAndLoad();
    device.beforeWrite.mockRejectedValue(new Error('database or disk is full'));
    expect(await app.restoreBackup(backup)).toBe('writeFailed');
    expect(app.state().data).toEqual(sampleData);
    expect(app.notifier.cancelAll).not.toHaveBeenCalled();
    expect(app.notifier.replaceScheduled).not.toHaveBeenCalled();
  });

  test('bring the question for permission only if the backup has something to notify of', async () => {
    const app = await createDevice().startAndLoad();
    await app.restoreBackup({ ...backup, alerts: [], events: [] });
    await app.restoreBackup({ ...backup, settings: { ...backup.settings, notificationsEnabled: false } });
    expect(app.notifier.requestPermission).not.toHaveBeenCalled();
    await app.restoreBackup(backup);
    expect(app.notifier.requestPermission).toHaveBeenCalledTimes(1);
  });
});
