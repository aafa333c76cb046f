import { Emitter } from '@/models/Emitter';
import type { SystemPreferences, SystemPreferenceValues } from '@/platform/SystemPreferences';

export class FakeSystemPreferences extends Emitter implements SystemPreferences {
  private values: SystemPreferenceValues = {
    colorScheme: 'light',
    fontScale: 1,
    prefersReducedMotion: false,
    languageTags: ['en-GB'],
    uses24HourClock: true,
  };

  getValues(): SystemPreferenceValues {
    return this.values;
  }

  setValues(changes: Partial<SystemPreferenceValues>): void {
    this.values = { ...this.values, ...changes };
    this.emit();
  }
}
