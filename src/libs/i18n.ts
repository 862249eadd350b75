// Hermes has no Intl.PluralRules, without which i18next selects wrong Polish plurals.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from '../locales/en.json';
import is from '../locales/is.json';
import pl from '../locales/pl.json';
import type { Locale } from '../types/generated';

export const resources = {
  is: { translation: is },
  en: { translation: en },
  pl: { translation: pl },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

/** Each language is named in itself, so that its speakers find it in any other. */
export const LANGUAGE_OPTIONS: { value: Locale; label: string }[] = [
  { value: 'is', label: 'Íslenska' },
  { value: 'en', label: 'English' },
  { value: 'pl', label: 'Polski' },
];

export function getLanguageName(locale: Locale): string | undefined {
  return LANGUAGE_OPTIONS.find(option => option.value === locale)?.label;
}

const i18n = i18next.createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: 'is',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

export default i18n;
