import { getContactName } from '@/locales/getContactName';
import { getOngoingCallTexts } from '@/locales/getOngoingCallTexts';
import type { OngoingCallTexts } from '@/platform/OngoingCallNotifier';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import { CallAudioService } from '@/services/callPresence/CallAudioService';
import { CallNotificationService } from '@/services/callPresence/CallNotificationService';
import type { OngoingCall } from '@/services/callPresence/observeOngoingCall';
import type { CallService } from '@/services/calls/CallService';
import type { ContactService } from '@/services/contacts/ContactService';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import { PlaybackService } from '@/services/playback/PlaybackService';
import { CallRecordingService } from '@/services/recordings/CallRecordingService';
import { RecordingService } from '@/services/recordings/RecordingService';
import type { Database } from '@/storage/Database';

import { createTranslator } from './createTranslator';

/** The phone's services that follow the call store, and the recordings that they produce. */
export interface CallObservers {
  callAudio: CallAudioService;
  callNotification: CallNotificationService;
  playback: PlaybackService;
  recordings: RecordingService;
  callRecording: CallRecordingService;
}

interface CallObserverContext extends PlatformAdapters {
  calls: CallService;
  contacts: ContactService;
  crashLog: CrashLog;
  database: Database;
}

export function createCallObservers(context: CallObserverContext): CallObservers {
  const translator = createTranslator(context.systemPreferences);

  function getTexts(call: OngoingCall): OngoingCallTexts {
    const t = translator.getTranslateFunction();
    return getOngoingCallTexts(
      t,
      call,
      getContactName(t, context.contacts.getContact(call.contactId)),
    );
  }

  const playback = new PlaybackService(context);
  const recordings = new RecordingService({ ...context, playback });
  return {
    callAudio: new CallAudioService(context),
    callNotification: new CallNotificationService({ ...context, getTexts }),
    playback,
    recordings,
    callRecording: new CallRecordingService({ ...context, recordings }),
  };
}
