import { useStore } from 'zustand';

import { useAccount } from '@/hooks/useAccount';
import { useRunTask } from '@/hooks/useRunTask';
import type { DisplaySettings } from '@/models/displaySettings';

type UpdateSettings = (changes: Partial<DisplaySettings>) => void;

/** Returns the settings and a function that saves changes. A failed save is shown in a toast. */
export function useDisplaySettings(): [DisplaySettings, UpdateSettings] {
  const { displaySettings } = useAccount();
  const runTask = useRunTask();
  return [
    useStore(displaySettings.store),
    (changes) => runTask('displaySettings.update', displaySettings.updateSettings(changes)),
  ];
}
