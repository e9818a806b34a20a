import feedAddresses from '../../shared/http/feedAddresses.json';
import { bnrFile, ecbFile } from '../support/rateFiles';

/** Made-up rates: units per euro, and lei per unit. */
const ECB_DAYS = {
  '2026-12-08': { USD: 1.08, GBP: 0.86, CHF: 0.94, RON: 5 },
  '2026-12-22': { USD: 1.15, GBP: 0.84, CHF: 0.96, RON: 5 },
  '2027-01-06': { USD: 1.1, GBP: 0.85, CHF: 0.95, RON: 5 },
};
const BNR_DAYS = {
  '2026-12-22': { EUR: 5.1, USD: 4.4, CHF: 5.3, RSD: 0.0425 },
  '2027-01-05': { EUR: 5, USD: 4.5, CHF: 5.25, RSD: 0.0425 },
};

/**
 * Answers both banks, and returns the list that collects the requested addresses. A later call takes over.
 * A bank's answer is its rates by day, a whole reply as text, or a function that handles the route.
 */
export async function answerBanks(page, { ecb = ECB_DAYS, bnr = BNR_DAYS } = {}) {
  const requests = [];
  for (const [address, answer, file] of [
    [feedAddresses.ecb, ecb, ecbFile],
    [feedAddresses.bnr, bnr, bnrFile],
  ]) {
    await page.route(`${address}/**`, (route) => {
      requests.push(route.request().url());
      if (typeof answer === 'function') return answer(route);
      return reply(route, typeof answer === 'string' ? answer : file(answer));
    });
  }
  return requests;
}

export function reply(route, body, status = 200) {
  return route.fulfill({ status, body, headers: { 'access-control-allow-origin': '*' } });
}
