import fc from 'fast-check';

import { readBnrFile, readEcbFile } from '@/shared/services/rates/rateFiles';

import { bnrFile, ecbFile } from '../support/rateFiles';

const DAYS = { '2027-01-05': { USD: 1.17, HUF: 361.25 }, '2027-01-06': { USD: 1.18 } };

const anyScrap = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 4 }),
  fc.constantFrom(
    ...'<>/"\'&-.,0e9',
    '',
    '1e999',
    'NaN',
    '__proto__',
    '<Cube>',
    '</Cube>',
    '<!--',
    ' multiplier="0"',
  ),
);
const anyEdit = fc.record({ at: fc.noBias(fc.nat()), cut: fc.nat(6), scrap: anyScrap });

function edited(text, { at, cut, scrap }) {
  const start = at % text.length;
  return text.slice(0, start) + scrap + text.slice(start + cut);
}

function isSound({ date, rates }) {
  const isRate = ([currency, rate]) => /^[A-Z]{3}$/.test(currency) && rate > 0 && Number.isFinite(rate);
  const quotes = Object.entries(rates);
  return new Date(date).toISOString().startsWith(date) && quotes.length > 0 && quotes.every(isRate);
}

describe.each([
  ['ECB', readEcbFile, ecbFile],
  ['BNR', readBnrFile, bnrFile],
])('the %s reader', (_bank, read, file) => {
  const whole = file(DAYS);

  test('gives the newest day first', () => {
    expect(read(whole).map(({ date, rates }) => [date, rates])).toEqual(Object.entries(DAYS).reverse());
  });

  test('skips what is not a positive number', () => {
    const rates = { USD: 1.17, GBP: 0, CHF: -1, JPY: '-', SEK: 'N/A', NOK: '', DKK: '1e999', PLN: '4,3' };
    expect(read(file({ '2027-01-06': rates }))[0].rates).toEqual({ USD: 1.17 });
  });

  test('ignores elements and attributes that it does not know', () => {
    const extended = whole
      .replaceAll(' currency=', ' note="x" currency=')
      .replace('</Cube>', '<New/></Cube>');
    expect(read(extended)).toEqual(read(whole));
  });

  test('refuses a file that is cut off at any point', () => {
    for (let length = 0; length < whole.length; length++)
      expect(() => read(whole.slice(0, length))).toThrow();
  });

  test('refuses a damaged file, or reads only sound days from it', () => {
    const daysOf = (text) => {
      try {
        return read(text);
      } catch {
        return [];
      }
    };
    const anyEdits = fc.array(anyEdit, { minLength: 1, maxLength: 3 });
    fc.assert(fc.property(anyEdits, (edits) => daysOf(edits.reduce(edited, whole)).every(isSound)));
  });
});

test('a BNR rate per 100 becomes an exact rate per unit', () => {
  expect(readBnrFile(bnrFile({ '2027-01-06': { HUF: { per100: 1.4771 } } }))[0].rates.HUF).toBe(0.014771);
});

test("neither reader takes the other bank's file", () => {
  expect(() => readEcbFile(bnrFile(DAYS))).toThrow();
  expect(() => readBnrFile(ecbFile(DAYS))).toThrow();
});
