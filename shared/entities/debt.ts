import * as z from 'zod/mini';
import { amountField, currencyField, idField, percentField, textField } from './fields';

export const debtSchema = z.object({
  id: idField,
  name: textField,
  balance: amountField,
  apr: percentField,
  minPayment: amountField,
  currency: currencyField,
});

export type Debt = z.infer<typeof debtSchema>;
