import type { Language } from '@astrology/contract/primitives';
import { createInstance } from 'i18next';
import { useSyncExternalStore } from 'react';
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

function watchLanguage(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

/** Also redraws its component when the language changes. */
export const useLanguage = (): Language => useSyncExternalStore(watchLanguage, currentLanguage);
