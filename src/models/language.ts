/** The languages that the app is translated into. */
export const LANGUAGES = ['de', 'en', 'es', 'fr', 'nl'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each in its own language, so that it can be found whichever language is active. */
export const LANGUAGE_AUTONYMS: Record<Language, string> = {
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  nl: 'Nederlands',
};

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Returns the first translated language among the BCP 47 `languageTags`, or English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  return languageTags.map((tag) => tag.replace(/-.*/, '')).find(isLanguage) ?? 'en';
}
