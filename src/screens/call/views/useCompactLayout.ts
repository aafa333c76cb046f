import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The name, the status and both mute chips need about this much at the largest text size. */
const MIN_REGULAR_HEIGHT = 170;

interface CompactLayout {
  isCompact: boolean;
  /** Attach it to a view whose height does not depend on its content. */
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Detects when a notice leaves little height for the call's details, as in a small window. */
export function useCompactLayout(): CompactLayout {
  const [isCompact, setIsCompact] = useState(false);
  return {
    isCompact,
    onLayout: ({ nativeEvent }) => setIsCompact(nativeEvent.layout.height < MIN_REGULAR_HEIGHT),
  };
}
