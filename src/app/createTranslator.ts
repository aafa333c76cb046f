import type { i18n, TFunction } from 'i18next';

import { createI18n } from '@/locales/createI18n';
import { selectLanguage } from '@/models/language';
import type { SystemPreferences } from '@/platform/SystemPreferences';

/** Texts for services, which also run while no UI with its i18next instance is mounted. */
export interface Translator {
  /** The result is valid until the language changes. */
  getTranslateFunction: () => TFunction;
}

export function createTranslator(systemPreferences: SystemPreferences): Translator {
  let instance: i18n | undefined;
  return {
    getTranslateFunction() {
      const language = selectLanguage(systemPreferences.getValues().languageTags);
      if (instance?.language !== language) instance = createI18n([language]);
      return instance.t;
    },
  };
}
