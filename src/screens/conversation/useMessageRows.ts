import { useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { Message } from '@/models/message';

import { createMessageRows, type MessageRow } from './createMessageRows';

/** An unchanged row keeps its identity, because the list renders every cell whose item is new. */
export function useMessageRows(
  messages: Message[],
  hasOlder: boolean,
  unreadSequence?: number,
): MessageRow[] {
  const [rowCache] = useState(() => new WeakMap<Message, MessageRow>());
  return useMemo(
    () =>
      createMessageRows(messages, hasOlder, unreadSequence).map((row) => {
        const cachedRow = rowCache.get(row.message);
        if (cachedRow && shallow(cachedRow, row)) return cachedRow;
        rowCache.set(row.message, row);
        return row;
      }),
    [hasOlder, messages, rowCache, unreadSequence],
  );
}
