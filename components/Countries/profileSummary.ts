import { summaryText } from '@/components/ui/sharing';
import { countriesAsOf, type CountryProfile } from '@/engine';
import type { Format } from '@/shared/i18n/format';
import type { Translate } from '@/shared/i18n/i18n';
import { countryName, interestNote } from '@/shared/i18n/places';

/** One rate, or several in a line. */
export function ratesText(rates: number | readonly number[], t: Translate, format: Format): string {
  return (
    [rates]
      .flat()
      .map((rate) => format.percent(rate))
      .join(' · ') || t('countries.noReducedRate')
  );
}

export function profileSummary(profile: CountryProfile, t: Translate, format: Format): string {
  const { code, currency, interestAllowance } = profile;
  return summaryText(countryName(t, code), [
    { label: t('countries.columns.currency'), text: currency },
    ...(['vatStandard', 'vatReduced', 'interestTax'] as const).map((figure) => ({
      label: t(`countries.figures.${figure}`),
      text: ratesText(profile[figure], t, format),
    })),
    {
      label: t('countries.allowance'),
      text: interestAllowance !== null && format.money(interestAllowance, currency),
    },
    { label: t(`countries.interestKinds.${profile.interestKind}`), text: interestNote(t, code) },
    { label: t('countries.asOf'), text: format.date(countriesAsOf) },
  ]);
}
