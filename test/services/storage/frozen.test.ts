import { readdirSync, readFileSync } from 'node:fs';
import { DATA_KEY } from '@/shared/services/storage/document';
import { MIGRATIONS } from '@/shared/services/storage/migrations';
import { createDevice } from '../../support/device';
import { fileOf } from '../../support/personalData';

// The samples stand for what is on people's phones, and are never edited.
const versions = readdirSync('test/frozen');
const sample = (version, name) => readFileSync(`test/frozen/${version}/${name}.json`, 'utf8');

/** What a sample must come to in this release. A migration adds its own step here. */
function expectedFrom(version) {
  const { format: _format, version: _version, ...data } = JSON.parse(sample(version, 'backup'));
  return data;
}

test('every version of the format has its samples', () => {
  expect(versions).toHaveLength(MIGRATIONS.length + 1);
});

test.each(versions)('a device with %s opens whole, and is not written to', async (version) => {
  const contents = JSON.parse(sample(version, 'device'));
  const device = createDevice(contents);
  const app = await device.startAndLoad();
  expect(app.state().status).toBe('ready');
  expect(app.state().data).toEqual(expectedFrom(version));
  expect(app.rememberedInputs('salary.DE')).toEqual({ grossAnnual: 60_000, taxClass: 3 });
  expect(device.disk.get(DATA_KEY)).toBe(contents['florin.data']);
});

test.each(versions)('a backup of %s imports whole', async (version) => {
  const device = createDevice();
  device.chosenFile = fileOf(sample(version, 'backup'));
  const app = await device.startAndLoad();
  expect(await app.restoreBackup((await app.chooseBackup()).data)).toBeNull();
  expect((await device.startAndLoad()).state().data).toEqual(expectedFrom(version));
});
