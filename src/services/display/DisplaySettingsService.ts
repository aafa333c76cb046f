import { createStore } from 'zustand/vanilla';

import { DEFAULT_DISPLAY_SETTINGS, type DisplaySettings } from '@/models/displaySettings';
import type { Database } from '@/storage/Database';
import { defineRecord, READ_AS_ABSENT } from '@/storage/recordKeys';

import type { DisplayPreferences } from './DisplayPreferences';

export const displaySettingsRecord = defineRecord<DisplaySettings>(
  'displaySettings',
  READ_AS_ABSENT,
);

interface DisplaySettingsServiceDependencies {
  database: Database;
  displayPreferences: DisplayPreferences;
}

/** Stores the language and appearance. It must start before any service that shows a text. */
export class DisplaySettingsService {
  readonly store = createStore<DisplaySettings>(() => DEFAULT_DISPLAY_SETTINGS);

  constructor(private readonly dependencies: DisplaySettingsServiceDependencies) {}

  async start(): Promise<void> {
    const [settings] = await this.dependencies.database.getReadable([displaySettingsRecord]);
    if (settings) this.publishSettings(settings);
  }

  async updateSettings(changes: Partial<DisplaySettings>): Promise<void> {
    await this.dependencies.database.runTransaction(async (transaction) => {
      const storedSettings = await transaction.get(displaySettingsRecord);
      const settings = { ...DEFAULT_DISPLAY_SETTINGS, ...storedSettings, ...changes };
      transaction.set(displaySettingsRecord, settings);
      transaction.afterCommit(() => this.publishSettings(settings));
    });
  }

  private publishSettings(settings: DisplaySettings): void {
    this.store.setState(settings);
    this.dependencies.displayPreferences.applySettings(settings);
  }
}
