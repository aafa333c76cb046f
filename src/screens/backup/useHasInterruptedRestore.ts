import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/hooks/useServices';

/** True if the files of an unfinished restore were on disk when the screen last gained focus. */
export function useHasInterruptedRestore(): boolean {
  const { crashLog, restore } = useServices();
  const [hasInterruptedRestore, setHasInterruptedRestore] = useState(false);
  useFocusEffect(
    useCallback(() => {
      crashLog.runInBackground(
        'restore.detectInterruption',
        restore.hasInterruptedRestore().then(setHasInterruptedRestore),
      );
    }, [crashLog, restore]),
  );
  return hasInterruptedRestore;
}
