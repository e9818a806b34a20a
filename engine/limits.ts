export const MAX_AMOUNT = 1e12;
export const MAX_PERCENT = 100;
export const MAX_MONTHS = 600;
export const MAX_YEARS = 50;

/** Above 2^46 (about 7e13) a double cannot tell cents apart, so no larger figure is shown. */
export const MAX_RESULT = 7e13;

export function isBetween(value: number, min: number, max: number): boolean {
  return Number.isFinite(value) && value >= min && value <= max;
}

export function isWholeBetween(value: number, min: number, max: number): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

export function isAmount(value: number): boolean {
  return isBetween(value, 0, MAX_AMOUNT);
}

export function isPercent(value: number): boolean {
  return isBetween(value, 0, MAX_PERCENT);
}

export function isTerm(months: number): boolean {
  return isWholeBetween(months, 1, MAX_MONTHS);
}
