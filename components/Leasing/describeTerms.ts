import type { MatchingTerms } from '@/engine';
import type { Translate } from '@/shared/i18n/i18n';
import { CONVENTIONS, FEES } from './leasingCalculator';

/** The given conventions, and the fees above 0, each as a short phrase. */
export function describeTerms(
  terms: MatchingTerms['changes'],
  t: Translate,
  money: (amount: number) => string,
): string[] {
  return [
    ...CONVENTIONS.flatMap((name) => (terms[name] ? t(`leasing.conventions.${terms[name]}`) : [])),
    ...FEES.flatMap((fee) => (terms[fee] ? `${t(`leasing.fees.${fee}`)} ${money(terms[fee])}` : [])),
  ];
}
