import fc from 'fast-check';
import { NUMBER_KINDS, parseNumber, writeNumber } from '@/engine';
import cases from '../reference/numbers.json';
import { anyAmount, anyPercent } from '../support/arbitraries';
import { testReferenceCases } from '../support/referenceCases';
import { expectSane } from '../support/sane';

const anyLocale = fc.constantFrom('en-GB', 'de-DE', 'de-CH', 'fr-FR', 'fr-LU', 'it-IT', 'es-ES', 'ro-RO');
const anyKind = fc.constantFrom(...Object.keys(NUMBER_KINDS));

testReferenceCases(cases, parseNumber);

test.each([
  ['200,000', 'amount', 'de-DE', ['200000', '200,00']],
  ['1,085', 'rate', 'de-DE', ['1085', '1,0850']],
  ['1.005', 'amount', 'en-GB', ['1005', '1.01']],
  ['1.500', 'integer', 'en-GB', ['1500', '2']],
])('%s as %s in %s offers both readings', (text, kind, locale, readings) => {
  expect(parseNumber({ text, kind, locale })).toEqual({ error: 'ambiguous', readings });
});

test('a value that the app writes reads back the same in every locale', () => {
  const tiny = fc.tuple(fc.nat(99_999), fc.nat(18)).map(([digits, places]) => Number(`${digits}e-${places}`));
  const anyValue = fc.oneof(
    fc.tuple(fc.constant('amount'), anyAmount),
    fc.tuple(fc.constant('percent'), anyPercent),
    fc.tuple(fc.constantFrom('rate', 'quantity'), tiny),
  );
  fc.assert(
    fc.property(anyValue, anyLocale, anyLocale, ([kind, value], writtenIn, locale) => {
      const text = writeNumber({ value, kind, locale: writtenIn });
      expect(parseNumber({ text, kind, locale })).toEqual({ value });
    }),
  );
});

test('any text gives a number within its limits or a named error', () => {
  const numberLike = fc.string({ unit: fc.constantFrom(..."0011259..,, \u00a0'’-–€%ek"), maxLength: 16 });
  fc.assert(
    fc.property(
      fc.oneof(numberLike, fc.string({ unit: 'binary' })),
      anyKind,
      anyLocale,
      (text, kind, locale) => {
        const parsed = parseNumber({ text, kind, locale });
        expectSane(parsed);
        expect('error' in parsed || (parsed.value >= 0 && parsed.value <= NUMBER_KINDS[kind].max)).toBe(true);
      },
    ),
  );
});
