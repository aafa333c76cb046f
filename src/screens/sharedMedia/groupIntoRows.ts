import { isSameMonth } from 'date-fns/isSameMonth';

import type { Message } from '@/models/message';

export type SharedItem = Pick<Message, 'id' | 'contactId' | 'sequence' | 'sentAt'>;

export interface SharedItemRow {
  key: string;
  /** Any time in the month of `items`. */
  monthTimeMs: number;
  isFirstOfMonth: boolean;
  items: SharedItem[];
}

/** Sorts `items` newest first, into rows of up to `columnCount`. Each month starts a new row. */
export function groupIntoRows(items: SharedItem[], columnCount: number): SharedItemRow[] {
  const rows: SharedItemRow[] = [];
  for (const item of [...items].sort((first, second) => second.sequence - first.sequence)) {
    const lastRow = rows.at(-1);
    const isFirstOfMonth = !lastRow || !isSameMonth(lastRow.monthTimeMs, item.sentAt);
    if (isFirstOfMonth || lastRow.items.length === columnCount) {
      rows.push({ key: item.id, monthTimeMs: item.sentAt, isFirstOfMonth, items: [item] });
    } else {
      lastRow.items.push(item);
    }
  }
  return rows;
}
