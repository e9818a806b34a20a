import AsyncStorage from '@react-native-async-storage/async-storage';

import { cachedRates, refreshRates } from '@/shared/services/rates/latestRates';
import { latestRatesFeed, rateHistoryFeed } from '@/shared/services/rates/rateFeeds';

import { setUpBanks } from '../support/banks';
import { FAULTS } from '../support/feedServer';
import { bnrFile, ecbFile } from '../support/rateFiles';

const server = setUpBanks();

const onDays = (...dates) => Object.fromEntries(dates.map((date) => [date, { USD: 1.17 }]));
const serveBoth = (days) => server.serve((path) => (path.startsWith('/ecb') ? ecbFile : bnrFile)(days));

describe.each([
  ['ECB', 'rates', latestRatesFeed, ecbFile],
  ['BNR', 'rates', latestRatesFeed, bnrFile],
  ['ECB', 'rateHistory', rateHistoryFeed, ecbFile],
  ['BNR', 'rateHistory', rateHistoryFeed, bnrFile],
])('%s %s', (bank, name, feed, file) => {
  const newer = file({ '2027-03-10': { USD: 9 } });

  test.each([
    ...Object.entries(FAULTS).map(([fault, send]) => [fault, newer, send]),
    ['zero and negative rates', file({ '2027-03-10': { USD: 0, GBP: -0.85 } }), undefined],
    ['a file without a day', file({}), undefined],
    ['a day that no calendar has', file({ '2027-04-31': { USD: 9 } }), undefined],
    ['an older reply', file({ '2027-03-08': { USD: 9 } }), undefined],
  ])('the cache survives %s', async (_fault, body, send) => {
    jest.setSystemTime(new Date(2027, 2, 10));
    server.serve(file(onDays('2027-03-09')));
    await feed.refresh(bank, 'auto');
    const storedData = async () =>
      JSON.parse(await AsyncStorage.getItem(`florin.cache.${name}.${bank}`)).data;
    const newestOf = (data) => [data].flat().at(-1);

    server.serve(body, send);
    await feed.refresh(bank, 'user');
    await feed.refresh(bank, 'auto');

    const saved = { date: '2027-03-09', rates: { USD: 1.17 } };
    expect([await feed.read(bank), await storedData()].map(newestOf)).toEqual([saved, saved]);
    expect(server.timeouts).toEqual([10_000, 10_000]);
  });
});

describe('the latest rates', () => {
  test("are asked for once an hour until they are today's, and whenever the user asks", async () => {
    const requestsAt = async (hour, minute, trigger = 'auto') => {
      server.requests = [];
      jest.setSystemTime(new Date(2027, 0, 7, hour, minute));
      await refreshRates(trigger);
      return server.requests.sort();
    };
    const both = ['/bnr/nbrfxrates.xml', '/ecb/eurofxref-daily.xml'];

    serveBoth(onDays('2027-01-06'));
    expect(await requestsAt(15, 0)).toEqual(both);
    serveBoth(onDays('2027-01-07'));
    expect(await requestsAt(15, 59)).toEqual([]);
    expect(await requestsAt(16, 5)).toEqual(both);
    expect(await requestsAt(20, 0)).toEqual([]);
    expect(await requestsAt(20, 1, 'user')).toEqual(both);
  });

  test('recover from a reply that was dated years ahead', async () => {
    for (const date of ['2072-01-06', '2027-01-06']) {
      serveBoth(onDays(date));
      await refreshRates('user');
    }
    expect((await cachedRates()).ECB.date).toBe('2027-01-06');
  });
});

describe("the BNR's history", () => {
  const year = (number) => `/bnr/files/xml/years/nbrfxrates${number}.xml`;
  const TEN_DAYS = '/bnr/nbrfxrates10days.xml';

  async function refreshWith(files) {
    server.requests = [];
    server.serve((path) => files[path] && bnrFile(onDays(...files[path])));
    await rateHistoryFeed.refresh('BNR', 'user');
    return (await rateHistoryFeed.read('BNR')).map((day) => day.date);
  }

  test("takes December from last year's file, and keeps 30 days", async () => {
    const files = { [year(2026)]: ['2026-12-04', '2026-12-07', '2026-12-31'], [year(2027)]: ['2027-01-05'] };
    expect(await refreshWith(files)).toEqual(['2026-12-07', '2026-12-31', '2027-01-05']);
  });

  test('draws one year if the other fails, and asks for the missing one again', async () => {
    expect(await refreshWith({ [year(2027)]: ['2027-01-05'] })).toEqual(['2027-01-05']);
    expect(await refreshWith({ [year(2026)]: ['2026-12-31'] })).toEqual(['2026-12-31', '2027-01-05']);
  });

  test('is topped up from the 10-day file while that overlaps the saved days', async () => {
    jest.setSystemTime(new Date(2027, 2, 26));
    await refreshWith({ [year(2027)]: ['2027-03-01', '2027-03-02'] });
    expect(server.requests).toEqual([year(2027)]);

    expect(await refreshWith({ [TEN_DAYS]: ['2027-03-03', '2027-03-02'] })).toHaveLength(3);
    expect(server.requests).toEqual([TEN_DAYS]);

    const afterAHole = { [TEN_DAYS]: ['2027-03-25'], [year(2027)]: ['2027-03-04', '2027-03-25'] };
    expect(await refreshWith(afterAHole)).toHaveLength(5);
    expect(server.requests).toEqual([TEN_DAYS, year(2027)]);
  });
});
