/** The i18next instance that screens, notifications and widgets share. */
// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import type { Language } from '@/lib/domain/language';
import { en } from './en';
import { ko } from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  // With bundled resources and `initAsync: false`, `init` completes before it returns.
  void i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { en: { translation: en }, ko: { translation: ko } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  return i18n;
}

export function getLanguage(i18n: I18n): Language {
  return i18n.language === 'ko' ? 'ko' : 'en';
}
