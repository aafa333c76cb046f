import type { ResourceLanguage } from 'i18next';

import type { Language } from '@/models/language';

import { de } from './de';
import deDesktop from './de/desktopOverrides.json';
import { en } from './en';
import enDesktop from './en/desktopOverrides.json';
import { es } from './es';
import esDesktop from './es/desktopOverrides.json';
import { fr } from './fr';
import frDesktop from './fr/desktopOverrides.json';
import { nl } from './nl';
import nlDesktop from './nl/desktopOverrides.json';

/**
 * Metro evaluates a named import at its first use, so a phone loads only the languages that it shows.
 * The `desktop` namespace rewords the shared texts that mention a phone.
 */
export const resourceLoaders: Record<Language, () => ResourceLanguage> = {
  de: () => ({ translation: de, desktop: deDesktop }),
  en: () => ({ translation: en, desktop: enDesktop }),
  es: () => ({ translation: es, desktop: esDesktop }),
  fr: () => ({ translation: fr, desktop: frDesktop }),
  nl: () => ({ translation: nl, desktop: nlDesktop }),
};
