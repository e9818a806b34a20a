import * as z from 'zod/mini';
import { currencyCodes } from '@/engine/currencies';
import { MAX_AMOUNT, MAX_PERCENT } from '@/engine/limits';
import { roundToCent } from '@/engine/money';
import { MAX_TEXT_LENGTH } from './limits';

export const textField = z.string().check(z.maxLength(MAX_TEXT_LENGTH), z.regex(/\S/, 'blank'));

export const idField = textField;

/** One of a list, in any letter case and with any spaces around it, as an edited backup may have it. */
export function choiceField<const Choice extends string>(choices: readonly Choice[]): z.ZodMiniType<Choice> {
  const spellings = new Map(choices.map((choice) => [choice.toLowerCase(), choice]));
  const respell = z.overwrite((text: string) => spellings.get(text.trim().toLowerCase()) ?? text);
  return z.pipe(z.string().check(respell), z.enum(choices));
}

export const currencyField = choiceField(currencyCodes);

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

/** A day that the calendar has, as `YYYY-MM-DD`. `2027/01/31` and `31.01.2027` read only one way too. */
export const dayField = z.pipe(
  z
    .string()
    .check(
      z.overwrite((text) =>
        text
          .replace(/^(\d{4})\/(\d\d)\/(\d\d)$/, '$1-$2-$3')
          .replace(/^(\d\d)\.(\d\d)\.(\d{4})$/, '$3-$2-$1'),
      ),
    ),
  z.iso.date(),
);

/** RFC 3339, which lets a space stand for the `T`. */
export const instantField = z.pipe(
  z.string().check(z.overwrite((text) => text.replace(' ', 'T'))),
  z.iso.datetime({ offset: true }),
);
