import * as z from 'zod/mini';
import { MAX_RESULT } from '@/engine/limits';
import { amountField, currencyField, dayField, idField, textField } from './fields';

export const netWorthItemSchema = z.object({
  id: idField,
  kind: z.enum(['asset', 'liability']),
  category: textField,
  name: textField,
  value: amountField,
  currency: currencyField,
});

export const netWorthSnapshotSchema = z.object({
  date: dayField,
  total: z.number().check(z.gte(-MAX_RESULT), z.lte(MAX_RESULT)),
  currency: currencyField,
});

export type NetWorthItem = z.infer<typeof netWorthItemSchema>;
export type NetWorthSnapshot = z.infer<typeof netWorthSnapshotSchema>;
