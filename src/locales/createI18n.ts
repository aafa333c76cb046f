import { createInstance, type i18n } from 'i18next';

import type { Role } from '@/models/account';
import { selectLanguage } from '@/models/language';

import type { en } from './en';
import { resourceLoaders } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Creates an initialised i18next instance for the first of `languageTags` that has resources. */
export function createI18n(languageTags: readonly string[], role: Role = 'phone'): i18n {
  const language = selectLanguage(languageTags);
  const instance = createInstance();
  // With inline resources, `init` completes before it returns.
  void instance.init({
    resources: { en: resourceLoaders.en(), [language]: resourceLoaders[language]() },
    lng: language,
    fallbackLng: 'en',
    defaultNS: role === 'desktop' ? 'desktop' : 'translation',
    fallbackNS: 'translation',
    interpolation: { escapeValue: false },
  });
  return instance;
}
