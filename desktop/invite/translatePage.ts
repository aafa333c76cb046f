import de from '@/locales/de/invitePage.json';
import en from '@/locales/en/invitePage.json';
import es from '@/locales/es/invitePage.json';
import fr from '@/locales/fr/invitePage.json';
import nl from '@/locales/nl/invitePage.json';
import { type Language, selectLanguage } from '@/models/language';

const TEXTS: Record<Language, typeof en> = { de, en, es, fr, nl };

/** Fills the `data-text` and `data-alt` elements in the browser's language. */
export function translatePage(): void {
  const language = selectLanguage(navigator.languages);
  document.documentElement.lang = language;
  for (const [key, text] of Object.entries(TEXTS[language])) {
    document.querySelector(`[data-text="${key}"]`)?.replaceChildren(text);
    document.querySelector(`[data-alt="${key}"]`)?.setAttribute('alt', text);
  }
}
