/** Each `[field, value]`, put into a valid input, is refused with that field's name. */
export function testRefusals(calculate, validInput, rows) {
  test.each(rows)('%s of %s is refused by name', (field, value) => {
    expect(calculate({ ...validInput, [field]: value })).toEqual({ error: 'outOfRange', field });
  });
}
