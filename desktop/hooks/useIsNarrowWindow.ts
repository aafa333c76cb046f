import { useWindowDimensions } from 'react-native';

const MIN_TWO_PANE_WIDTH = 860;

/** True if the window has room for only one pane, for example at a high zoom level. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_TWO_PANE_WIDTH;
}
