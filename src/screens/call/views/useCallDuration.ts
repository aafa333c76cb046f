import { useEffect, useState } from 'react';

import { useUiHost } from '@/hooks/useUiHost';
import { formatDuration } from '@/locales/createFormatters';
import type { Call } from '@/models/call';

const TICK_INTERVAL_MS = 1000;

/** The running duration of a connected call, such as "4:12". */
export function useCallDuration(call: Call): string {
  const { clock } = useUiHost().adapters;
  const [nowMs, setNowMs] = useState(() => clock.getMonotonicTimeMs());
  const originMs = call.endedAt === null ? call.connectedAtMonotonicMs : null;

  useEffect(() => {
    if (originMs === null) return;
    const delayMs = TICK_INTERVAL_MS - ((clock.getMonotonicTimeMs() - originMs) % TICK_INTERVAL_MS);
    return clock.startTimer(Math.ceil(delayMs), () => setNowMs(clock.getMonotonicTimeMs()));
  }, [clock, nowMs, originMs]);

  const elapsedMs = Math.max(nowMs - (originMs ?? nowMs), 0);
  return formatDuration(elapsedMs - (elapsedMs % TICK_INTERVAL_MS));
}
