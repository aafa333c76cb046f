import type { Language } from './language';

export const FONT_SCALES = { standard: 1, large: 1.25, larger: 1.5, largest: 2 } as const;

/** The user's language and appearance. `system` follows the phone's own setting. */
export interface DisplaySettings {
  language: 'system' | Language;
  textSize: 'system' | keyof typeof FONT_SCALES;
  colorScheme: 'system' | 'light' | 'dark';
}

export const DEFAULT_DISPLAY_SETTINGS: DisplaySettings = {
  language: 'system',
  textSize: 'system',
  colorScheme: 'system',
};
