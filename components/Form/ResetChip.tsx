import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chips';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { size } from '@/shared/theme';
import type { Field, Fields } from './fields';
import type { FieldProps } from './useField';
import { useReading } from './useForm';

interface ResetChipProps<F extends Fields, Result> extends FieldProps<F, Result, Field> {
  /** Shown while the field follows its default, such as where that comes from. */
  children?: ReactNode;
}

/** Once a pre-filled field is edited, offers to let it follow its default again. */
export function ResetChip<F extends Fields, Result>({
  form,
  name,
  label,
  children,
}: ResetChipProps<F, Result>): ReactNode {
  const edited = useReading(form, (_, { edits }) => name in edits);
  if (!edited) return children;
  return (
    <Inline>
      <Chip
        label={label}
        testID={`reset-${name}`}
        leading={<Icon of={RotateCcw} size={size.inlineIcon} />}
        onPress={() => form.reset(name)}
      />
    </Inline>
  );
}
