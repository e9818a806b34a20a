import * as z from 'zod/mini';
import { currencyField, idField, positiveField, priceField, textField } from './fields';

export const holdingSchema = z.object({
  id: idField,
  coinId: textField,
  quantity: positiveField,
  buyPrice: priceField,
  buyCurrency: currencyField,
});

export type Holding = z.infer<typeof holdingSchema>;
