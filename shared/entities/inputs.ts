import * as z from 'zod/mini';
import { atMost } from './collections';
import { MAX_INPUTS, MAX_TEXT_LENGTH } from './limits';

const shortText = z.string().check(z.maxLength(MAX_TEXT_LENGTH));

/** A calculator's values by input name, as a scenario and the remembered inputs keep them. */
export const inputsSchema = atMost(
  MAX_INPUTS,
  z.record(shortText, z.union([z.number(), shortText, z.boolean(), z.null()])),
);

export type Inputs = z.infer<typeof inputsSchema>;
