/** Converts arrow keys and the wheel to points and swipes. Distances are fractions of the screen. */
import type { RemoteGesture, ScreenPoint } from '@/models/remoteInput';
import { clampNumber } from '@/models/screenGesture';

export const SCROLL_DURATION_MS = 250;
/** Android would read a shorter swipe as a tap. */
const MIN_SCROLL_DISTANCE = 0.08;
const MAX_SCROLL_DISTANCE = 0.6;
/** A swipe from nearer an edge is one of Android's system gestures. */
const SYSTEM_GESTURE_INSET = 0.1;

export function movePoint({ x, y }: ScreenPoint, offset: ScreenPoint): ScreenPoint {
  return { x: clampNumber(x + offset.x, 0, 1), y: clampNumber(y + offset.y, 0, 1) };
}

/** Returns the swipe that scrolls the content at `point`. A positive `distance` scrolls down. */
export function createScrollGesture({ x, y }: ScreenPoint, distance: number): RemoteGesture {
  const point = {
    x: clampNumber(x, SYSTEM_GESTURE_INSET, 1 - SYSTEM_GESTURE_INSET),
    y: clampNumber(y, SYSTEM_GESTURE_INSET, 1 - SYSTEM_GESTURE_INSET),
  };
  const length = clampNumber(Math.abs(distance), MIN_SCROLL_DISTANCE, MAX_SCROLL_DISTANCE);
  const endPoint = movePoint(point, { x: 0, y: distance > 0 ? -length : length });
  return { type: 'swipe', point, endPoint, durationMs: SCROLL_DURATION_MS };
}
