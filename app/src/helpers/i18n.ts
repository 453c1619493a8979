import type { Language } from '@astrology/contract/primitives';
import { createInstance } from 'i18next';
import { useTranslation } from 'react-i18next';
import * as en from '../constants/locales/en';
import * as zh from '../constants/locales/zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

// Chinese carries `_one` keys too: without Intl.PluralRules, as on Hermes, i18next asks for them.
export const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { ...en }, zh: { ...zh } },
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): Language => (i18n.language === 'zh' ? 'zh' : 'en');

/** Also redraws its component when the language changes. */
export function useLanguage(): Language {
  useTranslation();
  return currentLanguage();
}
