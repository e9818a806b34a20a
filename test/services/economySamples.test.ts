import debtCoverage from '@/assets/data/debtCoverage.json';
import { countries } from '@/engine';
import { worldBankSource } from '@/shared/services/indicators/worldBank';
import { readWorldBankReply } from '@/shared/services/indicators/worldBankReply';
import { coinGeckoSource } from '@/shared/services/quotes/coinGecko';
import { worldBankQuery, worldBankReply } from '../support/economyReplies';
import { hasSamples, readSample, sampleNames } from '../support/feedSamples';
import { setUpFeedServer } from '../support/feedServer';

const server = setUpFeedServer();

const topCoins = () => coinGeckoSource(server.address).topCoins();
const pointsOf = async (iso3, indicator) =>
  (await worldBankSource(server.address).series(iso3, indicator)).points;

/** Serves a table of real values as made-up replies, one for each country and indicator code. */
function serveTable(csv) {
  const [header, ...rows] = csv
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  server.serve((path) => {
    const { iso3, code } = worldBankQuery(path);
    const valueIn = (row) => (row[header.indexOf(code)] ? Number(row[header.indexOf(code)]) : null);
    const own = rows.filter((row) => row[0] === iso3);
    return worldBankReply(Object.fromEntries(own.map((row) => [row[1], valueIn(row)])));
  });
}

async function latestByCountry(indicator) {
  const latest = {};
  for (const { iso3 } of countries) latest[iso3] = (await pointsOf(iso3, indicator)).at(-1);
  return latest;
}

const notReaching2025 = (latest) =>
  Object.keys(latest)
    .filter((iso3) => latest[iso3]?.year !== 2025)
    .sort();

const CHECKS = {
  'worldbank-gdp.json': async () => {
    const points = await pointsOf('BRA', 'GDP');
    expect(points).toHaveLength(65);
    expect(points.at(-1)).toEqual({ year: 2024, value: 2179412080828.59 });
  },
  'worldbank-null.json': async (text) => {
    const in2016 = readWorldBankReply(text).points.filter(({ year }) => year === 2016);
    expect(in2016.map(({ value }) => value)).toEqual([expect.closeTo(37024.2157, 4), null]);
    // It holds two countries, which must never be drawn as one.
    await expect(pointsOf('FRA', 'GDP')).rejects.toThrow('repeats a year');
  },
  'worldbank-error.json': () => expect(pointsOf('DEU', 'CPI')).rejects.toThrow(),
  'worldbank-empty.json': () => expect(pointsOf('DEU', 'CPI')).resolves.toEqual([]),
  'worldbank-annual-values.csv': async (text) => {
    serveTable(text);
    const cpi = await latestByCountry('CPI');
    expect(notReaching2025(cpi)).toEqual(['BIH']);
    expect(cpi).toMatchObject({ BIH: { year: 2023 }, ROU: { value: expect.closeTo(7.189, 4) } });
    expect(await pointsOf('DEU', 'CPI')).toContainEqual({ year: 2023, value: expect.closeTo(5.9464, 4) });
    expect(notReaching2025(await latestByCountry('GDP'))).toEqual([]);
    expect((await pointsOf('UKR', 'DEBT')).at(-1).year).toBe(2020);
  },
  'worldbank-debt-values.csv': async (text) => {
    serveTable(text);
    const debt = await latestByCountry('DEBT');
    expect(notReaching2025(debt)).toEqual(
      [...debtCoverage.centralGovernmentOnly, ...debtCoverage.unpublished].sort(),
    );
    expect([debt.DEU, debt.ROU, debt.NOR].map(({ value }) => value.toFixed(3))).toEqual([
      '62.659',
      '59.347',
      '54.359',
    ]);
  },
  'coingecko-markets-eur.json': async () => {
    const quotes = await topCoins();
    expect(quotes).toHaveLength(30);
    expect(quotes[0]).toMatchObject({ coinId: 'bitcoin', price: 79847, change24h: -8.19629 });
    expect(quotes.find(({ coinId }) => coinId === 'shiba-inu').price).toBe(0.00001231);
  },
  'coingecko-429.json': () => expect(topCoins()).rejects.toThrow(),
};

(hasSamples ? describe : describe.skip)('real World Bank and CoinGecko data', () => {
  test('every sample has a check', () => {
    const names = sampleNames.filter((name) => /^(worldbank|coingecko)-/.test(name));
    expect(Object.keys(CHECKS).sort()).toEqual(names.sort());
  });

  test.each(Object.entries(CHECKS))('%s', async (name, check) => {
    server.serve(readSample(name));
    await check(readSample(name));
  });
});
