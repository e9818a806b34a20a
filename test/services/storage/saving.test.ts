import { MAX_DATA_BYTES, MAX_ENTRIES, MAX_TEXT_LENGTH } from '@/shared/entities/limits';
import { DATA_KEY } from '@/shared/services/storage/document';
import { createDevice } from '../../support/device';
import { addDebt, debt, debts, fileOf, storedAs, sampleData } from '../../support/personalData';

async function open(data = sampleData) {
  const device = createDevice(storedAs(data));
  return { device, app: await device.startAndLoad() };
}

const dropFirstDebt = (data) => ({ ...data, debts: data.debts.slice(1) });

test('a full disk is reported, memory stays as stored, and the next save works', async () => {
  const { device, app } = await open();
  device.beforeWrite.mockRejectedValueOnce(new Error('database or disk is full'));
  expect(await app.changeData(addDebt('lost'))).toBe('writeFailed');
  expect(app.state().data).toEqual(sampleData);

  expect(await app.changeData(addDebt('kept'))).toBeNull();
  expect((await device.startAndLoad()).state().data).toEqual(addDebt('kept')(sampleData));
});

test('an entry is not shown while its write is still under way', async () => {
  const { device, app } = await open();
  const writing = device.stopAfterWrites(0);
  void app.changeData(addDebt('a'));
  await writing;
  expect(app.state().data).toEqual(sampleData);
});

test('changes made at once all arrive, in order, even past one that throws', async () => {
  const { device, app } = await open({ ...sampleData, debts: [] });
  const broken = () => {
    throw new Error('A bug');
  };
  await Promise.allSettled([addDebt('a'), broken, addDebt('b'), addDebt('c')].map(app.changeData));
  expect((await device.startAndLoad()).state().data.debts.map(({ id }) => id)).toEqual(['a', 'b', 'c']);
});

test('the background task and the open app keep each other’s writes, even with no memory in common', async () => {
  const { device, app } = await open();
  const task = device.start();
  const disarm = (data) => ({ ...data, alerts: data.alerts.map((alert) => ({ ...alert, armed: false })) });
  await task.changeData(disarm);
  await app.changeData(addDebt('a'));
  await task.setCurrency('CHF');
  await app.changeData(addDebt('b'));

  const expected = addDebt('b')(addDebt('a')(disarm(sampleData)));
  expect((await device.startAndLoad()).state().data).toEqual({
    ...expected,
    settings: { ...expected.settings, currency: 'CHF' },
  });
});

test('untouched parts keep their identity, and a change that changes nothing is not written', async () => {
  const { device, app } = await open();
  const before = app.state().data;
  await app.changeData((data) => JSON.parse(JSON.stringify(data)));
  expect(app.state().data).toBe(before);
  expect(device.beforeWrite).not.toHaveBeenCalled();

  await app.changeData(addDebt('a'));
  expect(app.state().data.events).toBe(before.events);
  expect(app.state().data.settings).toBe(before.settings);
});

test.each([
  { balance: NaN },
  { balance: Infinity },
  { balance: -1 },
  { balance: 0.001 },
  { apr: 101 },
  { name: '' },
  { name: 'x'.repeat(MAX_TEXT_LENGTH + 1) },
  { currency: 'DEM' },
  { id: sampleData.debts[0].id },
])('a save that could not be read back is refused: %p', async (fields) => {
  const { device, app } = await open();
  const error = await app.changeData((data) => ({
    ...data,
    debts: [...data.debts, { ...debt('a'), ...fields }],
  }));
  expect(error).toBe('invalid');
  expect(device.beforeWrite).not.toHaveBeenCalled();
});

test('a full list refuses one more entry, until one is deleted', async () => {
  const { app } = await open({ ...sampleData, debts: debts(MAX_ENTRIES) });
  expect(await app.changeData(addDebt('a'))).toBe('tooMany');
  expect(await app.changeData(dropFirstDebt)).toBeNull();
  expect(await app.changeData(addDebt('a'))).toBeNull();
});

describe('the size cap', () => {
  const longName = '€'.repeat(MAX_TEXT_LENGTH);

  test('counts bytes, and the fullest store can be exported and imported again', async () => {
    const { device, app } = await open({ ...sampleData, debts: debts(1_440, longName) });
    let error = null;
    for (let count = 0; error === null; count++) {
      error = await app.changeData((data) => ({
        ...data,
        debts: [...data.debts, debt(`n${count}`, longName)],
      }));
    }
    expect(error).toBe('tooLarge');
    const room = MAX_DATA_BYTES - Buffer.byteLength(device.disk.get(DATA_KEY));
    expect(room).toBeGreaterThanOrEqual(0);
    expect(room).toBeLessThan(700);

    const full = app.state().data;
    await app.exportBackup();
    await app.deleteAll();
    device.chosenFile = fileOf(device.exported[0].text);
    expect(await app.restoreBackup((await app.chooseBackup()).data)).toBeNull();
    expect((await device.startAndLoad()).state().data).toEqual(full);
  });

  test('never stands in the way of deleting', async () => {
    const { app } = await open({ ...sampleData, debts: debts(2_000, longName) });
    expect(await app.changeData(addDebt('a'))).toBe('tooLarge');
    expect(await app.changeData(dropFirstDebt)).toBeNull();
  });
});
