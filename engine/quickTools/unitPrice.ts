import { outOfRange, RESULT_TOO_LARGE, type Outcome } from '../failure';
import { isAmount, MAX_RESULT } from '../limits';
import { toCents } from '../money';

export const QUANTITY_UNITS = ['g', 'kg', 'ml', 'l', 'piece'] as const;
type QuantityUnit = (typeof QUANTITY_UNITS)[number];
type BaseUnit = 'kg' | 'l' | 'piece';

const MEASURES: Record<QuantityUnit, { base: BaseUnit; inBase: number }> = {
  g: { base: 'kg', inBase: 1000 },
  kg: { base: 'kg', inBase: 1 },
  ml: { base: 'l', inBase: 1000 },
  l: { base: 'l', inBase: 1 },
  piece: { base: 'piece', inBase: 1 },
};

/** Unit prices closer than this share of the higher one differ only by floating-point error. */
const TIE = 2 ** -48;

interface UnitPriceInput {
  priceA: number;
  quantityA: number;
  unitA: QuantityUnit;
  priceB: number;
  quantityB: number;
  unitB: QuantityUnit;
}

interface UnitPriceResult {
  per: BaseUnit;
  /** Unrounded, as one piece of a large pack can cost less than a cent. */
  unitPriceA: number;
  unitPriceB: number;
  /** Null when both cost exactly the same. */
  cheaper: 'A' | 'B' | null;
  /** How far the lower unit price is below the higher. */
  savingPct: number;
}

function pricePerBase(price: number, quantity: number, unit: QuantityUnit): number {
  return (toCents(price) * MEASURES[unit].inBase) / (quantity * 100);
}

export function unitPrice(input: UnitPriceInput): Outcome<UnitPriceResult, 'unitsDiffer'> {
  const { priceA, quantityA, unitA, priceB, quantityB, unitB } = input;
  const failure = outOfRange({
    priceA: isAmount(priceA),
    quantityA: isAmount(quantityA) && quantityA > 0,
    unitA: QUANTITY_UNITS.includes(unitA),
    priceB: isAmount(priceB),
    quantityB: isAmount(quantityB) && quantityB > 0,
    unitB: QUANTITY_UNITS.includes(unitB),
  });
  if (failure) return failure;
  const per = MEASURES[unitA].base;
  if (MEASURES[unitB].base !== per) return { error: 'unitsDiffer', field: 'unitB' };

  const unitPriceA = pricePerBase(priceA, quantityA, unitA);
  const unitPriceB = pricePerBase(priceB, quantityB, unitB);
  const higher = Math.max(unitPriceA, unitPriceB);
  if (higher > MAX_RESULT) return RESULT_TOO_LARGE;

  const prices = { per, unitPriceA, unitPriceB };
  const gap = Math.abs(unitPriceA - unitPriceB);
  if (gap <= higher * TIE) return { ...prices, cheaper: null, savingPct: 0 };
  return { ...prices, cheaper: unitPriceA < unitPriceB ? 'A' : 'B', savingPct: (gap * 100) / higher };
}
