import * as z from 'zod/mini';
import { currencyField, idField, instantField, positiveField } from './fields';

export const alertSchema = z.object({
  id: idField,
  from: currencyField,
  to: currencyField,
  /** An alert keeps to one bank, as the two can lie on either side of a threshold. */
  source: z.enum(['ECB', 'BNR']),
  direction: z.enum(['above', 'below']),
  threshold: positiveField,
  active: z.boolean(),
  /** False from the moment the alert fires until the rate is back over the threshold. */
  armed: z.boolean(),
  lastTriggeredAt: z.nullable(instantField),
});

export type Alert = z.infer<typeof alertSchema>;
