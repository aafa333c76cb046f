/** A scroll position that stays valid when rows are added, removed or resized. */
import type { FlashListRef } from '@shopify/flash-list';

import type { MessageRow } from './createMessageRows';

/** The viewport starts `viewOffset` points below the top of the message at `sequence`. */
export interface ListPosition {
  sequence: number;
  viewOffset: number;
}

/** Refers to the first row of which at least half is visible, or that fills the viewport. */
export function getTopPosition(
  list: FlashListRef<MessageRow>,
  rows: MessageRow[],
): ListPosition | undefined {
  const offset = list.getAbsoluteLastScrollOffset();
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const { y = 0, height = 0 } = list.getLayout(startIndex) ?? {};
  const isMostlyHidden = offset > y + height / 2 && endIndex > startIndex;
  const row = rows[isMostlyHidden ? startIndex + 1 : startIndex];
  const rowTop = isMostlyHidden ? y + height : y;
  return row && { sequence: row.message.sequence, viewOffset: offset - rowTop };
}

/** If the message at `position` was deleted, it returns the index of the next one. */
export function findRowIndex(rows: MessageRow[], position?: ListPosition): number | undefined {
  if (!position) return undefined;
  const index = rows.findIndex(({ message }) => message.sequence >= position.sequence);
  return index === -1 ? undefined : index;
}
