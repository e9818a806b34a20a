import debtCoverage from '@/assets/data/debtCoverage.json';
import { everyYear, publicDebt, publishedValues } from '@/engine';
import { fetchText } from '@/shared/http/fetchText';
import type { Indicator, IndicatorSeries, IndicatorSource, Measure } from './IndicatorSource';
import { readWorldBankReply } from './worldBankReply';

/** A reply that the World Bank has not cached can take over 20 seconds. */
const TIMEOUT_MS = 30_000;

/** Every real series fits on one page. */
const MAX_PAGES = 5;

const FIRST_DEBT_YEAR = 2015;

/** A value outside these bounds cannot be real, and is read as a gap. */
const PRICE_CHANGE = { min: -99, max: 1e6 };
const DOLLARS = { min: 1, max: 1e15 };
const DEBT = { min: 1e-6, max: 1e4 };
const DEBT_OR_NONE = { ...DEBT, min: 0 };

const SERIES = {
  cpi: { code: 'FP.CPI.TOTL.ZG', ...PRICE_CHANGE },
  gdp: { code: 'NY.GDP.MKTP.CD', ...DOLLARS },
  centralDebt: { code: 'GC.DOD.TOTL.GD.ZS', ...DEBT },
  securities: { code: 'DP.DOD.DLDS.CR.GG.Z1', ...DEBT },
  loans: { code: 'DP.DOD.DLLO.CR.GG.Z1', ...DEBT_OR_NONE },
  deposits: { code: 'DP.DOD.DLCD.CR.GG.Z1', ...DEBT_OR_NONE },
};

type Values = Omit<IndicatorSeries, 'measure'>;

async function fetchValues(countryUrl: string, name: keyof typeof SERIES, query: string): Promise<Values> {
  const { code, min, max } = SERIES[name];
  const url = `${countryUrl}/indicator/${code}?${query}`;
  const { pages, release, points } = readWorldBankReply(await fetchText(url, TIMEOUT_MS));
  if (pages > MAX_PAGES) throw new Error(`The reply has over ${MAX_PAGES} pages`);
  for (let page = 2; page <= pages; page++) {
    points.push(...readWorldBankReply(await fetchText(`${url}&page=${page}`, TIMEOUT_MS)).points);
  }
  if (new Set(points.map(({ year }) => year)).size < points.length)
    throw new Error('The reply repeats a year');

  const published = publishedValues(points);
  const possible = published.filter(({ value }) => value >= min && value <= max);
  if (published.length > 0 && possible.length === 0) throw new Error('The reply has no possible value');
  return { release, points: possible };
}

/** From source 20, Quarterly Public Sector Debt. Its ready total counts different liabilities in each country. */
async function fetchGeneralDebt(countryUrl: string): Promise<Values> {
  const query = `source=20&format=json&date=${FIRST_DEBT_YEAR}Q1:${new Date().getFullYear()}Q4&per_page=1000`;
  const requests = [
    fetchValues(countryUrl, 'securities', query),
    fetchValues(countryUrl, 'loans', query),
    fetchValues(countryUrl, 'deposits', query),
  ] as const;
  // Waiting for all three keeps a Retry from overlapping those still under way.
  await Promise.allSettled(requests);
  const [securities, loans, deposits] = await Promise.all(requests);
  const points = publicDebt({
    securities: securities.points,
    loans: loans.points,
    deposits: deposits.points,
  });
  return { release: securities.release, points };
}

/** What the World Bank publishes for a country's indicator, if anything. */
export function measureOf(iso3: string, indicator: Indicator): Measure | null {
  if (indicator !== 'DEBT') return indicator === 'CPI' ? 'cpi' : 'gdp';
  if (debtCoverage.unpublished.includes(iso3)) return null;
  return debtCoverage.centralGovernmentOnly.includes(iso3) ? 'centralDebt' : 'generalDebt';
}

export const NO_DEBT_PUBLISHED: IndicatorSeries = { measure: 'generalDebt', release: '', points: [] };

export function worldBankSource(address: string): IndicatorSource {
  return {
    async series(iso3, indicator) {
      const measure = measureOf(iso3, indicator);
      if (!measure) return NO_DEBT_PUBLISHED;
      const countryUrl = `${address}/country/${iso3}`;
      const { release, points } = await (measure === 'generalDebt'
        ? fetchGeneralDebt(countryUrl)
        : fetchValues(countryUrl, measure, 'format=json&per_page=80'));
      return { measure, release, points: everyYear(points) };
    },
  };
}
