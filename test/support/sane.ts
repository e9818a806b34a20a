function oddNumbers(value, path) {
  if (typeof value === 'number') return Number.isFinite(value) && !Object.is(value, -0) ? [] : [path];
  if (value === null || typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, inner]) => oddNumbers(inner, `${path}.${key}`));
}

/** An engine result holds no NaN, Infinity or negative zero, at any depth. */
export function expectSane(result) {
  expect(oddNumbers(result, 'result')).toEqual([]);
}
