import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

/** Limits the text that does not scroll, so that Answer and End fit a 320 × 568 window. */
export const FIXED_TEXT_MAX_FONT_SCALE = 1.25;

const MIN_STACKED_HEIGHT = 500;
const MIN_TALL_WINDOW_HEIGHT = 700;

/** `landscape` puts the controls beside the picture, and `wide` in one row below it. */
export type CallLayout = 'portrait' | 'landscape' | 'wide';

/** True around a portrait picture, which needs a wide window's height more than its width. */
export const TallPictureContext = createContext(false);

export function useCallLayout(): CallLayout {
  const { width, height } = useWindowDimensions();
  const hasTallPicture = useContext(TallPictureContext);
  if (width <= height) return 'portrait';
  return hasTallPicture || height < MIN_STACKED_HEIGHT ? 'landscape' : 'wide';
}

/** True on a small phone, in landscape, and in a zoomed desktop window. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}
