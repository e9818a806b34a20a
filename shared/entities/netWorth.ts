import * as z from 'zod/mini';
import { MAX_RESULT } from '@/engine/limits';
import { categoryFitsKind, ITEM_CATEGORIES, ITEM_KINDS } from '@/engine/netWorth/categories';
import { amountField, choiceField, currencyField, dayField, idField, textField } from './fields';

export const netWorthItemSchema = z
  .object({
    id: idField,
    kind: choiceField(ITEM_KINDS),
    category: choiceField([...ITEM_CATEGORIES.asset, ...ITEM_CATEGORIES.liability]),
    name: textField,
    value: amountField,
    currency: currencyField,
  })
  .check(z.refine(categoryFitsKind, { path: ['category'] }));

export const netWorthSnapshotSchema = z.object({
  date: dayField,
  total: z.number().check(z.gte(-MAX_RESULT), z.lte(MAX_RESULT)),
  currency: currencyField,
});

export type NetWorthItem = z.infer<typeof netWorthItemSchema>;
