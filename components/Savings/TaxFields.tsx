import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberInput } from '@/components/Form/NumberInput';
import { ResetChip } from '@/components/Form/ResetChip';
import { useReading } from '@/components/Form/useForm';
import { Flag } from '@/components/Places/Flag';
import { Columns, Inline, Stack } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Caption } from '@/components/ui/Text';
import { countryName, interestNote } from '@/shared/i18n/places';
import { useFormat } from '@/shared/i18n/useFormat';
import { size } from '@/shared/theme';
import type { SavingsCalculator } from './savingsCalculator';
import { styles } from './TaxFields.styles';

interface TaxFieldsProps {
  calculator: SavingsCalculator;
  allowanceNote: string | undefined;
}

/** The two fields that follow the country, with what a saver should know about its figures. */
export function TaxFields({ calculator, allowanceNote }: TaxFieldsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { code, interestTax, interestKind } = calculator.place.country;
  const follows = useReading(calculator, ({ values }, { edits }) => ({
    tax: values.taxPct === interestTax,
    allowance: !('allowance' in edits),
  }));
  const origin = interestKind === 'progressive' ? 'savings.countryEstimate' : 'savings.countryRate';

  return (
    <Stack>
      <Columns>
        <Stack gap="xs">
          <NumberInput form={calculator} name="taxPct" label={t('savings.taxPct')} />
          <ResetChip
            form={calculator}
            name="taxPct"
            label={t('savings.resetTax', { rate: format.percent(interestTax) })}
          />
        </Stack>
        <Stack gap="xs">
          <NumberInput form={calculator} name="allowance" label={t('savings.allowance')} />
          <ResetChip form={calculator} name="allowance" label={t('savings.resetAllowance')} />
        </Stack>
      </Columns>
      {follows.tax && (
        <Stack gap="xs" style={styles.note} testID="tax-note">
          <Inline>
            <Flag country={code} size={size.inlineIcon} />
            <Caption weight="medium" color="text">
              {t(origin, { country: countryName(t, code) })}
            </Caption>
          </Inline>
          <Caption>{interestNote(t, code)}</Caption>
        </Stack>
      )}
      {follows.allowance && allowanceNote !== undefined && (
        <Notice testID="allowance-note" message={allowanceNote} />
      )}
    </Stack>
  );
}
