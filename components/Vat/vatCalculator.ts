import { type AnswerOf, type CalculatorOf, defineCalculator } from '@/components/Calculator/useCalculator';
import { field } from '@/components/Form/fields';
import { type CountryProfile, vat, VAT_MODES } from '@/engine';

export const vatCalculator = defineCalculator({
  tool: 'vat',
  fields: { mode: field.choice(VAT_MODES), amount: field.amount(), ratePct: field.percent() },
  defaults: ({ country }) => ({ amount: 100, ratePct: country.vatStandard }),
  compute: vat,
});

export type VatCalculator = CalculatorOf<typeof vatCalculator>;
export type VatAnswer = AnswerOf<typeof vatCalculator>;

export function vatRatesOf(country: CountryProfile): number[] {
  return [country.vatStandard, ...country.vatReduced];
}
