import { useEffect, useRef, type WheelEvent } from 'react';

import type { RemoteGesture } from '@/models/remoteInput';
import type { Unsubscribe } from '@/platform/Unsubscribe';

import { useDesktopServices } from '../../hooks/useDesktop';
import { createScrollGesture, SCROLL_DURATION_MS } from './pointerMath';

/**
 * Returns a wheel handler that sends swipes. A phone plays one swipe at a time, so the movement
 * during a swipe is summed into the next one.
 */
export function useWheelScrolling(
  sendGesture: (gesture: RemoteGesture) => void,
): (event: WheelEvent) => void {
  const { clock } = useDesktopServices().adapters;
  const pendingScrollRef = useRef({ point: { x: 0, y: 0 }, distance: 0 });
  const cancelTimerRef = useRef<Unsubscribe>(null);

  useEffect(() => () => cancelTimerRef.current?.(), []);

  function sendPendingScroll(): void {
    const { point, distance } = pendingScrollRef.current;
    cancelTimerRef.current = null;
    if (distance === 0) return;
    pendingScrollRef.current = { point, distance: 0 };
    sendGesture(createScrollGesture(point, distance));
    cancelTimerRef.current = clock.startTimer(SCROLL_DURATION_MS, sendPendingScroll);
  }

  return ({ clientX, clientY, ctrlKey, currentTarget, deltaY }) => {
    // With Ctrl, the wheel zooms the page.
    if (ctrlKey) return;
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    pendingScrollRef.current = {
      point: { x: (clientX - left) / width, y: (clientY - top) / height },
      distance: pendingScrollRef.current.distance + deltaY / height,
    };
    if (!cancelTimerRef.current) sendPendingScroll();
  };
}
