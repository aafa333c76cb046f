import { useTranslation } from 'react-i18next';

import type { Call } from '@/models/call';

import { describeCallState } from './describeCallState';
import { useCallDuration } from './useCallDuration';

/**
 * The call's state in words, followed by the running duration while the call is active. If
 * `isCompact`, there is no `SharingChip`, so the text says that the screen is shared.
 */
export function useCallStatusText(call: Call, isCompact: boolean): string {
  const { t } = useTranslation();
  const duration = useCallDuration(call);
  const description = describeCallState(t, call);
  if (call.state !== 'active') return description;
  if (isCompact && call.localTracks.screen) return t('screenShare.sharingShort');
  return t('call.withDuration', { description, duration });
}
