import { createInstance, type i18n } from 'i18next';

import type { Role } from '@/models/account';

import { en } from './en';
import desktopOverrides from './en/desktopOverrides.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The `desktop` namespace rewords the shared texts that mention a phone. */
const resources = { en: { translation: en, desktop: desktopOverrides } };

/** Creates an initialised i18next instance for the first of `languageTags` that has resources. */
export function createI18n(languageTags: readonly string[], role: Role = 'phone'): i18n {
  const languages = languageTags.map((tag) => tag.replace(/-.*/, ''));
  const instance = createInstance();
  // With inline resources, `init` completes before it returns.
  void instance.init({
    resources,
    lng: languages.find((language) => language in resources) ?? 'en',
    fallbackLng: 'en',
    defaultNS: role === 'desktop' ? 'desktop' : 'translation',
    fallbackNS: 'translation',
    interpolation: { escapeValue: false },
  });
  return instance;
}
