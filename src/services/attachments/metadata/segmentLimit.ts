import { AppError } from '@/models/AppError';

/** Bounds the memory for an image of empty segments. A PNG of 25 MB has about 3,200 chunks. */
export const MAX_IMAGE_SEGMENT_COUNT = 50_000;

/** `segmentCount` is the number of JPEG segments, or of PNG or WebP chunks, read so far. */
export function enforceSegmentLimit(segmentCount: number): void {
  if (segmentCount > MAX_IMAGE_SEGMENT_COUNT) {
    throw new AppError('photo_unsupported', `segmentCount exceeds ${MAX_IMAGE_SEGMENT_COUNT}`);
  }
}
