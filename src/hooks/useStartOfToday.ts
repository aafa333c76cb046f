import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useState } from 'react';

import type { AppLifecycle } from '@/platform/AppLifecycle';
import type { Clock } from '@/platform/Clock';

/** The start of the current day in milliseconds, updated at midnight and on lifecycle changes. */
export function useStartOfToday(clock: Clock, lifecycle: AppLifecycle): number {
  const [nowMs, setNowMs] = useState(() => clock.getWallTimeMs());

  useEffect(() => {
    const updateTime = (): void => setNowMs(clock.getWallTimeMs());
    const nextMidnightMs = startOfDay(addDays(nowMs, 1)).getTime();
    const cancelTimer = clock.startTimer(nextMidnightMs - nowMs, updateTime);
    const unsubscribe = lifecycle.subscribe(updateTime);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [clock, lifecycle, nowMs]);

  return startOfDay(nowMs).getTime();
}
