import type { TFunction } from 'i18next';

import { isBeingRecorded } from '@/models/call';
import type { OngoingCallTexts } from '@/platform/OngoingCallNotifier';
import type { OngoingCall } from '@/services/callPresence/observeOngoingCall';

/** The notification's texts. They include the recording indicator while either side records. */
export function getOngoingCallTexts(
  t: TFunction,
  call: OngoingCall,
  contactName: string,
): OngoingCallTexts {
  const status = t(`callNotification.status.${call.state}`);
  return {
    channelName: t('callNotification.channelName'),
    title: t(`callNotification.title.${call.mode}`, { name: contactName }),
    text: isBeingRecorded(call) ? t('callNotification.recordedStatus', { status }) : status,
    endLabel: t('callNotification.end'),
  };
}
