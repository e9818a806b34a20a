import { type ReactNode, useState } from 'react';
import { SelectBox } from '@/components/ui/SelectBox';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/shared/i18n/useFormat';
import { MonthGrid } from './MonthGrid';
import { firstOfMonth } from './months';

interface DayFieldProps {
  label: string;
  value: string;
  onChange: (day: string) => void;
  testID: string;
}

/** A field whose day is picked on the month grid, in a sheet. */
export function DayField({ label, value, onChange, testID }: DayFieldProps): ReactNode {
  const format = useFormat();
  const [openMonth, setOpenMonth] = useState<string | null>(null);

  function choose(day: string): void {
    setOpenMonth(null);
    onChange(day);
  }

  return (
    <>
      <SelectBox
        label={label}
        text={format.date(value)}
        testID={testID}
        onPress={() => setOpenMonth(firstOfMonth(value))}
      />
      {openMonth !== null && (
        <Sheet title={label} onClose={() => setOpenMonth(null)}>
          <MonthGrid month={openMonth} chosen={value} onTurn={setOpenMonth} onChoose={choose} />
        </Sheet>
      )}
    </>
  );
}
