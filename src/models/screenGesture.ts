/** Converts touches on a letterboxed picture of the shared screen to gestures on that screen. */
import { type Dimensions, fitDimensions } from './dimensions';
import {
  MAX_SWIPE_DURATION_MS,
  MIN_SWIPE_DURATION_MS,
  type RemoteGesture,
  type ScreenPoint,
  screenPointSchema,
} from './remoteInput';

const MIN_SWIPE_DISTANCE = 12;
const MIN_LONG_PRESS_DURATION_MS = 500;

/** A position in the view that contains the picture, in density-independent pixels. */
export interface ViewPosition {
  x: number;
  y: number;
}

export interface Stroke {
  start: ViewPosition;
  end: ViewPosition;
  durationMs: number;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns null if `stroke` starts in the letterbox. A swipe that ends there stops at the edge. */
export function recognizeGesture(
  { start, end, durationMs }: Stroke,
  viewSize: Dimensions,
  screenSize: Dimensions,
): RemoteGesture | null {
  const pictureSize = fitDimensions(screenSize, viewSize);
  const normalizePosition = ({ x, y }: ViewPosition): ScreenPoint => ({
    x: (x - (viewSize.width - pictureSize.width) / 2) / pictureSize.width,
    y: (y - (viewSize.height - pictureSize.height) / 2) / pictureSize.height,
  });

  const point = normalizePosition(start);
  if (!screenPointSchema.safeParse(point).success) return null;
  if (Math.hypot(end.x - start.x, end.y - start.y) < MIN_SWIPE_DISTANCE) {
    return { type: durationMs < MIN_LONG_PRESS_DURATION_MS ? 'tap' : 'long_press', point };
  }
  const { x, y } = normalizePosition(end);
  return {
    type: 'swipe',
    point,
    endPoint: { x: clampNumber(x, 0, 1), y: clampNumber(y, 0, 1) },
    durationMs: clampNumber(durationMs, MIN_SWIPE_DURATION_MS, MAX_SWIPE_DURATION_MS),
  };
}
