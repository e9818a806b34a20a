/** Rounds an exact fraction of 0 or more half up to a whole number. */
export function roundFraction(numerator: bigint, denominator: bigint): number {
  return Number((2n * numerator + denominator) / (2n * denominator));
}
