import fc from 'fast-check';
import { vat } from '@/engine';
import { anyAmount, anyPercent } from '../support/arbitraries';
import { cents } from '../support/exact';
import { expectSane } from '../support/sane';

const anyInput = fc.record({
  amount: anyAmount,
  mode: fc.constantFrom('add', 'extract'),
  ratePct: anyPercent,
});

test.each([
  ['extract', 19, 119, { net: 100, vat: 19, gross: 119 }],
  ['add', 19, 100, { net: 100, vat: 19, gross: 119 }],
  ['add', 19, 2.5, { net: 2.5, vat: 0.48, gross: 2.98 }],
  ['extract', 20, 9.99, { net: 8.33, vat: 1.66, gross: 9.99 }],
  ['add', 8.1, 5, { net: 5, vat: 0.41, gross: 5.41 }],
  ['extract', 0, 12.34, { net: 12.34, vat: 0, gross: 12.34 }],
  ['add', 27, 0, { net: 0, vat: 0, gross: 0 }],
  ['add', 100, 1e12, { net: 1e12, vat: 1e12, gross: 2e12 }],
])('%s at %d%% on %d', (mode, ratePct, amount, expected) => {
  expect(vat({ amount, mode, ratePct })).toEqual(expected);
});

test('net + VAT = gross, and the rounded figure is the exact one rounded half up', () => {
  fc.assert(
    fc.property(anyInput, (input) => {
      const result = vat(input);
      expectSane(result);
      expect(cents(result.net) + cents(result.vat)).toBe(cents(result.gross));

      const one = 1_000_000n;
      const withVat = one + BigInt(Math.round(input.ratePct * 10_000));
      const [given, rounded, top, bottom] =
        input.mode === 'add'
          ? [result.net, result.gross, withVat, one]
          : [result.gross, result.net, one, withVat];
      expect(given).toBe(input.amount);
      const twiceTheError = 2n * (cents(rounded) * bottom - cents(given) * top);
      expect(twiceTheError > -bottom && twiceTheError <= bottom).toBe(true);
    }),
  );
});

test('extracting what was added gives the net amount back', () => {
  fc.assert(
    fc.property(anyAmount, anyPercent, (amount, ratePct) => {
      const added = vat({ amount, mode: 'add', ratePct });
      fc.pre(added.gross <= 1e12);
      expect(vat({ amount: added.gross, mode: 'extract', ratePct })).toEqual(added);
    }),
  );
});

test.each([
  ['amount', -0.01],
  ['amount', 1e12 + 1],
  ['amount', NaN],
  ['ratePct', 100.01],
  ['ratePct', undefined],
  ['mode', 'remove'],
])('refuses %s = %s', (field, value) => {
  expect(vat({ amount: 100, mode: 'add', ratePct: 19, [field]: value })).toEqual({
    error: 'outOfRange',
    field,
  });
});
