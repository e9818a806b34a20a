import Table2 from 'lucide-react-native/icons/table-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclosure } from '@/components/ui/Disclosure';
import { Table, type TableRow } from '@/components/ui/Table';
import { scheduleByYear, type ScheduleRow } from '@/engine';
import { useFormat } from '@/shared/i18n/useFormat';

const COLUMNS = ['payment', 'interest', 'principal', 'balance'] as const;

/** One year is open at a time, so even 600 months never draw more than 62 rows. */
function YearTable({ schedule }: { schedule: ScheduleRow[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [openYear, setOpenYear] = useState<number | null>(1);
  const amounts = (row: Omit<ScheduleRow, 'month'>): string[] =>
    COLUMNS.map((column) => format.amount(row[column]));

  const rows = scheduleByYear({ schedule }).years.flatMap((sums): TableRow[] => {
    const open = sums.year === openYear;
    return [
      {
        key: `year-${sums.year}`,
        cells: [String(sums.year), ...amounts(sums)],
        fold: { open, toggle: () => setOpenYear(open ? null : sums.year) },
      },
      ...(open ? sums.rows : []).map((row) => ({
        key: `month-${row.month}`,
        name: t('calculator.schedule.month'),
        cells: [String(row.month), ...amounts(row)],
      })),
    ];
  });
  const headings = [
    t('calculator.schedule.year'),
    ...COLUMNS.map((column) => t(`calculator.schedule.${column}`)),
  ];
  return <Table headings={headings} rows={rows} />;
}

interface ScheduleProps {
  /** Without one the row is disabled. */
  schedule: ScheduleRow[] | undefined;
  subtitle?: string;
  /** Stands under the table. */
  children?: ReactNode;
}

/** A row of a `RowGroup` that unfolds a repayment schedule year by year. */
export function Schedule({ schedule, subtitle, children }: ScheduleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Disclosure
      icon={Table2}
      title={t('calculator.schedule.title')}
      subtitle={subtitle}
      disabled={!schedule}
      testID="schedule"
    >
      {schedule && <YearTable schedule={schedule} />}
      {children}
    </Disclosure>
  );
}
