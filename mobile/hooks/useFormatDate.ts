/** Formats day keys and month keys in the language of the screens. */
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '@/lib/domain/language';
import { getLanguage } from '@/locales';
import { formatDate, type DateStyle } from '@/locales/formats';

export function useLanguage(): Language {
  return getLanguage(useTranslation().i18n);
}

export function useFormatDate(): (date: string, style: DateStyle) => string {
  const language = useLanguage();
  return useCallback((date, style) => formatDate(date, style, language), [language]);
}
