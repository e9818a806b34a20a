import * as z from 'zod/mini';
import { countries } from '@/engine/countries';
import { LANGUAGES } from '@/shared/i18n/languages';
import { currencyField } from './fields';

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  countryCode: z.enum(countries.map((country) => country.code)),
  currency: currencyField,
  notificationsEnabled: z.boolean(),
  onboarded: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
