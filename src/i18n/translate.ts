import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language under its own name. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'fr', label: 'Français' },
];

export const TRANSLATIONS = { en, fr };

const instance = createInstance();
void instance.init({
  lng: 'en',
  resources: { en: { translation: en }, fr: { translation: fr } },
  initAsync: false,
  // React Native does not interpret text, and the `markup` tag escapes it in exports.
  interpolation: { escapeValue: false },
});

export function getTranslator(language: Language): TFunction {
  return instance.getFixedT(language);
}

/** Returns the first of `languageCodes` that the app speaks, else English. */
export function selectLanguage(languageCodes: string[]): Language {
  return languageCodes.find((code) => code === 'en' || code === 'fr') ?? 'en';
}
