import type { Format } from '@/shared/i18n/format';
import type { Translate } from '@/shared/i18n/i18n';
import type { Measure } from '@/shared/services/indicators/IndicatorSource';

export function indicatorText(value: number, measure: Measure, t: Translate, format: Format): string {
  return measure === 'gdp'
    ? t('economy.dollars', { amount: format.compact(value) })
    : format.percent(value, 1);
}
