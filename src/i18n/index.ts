import { createInstance, type i18n } from 'i18next';

import { en } from './en';
import { th } from './th';

export type Language = 'th' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/**
 * Returns an initialized instance. Hermes has no `Intl.PluralRules`, and i18next then selects
 * `_one` for a count of 1 in every language, so Thai defines both plural forms.
 */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, th: { translation: th } },
    initAsync: false,
    // Translations render as React Native text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
