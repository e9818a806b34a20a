import type { ReactNode } from 'react';
import { Disclosure, type DisclosureProps } from '@/components/ui/Disclosure';
import type { Form } from './createForm';
import type { Fields, NameOf } from './fields';
import { useReading } from './useForm';

interface FieldFoldProps<F extends Fields, Result> extends DisclosureProps {
  form: Form<F, Result>;
  /** The fields inside. */
  names: readonly NoInfer<NameOf<F>>[];
}

/** Fields folded away until wanted. It opens by itself when one of them has an error. */
export function FieldFold<F extends Fields, Result>({
  form,
  names,
  ...fold
}: FieldFoldProps<F, Result>): ReactNode {
  const hasError = useReading(form, ({ fields }) => names.some((name) => fields[name]?.error));
  return <Disclosure mustShow={hasError} {...fold} />;
}
