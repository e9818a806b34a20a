import feedAddresses from '../../shared/http/feedAddresses.json';
import { coin, coinGeckoReply, worldBankQuery, worldBankReply } from '../support/economyReplies';
import { bnrFile, ecbFile } from '../support/rateFiles';

// Every figure here is made up.

/** Units per euro, and lei per unit. */
const ECB_DAYS = {
  '2026-12-08': { USD: 1.08, GBP: 0.86, CHF: 0.94, RON: 5 },
  '2026-12-22': { USD: 1.15, GBP: 0.84, CHF: 0.96, RON: 5 },
  '2027-01-06': { USD: 1.1, GBP: 0.85, CHF: 0.95, RON: 5 },
};
const BNR_DAYS = {
  '2026-12-22': { EUR: 5.1, USD: 4.4, CHF: 5.3, RSD: 0.0425 },
  '2027-01-05': { EUR: 5, USD: 4.5, CHF: 5.25, RSD: 0.0425 },
};

const SERIES = {
  'FP.CPI.TOTL.ZG': { 2018: 2, 2019: null, 2020: 1, 2021: 3, 2022: 7, 2023: null },
  'NY.GDP.MKTP.CD': { 2021: 4e12, 2022: 4.25e12 },
};
/** Each of the three parts of debt. */
const DEBT_PART = { '2024Q4': 20, '2025Q4': 21 };

const COINS = [
  coin('bitcoin', 60_000),
  coin('ethereum', 2500, { price_change_percentage_24h: -2.5 }),
  coin('shiba', 0.00001234),
];

function reply(route, body, status = 200) {
  return route.fulfill({ status, body, headers: { 'access-control-allow-origin': '*' } });
}

/**
 * Answers a publisher with a text or through a route handler, and returns the list that collects the
 * requested addresses. A later call takes over.
 */
async function answerAt(page, address, answer, requests = []) {
  await page.route(`${address}/**`, (route) => {
    requests.push(route.request().url());
    return typeof answer === 'function' ? answer(route) : reply(route, answer);
  });
  return requests;
}

/** A bank's answer may also be its rates by day. */
export async function answerBanks(page, { ecb = ECB_DAYS, bnr = BNR_DAYS } = {}) {
  const requests = await answerAt(page, feedAddresses.ecb, typeof ecb === 'object' ? ecbFile(ecb) : ecb);
  return answerAt(page, feedAddresses.bnr, typeof bnr === 'object' ? bnrFile(bnr) : bnr, requests);
}

function askedSeries(route) {
  return reply(route, worldBankReply(SERIES[worldBankQuery(route.request().url()).code] ?? DEBT_PART));
}

export function answerWorldBank(page, answer = askedSeries) {
  return answerAt(page, feedAddresses.worldBank, answer);
}

export function answerCoinGecko(page, answer = coinGeckoReply(COINS)) {
  return answerAt(page, feedAddresses.coinGecko, answer);
}

/** Answers that spoil a good reply in each of the ways that any feed can. */
export function faultsOf(body) {
  return {
    'a reset': (route) => route.abort('connectionreset'),
    'status 403': (route) => reply(route, body, 403),
    'status 429': (route) => reply(route, body, 429),
    'status 500': (route) => reply(route, body, 500),
    'HTML with status 200': '<html><body>Welcome</body></html>',
    'an empty body': '',
    'a cut-off body': body.slice(0, -20),
    'an oversized body': body + ' '.repeat(3_000_000),
  };
}
