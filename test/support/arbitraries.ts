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
