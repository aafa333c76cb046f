import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Timeline, TimelineState } from '@/services/messaging/Timeline';
import { spacing } from '@/theme';

import type { MessageRow } from './createMessageRows';
import { JumpButton } from './JumpButton';
import { findRowIndex } from './listPosition';
import { MessageItem } from './MessageItem';
import { useInitialPosition } from './useInitialPosition';
import { useMessageRows } from './useMessageRows';
import { END_THRESHOLD, useScrollPosition } from './useScrollPosition';
import { useSentMessageListener } from './useSentMessageListener';

/** A page is requested this many list heights before it is needed. */
const PAGING_THRESHOLD = 1.5;
/** Scroll views clamp this offset to their end, also below a row that is taller than the list. */
const END_POSITION = { viewOffset: 100_000 };
/** A row counts as visible if it is whole or covers this much of the list. */
const VIEWABILITY = { viewAreaCoveragePercentThreshold: 50 };

interface TimelineListProps {
  timeline: Timeline;
  state: TimelineState;
  unreadSequence?: number;
  /** Shown after the newest message. */
  footer: ReactElement;
  onOpenActions: (messageId: string) => void;
  /** Receives the sequence number of the topmost visible message. */
  onFirstVisibleChange: (sequence: number) => void;
}

function getRowKey({ message }: MessageRow): string {
  return message.id;
}

/** The list reuses a cell's views for another row of the same type. */
function getRowType({ message }: MessageRow): string {
  return `${message.direction}/${message.content.kind}`;
}

/** The virtualised messages. Mount it again for each jump: its first frame shows the target. */
export function TimelineList({
  timeline,
  state: { messages, hasOlder, hasNewer, status, anchorSequence },
  unreadSequence,
  footer,
  onOpenActions,
  onFirstVisibleChange,
}: TimelineListProps): ReactNode {
  const { t } = useTranslation();
  // A change of focus makes the list measure itself again.
  const isFocused = useIsFocused();
  const listRef = useRef<FlashListRef<MessageRow>>(null);
  const rows = useMessageRows(messages, hasOlder, unreadSequence);
  const canLoadPage = status === 'ready';
  const jumpTo = useCallback((sequence?: number) => void timeline.jumpTo(sequence), [timeline]);
  const { isAwayFromEnd, isNewestVisible, positionRef, listProps } = useScrollPosition(listRef, {
    rows,
    hasNewer,
    startsAtEnd: anchorSequence === undefined,
    showNewest: jumpTo,
  });
  const { fontScale, position } = useInitialPosition(anchorSequence, positionRef);
  const initialIndex = findRowIndex(rows, position);

  const renderRow = useCallback(
    ({ item }: { item: MessageRow }) => (
      <MessageItem
        {...item}
        isHighlighted={item.message.sequence === anchorSequence}
        onOpenActions={onOpenActions}
        onJump={jumpTo}
      />
    ),
    [anchorSequence, jumpTo, onOpenActions],
  );

  useSentMessageListener(timeline.contactId, () => {
    if (isAwayFromEnd) jumpTo();
  });

  function reportFirstVisible({ viewableItems }: { viewableItems: ViewToken<MessageRow>[] }): void {
    if (viewableItems[0]) onFirstVisibleChange(viewableItems[0].item.message.sequence);
  }

  return (
    <View style={styles.container}>
      <FlashList
        key={fontScale}
        ref={listRef}
        {...listProps}
        testID="message-list"
        data={rows}
        extraData={isFocused}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderRow}
        ListFooterComponent={hasNewer ? null : footer}
        ListFooterComponentStyle={styles.footer}
        initialScrollIndex={initialIndex}
        initialScrollIndexParams={initialIndex === undefined ? END_POSITION : position}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: hasNewer ? undefined : END_THRESHOLD,
          animateAutoScrollToBottom: false,
        }}
        onStartReached={hasOlder && canLoadPage ? () => void timeline.loadOlderPage() : undefined}
        onStartReachedThreshold={PAGING_THRESHOLD}
        onEndReached={hasNewer && canLoadPage ? () => void timeline.loadNewerPage() : undefined}
        onEndReachedThreshold={PAGING_THRESHOLD}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={reportFirstVisible}
        keyboardShouldPersistTaps="handled"
      />
      {!isNewestVisible && (
        <JumpButton edge="bottom" label={t('conversation.showNewest')} onPress={() => jumpTo()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  footer: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
