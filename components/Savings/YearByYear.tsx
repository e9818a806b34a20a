import Table2 from 'lucide-react-native/icons/table-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettledAnswer } from '@/components/Form/useForm';
import { RowGroup } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { Table } from '@/components/ui/Table';
import type { SavingsYear } from '@/engine';
import { useFormat } from '@/shared/i18n/useFormat';
import type { SavingsCalculator } from './savingsCalculator';

const COLUMNS = ['paidIn', 'netInterest', 'taxPaid', 'balance'] as const;

function TotalsTable({ years }: { years: SavingsYear[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Table
      headings={[t('calculator.schedule.year'), ...COLUMNS.map((column) => t(`savings.${column}`))]}
      rows={years.map((totals) => ({
        key: `year-${totals.year}`,
        cells: [String(totals.year), ...COLUMNS.map((column) => format.amount(totals[column]))],
      }))}
    />
  );
}

export function YearByYear({ calculator }: { calculator: SavingsCalculator }): ReactNode {
  const { t } = useTranslation();
  const result = useSettledAnswer(calculator)?.result;
  return (
    <RowGroup>
      <Disclosure
        icon={Table2}
        title={t('savings.byYear')}
        subtitle={t('savings.runningTotals')}
        disabled={!result}
        testID="by-year"
      >
        {result && <TotalsTable years={result.byYear.slice(1)} />}
      </Disclosure>
    </RowGroup>
  );
}
