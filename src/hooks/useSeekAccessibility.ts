import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import { useFormatters } from './useFormatters';

/** A screen reader crosses the whole duration in this many swipes. */
const STEP_COUNT = 20;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface SeekProps {
  positionMs: number;
  durationMs: number;
  /** Called at the end of a drag, on a tap, and for a screen reader's adjustment. */
  onSeek: (positionMs: number) => void;
}

/** The props that make a view an adjustable playback position for screen readers. */
export function useSeekAccessibility({ positionMs, durationMs, onSeek }: SeekProps): ViewProps {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': t('playback.position'),
    'aria-valuemin': 0,
    'aria-valuemax': Math.round(durationMs / 1000),
    'aria-valuenow': Math.round(positionMs / 1000),
    'aria-valuetext': t('playback.positionValue', {
      position: formatDuration(positionMs),
      duration: formatDuration(durationMs),
    }),
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => {
      const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
      const targetMs = positionMs + (direction * durationMs) / STEP_COUNT;
      onSeek(Math.min(Math.max(targetMs, 0), durationMs));
    },
  };
}
