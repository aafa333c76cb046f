/** The geometry of zooming and panning. Coordinates are relative to the viewport's centre. */
import type { Dimensions } from '@/models/dimensions';

export const MIN_SCALE = 1;
export const MAX_SCALE = 8;

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the position of the image's centre. */
export interface ZoomTransform extends Point {
  scale: number;
}

/** Scales by `scaleFactor`, and moves the part of the image at `from` to `to`. */
export interface ZoomStep {
  scaleFactor: number;
  from: Point;
  to: Point;
}

interface ZoomLayout {
  viewport: Dimensions;
  /** The size of the image at `MIN_SCALE`. */
  image: Dimensions;
}

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

function clampOffset(offset: number, imageLength: number, viewportLength: number): number {
  const maxOffset = (imageLength - viewportLength) / 2;
  return maxOffset > 0 ? clampValue(offset, -maxOffset, maxOffset) : 0;
}

/** The result never moves an edge of the image further in than the edge of the viewport. */
export function applyZoomStep(
  transform: ZoomTransform,
  { scaleFactor, from, to }: ZoomStep,
  { viewport, image }: ZoomLayout,
): ZoomTransform {
  const scale = clampValue(transform.scale * scaleFactor, MIN_SCALE, MAX_SCALE);
  const ratio = scale / transform.scale;
  return {
    scale,
    x: clampOffset(to.x + (transform.x - from.x) * ratio, image.width * scale, viewport.width),
    y: clampOffset(to.y + (transform.y - from.y) * ratio, image.height * scale, viewport.height),
  };
}
