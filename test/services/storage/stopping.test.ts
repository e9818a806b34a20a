import { createDevice } from '../../support/device';
import { addDebt, debts, storedAs, sampleData } from '../../support/personalData';

const caches = { 'florin.cache.inputs': '{"salary":{"gross":61000}}', 'florin.cache.rates.ECB': '{}' };
const imported = {
  ...sampleData,
  settings: { ...sampleData.settings, language: 'ro' },
  debts: debts(2),
  events: [],
};

/** Runs the action again and again, stopped one write later each time, and gives what each restart finds. */
async function restartsAfterEachWrite(action) {
  const found = [];
  for (let writes = 0, outcome = 'stopped'; outcome === 'stopped'; writes++) {
    const device = createDevice({ ...storedAs(sampleData), ...caches });
    const app = await device.startAndLoad();
    outcome = await Promise.race([device.stopAfterWrites(writes), action(app)]);
    const { status, data } = (await device.startAndLoad()).state();
    expect(status).toBe('ready');
    found.push({ data, keys: [...device.disk.keys()] });
  }
  return found;
}

test.each([
  ['a save', (app) => app.changeData(addDebt('a')), addDebt('a')(sampleData)],
  ['an import', (app) => app.restoreBackup(imported), imported],
])('%s is one write, so a stop leaves the old state or the new', async (_title, action, changed) => {
  const found = await restartsAfterEachWrite(action);
  expect(found.map(({ data }) => data)).toEqual([sampleData, changed]);
});

test('a stopped Delete all leaves every entry, or nothing at all', async () => {
  const found = await restartsAfterEachWrite((app) => app.deleteAll());
  expect(found.pop()).toMatchObject({ data: { settings: { onboarded: false }, debts: [] }, keys: [] });
  expect(found.map(({ data }) => data)).toEqual([sampleData, sampleData, sampleData]);
});
