import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '@/lib/domain/types';
import { en } from '@/locales/en';
import { zhHans } from '@/locales/zh-hans';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type ErrorCode = keyof typeof en.errors;

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, 'zh-Hans': { translation: zhHans } },
    // No translation is rendered as HTML, so escaping would corrupt names such as "A&B".
    interpolation: { escapeValue: false },
  });
  return i18n;
}
