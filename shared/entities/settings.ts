import * as z from 'zod/mini';
import { countries } from '@/engine/countries';
import { LANGUAGES } from '@/shared/i18n/languages';
import { choiceField, currencyField } from './fields';

export const settingsSchema = z.object({
  language: choiceField(LANGUAGES),
  countryCode: choiceField(countries.map((country) => country.code)),
  currency: currencyField,
  notificationsEnabled: z.boolean(),
  onboarded: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
