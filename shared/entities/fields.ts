import * as z from 'zod/mini';
import { currencyCodes } from '@/engine/currencies';
import { MAX_AMOUNT, MAX_PERCENT } from '@/engine/limits';
import { roundToCent } from '@/engine/money';
import { MAX_TEXT_LENGTH } from './limits';

export const textField = z.string().check(z.maxLength(MAX_TEXT_LENGTH), z.regex(/\S/, 'blank'));

export const idField = textField;

export const currencyField = z.enum(currencyCodes);

/** The price of one unit, which may be a fraction of a cent. */
export const priceField = z.number().check(z.gte(0), z.lte(MAX_AMOUNT));

/** A sum of money, in whole cents. */
export const amountField = priceField.check(
  z.refine((amount) => roundToCent(amount) === amount, 'tooManyDecimals'),
);

/** An exchange rate or a quantity. */
export const positiveField = z.number().check(z.gt(0), z.lte(MAX_AMOUNT));

/** At most four decimals, as in the forms. */
export const percentField = z.number().check(
  z.gte(0),
  z.lte(MAX_PERCENT),
  z.refine((percent) => Number(percent.toFixed(4)) === percent, 'tooManyDecimals'),
);

/** A day that the calendar has, as `YYYY-MM-DD`. */
export const dayField = z.iso.date();

/** RFC 3339, which lets a space stand for the `T`. */
export const instantField = z.pipe(
  z.string().check(z.overwrite((text) => text.replace(' ', 'T'))),
  z.iso.datetime({ offset: true }),
);
