import * as z from 'zod/mini';
import { REPEATS } from '@/engine/calendar';
import { amountField, choiceField, currencyField, dayField, idField, textField } from './fields';

/** No notification id is kept: a reminder's id follows from the event's id and the day. */
export const calendarEventSchema = z.object({
  id: idField,
  title: textField,
  amount: z.nullable(amountField),
  currency: currencyField,
  dueDate: dayField.check(z.refine((day) => day >= '1900-01-01' && day <= '2999-12-31')),
  repeat: choiceField(REPEATS),
  remind: z.boolean(),
});

export type CalendarEvent = z.infer<typeof calendarEventSchema>;
