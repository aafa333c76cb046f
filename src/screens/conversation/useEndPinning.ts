import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef } from 'react';
import type { NativeScrollEvent } from 'react-native';

import type { MessageRow } from './createMessageRows';

const TOLERANCE = 2;

interface EndPinning {
  isPinned: () => boolean;
  updatePinning: (event: NativeScrollEvent) => void;
  releasePinning: () => void;
  /** Call after the content or the viewport changes its size. */
  applyPinning: () => void;
}

/**
 * Keeps a list at its end until the reader scrolls away. FlashList follows new rows, but neither
 * a footer that grows nor rows that are measured just after a scroll.
 */
export function useEndPinning(
  listRef: RefObject<FlashListRef<MessageRow> | null>,
  isInitiallyPinned: boolean,
  hasNewer: boolean,
): EndPinning {
  const isPinnedRef = useRef(isInitiallyPinned);
  const previousMaxOffsetRef = useRef<number>(undefined);

  return {
    isPinned: () => isPinnedRef.current,
    updatePinning({ contentOffset, contentSize, layoutMeasurement }) {
      const maxOffset = contentSize.height - layoutMeasurement.height;
      const isAtEnd = maxOffset - contentOffset.y <= TOLERANCE;
      // If `maxOffset` changed, the layout moved the end away, not the reader.
      if (isAtEnd || maxOffset === previousMaxOffsetRef.current) {
        isPinnedRef.current = isAtEnd && !hasNewer;
      }
      previousMaxOffsetRef.current = maxOffset;
    },
    releasePinning() {
      isPinnedRef.current = false;
    },
    applyPinning() {
      if (!isPinnedRef.current) return;
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    },
  };
}
