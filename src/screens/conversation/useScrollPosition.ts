import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef, useState } from 'react';

import type { MessageRow } from './createMessageRows';
import { findRowIndex, getTopPosition, type ListPosition } from './listPosition';
import { useEndPinning } from './useEndPinning';

/** Within this fraction of the list's height from the end, new messages scroll into view. */
export const END_THRESHOLD = 0.25;

interface ScrollPositionOptions {
  rows: MessageRow[];
  hasNewer: boolean;
  startsAtEnd: boolean;
  showNewest: () => void;
}

interface ScrollPosition {
  /** True if a new message would not scroll into view. */
  isAwayFromEnd: boolean;
  isNewestVisible: boolean;
  /** Holds undefined at the end of the conversation. */
  positionRef: RefObject<ListPosition | undefined>;
  listProps: Partial<FlashListProps<MessageRow>>;
}

export function useScrollPosition(
  listRef: RefObject<FlashListRef<MessageRow> | null>,
  { rows, hasNewer, startsAtEnd, showNewest }: ScrollPositionOptions,
): ScrollPosition {
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const [isLastRowVisible, setIsLastRowVisible] = useState(true);
  const positionRef = useRef<ListPosition>(undefined);
  const isCollapsed = useRef(false);
  const pinning = useEndPinning(listRef, startsAtEnd, hasNewer);

  function trackPosition(): void {
    const list = listRef.current;
    if (!list?.getLayout(0) || isCollapsed.current) return;
    const { height } = list.getWindowSize();
    const distanceToEnd =
      list.getChildContainerDimensions().height - list.getAbsoluteLastScrollOffset() - height;
    const isNearEnd = pinning.isPinned() || distanceToEnd <= END_THRESHOLD * height;
    positionRef.current = isNearEnd && !hasNewer ? undefined : getTopPosition(list, rows);
    setIsScrolledUp(!isNearEnd);
    setIsLastRowVisible(isNearEnd || list.computeVisibleIndices().endIndex === rows.length - 1);
  }

  /** A browser collapses a covered screen, which loses the row heights. */
  function restoreAfterCollapse(): void {
    const list = listRef.current;
    if (!list?.getLayout(0)) return;
    const wasCollapsed = isCollapsed.current;
    isCollapsed.current = list.getWindowSize().height === 0;
    if (!wasCollapsed || isCollapsed.current) return;
    const position = positionRef.current;
    const index = findRowIndex(rows, position);
    if (index === undefined) return showNewest();
    void list.scrollToIndex({ index, viewOffset: position?.viewOffset, animated: false });
  }

  return {
    isAwayFromEnd: hasNewer || isScrolledUp,
    isNewestVisible: isLastRowVisible && !hasNewer,
    positionRef,
    listProps: {
      onCommitLayoutEffect: restoreAfterCollapse,
      onContentSizeChange: pinning.applyPinning,
      onLayout: pinning.applyPinning,
      onLoad: trackPosition,
      onScroll: ({ nativeEvent }) => {
        if (isCollapsed.current || nativeEvent.layoutMeasurement.height === 0) return;
        pinning.updatePinning(nativeEvent);
        trackPosition();
      },
      onScrollBeginDrag: pinning.releasePinning,
    },
  };
}
