import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The heights of the name with the status, and of one chip, at the largest text size. */
const REGULAR_HEIGHT = 100;
const COMPACT_HEIGHT = 64;
const CHIP_HEIGHT = 44;

interface DetailsLayout {
  /** Infinity until the first layout. */
  availableHeight: number;
  /** The chips do not fit. */
  isCompact: boolean;
  /** The name and the status do not fit either. */
  isHidden: boolean;
  /** Attach it to a view whose height does not depend on its content. */
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Fits the call's details into the height that a banner and a notice leave in a small window. */
export function useDetailsLayout(chipCount: number): DetailsLayout {
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  return {
    availableHeight,
    isCompact: availableHeight < REGULAR_HEIGHT + chipCount * CHIP_HEIGHT,
    isHidden: availableHeight < COMPACT_HEIGHT,
    onLayout: ({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height),
  };
}
