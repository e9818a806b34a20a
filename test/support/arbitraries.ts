import fc from 'fast-check';

/** Whole cents from 0 to 1e12, with small and everyday sums as likely as huge ones. */
export const anyAmount = fc
  .oneof(...[1e3, 1e8, 1e14].map((max) => fc.integer({ min: 0, max })))
  .map((cents) => cents / 100);

/** 0 to 100% in steps of 0.0001, with everyday rates as likely as the rest. */
export const anyPercent = fc
  .oneof(fc.integer({ min: 0, max: 150_000 }), fc.integer({ min: 0, max: 1_000_000 }))
  .map((units) => units / 10_000);

export const anyTerm = fc.integer({ min: 1, max: 600 });

const ODD_TEXTS = [
  '',
  '-0',
  '1e999',
  'NaN',
  '1,234',
  '1.234',
  '0x10',
  'null',
  '__proto__',
  'it',
  'chf',
  '9'.repeat(400),
];
const anyText = fc.oneof(
  fc.oneof(anyAmount, anyPercent, anyTerm, fc.double()).map(String),
  fc.constantFrom(...ODD_TEXTS),
  fc.string({ unit: 'grapheme' }),
);

/** The value of a route's parameter, which is a list when its name is repeated. */
export const anyParameter = fc.oneof({ arbitrary: anyText, weight: 9 }, fc.tuple(anyText, anyText));
