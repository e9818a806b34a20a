import fc from 'fast-check';
import { ITEM_CATEGORIES, ITEM_KINDS, netWorth, netWorthHistory, takeSnapshot, toCents } from '@/engine';
import { anyAmount } from '../support/arbitraries';
import { expectSane } from '../support/sane';

const tables = {
  ECB: { date: '2027-01-06', rates: { USD: 1.1, IDR: 20_000 } },
  BNR: { date: '2027-01-06', rates: { EUR: 5 } },
};
const inEuros = { currency: 'EUR', tables };
const item = (kind, value, currency = 'EUR', category = ITEM_CATEGORIES[kind][0]) => ({
  kind,
  category,
  value,
  currency,
});

describe('netWorth', () => {
  test('converts before adding: 100 EUR and 500 RON are 200 EUR', () => {
    expect(netWorth({ items: [item('asset', 100), item('asset', 500, 'RON')], ...inEuros }).total).toBe(200);
  });

  test.each(['ALL', 'GBP'])('an item in %s, which has no rate, is named and not counted', (currency) => {
    const items = [item('asset', 100), item('asset', 500, currency)];
    expect(netWorth({ items, ...inEuros })).toMatchObject({ total: 100, unrated: [items[1]] });
  });

  test('items in the chosen currency need no rates', () => {
    expect(netWorth({ items: [item('liability', 500, 'ALL')], currency: 'ALL', tables: {} }).total).toBe(
      -500,
    );
  });

  test('0.30 less 0.10 and 0.20 is a plain zero', () => {
    const items = [item('asset', 0.3), item('liability', 0.1), item('liability', 0.2)];
    expect(netWorth({ items, ...inEuros })).toMatchObject({ total: 0, assets: 0.3, liabilities: 0.3 });
  });

  test('groups by category, assets first', () => {
    const items = [
      item('liability', 40),
      item('asset', 7, 'EUR', 'property'),
      item('asset', 1),
      item('asset', 2),
    ];
    const { categories } = netWorth({ items, ...inEuros });
    expect(categories.map(({ category, total }) => `${category} ${total}`)).toEqual([
      'cash 3',
      'property 7',
      'loans -40',
    ]);
  });

  test('refuses a category of the other kind, and a total too large to show', () => {
    expect(netWorth({ items: [item('asset', 1, 'EUR', 'loans')], ...inEuros }).error).toBe('outOfRange');
    for (const kind of ITEM_KINDS)
      expect(netWorth({ items: [item(kind, 1e12)], currency: 'IDR', tables }).error).toBe('resultTooLarge');
  });

  test('over the whole range, the categories add up to the total', () => {
    const anyCurrency = fc.constantFrom('EUR', 'USD', 'IDR', 'RON', 'BAM', 'ALL');
    const anyItem = fc
      .tuple(fc.constantFrom(...ITEM_KINDS), anyAmount, anyCurrency)
      .map((parts) => item(...parts));
    fc.assert(
      fc.property(fc.array(anyItem), anyCurrency, (items, currency) => {
        const worth = netWorth({ items, currency, tables });
        expectSane(worth);
        fc.pre(worth.error !== 'resultTooLarge');
        const cents = worth.categories.reduce((sum, { total }) => sum + toCents(total), 0);
        expect(cents).toBe(toCents(worth.total));
      }),
    );
  });
});

describe('snapshots', () => {
  const yesterday = { date: '2027-01-06', total: -500, currency: 'RON' };
  const record = (snapshots, items) => takeSnapshot({ snapshots, items, date: '2027-01-07', ...inEuros });

  test('three edits in a day leave one snapshot, the last', () => {
    const after = [1, 2, 3].reduce(
      (snapshots, value) => record(snapshots, [item('asset', value)]).snapshots,
      [yesterday],
    );
    expect(after).toEqual([yesterday, { date: '2027-01-07', total: 3, currency: 'EUR' }]);
  });

  test('none is taken while an item lacks a rate', () => {
    expect(record([], [item('asset', 1), item('asset', 1, 'ALL')])).toEqual({ error: 'noRate' });
  });

  test('the history is by date, in one currency, and names those that have no rate', () => {
    const snapshots = [
      yesterday,
      { date: '2026-12-01', total: 9, currency: 'ALL' },
      { date: '2026-11-01', total: 20, currency: 'EUR' },
    ];
    expect(netWorthHistory({ snapshots, ...inEuros })).toEqual({
      points: [
        { date: '2026-11-01', total: 20 },
        { date: '2027-01-06', total: -100 },
      ],
      unratedCurrencies: ['ALL'],
    });
  });
});
