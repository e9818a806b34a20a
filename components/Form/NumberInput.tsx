import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chips';
import { InputBox } from '@/components/ui/InputBox';
import { Inline } from '@/components/ui/Layout';
import { UnitSwitch } from '@/components/ui/UnitSwitch';
import { currencySymbol } from '@/shared/i18n/numberFormats';
import { useFormat } from '@/shared/i18n/useFormat';
import { type Fields, kindOf, type NumberField } from './fields';
import { type FieldProps, useField } from './useField';

interface NumberInputProps<F extends Fields, Result> extends FieldProps<F, Result, NumberField> {
  /** In place of the form's currency sign or the percent sign. */
  unit?: string;
  hint?: string;
}

export function NumberInput<F extends Fields, Result>({
  form,
  name,
  label,
  unit,
  hint,
}: NumberInputProps<F, Result>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { box, text, value, typed, inOtherUnit, readings } = useField(form, name);
  const spec = form.definition.fields[name] as NumberField;

  function unitName(other?: boolean): string | undefined {
    if (spec.otherUnit?.name === 'years') return t(other ? 'form.units.years' : 'form.units.months');
    const kind = kindOf(spec, other);
    if (kind === 'percent') return '%';
    return kind === 'amount' ? currencySymbol(form.currency) : undefined;
  }

  /** How the text was read, where that is not plain from the text itself. */
  function echo(): string | undefined {
    if (typed === undefined) return undefined;
    const other = inOtherUnit ? spec.otherUnit : undefined;
    if (other?.name === 'percent') {
      const baseIsHidden = form.definition.hidden?.(form.read().values).includes(other.of);
      return baseIsHidden ? undefined : format.money(Number(value), form.currency);
    }
    if (!/[.,]/.test(text)) return undefined;
    if (other) return `= ${t('common.months', { count: Number(value) })}`;
    return `= ${spec.kind === 'amount' ? format.amount(typed) : format.number(typed)}`;
  }

  const shownUnit = unit ?? unitName(inOtherUnit);
  return (
    <InputBox
      {...box}
      label={label}
      unit={shownUnit}
      hint={[echo(), hint].filter(Boolean).join(' · ')}
      inputMode={kindOf(spec, inOtherUnit) === 'integer' ? 'numeric' : 'decimal'}
      selectTextOnFocus
      unitSwitch={
        spec.otherUnit && (
          <UnitSwitch
            unit={shownUnit ?? ''}
            label={t('form.switchUnit', { label, unit: unitName(!inOtherUnit) })}
            testID={`unit-${name}`}
            onPress={() => form.switchUnit(name)}
          />
        )
      }
    >
      {readings && (
        <Inline wrap>
          {readings.map((option, place) => (
            <Chip
              key={place}
              label={option}
              testID={`reading-${place}`}
              onPress={() => form.type(name, option)}
            />
          ))}
        </Inline>
      )}
    </InputBox>
  );
}
