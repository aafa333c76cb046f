import { useWindowDimensions } from 'react-native';

/** Limits the text that does not scroll, so that Answer and End fit a 320 × 568 window. */
export const FIXED_TEXT_MAX_FONT_SCALE = 1.25;

const MIN_STACKED_HEIGHT = 500;
const MIN_TALL_WINDOW_HEIGHT = 700;

/** `landscape` puts the controls beside the picture, and `wide` in one row below it. */
export type CallLayout = 'portrait' | 'landscape' | 'wide';

export function useCallLayout(): CallLayout {
  const { width, height } = useWindowDimensions();
  if (width <= height) return 'portrait';
  return height < MIN_STACKED_HEIGHT ? 'landscape' : 'wide';
}

/** True on a small phone, in landscape, and in a zoomed desktop window. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}
