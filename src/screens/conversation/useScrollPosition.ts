import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef, useState } from 'react';

import type { MessageRow } from './createMessageRows';

/** Within this fraction of the list's height from the end, new messages scroll into view. */
export const END_THRESHOLD = 0.25;

/** The viewport starts `viewOffset` points below the top of the message at `sequence`. */
export interface ListPosition {
  sequence: number;
  viewOffset: number;
}

interface ScrollPosition {
  /** True if a new message would not scroll into view. */
  isAwayFromEnd: boolean;
  isNewestVisible: boolean;
  /** Holds undefined at the end of the conversation. */
  positionRef: RefObject<ListPosition | undefined>;
  /** Call after the first layout and after each scroll. */
  trackPosition: () => void;
  /** Call after each layout. A browser collapses a covered screen, which loses row heights. */
  restoreAfterCollapse: () => void;
}

/** If the message at `sequence` was deleted, it returns the index of the next one. */
export function findRowIndex(rows: MessageRow[], sequence = Infinity): number | undefined {
  const index = rows.findIndex(({ message }) => message.sequence >= sequence);
  return index === -1 ? undefined : index;
}

export function useScrollPosition(
  listRef: RefObject<FlashListRef<MessageRow> | null>,
  rows: MessageRow[],
  hasNewer: boolean,
  showNewest: () => void,
): ScrollPosition {
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const [isLastRowVisible, setIsLastRowVisible] = useState(true);
  const positionRef = useRef<ListPosition>(undefined);
  const isCollapsed = useRef(false);

  function trackPosition(): void {
    const list = listRef.current;
    if (!list?.getLayout(0) || isCollapsed.current) return;
    const { height } = list.getWindowSize();
    const { startIndex, endIndex } = list.computeVisibleIndices();
    const topRow = rows[startIndex];
    if (height === 0 || !topRow) return;
    const offset = list.getAbsoluteLastScrollOffset();
    const viewOffset = offset - (list.getLayout(startIndex)?.y ?? 0);
    const distanceToEnd = list.getChildContainerDimensions().height - offset - height;
    const isNearEnd = distanceToEnd <= END_THRESHOLD * height;
    positionRef.current =
      isNearEnd && !hasNewer ? undefined : { sequence: topRow.message.sequence, viewOffset };
    setIsScrolledUp(!isNearEnd);
    setIsLastRowVisible(isNearEnd || endIndex === rows.length - 1);
  }

  function restoreAfterCollapse(): void {
    const list = listRef.current;
    if (!list?.getLayout(0)) return;
    const wasCollapsed = isCollapsed.current;
    isCollapsed.current = list.getWindowSize().height === 0;
    if (!wasCollapsed || isCollapsed.current) return;
    const position = positionRef.current;
    const index = findRowIndex(rows, position?.sequence);
    if (index === undefined) return showNewest();
    void list.scrollToIndex({ index, viewOffset: position?.viewOffset, animated: false });
  }

  return {
    isAwayFromEnd: hasNewer || isScrolledUp,
    isNewestVisible: isLastRowVisible && !hasNewer,
    positionRef,
    trackPosition,
    restoreAfterCollapse,
  };
}
