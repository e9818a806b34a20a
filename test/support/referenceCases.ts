/**
 * Runs a case file of test/reference: `expected` is a subset of the result, and `tolerance` the
 * absolute error allowed (one number, or one by field; none means exact).
 */
export function testReferenceCases(file, calculate) {
  const rows = file.cases.map((entry) => [`${JSON.stringify(entry.input)} ${entry.origin ?? ''}`, entry]);
  test.each(rows)(`${file.function} %s`, (_title, { input, expected, tolerance }) => {
    const result = calculate(input);
    for (const [field, value] of Object.entries(expected)) {
      const allowed = typeof tolerance === 'object' ? tolerance[field] : tolerance;
      const isWithin = allowed > 0 && Math.abs(result[field] - value) <= allowed + 1e-9;
      expect({ [field]: isWithin ? value : result[field] }).toEqual({ [field]: value });
    }
  });
}
