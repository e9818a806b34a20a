import * as z from 'zod/mini';
import { ALERT_DIRECTIONS } from '@/engine/exchange';
import { choiceField, currencyField, idField, instantField, positiveField } from './fields';

export const alertSchema = z.object({
  id: idField,
  from: currencyField,
  to: currencyField,
  direction: choiceField(ALERT_DIRECTIONS),
  threshold: positiveField,
  active: z.boolean(),
  /** False from the moment the alert fires until the rate is back over the threshold. */
  armed: z.boolean(),
  lastTriggeredAt: z.nullable(instantField),
});

export type Alert = z.infer<typeof alertSchema>;
