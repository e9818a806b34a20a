import { formatFor } from '@/shared/i18n/format';

test.each([
  ['en', 'DE', '€11,055.67', '26.375%', '6 Jan 2027', '2 years, 1 month'],
  ['de', 'DE', '11.055,67~€', '26,375~%', '6. Jan. 2027', '2 Jahre, 1 Monat'],
  ['fr', 'GB', '11~055,67~€', '26,375~%', '6 janv. 2027', '2 ans, 1 mois'],
  ['it', 'IT', '11.055,67~€', '26,375%', '6 gen 2027', '2 anni, 1 mese'],
  ['es', 'ES', '11.055,67~€', '26,375~%', '6 ene 2027', '2 años, 1 mes'],
  ['ro', 'DE', '11.055,67~€', '26,375~%', '6 ian 2027', '2 ani, 1 lună'],
])('%s in %s', (language, country, ...expected) => {
  const format = formatFor(language, country);
  const texts = [
    format.money(11055.67, 'EUR'),
    format.percent(26.375),
    format.date('2027-01-06'),
    format.term(25),
  ];
  expect(texts).toEqual(expected.map((text) => text.replaceAll('~', '\u00a0')));
});

const english = formatFor('en', 'GB');

test.each([
  [english.amount(0.3 - 0.1 - 0.2), '0.00'],
  [english.amount(1.005), '1.01'],
  [english.amount(41_234_567_890_123.45), '41,234,567,890,123.45'],
  [english.money(-12.5, 'GBP'), '−£12.50'],
  [english.money(1500.5, 'ISK'), 'ISK 1,500.50'],
  [english.rate(1.172), '1.1720'],
  [english.rate(1 / 20_000), '0.00005000'],
  [english.price(0.00001234, 'EUR'), '€0.00001234'],
  [english.compact(4.66e12), '4.66tn'],
])('%s reads %s', (text, expected) => {
  expect(text).toBe(expected);
});
