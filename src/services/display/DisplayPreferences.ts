import {
  DEFAULT_DISPLAY_SETTINGS,
  type DisplaySettings,
  FONT_SCALES,
} from '@/models/displaySettings';
import { Emitter } from '@/models/Emitter';
import type { SystemPreferences, SystemPreferenceValues } from '@/platform/SystemPreferences';
import type { Unsubscribe } from '@/platform/Unsubscribe';

function overrideValues(
  systemValues: SystemPreferenceValues,
  { colorScheme, language, textSize }: DisplaySettings,
): SystemPreferenceValues {
  return {
    ...systemValues,
    colorScheme: colorScheme === 'system' ? systemValues.colorScheme : colorScheme,
    fontScale: textSize === 'system' ? systemValues.fontScale : FONT_SCALES[textSize],
    languageTags: language === 'system' ? systemValues.languageTags : [language],
  };
}

/** The system's preferences, overridden by the user's `DisplaySettings`. */
export class DisplayPreferences implements SystemPreferences {
  private readonly settingChanges = new Emitter();
  private settings = DEFAULT_DISPLAY_SETTINGS;
  private cache?: { systemValues: SystemPreferenceValues; values: SystemPreferenceValues };

  constructor(private readonly dependencies: { systemPreferences: SystemPreferences }) {}

  getValues(): SystemPreferenceValues {
    const systemValues = this.dependencies.systemPreferences.getValues();
    if (this.cache?.systemValues !== systemValues) {
      this.cache = { systemValues, values: overrideValues(systemValues, this.settings) };
    }
    return this.cache.values;
  }

  subscribe(listener: () => void): Unsubscribe {
    const unsubscribeFromSystem = this.dependencies.systemPreferences.subscribe(listener);
    const unsubscribeFromSettings = this.settingChanges.subscribe(listener);
    return () => {
      unsubscribeFromSystem();
      unsubscribeFromSettings();
    };
  }

  applySettings(settings: DisplaySettings): void {
    if (settings.colorScheme !== this.settings.colorScheme) {
      this.dependencies.systemPreferences.setNativeColorScheme?.(settings.colorScheme);
    }
    this.settings = settings;
    this.cache = undefined;
    this.settingChanges.emit();
  }
}
