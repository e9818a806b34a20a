import fc from 'fast-check';
import { billSplit, discount, margin, QUANTITY_UNITS, unitPrice } from '@/engine';
import { anyAmount, anyPercent } from '../support/arbitraries';
import { cents } from '../support/exact';
import { testRefusals } from '../support/refusals';
import { expectSane } from '../support/sane';

describe('discount', () => {
  test.each([
    [80, 25, { finalPrice: 60, saving: 20 }],
    [2.5, 19, { finalPrice: 2.02, saving: 0.48 }],
    [9.99, 100, { finalPrice: 0, saving: 9.99 }],
  ])('%d less %d%% gives %j', (price, discountPct, expected) => {
    expect(discount({ price, discountPct })).toEqual(expected);
  });

  testRefusals(discount, { price: 80, discountPct: 25 }, [
    ['price', -1],
    ['discountPct', 101],
  ]);

  test('the final price and the saving add up to the price', () => {
    fc.assert(
      fc.property(anyAmount, anyPercent, (price, discountPct) => {
        const result = discount({ price, discountPct });
        expectSane(result);
        expect(cents(result.finalPrice) + cents(result.saving)).toBe(cents(price));
      }),
    );
  });
});

describe('margin and markup', () => {
  test.each([
    [
      { cost: 80, marginPct: 20 },
      { price: 100, profit: 20, marginPct: 20, markupPct: 25 },
    ],
    [
      { cost: 10, price: 25 },
      { price: 25, profit: 15, marginPct: 60, markupPct: 150 },
    ],
    [
      { cost: 10, markupPct: 150 },
      { price: 25, profit: 15, marginPct: 60, markupPct: 150 },
    ],
    [
      { cost: 100, price: 80 },
      { price: 80, profit: -20, marginPct: -25, markupPct: -20 },
    ],
    [
      { cost: 0, price: 5 },
      { price: 5, profit: 5, marginPct: 100, markupPct: null },
    ],
    [
      { cost: 5, price: 0 },
      { price: 0, profit: -5, marginPct: null, markupPct: -100 },
    ],
    [
      { cost: 80, marginPct: 100 },
      { error: 'marginTooHigh', field: 'marginPct' },
    ],
    [{ cost: 1e12, marginPct: 99.9999 }, { error: 'resultTooLarge' }],
  ])('%j gives %j', (input, expected) => {
    expect(margin(input)).toEqual(expected);
  });

  testRefusals(margin, { cost: 80 }, [
    ['cost', NaN],
    ['price', -1],
    ['marginPct', 101],
    ['markupPct', 100_001],
  ]);

  test('every result is sane', () => {
    const anyKnown = fc.oneof(
      fc.record({ price: anyAmount }),
      fc.record({ marginPct: anyPercent }),
      fc.record({ markupPct: anyPercent.map((percent) => percent * 1000) }),
    );
    fc.assert(fc.property(anyAmount, anyKnown, (cost, known) => expectSane(margin({ cost, ...known }))));
  });
});

describe('bill split', () => {
  test.each([
    [{ bill: 100, people: 3 }, '1 × 33.34, 2 × 33.33'],
    [{ bill: 30, people: 7 }, '4 × 4.29, 3 × 4.28'],
    [{ bill: 80, tipPct: 10, people: 4 }, '4 × 22'],
    [{ bill: 2.5, tipPct: 19, people: 1 }, '1 × 2.98'],
  ])('%j is %s', (input, expected) => {
    const shares = billSplit(input).shares.map(({ people, amount }) => `${people} × ${amount}`);
    expect(shares.join(', ')).toBe(expected);
  });

  testRefusals(billSplit, { bill: 100, people: 3 }, [
    ['bill', -1],
    ['tipPct', 101],
    ['people', 0],
    ['people', 2.5],
    ['people', 1001],
  ]);

  test('everyone pays, and the shares add up to the bill and the tip', () => {
    const anyBill = fc.record({
      bill: anyAmount,
      tipPct: anyPercent,
      people: fc.integer({ min: 1, max: 1000 }),
    });
    fc.assert(
      fc.property(anyBill, (input) => {
        const result = billSplit(input);
        const paid = result.shares.flatMap(({ people, amount }) => Array(people).fill(cents(amount)));
        expectSane(result);
        expect(paid).toHaveLength(input.people);
        expect(paid.reduce((sum, share) => sum + share)).toBe(cents(result.total));
        expect(cents(result.total)).toBe(cents(input.bill) + cents(result.tip));
      }),
    );
  });
});

describe('unit price', () => {
  const offers = ([priceA, quantityA, unitA], [priceB, quantityB, unitB]) => ({
    priceA,
    quantityA,
    unitA,
    priceB,
    quantityB,
    unitB,
  });

  test.each([
    [
      [2, 500, 'g'],
      [4.5, 1.5, 'kg'],
      { per: 'kg', unitPriceA: 4, unitPriceB: 3, cheaper: 'B', savingPct: 25 },
    ],
    [[1, 1, 'l'], [0.5, 250, 'ml'], { per: 'l', unitPriceA: 1, unitPriceB: 2, cheaper: 'A', savingPct: 50 }],
    [[2.49, 100, 'piece'], [4.24, 200, 'piece'], { unitPriceA: 0.0249, unitPriceB: 0.0212, cheaper: 'B' }],
    [[0.1, 100, 'g'], [0.3, 0.3, 'kg'], { cheaper: null, savingPct: 0 }],
    [[5, 0.0125, 'kg'], [5, 12.5, 'g'], { unitPriceA: 400, cheaper: null }],
    [[0, 1, 'l'], [0, 2, 'l'], { cheaper: null, savingPct: 0 }],
    [[1, 1, 'kg'], [1, 1, 'l'], { error: 'unitsDiffer' }],
    [[1e12, 1, 'g'], [1, 1, 'g'], { error: 'resultTooLarge' }],
  ])('%j against %j gives %j', (a, b, expected) => {
    expect(unitPrice(offers(a, b))).toMatchObject(expected);
  });

  testRefusals(unitPrice, offers([2, 500, 'g'], [3, 1, 'kg']), [
    ['quantityA', 0],
    ['priceB', -1],
    ['unitB', 'oz'],
  ]);

  test('every result is sane, and the order of the offers changes only the letter', () => {
    const anyQuantity = fc.oneof(fc.integer({ min: 1, max: 1e6 }), fc.integer({ min: 1, max: 1e12 }));
    const anyOffer = fc.tuple(
      anyAmount,
      anyQuantity.map((thousandths) => thousandths / 1000),
      fc.constantFrom(...QUANTITY_UNITS),
    );
    fc.assert(
      fc.property(anyOffer, anyOffer, (a, b) => {
        const [result, swapped] = [unitPrice(offers(a, b)), unitPrice(offers(b, a))];
        expectSane(result);
        expect(swapped.savingPct).toBe(result.savingPct);
        expect(swapped.cheaper).toBe({ A: 'B', B: 'A' }[result.cheaper] ?? result.cheaper);
      }),
    );
  });
});
