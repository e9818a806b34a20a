import { createDevice } from '../../support/device';
import { debts, storedAs, sampleData } from '../../support/personalData';

async function startDemo(device) {
  const app = await device.startAndLoad();
  jest.requireActual('@/dev/demo');
  await new Promise(setImmediate);
  return app;
}

test('the demo fills every list once, and not again after Delete all', async () => {
  const device = createDevice();
  const app = await startDemo(device);
  const { settings, ...lists } = app.state().data;
  expect(settings.onboarded).toBe(false);
  expect(Object.values(lists)).not.toContainEqual([]);

  await app.deleteAll();
  expect((await startDemo(device)).state().data.debts).toEqual([]);
});

test('the demo leaves an installation that is in use alone', async () => {
  const own = { ...sampleData, debts: debts(1) };
  expect((await startDemo(createDevice(storedAs(own)))).state().data).toEqual(own);
});
