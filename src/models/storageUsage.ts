/** The files that take up space on this phone, and the ways to select them for removal. */
import { subMonths } from 'date-fns/subMonths';

import type { Message } from './message';
import type { Recording } from './recording';

/** `voice` includes push-to-talk clips. */
export type StorageKind = 'photo' | 'video' | 'file' | 'voice' | 'recording';

export const AGE_FILTERS = ['year', 'quarter', 'month', 'all'] as const;
export type AgeFilter = (typeof AGE_FILTERS)[number];

const MIN_AGE_MONTHS = { year: 12, quarter: 3, month: 1 };

interface StoredFile {
  kind: StorageKind;
  contactId: string;
  createdAt: number;
  sizeBytes: number;
}

export interface StoredAttachment extends StoredFile {
  fileId: string;
  message: Pick<Message, 'id' | 'contactId' | 'sequence'>;
}

export interface StoredRecording extends StoredFile {
  recording: Recording;
}

export type StoredItem = StoredAttachment | StoredRecording;

export interface ItemGroup<Key> {
  key: Key;
  items: StoredItem[];
  sizeBytes: number;
}

/** Returns the largest group first. */
export function groupItems<Key>(
  items: StoredItem[],
  getKey: (item: StoredItem) => Key,
): ItemGroup<Key>[] {
  const membersByKey = new Map<Key, StoredItem[]>();
  for (const item of items) {
    const members = membersByKey.get(getKey(item)) ?? [];
    members.push(item);
    membersByKey.set(getKey(item), members);
  }
  return [...membersByKey]
    .map(([key, members]) => ({ key, items: members, sizeBytes: sumItemSizes(members) }))
    .sort((first, second) => second.sizeBytes - first.sizeBytes);
}

export function sumItemSizes(items: StoredItem[]): number {
  return items.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

export function filterItemsByAge(
  items: StoredItem[],
  filter: AgeFilter,
  wallTimeMs: number,
): StoredItem[] {
  if (filter === 'all') return items;
  const cutoffMs = subMonths(wallTimeMs, MIN_AGE_MONTHS[filter]).getTime();
  return items.filter(({ createdAt }) => createdAt < cutoffMs);
}
