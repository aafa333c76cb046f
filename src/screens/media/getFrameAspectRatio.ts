import type { Dimensions } from '@/models/dimensions';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 10;

/** The proportions of a picture's frame in a list. `width` and `height` are 0 if unknown. */
export function getFrameAspectRatio({ width, height }: Dimensions): number {
  if (width === 0 || height === 0) return MAX_ASPECT_RATIO;
  return Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}
