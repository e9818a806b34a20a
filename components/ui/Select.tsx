import { type ReactNode, useState } from 'react';
import { RowGroup } from './Card';
import { type ChoiceProps, optionId } from './option';
import { OptionRow } from './OptionRow';
import { SelectBox } from './SelectBox';
import { Sheet } from './Sheet';

/** A field whose few choices open in a sheet. Long lists that need a search use `Picker`. */
export function Select<Value>({
  label,
  options,
  value,
  onChange,
  testID,
}: ChoiceProps<Value> & { testID?: string }): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const pick = (picked: Value): void => {
    setOpen(false);
    onChange(picked);
  };
  return (
    <>
      <SelectBox
        label={label}
        text={chosen?.label ?? '–'}
        leading={chosen?.leading}
        testID={testID}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <RowGroup role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <OptionRow key={optionId(option)} option={option} chosen={option === chosen} onPick={pick} />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
