import fc from 'fast-check';
import { wordedOptions } from '@/components/Salary/optionTexts';
import { netSalary, salaryCountries, salaryRules } from '@/engine';
import { formatFor } from '@/shared/i18n/format';
import { i18n, translatorFor } from '@/shared/i18n/i18n';
import { LANGUAGES } from '@/shared/i18n/languages';
import { anyEmployeeOf, anyGross, testEveryCountry } from '../support/salary';

testEveryCountry('every line of a payslip has a local name', (employee, grossAnnual) => {
  const unnamed = netSalary({ ...employee, grossAnnual })
    .payslips.flatMap((slip) => [...slip.grossNotes, ...slip.contributionLines, ...slip.taxLines])
    .flatMap(({ id, notes = [], steps = [] }) => [{ id }, ...notes, ...steps])
    .filter(({ id }) => id && !salaryRules[employee.country].lines[id]);
  expect(unnamed).toEqual([]);
});

describe.each(salaryCountries)('%s', (country) => {
  const salaries = fc
    .sample(fc.tuple(anyEmployeeOf(country), anyGross), 100)
    .map(([employee, grossAnnual]) => netSalary({ ...employee, grossAnnual }));

  describe.each(LANGUAGES)('in %s', (language) => {
    const options = wordedOptions(country, translatorFor(language), formatFor(language, country));
    const textAt = (key) => i18n.getResource(language, 'translation', `salary.${key}`);
    const missing = (keys) => keys.filter((key) => !textAt(key));

    test('every option has a label, and no other option has texts', () => {
      expect(missing(options.map(({ name }) => `options.${country}.${name}.label`))).toEqual([]);
      expect(Object.keys(textAt(`options.${country}`))).toHaveLength(options.length);
    });

    test('every choice has a label of its own', () => {
      for (const { name, choices } of options.filter((option) => option.choices)) {
        const unworded = choices.filter(({ value, label }) => label === String(value).replace('.', ''));
        expect({ [name]: unworded }).toEqual({ [name]: [] });
        expect(new Set(choices.map(({ label }) => label)).size).toBe(choices.length);
      }
    });

    test('an option quotes an income limit exactly when it has one', () => {
      const quotesLimit = ({ name }) =>
        JSON.stringify(textAt(`options.${country}.${name}`)).includes('{{limit}}');
      expect(options.filter(quotesLimit)).toEqual(options.filter(({ rule }) => rule.incomeLimit));
    });

    test('every line, period and scheme is translated, as are the caveat and the scope', () => {
      const keys = new Set([
        ...Object.keys(salaryRules[country].lines).map((id) => `lines.${id}`),
        ...salaries.flatMap(({ payslips }) => payslips.map(({ period }) => `periods.${period}`)),
        ...salaries.flatMap(({ scheme }) => (scheme ? `schemes.${scheme}` : [])),
        `caveats.${country}`,
        `scope.${country}`,
      ]);
      expect(missing([...keys])).toEqual([]);
    });
  });
});
