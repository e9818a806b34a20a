import type { PayslipStep } from './types';

/** One of a rising list. It includes its limit; `null` is no limit. */
interface Band {
  upTo: number | null;
}

export interface Bracket extends Band {
  ratePct: number;
  name?: string;
}

export function percent(ratePct: number, base: number): number {
  return (ratePct * base) / 100;
}

export function excess(amount: number, threshold: number): number {
  return amount > threshold ? amount - threshold : 0;
}

export function total(items: readonly { amount: number }[]): number {
  return items.reduce((sum, { amount }) => sum + amount, 0);
}

/** The band that a value falls in, or none if it is past the last limit. */
export function bandOf<Entry extends Band>(bands: readonly Entry[], value: number): Entry | undefined {
  return bands.find(({ upTo }) => upTo === null || value <= upTo);
}

/** For each bracket reached, the part of `amount` inside it and the unrounded charge on that part. */
export function bracketSteps(brackets: readonly Bracket[], amount: number): PayslipStep[] {
  const steps: PayslipStep[] = [];
  let from = 0;
  for (const { upTo, ratePct, name } of brackets) {
    if (amount <= from) break;
    const to = Math.min(amount, upTo ?? amount);
    steps.push({ name, ratePct, base: to - from, amount: percent(ratePct, to - from) });
    from = to;
  }
  return steps;
}

export function marginalCharge(brackets: readonly Bracket[], amount: number): number {
  return total(bracketSteps(brackets, amount));
}

/** The same step for `factor` times the pay: several months, or several parts of a household. */
export function scaled<Item extends { amount: number; base?: number }>(item: Item, factor: number): Item {
  return { ...item, amount: item.amount * factor, base: item.base && item.base * factor };
}
