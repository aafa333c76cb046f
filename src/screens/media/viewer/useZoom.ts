import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import { type Dimensions, fitDimensions } from '@/models/dimensions';

import {
  applyZoomStep,
  MAX_SCALE,
  MIN_SCALE,
  type Point,
  type ZoomStep,
  type ZoomTransform,
} from './zoomTransform';

const CENTER: Point = { x: 0, y: 0 };
const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_MAX_DISTANCE = 40;
const DOUBLE_TAP_SCALE = 3;

interface TouchSample extends Point {
  timeMs: number;
  touchCount: number;
  /** The distance between the first two touches, or 0 for one touch. */
  distance: number;
}

interface Zoom {
  transform: ZoomTransform;
  multiplyScale: (scaleFactor: number) => void;
  /** For the view around the image. Its children must have `pointerEvents: 'none'`. */
  viewportProps: ViewProps;
}

function sampleTouches({ nativeEvent }: GestureResponderEvent, viewport: Dimensions): TouchSample {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    timeMs: nativeEvent.timestamp,
    touchCount: nativeEvent.touches.length,
    distance: Math.hypot(first.locationX - second.locationX, first.locationY - second.locationY),
    x: (first.locationX + second.locationX - viewport.width) / 2,
    y: (first.locationY + second.locationY - viewport.height) / 2,
  };
}

function isSameTapPosition(first: TouchSample | null, second: TouchSample): boolean {
  return (
    first?.touchCount === 1 &&
    second.touchCount === 1 &&
    Math.hypot(first.x - second.x, first.y - second.y) <= DOUBLE_TAP_MAX_DISTANCE
  );
}

/** Pinch, drag and double tap on an image. A side of `imageDimensions` is 0 if it is unknown. */
export function useZoom(imageDimensions: Dimensions): Zoom {
  const [viewport, setViewport] = useState<Dimensions>({ width: 0, height: 0 });
  const [transform, setTransform] = useState<ZoomTransform>({ ...CENTER, scale: MIN_SCALE });
  const lastSampleRef = useRef<TouchSample>(null);
  /** The start of the last touch, unless it became a drag or a pinch. */
  const lastTapRef = useRef<TouchSample>(null);
  const hasDimensions = imageDimensions.width > 0 && imageDimensions.height > 0;
  const image = hasDimensions ? fitDimensions(imageDimensions, viewport) : viewport;

  function applyStep(step: ZoomStep): void {
    setTransform((current) => applyZoomStep(current, step, { viewport, image }));
  }

  function handleStart(event: GestureResponderEvent): void {
    const touch = sampleTouches(event, viewport);
    const lastTap = lastTapRef.current;
    const isDoubleTap =
      lastTap !== null &&
      touch.timeMs - lastTap.timeMs <= DOUBLE_TAP_INTERVAL_MS &&
      isSameTapPosition(lastTap, touch);
    lastSampleRef.current = touch;
    lastTapRef.current = isDoubleTap ? null : touch;
    if (!isDoubleTap) return;
    const scaleFactor = transform.scale === MIN_SCALE ? DOUBLE_TAP_SCALE : MIN_SCALE / MAX_SCALE;
    applyStep({ from: touch, to: touch, scaleFactor });
  }

  function handleMove(event: GestureResponderEvent): void {
    const from = lastSampleRef.current;
    const to = sampleTouches(event, viewport);
    lastSampleRef.current = to;
    if (!isSameTapPosition(lastTapRef.current, to)) lastTapRef.current = null;
    if (from?.touchCount !== to.touchCount) return;
    applyStep({ from, to, scaleFactor: from.distance > 0 ? to.distance / from.distance : 1 });
  }

  return {
    transform,
    multiplyScale: (scaleFactor) => applyStep({ scaleFactor, from: CENTER, to: CENTER }),
    viewportProps: {
      onLayout: ({ nativeEvent }) => setViewport(nativeEvent.layout),
      onStartShouldSetResponder: () => true,
      onResponderStart: handleStart,
      onResponderMove: handleMove,
    },
  };
}
