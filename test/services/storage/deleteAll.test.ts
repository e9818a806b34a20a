import * as z from 'zod/mini';
import { emptyData } from '@/shared/entities/personalData';
import { DATA_KEY } from '@/shared/services/storage/document';
import { createDevice } from '../../support/device';
import { storedAs, sampleData } from '../../support/personalData';

const firstRun = {
  language: 'en',
  countryCode: 'DE',
  currency: 'EUR',
  notificationsEnabled: true,
  onboarded: false,
};

afterEach(() => void jest.useRealTimers());

test('clears memory, every key, remembered inputs, cached files and notifications', async () => {
  jest.useFakeTimers();
  const device = createDevice(storedAs(sampleData));
  const app = await device.startAndLoad();
  await app.writeCache('rates', [1]);
  app.rememberInputs('salary', { gross: 61_000 });

  expect(await app.deleteAll()).toBe(true);
  await jest.runAllTimersAsync();
  expect([...device.disk]).toEqual([]);
  expect(app.state().data).toEqual(emptyData(firstRun));
  expect(app.rememberedInputs('salary')).toEqual({});
  expect(app.notifier.cancelAll).toHaveBeenCalled();
  expect(app.backupFiles.removeCopies).toHaveBeenCalled();
});

test('the next save does not bring the old entries back, nor does a background task that had read them', async () => {
  const device = createDevice(storedAs(sampleData));
  const task = await device.startAndLoad();
  const app = await device.startAndLoad();
  await app.deleteAll();
  await app.setLanguage('es');
  await task.setCurrency('CHF');
  expect((await device.startAndLoad()).state().data).toEqual(
    emptyData({ ...firstRun, language: 'es', currency: 'CHF' }),
  );
});

test('a reply that was in flight is dropped', async () => {
  const device = createDevice(storedAs(sampleData));
  const app = await device.startAndLoad();
  const feed = jest.requireActual('@/shared/services/feed/createFeed').createFeed({
    name: 'prices',
    schema: z.number(),
    pace: { gapMs: 0, strict: false },
    load: () => app.deleteAll().then(() => 42),
  });
  await feed.refresh('top', 'user');
  expect(app.state().data.settings.onboarded).toBe(false);
  expect(await feed.read('top')).toBeNull();
  expect([...device.disk]).toEqual([]);
});

test('a cache write that arrives while it runs is dropped', async () => {
  const device = createDevice({ ...storedAs(sampleData), 'florin.cache.old': '1' });
  const app = await device.startAndLoad();
  const late = [];
  device.beforeWrite.mockImplementation(() => void (late.length < 2 && late.push(app.writeCache('late', 1))));
  await app.deleteAll();
  await Promise.all(late);
  expect([...device.disk]).toEqual([]);
});

test('a failure is reported, and the entries keep their reminders', async () => {
  const device = createDevice(storedAs(sampleData));
  const app = await device.startAndLoad();
  device.beforeWrite.mockRejectedValue(new Error('I/O error'));
  expect(await app.deleteAll()).toBe(false);
  expect(app.state().data).toEqual(sampleData);
  expect(app.notifier.cancelAll).not.toHaveBeenCalled();
});

test('is the way out of damaged data', async () => {
  const app = await createDevice({ [DATA_KEY]: '{"format":' }).startAndLoad();
  expect(await app.deleteAll()).toBe(true);
  expect(app.state()).toMatchObject({ status: 'ready', data: emptyData(firstRun), storedText: null });
});
