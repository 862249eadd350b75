// Hermes has no Intl.PluralRules, without which i18next selects wrong Polish plurals.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import enAdding from '../locales/en/adding.json';
import enScreens from '../locales/en/screens.json';
import enSharing from '../locales/en/sharing.json';
import isAdding from '../locales/is/adding.json';
import isScreens from '../locales/is/screens.json';
import isSharing from '../locales/is/sharing.json';
import plAdding from '../locales/pl/adding.json';
import plScreens from '../locales/pl/screens.json';
import plSharing from '../locales/pl/sharing.json';
import type { Locale } from '../types/generated';

export const resources = {
  is: { translation: { ...isScreens, ...isAdding, ...isSharing } },
  en: { translation: { ...enScreens, ...enAdding, ...enSharing } },
  pl: { translation: { ...plScreens, ...plAdding, ...plSharing } },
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
