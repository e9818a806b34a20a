// Hermes has no Intl.PluralRules, without which i18next gets Romanian's three forms wrong.
import 'intl-pluralrules';
import { type BackendModule, createInstance, type ParseKeys, type TFunction } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { type Language, LANGUAGES } from './languages';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { it } from './locales/it';
import { ro } from './locales/ro';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Translate = TFunction;
export type TextKey = ParseKeys;

/** Functions, so that a language's texts are loaded only when it is used. */
const TEXTS: Record<Language, () => typeof en> = {
  en: () => en,
  ro: () => ro,
  it: () => it,
  de: () => de,
  fr: () => fr,
  es: () => es,
};

const bundledTexts: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (language, _namespace, done) => done(null, TEXTS[language as Language]()),
};

export const i18n = createInstance();

void i18n
  .use(bundledTexts)
  .use(initReactI18next)
  .init({
    lng: 'en',
    fallbackLng: false,
    supportedLngs: LANGUAGES,
    initAsync: false,
    interpolation: { escapeValue: false },
    react: { useSuspense: false },
  });

/** Translates outside a component, as notifications and search do. */
export function translatorFor(language: Language): Translate {
  void i18n.loadLanguages(language);
  return i18n.getFixedT(language);
}
