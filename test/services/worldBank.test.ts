import { wiring } from '@/shared/config/wiring';
import { indicatorFeed, seriesKey } from '@/shared/services/indicators/indicatorFeed';
import { worldBankSource } from '@/shared/services/indicators/worldBank';
import { eraseData } from '@/shared/stores/useDataStore';
import { WORLD_BANK_ERROR, WORLD_BANK_NO_DATA, worldBankReply } from '../support/economyReplies';
import { FAULTS, setUpFeedServer } from '../support/feedServer';
import { setUpClock } from '../support/clock';

const server = setUpFeedServer();
const clock = setUpClock('2027-01-07T10:00:00Z');

const valuesOf = async (iso3, indicator) => {
  const { points } = await wiring.indicators.series(iso3, indicator);
  return points.map(({ year, value }) => [year, value]);
};

/** Answers a yearly request by year, and a quarterly one by fourth quarter. */
const everySeries = (values, meta) => (path) => {
  const quarter = path.includes('source=20') ? 'Q4' : '';
  const rows = Object.entries(values).map(([year, value]) => [year + quarter, value]);
  return worldBankReply(Object.fromEntries(rows), meta);
};

/** Of debt's three requests, the first two stay healthy. */
const onLastRequest = (fault) => (response, body, expire) =>
  /DLDS|DLLO/.test(response.req.url) ? response.end(body) : fault(response, body, expire);

beforeEach(async () => {
  wiring.indicators = worldBankSource(server.address);
  await eraseData();
});

describe('the source', () => {
  test.each([
    ['DEU', 'CPI', 'FP.CPI.TOTL.ZG', 'cpi'],
    ['GBR', 'GDP', 'NY.GDP.MKTP.CD', 'gdp'],
    ['ISL', 'DEBT', 'GC.DOD.TOTL.GD.ZS', 'centralDebt'],
    ['UKR', 'DEBT', 'GC.DOD.TOTL.GD.ZS', 'centralDebt'],
  ])('asks for %s %s as %s, and waits 30 seconds', async (iso3, indicator, code, measure) => {
    server.serve(everySeries({ 2025: 50 }));
    expect(await wiring.indicators.series(iso3, indicator)).toMatchObject({ measure });
    expect(server.requests).toEqual([`/country/${iso3}/indicator/${code}?format=json&per_page=80`]);
    expect(server.timeouts).toEqual([30_000]);
  });

  test('keeps null as a gap, and zero and negative inflation as values', async () => {
    server.serve(everySeries({ 2020: null, 2021: -0.5, 2022: null, 2023: 0, 2024: null }));
    expect(await valuesOf('DEU', 'CPI')).toEqual([
      [2021, -0.5],
      [2022, null],
      [2023, 0],
    ]);
  });

  test('reads a GDP of zero or less as a gap', async () => {
    server.serve(everySeries({ 2022: 4e12, 2023: 0, 2024: 5e12, 2025: -1 }));
    expect(await valuesOf('DEU', 'GDP')).toEqual([
      [2022, 4e12],
      [2023, null],
      [2024, 5e12],
    ]);
  });

  test('follows the pages', async () => {
    server.serve((path) =>
      worldBankReply(path.endsWith('&page=2') ? { 2024: 1 } : { 2025: 2 }, { pages: 2 }),
    );
    expect(await valuesOf('DEU', 'CPI')).toEqual([
      [2024, 1],
      [2025, 2],
    ]);
  });

  test('does not follow an endless number of pages', async () => {
    server.serve(everySeries({ 2025: 2 }, { pages: 1e6 }));
    await expect(valuesOf('DEU', 'CPI')).rejects.toThrow('pages');
    expect(server.requests).toHaveLength(1);
  });

  test('sums the fourth quarters of the three parts of debt, up to the current year', async () => {
    const parts = {
      DLDS: worldBankReply({ '2024Q3': 99, '2024Q4': 48, '2025Q4': 49, '2026Q1': 99, '2026Q4': null }),
      DLLO: worldBankReply({ '2024Q4': 12, '2025Q4': 12.5 }),
      DLCD: WORLD_BANK_NO_DATA,
    };
    server.serve((path) => parts[/DL\w\w/.exec(path)[0]]);
    expect(await valuesOf('DEU', 'DEBT')).toEqual([
      [2024, 60],
      [2025, 61.5],
    ]);
    expect(server.requests.sort()).toEqual(
      ['DLCD', 'DLDS', 'DLLO'].map(
        (part) =>
          `/country/DEU/indicator/DP.DOD.${part}.CR.GG.Z1?source=20&format=json&date=2015Q1:2027Q4&per_page=1000`,
      ),
    );
  });

  test.each(['SRB', 'MNE'])('knows without asking that %s has no debt series', async (iso3) => {
    expect(await valuesOf(iso3, 'DEBT')).toEqual([]);
    expect(server.requests).toEqual([]);
  });
});

describe.each(['CPI', 'GDP', 'DEBT'])('a saved %s series', (indicator) => {
  const key = seriesKey('DE', indicator);
  const newer = everySeries({ 2025: 7, 2026: 8 }, { lastupdated: '2027-01-01' });
  let saved;

  beforeEach(async () => {
    server.serve(everySeries({ 2024: 2, 2025: 3 }));
    await indicatorFeed.refresh(key, 'auto');
    saved = await indicatorFeed.read(key);
  });

  test('is reused for seven days, and then replaced', async () => {
    server.serve(newer);
    clock.advance({ days: 7, minutes: -1 });
    expect(await indicatorFeed.refresh(key, 'auto')).toBe('skipped');
    clock.advance({ minutes: 1 });
    expect(await indicatorFeed.refresh(key, 'auto')).toBe('updated');
    expect((await indicatorFeed.read(key)).points.at(-1).year).toBe(2026);
  });

  test.each([
    ...Object.entries(FAULTS).map(([name, fault]) => [name, newer, onLastRequest(fault)]),
    ['an error with status 200', WORLD_BANK_ERROR, undefined],
    ['a reply with no data', WORLD_BANK_NO_DATA, undefined],
    ['impossible values', everySeries({ 2025: -100, 2026: -200 }), undefined],
    ['a reply that ends earlier', everySeries({ 2024: 9 }), undefined],
    ['an earlier release', everySeries({ 2025: 9 }, { lastupdated: '2026-04-01' }), undefined],
  ])('survives %s', async (_name, reply, fault) => {
    server.serve(reply, fault);
    clock.advance({ days: 8 });
    expect(await indicatorFeed.refresh(key, 'auto')).toBe('failed');

    indicatorFeed.store.setState({}, true);
    expect(saved.points).toHaveLength(2);
    expect(await indicatorFeed.read(key)).toEqual(saved);
  });
});
