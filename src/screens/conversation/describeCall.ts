import type { TFunction } from 'i18next';

import type { CallContent } from '@/models/callContent';
import type { Message } from '@/models/message';

/** Names a call's mode if it connected, and otherwise its outcome. */
export function describeCall(
  t: TFunction,
  direction: Message['direction'],
  { mode, state, durationMs }: CallContent,
): string {
  if (state === 'ended' || durationMs > 0) return t(`callHistory.mode.${mode}`);
  return t(`callHistory.${direction}.${state}`);
}
