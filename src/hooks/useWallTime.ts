import { useEffect, useState } from 'react';

import type { UiHost } from './useUiHost';

/** The wall time in milliseconds, read again at each full hour and on each lifecycle change. */
export function useWallTime({ clock, lifecycle }: UiHost['adapters']): number {
  const [wallTimeMs, setWallTimeMs] = useState(() => clock.getWallTimeMs());

  useEffect(() => {
    const updateTime = (): void => setWallTimeMs(clock.getWallTimeMs());
    const delayMs = (60 - new Date(wallTimeMs).getMinutes()) * 60_000;
    const cancelTimer = clock.startTimer(delayMs, updateTime);
    const unsubscribe = lifecycle.subscribe(updateTime);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [clock, lifecycle, wallTimeMs]);

  return wallTimeMs;
}
