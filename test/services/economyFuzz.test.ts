import fc from 'fast-check';
import { isYear } from '@/engine';
import { readWorldBankReply } from '@/shared/services/indicators/worldBankReply';
import { readCoinGeckoReply } from '@/shared/services/quotes/coinGecko';
import { coin, coinGeckoReply, worldBankReply } from '../support/economyReplies';

const TOKEN = /"[^"]*"|[\w.+-]+|./g;

const anyToken = fc.oneof(
  fc.json({ maxDepth: 1 }),
  fc.constantFrom('', '0', '-1', '1e999', '-1e999', '1e-999', 'null', '""', '" "', '"12"', '"__proto__"'),
  fc.constantFrom('"0000"', '"2025Q5"', '"2025M01"', '"2027-02-30T00:00:00Z"', '"bitcoin"', ...'[]{},:'),
);

/** A reply with up to three of its keys, values or marks swapped for something else. */
function anyDamaged(reply) {
  const tokens = reply.match(TOKEN);
  const anySwap = fc.tuple(fc.noBias(fc.nat(tokens.length - 1)), anyToken);
  return fc
    .array(anySwap, { minLength: 1, maxLength: 3 })
    .map((swaps) => Object.assign([...tokens], Object.fromEntries(swaps)).join(''));
}

const isSoundPoint = ({ year, value }) => isYear(year) && (value === null || Number.isFinite(value));

const isSoundQuote = ({ coinId, name, price, change24h, updatedAt }) =>
  [coinId, name].every((text) => text.trim() !== '') &&
  (price === null || (price > 0 && price <= 1e12)) &&
  (change24h === null || Number.isFinite(change24h)) &&
  Number.isFinite(Date.parse(updatedAt));

describe.each([
  [
    'World Bank',
    (text) => readWorldBankReply(text).points,
    isSoundPoint,
    worldBankReply({ 2023: 5.9, 2024: null, '2025Q4': 49.4 }),
  ],
  [
    'CoinGecko',
    readCoinGeckoReply,
    isSoundQuote,
    coinGeckoReply([coin('bitcoin', 60_000), coin('shiba-inu', 1.2e-5)]),
  ],
])('the %s reader', (_publisher, read, isSound, reply) => {
  test('refuses every beginning of a reply', () => {
    for (let end = 0; end < reply.length; end++) expect(() => read(reply.slice(0, end))).toThrow();
  });

  test('refuses a damaged reply on purpose, or reads only sound values from it', () => {
    let accepted = 0;
    fc.assert(
      fc.property(anyDamaged(reply), (text) => {
        try {
          const values = read(text);
          accepted += 1;
          return values.every(isSound);
        } catch (error) {
          return !['TypeError', 'RangeError'].includes(error.name);
        }
      }),
    );
    expect(accepted).toBeGreaterThan(0);
  });
});
