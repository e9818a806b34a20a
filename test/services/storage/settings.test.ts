import { createDevice } from '../../support/device';
import { storedAs, sampleData } from '../../support/personalData';

const choices = (app) => {
  const { language, countryCode, currency } = app.state().data.settings;
  return `${language} ${countryCode} ${currency}`;
};

test('language, country and currency change alone, survive a restart and relabel no entry', async () => {
  const device = createDevice(storedAs(sampleData));
  const app = await device.startAndLoad();
  await app.setLanguage('ro');
  expect(choices(app)).toBe('ro DE EUR');
  await app.setCountry('GB');
  expect(choices(app)).toBe('ro GB GBP');
  await app.setCurrency('CHF');
  await app.setCountry('DE');

  const restarted = await device.startAndLoad();
  expect(choices(restarted)).toBe('ro DE CHF');
  expect(restarted.state().data.debts).toEqual(sampleData.debts);
});

test.each([
  [['ro-DE'], 'ro DE EUR'],
  [['de-CH'], 'de CH CHF'],
  [['pl-PL'], 'en PL PLN'],
  [['ca-ES', 'es-ES'], 'es ES EUR'],
  [['fr-CA'], 'fr FR EUR'],
  [['en-US', 'ro-RO'], 'en RO RON'],
  [['ja'], 'en GB GBP'],
])('a device set to %j is offered %s', async (tags, expected) => {
  const locales = tags
    .map((tag) => tag.split('-'))
    .map(([languageCode, regionCode = null]) => ({ languageCode, regionCode }));
  jest.doMock('expo-localization', () => ({ getLocales: () => locales }));
  expect(choices(await createDevice().startAndLoad())).toBe(expected);
});
