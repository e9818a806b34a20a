import { outOfRange, RESULT_TOO_LARGE, type Outcome } from '../failure';
import { isAmount, isBetween, MAX_RESULT } from '../limits';
import { roundWhole, toCents } from '../money';

export const QUANTITY_UNITS = ['g', 'kg', 'ml', 'l', 'piece'] as const;
type QuantityUnit = (typeof QUANTITY_UNITS)[number];
type BaseUnit = 'kg' | 'l' | 'piece';

/** A quantity has at most three decimals. */
export const MIN_QUANTITY = 0.001;
export const MAX_QUANTITY = 1e9;

const MEASURES: Record<QuantityUnit, { base: BaseUnit; thousandths: number }> = {
  g: { base: 'kg', thousandths: 1 },
  kg: { base: 'kg', thousandths: 1000 },
  ml: { base: 'l', thousandths: 1 },
  l: { base: 'l', thousandths: 1000 },
  piece: { base: 'piece', thousandths: 1000 },
};

interface UnitPriceInput {
  priceA: number;
  quantityA: number;
  unitA: QuantityUnit;
  priceB: number;
  quantityB: number;
  unitB: QuantityUnit;
}

export interface UnitPriceResult {
  per: BaseUnit;
  /** Unrounded, as one piece of a large pack can cost less than a cent. */
  unitPriceA: number;
  unitPriceB: number;
  /** Null when both cost exactly the same. */
  cheaper: 'A' | 'B' | null;
  /** How far the lower unit price is below the higher. */
  savingPct: number;
}

function millionthsOfBase(quantity: number, unit: QuantityUnit): number {
  return roundWhole(quantity * 1000) * MEASURES[unit].thousandths;
}

export function unitPrice(input: UnitPriceInput): Outcome<UnitPriceResult, 'unitsDiffer'> {
  const { priceA, quantityA, unitA, priceB, quantityB, unitB } = input;
  const failure = outOfRange({
    priceA: isAmount(priceA),
    quantityA: isBetween(quantityA, MIN_QUANTITY, MAX_QUANTITY),
    unitA: QUANTITY_UNITS.includes(unitA),
    priceB: isAmount(priceB),
    quantityB: isBetween(quantityB, MIN_QUANTITY, MAX_QUANTITY),
    unitB: QUANTITY_UNITS.includes(unitB),
  });
  if (failure) return failure;
  const per = MEASURES[unitA].base;
  if (MEASURES[unitB].base !== per) return { error: 'unitsDiffer', field: 'unitB' };

  const [centsA, sizeA] = [toCents(priceA), millionthsOfBase(quantityA, unitA)];
  const [centsB, sizeB] = [toCents(priceB), millionthsOfBase(quantityB, unitB)];
  const unitPriceA = (centsA * 10_000) / sizeA;
  const unitPriceB = (centsB * 10_000) / sizeB;
  if (Math.max(unitPriceA, unitPriceB) > MAX_RESULT) return RESULT_TOO_LARGE;

  // Compared as whole numbers, so that equal prices are a tie however they were written.
  const a = BigInt(centsA) * BigInt(sizeB);
  const b = BigInt(centsB) * BigInt(sizeA);
  if (a === b) return { per, unitPriceA, unitPriceB, cheaper: null, savingPct: 0 };
  const [lower, higher] = a < b ? [a, b] : [b, a];
  const savingPct = Number((higher - lower) * 100n) / Number(higher);
  return { per, unitPriceA, unitPriceB, cheaper: a < b ? 'A' : 'B', savingPct };
}
