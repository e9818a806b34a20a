import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Schedule } from '@/components/Calculator/Schedule';
import { useSettledAnswer } from '@/components/Form/useForm';
import { Caption } from '@/components/ui/Text';
import type { PartProps } from './leasingCalculator';

export function LeaseSchedule({ calculator }: PartProps): ReactNode {
  const { t } = useTranslation();
  const { schedule, contract } = useSettledAnswer(calculator)?.result ?? {};
  return (
    <Schedule schedule={schedule} subtitle={contract && t('leasing.payments', { count: contract.months })}>
      <Caption>{contract && t(`leasing.schedule.${contract.residualDue}`)}</Caption>
    </Schedule>
  );
}
