// Hermes lacks Intl.PluralRules; without it i18next silently selects wrong Slovenian plurals.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../types/language';
import { en } from './en';
import { sl } from './sl';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { en: { translation: en }, sl: { translation: sl } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
