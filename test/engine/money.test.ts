import fc from 'fast-check';
import { fromCents, mulDivRound, percentOfCents, roundToCent, toCents } from '@/engine';

test.each([
  [2.5 * 1.19, 2.98],
  [1.005, 1.01],
  [-1.005, -1.01],
  [1.0049999, 1],
  [41_234_567_890_123.45, 41_234_567_890_123.45],
  [0.3 - 0.1 - 0.2, 0],
])('%d rounds to %d', (amount, rounded) => {
  expect(roundToCent(amount)).toBe(rounded);
});

test('a half cent goes up', () => {
  expect(percentOfCents(250, 19)).toBe(48);
});

test('every allowed amount survives the trip through cents', () => {
  fc.assert(fc.property(fc.integer({ min: 0, max: 1e14 }), (cents) => toCents(fromCents(cents)) === cents));
});

test('mulDivRound is the nearest whole number to the exact quotient, ties up', () => {
  const whole = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(whole(0, 1e14), whole(0, 1e6), whole(1e6, 12e6), (a, b, divisor) => {
      const twiceError = 2n * (BigInt(mulDivRound(a, b, divisor)) * BigInt(divisor) - BigInt(a) * BigInt(b));
      return twiceError > -BigInt(divisor) && twiceError <= BigInt(divisor);
    }),
  );
});
