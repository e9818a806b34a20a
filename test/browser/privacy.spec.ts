import { expect, test } from './app';
import { answerBanks, answerCoinGecko, answerWorldBank } from './feeds';
import { visitViews } from './views';

test('with entries of every kind, all screens together ask only for the four feeds’ public files', async ({
  app,
  page,
  context,
  origin,
}) => {
  test.setTimeout(600_000);
  await Promise.all([answerBanks(page), answerWorldBank(page), answerCoinGecko(page)]);
  const requests = [];
  const sockets = [];
  context.on('request', (request) => requests.push(request));
  page.on('websocket', (socket) => sockets.push(socket.url()));
  await visitViews({ app, page }, 'en', () => page.clock.runFor(1000));

  const isAppFile = (request) =>
    request.url().startsWith(origin) &&
    ['document', 'script', 'font', 'image'].includes(request.resourceType());
  const sent = requests.filter((request) => !isAppFile(request));
  expect([...new Set(sent.map((request) => `${request.method()} ${request.url()}`))].sort()).toEqual([
    'GET https://api.coingecko.com/api/v3/coins/markets?vs_currency=eur&order=market_cap_desc&per_page=250&page=1',
    'GET https://api.worldbank.org/v2/country/DEU/indicator/FP.CPI.TOTL.ZG?format=json&per_page=80',
    'GET https://curs.bnr.ro/nbrfxrates.xml',
    'GET https://www.ecb.europa.eu/stats/eurofxref/eurofxref-daily.xml',
    'GET https://www.ecb.europa.eu/stats/eurofxref/eurofxref-hist-90d.xml',
  ]);
  const ownHeaders = sent
    .flatMap((request) => Object.entries(request.headers()))
    .filter(([name, value]) => value !== '' && !/^(accept|sec-|user-agent$|origin$)/.test(name));
  expect({ ownHeaders, sockets }).toEqual({ ownHeaders: [], sockets: [] });
});
