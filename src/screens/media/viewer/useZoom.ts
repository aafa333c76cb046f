import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import { type Dimensions, fitDimensions } from '@/models/dimensions';

import {
  applyZoomStep,
  MIN_SCALE,
  type Point,
  type ZoomStep,
  type ZoomTransform,
} from './zoomTransform';

const CENTER: Point = { x: 0, y: 0 };

interface TouchSample extends Point {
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
    touchCount: nativeEvent.touches.length,
    distance: Math.hypot(first.locationX - second.locationX, first.locationY - second.locationY),
    x: (first.locationX + second.locationX - viewport.width) / 2,
    y: (first.locationY + second.locationY - viewport.height) / 2,
  };
}

/** Pinching and dragging of an image. A side of `imageDimensions` is 0 if it is unknown. */
export function useZoom(imageDimensions: Dimensions): Zoom {
  const [viewport, setViewport] = useState<Dimensions>({ width: 0, height: 0 });
  const [transform, setTransform] = useState<ZoomTransform>({ ...CENTER, scale: MIN_SCALE });
  const lastSampleRef = useRef<TouchSample>(null);
  const hasDimensions = imageDimensions.width > 0 && imageDimensions.height > 0;
  const image = hasDimensions ? fitDimensions(imageDimensions, viewport) : viewport;

  function applyStep(step: ZoomStep): void {
    setTransform((current) => applyZoomStep(current, step, { viewport, image }));
  }

  function handleStart(event: GestureResponderEvent): void {
    lastSampleRef.current = sampleTouches(event, viewport);
  }

  function handleMove(event: GestureResponderEvent): void {
    const from = lastSampleRef.current;
    const to = sampleTouches(event, viewport);
    lastSampleRef.current = to;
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
