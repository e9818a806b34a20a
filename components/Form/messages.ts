import { MAX_AMOUNT, MAX_PERCENT, NUMBER_KINDS } from '@/engine';
import { MAX_TEXT_LENGTH } from '@/shared/entities/limits';
import type { Format } from '@/shared/i18n/format';
import type { Translate } from '@/shared/i18n/i18n';
import { type Field, kindOf, type NumberField } from './fields';
import type { FieldReading } from './readField';

function rangeMessage(spec: NumberField, isPercent: boolean, t: Translate, format: Format): string {
  const write = isPercent ? format.percent : format.number;
  const most = isPercent && spec.otherUnit ? MAX_PERCENT : (spec.max ?? NUMBER_KINDS[spec.kind].max);
  // Small whole numbers, such as calendar years, are not grouped.
  const [min, max] = [spec.min ?? 0, most].map((limit) =>
    spec.kind === 'integer' && limit < MAX_AMOUNT ? String(limit) : write(limit),
  );
  return t(spec.otherUnit?.name === 'years' ? 'form.errors.termRange' : 'form.errors.range', { min, max });
}

/** The sentence under a field with an error. */
export function fieldMessage(
  spec: Field | undefined,
  reading: FieldReading,
  t: Translate,
  format: Format,
): string {
  const { error } = reading;
  if (spec?.type !== 'number') {
    return error === 'tooLong'
      ? t('form.errors.tooLong', { max: MAX_TEXT_LENGTH })
      : t('form.errors.emptyText');
  }
  const kind = kindOf(spec, reading.inOtherUnit);
  switch (error) {
    case 'empty':
    case 'negative':
    case 'invalid':
    case 'ambiguous':
    case 'notPositive':
    case 'notWholeMonths':
      return t(`form.errors.${error}`);
    case 'tooManyDecimals':
      return kind === 'integer'
        ? t('form.errors.notWhole')
        : t('form.errors.tooManyDecimals', { max: NUMBER_KINDS[kind].decimals });
    default:
      return rangeMessage(spec, kind === 'percent', t, format);
  }
}
