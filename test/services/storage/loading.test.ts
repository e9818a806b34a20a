import { DATA_KEY, writeDocument } from '@/shared/services/storage/document';
import { createDevice } from '../../support/device';
import { addDebt, debt, debts, fileOf, storedAs, sampleData } from '../../support/personalData';

const stored = writeDocument(sampleData);

test('a new installation is ready for First run, and has written nothing', async () => {
  const device = createDevice();
  const app = await device.startAndLoad();
  expect(app.state()).toMatchObject({ status: 'ready', data: { settings: { onboarded: false }, debts: [] } });
  expect(device.beforeWrite).not.toHaveBeenCalled();
});

test('a read that throws is a failure, not First run, and Retry finds the entries', async () => {
  const device = createDevice(storedAs(sampleData));
  device.beforeRead.mockRejectedValue(new Error('I/O error'));
  const app = await device.startAndLoad();
  expect(app.state()).toMatchObject({ status: 'failed', failure: 'readFailed' });
  expect(await app.setLanguage('fr')).toBe('notLoaded');
  expect(device.beforeWrite).not.toHaveBeenCalled();

  device.beforeRead.mockReset();
  await app.loadData();
  expect(app.state()).toMatchObject({ status: 'ready', data: sampleData });
});

test('a change made during a slow read waits for it and adds to what was stored', async () => {
  const device = createDevice(storedAs(sampleData));
  let finishRead;
  device.beforeRead.mockReturnValueOnce(new Promise((resolve) => (finishRead = resolve)));
  const app = device.start();
  void app.loadData();
  const saved = app.changeData(addDebt('early'));
  await new Promise(setImmediate);
  expect(app.state().status).toBe('loading');
  expect(device.beforeWrite).not.toHaveBeenCalled();

  finishRead();
  expect(await saved).toBeNull();
  expect((await device.startAndLoad()).state().data).toEqual(addDebt('early')(sampleData));
});

test('a read that fails later refuses the save but leaves the app open', async () => {
  const device = createDevice(storedAs(sampleData));
  const app = await device.startAndLoad();
  device.beforeRead.mockRejectedValueOnce(new Error('I/O error'));
  expect(await app.changeData(addDebt('a'))).toBe('notLoaded');
  expect(app.state()).toMatchObject({ status: 'ready', data: sampleData });
  expect(await app.changeData(addDebt('a'))).toBeNull();
});

test.each([
  ['cut-off text', stored.slice(0, -40), 'damaged'],
  ['empty text', '', 'damaged'],
  ['null', 'null', 'damaged'],
  ['an invalid entry', stored.replace('"balance":2850', '"balance":"2850"'), 'damaged'],
  [
    'an invalid entry in a long list',
    writeDocument({ ...sampleData, debts: [...debts(3000), debt('x', ' ')] }),
    'damaged',
  ],
  ['a newer version', stored.replace(/"version":\d+/, '"version":99'), 'newerVersion'],
])('%s is left untouched and can be exported', async (_title, text, failure) => {
  const device = createDevice({ [DATA_KEY]: text });
  const app = await device.startAndLoad();
  expect(app.state()).toMatchObject({ status: 'failed', failure });
  expect(await app.changeData(addDebt('a'))).toBe('notLoaded');
  expect(await app.restoreBackup(sampleData)).toBe('notLoaded');
  expect(device.disk.get(DATA_KEY)).toBe(text);

  await app.exportStoredText();
  expect(device.exported[0].text).toBe(text);
});

describe('in a later release with two migrations', () => {
  const mark = (suffix) => (content) => ({
    ...content,
    debts: content.debts.map((entry) => ({ ...entry, name: entry.name + suffix })),
  });
  const documentOf = (version, list = [debt('a', 'Loan')]) =>
    JSON.stringify({ format: 'florin', version, ...sampleData, debts: list });

  beforeAll(
    () =>
      void jest.doMock('@/shared/services/storage/migrations', () => ({
        MIGRATIONS: [mark(' 2'), mark(' 3')],
      })),
  );
  afterAll(() => void jest.dontMock('@/shared/services/storage/migrations'));

  test.each([
    [1, 'Loan 2 3'],
    [2, 'Loan 3'],
    [3, 'Loan'],
  ])('device data and a backup of version %i pass through the steps after it', async (version, name) => {
    const device = createDevice({ [DATA_KEY]: documentOf(version) });
    const app = await device.startAndLoad();
    expect(app.state().data.debts[0].name).toBe(name);
    device.chosenFile = fileOf(documentOf(version));
    expect((await app.chooseBackup()).data.debts[0].name).toBe(name);

    expect(device.beforeWrite).not.toHaveBeenCalled();
    await app.setLanguage('it');
    expect(JSON.parse(device.disk.get(DATA_KEY)).version).toBe(3);
  });

  test('data on which a migration throws counts as damaged', async () => {
    const app = await createDevice({ [DATA_KEY]: documentOf(1, null) }).startAndLoad();
    expect(app.state()).toMatchObject({ status: 'failed', failure: 'damaged' });
  });
});
