import { wiring } from '@/shared/config/wiring';
import { coinGeckoSource, readCoinGeckoReply } from '@/shared/services/quotes/coinGecko';
import { quoteFeed, quotesById } from '@/shared/services/quotes/quoteFeed';
import { changeData, eraseData } from '@/shared/stores/useDataStore';
import { setUpClock } from '../support/clock';
import { coin, coinGeckoReply, manyCoins } from '../support/economyReplies';
import { FAULTS, setUpFeedServer } from '../support/feedServer';

const REQUEST = '/coins/markets?vs_currency=eur&order=market_cap_desc&per_page=250&page=1';

const server = setUpFeedServer();
const clock = setUpClock('2027-01-07T10:00:00Z');

const restart = () => quoteFeed.store.setState({}, true);
const retry = () => quoteFeed.refresh('EUR', 'user');
const savedQuotes = async () => Object.fromEntries(quotesById(await quoteFeed.read('EUR')));

/** A minute later, the publisher lists these coins. */
function publish(coins) {
  clock.advance({ minutes: 1 });
  server.serve(coinGeckoReply(coins, new Date().toISOString()));
  return retry();
}

async function hold(...coinIds) {
  const holdings = coinIds.map((coinId) => ({
    id: coinId,
    coinId,
    quantity: 1,
    buyPrice: 10,
    buyCurrency: 'USD',
  }));
  expect(await changeData((data) => ({ ...data, holdings }))).toBeNull();
}

beforeEach(async () => {
  wiring.quotes = coinGeckoSource(server.address);
  await eraseData();
});

test('an odd price or change becomes null, and an odd or repeated coin is skipped', () => {
  const quotes = readCoinGeckoReply(
    coinGeckoReply([
      coin('good', 1.231e-5),
      coin('unknown', null, { price_change_percentage_24h: null, last_updated: null }),
      coin('zero', 0),
      coin('negative', -1, { price_change_percentage_24h: -250 }),
      { current_price: 5 },
      coin('good', 9),
    ]),
  );
  expect(quotes).toMatchObject([
    { coinId: 'good', price: 0.00001231, change24h: 1.2 },
    { coinId: 'unknown', price: null, change24h: null },
    { coinId: 'zero', price: null },
    { coinId: 'negative', price: null, change24h: null },
  ]);
});

test('the request and its headers are the same with 0 and with 3 holdings', async () => {
  const headers = [];
  server.serve(coinGeckoReply([coin('bitcoin', 60_000)]), (response, body) => {
    headers.push(response.req.headers);
    response.end(body);
  });
  await retry();
  await hold('bitcoin', 'ethereum', 'solana');
  clock.advance({ minutes: 1 });
  await retry();

  expect(server.requests).toEqual([REQUEST, REQUEST]);
  expect(headers[1]).toEqual(headers[0]);
});

test('all 250 coins are there after a restart', async () => {
  await publish(manyCoins(250));
  restart();
  expect(Object.keys(await savedQuotes())).toHaveLength(250);
});

test.each([
  ['leaves the list', []],
  ['loses its price', [coin('held', null)]],
])('a held coin that %s keeps its last price and time until it has a new one', async (_name, rest) => {
  await hold('held');
  await publish([coin('bitcoin', 1), coin('held', 5), coin('other', 7)]);
  await publish([coin('bitcoin', 2), ...rest]);
  await publish([coin('bitcoin', 3), ...rest]);
  restart();
  const { bitcoin, held, other } = await savedQuotes();
  expect([bitcoin.price, held.price, held.updatedAt, other]).toEqual([
    3,
    5,
    '2027-01-07T10:01:00.000Z',
    undefined,
  ]);

  await publish([coin('held', 6)]);
  expect((await savedQuotes()).held.price).toBe(6);
});

const newer = (coins) => coinGeckoReply(coins, '2027-01-07T10:02:00.000Z');

test.each([
  ...Object.entries(FAULTS).map(([name, fault]) => [name, newer([coin('bitcoin', 1)]), fault]),
  ['an error with status 200', '{"status":{"error_code":429}}', undefined],
  ['an empty list', '[]', undefined],
  ['zero and negative prices', newer([coin('bitcoin', 0), coin('ethereum', -1)]), undefined],
  [
    'a reply older than the cache',
    coinGeckoReply([coin('bitcoin', 1)], '2027-01-06T10:00:00.000Z'),
    undefined,
  ],
])('saved prices survive %s, and Retry then waits', async (_name, reply, fault) => {
  await publish([coin('bitcoin', 60_000)]);
  server.serve(reply, fault);
  clock.advance({ minutes: 1 });
  expect(await retry()).toBe('failed');

  restart();
  clock.advance({ seconds: 59 });
  expect(await retry()).toBe('skipped');
  expect(server.requests).toHaveLength(2);
  expect((await savedQuotes()).bitcoin.price).toBe(60_000);
});

test.each([401, 403, 429])(
  'after status %i, a Retry each minute reaches the publisher ever less often',
  async (status) => {
    server.serve('', (response) => response.writeHead(status).end());
    const askedAt = [];
    for (let minute = 0; minute < 50; minute++) {
      if ((await retry()) === 'failed') askedAt.push(minute);
      clock.advance({ minutes: 1 });
    }
    expect(askedAt).toEqual([0, 1, 3, 7, 15, 30, 45]);
  },
);

test('a saved time in the future does not bar later replies', async () => {
  await publish([coin('bitcoin', 1, { last_updated: '2099-01-01T00:00:00.000Z' })]);
  expect(await publish([coin('bitcoin', 2)])).toBe('updated');
});
