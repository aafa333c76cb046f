import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { MessageRow } from './createMessageRows';

/** Within this fraction of the list's height from the end, new messages scroll into view. */
export const END_THRESHOLD = 0.25;

interface ScrollPosition {
  isAwayFromNewest: boolean;
  trackScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Call after each layout. A browser collapses a covered screen, which loses row heights. */
  restoreAfterCollapse: () => void;
}

export function useScrollPosition(
  listRef: RefObject<FlashListRef<MessageRow> | null>,
  rows: MessageRow[],
  hasNewer: boolean,
  showNewest: () => void,
): ScrollPosition {
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const topRow = useRef<{ messageId?: string; viewOffset: number }>({ viewOffset: 0 });
  const isCollapsed = useRef(false);
  const isAwayFromNewest = hasNewer || isScrolledUp;

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const list = listRef.current;
    if (!list || isCollapsed.current || layoutMeasurement.height === 0) return;
    const index = list.getFirstVisibleIndex();
    const viewOffset = contentOffset.y - (list.getLayout(index)?.y ?? 0);
    topRow.current = { messageId: rows[index]?.message.id, viewOffset };
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsScrolledUp(distanceToEnd > END_THRESHOLD * layoutMeasurement.height);
  }

  function restoreAfterCollapse(): void {
    const list = listRef.current;
    if (!list?.getLayout(0)) return;
    const wasCollapsed = isCollapsed.current;
    isCollapsed.current = list.getWindowSize().height === 0;
    if (!wasCollapsed || isCollapsed.current) return;
    if (!isAwayFromNewest) return showNewest();
    const { messageId, viewOffset } = topRow.current;
    const index = rows.findIndex(({ message }) => message.id === messageId);
    void list.scrollToIndex({ index, viewOffset, animated: false });
  }

  return { isAwayFromNewest, trackScroll, restoreAfterCollapse };
}
