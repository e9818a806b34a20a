import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberInput } from '@/components/Form/NumberInput';
import { useReading } from '@/components/Form/useForm';
import { Columns } from '@/components/ui/Layout';
import { Segmented } from '@/components/ui/Segmented';
import { View } from 'react-native';
import { styles } from './PayInput.styles';
import { givenIn, type SalaryProps, startFrom } from './salaryCalculator';

export function Direction(props: SalaryProps): ReactNode {
  const { t } = useTranslation();
  const { side, per } = useReading(props.calculator, ({ values }) => givenIn(values));
  return (
    <Segmented<typeof side>
      label={t('salary.direction')}
      options={[
        { value: 'gross', label: t('salary.grossToNet') },
        { value: 'net', label: t('salary.netToGross') },
      ]}
      value={side}
      onChange={(picked) => startFrom(props, `${picked}${per}`)}
    />
  );
}

export function PayInput(props: SalaryProps): ReactNode {
  const { t } = useTranslation();
  const { name, side, per } = useReading(props.calculator, ({ values }) => givenIn(values));
  return (
    <Columns>
      <NumberInput form={props.calculator} name={name} label={t(`salary.lines.${side}`)} />
      <View style={styles.besideField}>
        <Segmented<typeof per>
          label={t('salary.payPeriod')}
          options={[
            { value: 'Monthly', label: t('salary.monthly'), testID: 'option-monthly' },
            { value: 'Annual', label: t('salary.annual'), testID: 'option-annual' },
          ]}
          value={per}
          onChange={(picked) => startFrom(props, `${side}${picked}`)}
        />
      </View>
    </Columns>
  );
}
