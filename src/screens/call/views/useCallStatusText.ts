import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUiHost } from '@/hooks/useUiHost';
import { formatDuration } from '@/locales/createFormatters';
import type { Call } from '@/models/call';

import { describeCallState } from './describeCallState';

const TICK_INTERVAL_MS = 1000;

/** The time since `originMs` on the monotonic clock, rounded down to a whole second. */
function useElapsedTimeMs(originMs: number | null): number {
  const { clock } = useUiHost().adapters;
  const [nowMs, setNowMs] = useState(() => clock.getMonotonicTimeMs());

  useEffect(() => {
    if (originMs === null) return;
    const delayMs = TICK_INTERVAL_MS - ((clock.getMonotonicTimeMs() - originMs) % TICK_INTERVAL_MS);
    return clock.startTimer(delayMs, () => setNowMs(clock.getMonotonicTimeMs()));
  }, [clock, nowMs, originMs]);

  const elapsedMs = Math.max(nowMs - (originMs ?? nowMs), 0);
  return elapsedMs - (elapsedMs % TICK_INTERVAL_MS);
}

/** The call's state in words, followed by the running duration while the call is active. */
export function useCallStatusText(call: Call): string {
  const { t } = useTranslation();
  const originMs = call.endedAt === null ? call.connectedAtMonotonicMs : null;
  const duration = formatDuration(useElapsedTimeMs(originMs));
  const description = describeCallState(t, call);
  return call.state === 'active' ? t('call.withDuration', { description, duration }) : description;
}
