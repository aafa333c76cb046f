import { createInstance, type i18n } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = { en: { translation: en } };

/** Creates an initialised i18next instance for the first of `languageTags` that has resources. */
export function createI18n(languageTags: readonly string[]): i18n {
  const languages = languageTags.map((tag) => tag.replace(/-.*/, ''));
  const instance = createInstance();
  // With inline resources, `init` completes before it returns.
  void instance.init({
    resources,
    lng: languages.find((language) => language in resources) ?? 'en',
    fallbackLng: 'en',
    interpolation: { escapeValue: false },
  });
  return instance;
}
