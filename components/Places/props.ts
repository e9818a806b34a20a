export interface PlacePickerProps<Value = string> {
  open: boolean;
  value: Value | undefined;
  onPick: (value: Value) => void;
  /** Also called on a pick. */
  onClose: () => void;
}

export interface PlaceFieldProps {
  label: string;
  value: string;
  onChange: (code: string) => void;
  testID?: string;
}
