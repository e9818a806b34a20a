import { exchangeRate, rateHistory } from '@/engine';
import { wiring } from '@/shared/config/wiring';

import { setUpBanks } from '../support/banks';
import { hasSamples, readSample, sampleNames } from '../support/feedSamples';

const server = setUpBanks();

/** For each real reply: its days, the rates of the newest, and figures as `[pair, rate, day if not the newest]`. */
const SAMPLES = {
  'ecb-daily-2026-05-28.xml': [1, 29, ['EUR/USD', '1.1617'], ['GBP/USD', '1.3404'], ['EUR/RON', '5.2481']],
  'ecb-daily-2025-06-18.xml': [1, 30, ['EUR/USD', '1.1508']],
  'ecb-90d-2025-06-18.xml': [61, 30, ['EUR/USD', '1.0827', '2025-03-21']],
  'bnr-daily-2026-05-28.xml': [
    1,
    37,
    ['HUF/RON', '0.014771'],
    ['EUR/RSD', '117.4139'],
    ['BAM/RON', '2.6835'],
  ],
  'bnr-daily-2025-06-18.xml': [1, 38, ['EUR/RON', '5.0325']],
  'bnr-daily-2025-12-31.xml': [1, 38, ['EUR/RON', '5.0985'], ['USD/RON', '4.3417']],
  'bnr-daily-2026-08-05.xml': [1, 37, ['EUR/RON', '5.2489'], ['ISK/RON', '0.037016']],
  'bnr-10days-2026-04-08.xml': [10, 37, ['EUR/RON', '5.0949'], ['EUR/RON', '5.0953', '2026-03-26']],
  'bnr-year-2026-04-24.xml': [76, 37, ['EUR/RON', '5.0905', '2026-01-05']],
  'bnr-year-2026-08-19.xml': [157, 37, ['EUR/RON', '5.2452']],
};

function sourceServing(name) {
  server.serve(readSample(name));
  jest.setSystemTime(new Date(2026, 7, 20));
  const bank = name.slice(0, 3).toUpperCase();
  return { bank, ...wiring.rates[bank] };
}

(hasSamples ? describe : describe.skip)("the banks' real replies, over HTTP", () => {
  test('are all listed here', () => {
    const rateFiles = sampleNames.filter((name) => /^(ecb|bnr)-.*\.xml$/.test(name));
    expect(Object.keys(SAMPLES).sort()).toEqual(rateFiles.sort());
  });

  test.each(Object.entries(SAMPLES))('%s', async (name, [dayCount, rateCount, ...figures]) => {
    const { bank, latest, history } = sourceServing(name);
    const [newest, days] = [await latest(), await history([])];
    expect(name).toContain(newest.date);
    expect([days.length, Object.keys(newest.rates).length]).toEqual([dayCount, rateCount]);

    for (const [pair, figure, date = newest.date] of figures) {
      const [from, to] = pair.split('/');
      const { rate } = exchangeRate({ from, to, tables: { [bank]: days.find((day) => day.date === date) } });
      expect(rate.toFixed(figure.split('.')[1].length)).toBe(figure);
    }
  });

  test.each(['ecb-90d-2025-06-18.xml', 'bnr-year-2026-08-19.xml'])('%s charts 22 days', async (name) => {
    const { bank, history } = sourceServing(name);
    expect(rateHistory({ from: 'EUR', to: 'USD', bank, days: await history([]) }).points).toHaveLength(22);
  });

  test('the error page is a failure even with status 200', async () => {
    await expect(sourceServing('bnr-504.html').latest()).rejects.toThrow();
  });
});
