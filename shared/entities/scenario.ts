import * as z from 'zod/mini';
import { currencyField, idField, instantField, textField } from './fields';
import { inputsSchema } from './inputs';

export const scenarioSchema = z.object({
  id: idField,
  tool: textField,
  name: textField,
  currency: currencyField,
  inputs: inputsSchema,
  createdAt: instantField,
});

export type Scenario = z.infer<typeof scenarioSchema>;
