// Hermes has no Intl.PluralRules, without which French "0 question" is wrong.
import 'intl-pluralrules';
import { createInstance, type i18n, type TFunction } from 'i18next';
import type { Language } from '../domain/entities';
import { de } from '../locales/de';
import { en, type Translation } from '../locales/en';
import { es } from '../locales/es';
import { fr } from '../locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

export type Translate = TFunction<'translation'>;

export const TRANSLATIONS: Record<Language, Translation> = { en, es, fr, de };

/** Each language is named in itself, so that its speakers can find it. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
};

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // React Native renders strings as text; the worksheet escapes its own.
    interpolation: { escapeValue: false },
  });
  return instance;
}
