import type { Call } from '@/models/call';
import type { Message } from '@/models/message';
import type { ChannelNames, ConversationChannel } from '@/platform/Notifier';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import type { CallService } from '@/services/calls/CallService';
import type { ContactService } from '@/services/contacts/ContactService';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { MessageService } from '@/services/messaging/MessageService';
import type { ScreenShareService } from '@/services/screenShare/ScreenShareService';
import type { Database } from '@/storage/Database';

/** Texts in the user's current language. */
export interface NotificationTexts {
  getChannelNames(): ChannelNames;
  getContactName(contactId: string): string;
  describeUnread(channel: ConversationChannel, count: number): string;
  describeMessage(message: Message): string;
  describeIncomingCall(call: Call): string;
}

type AdapterName = 'lifecycle' | 'lockScreen' | 'notifier' | 'permissions';

export interface NotificationDependencies extends Pick<PlatformAdapters, AdapterName> {
  calls: CallService;
  contacts: ContactService;
  crashLog: CrashLog;
  database: Database;
  messages: MessageService;
  screenShare: Pick<ScreenShareService, 'store'>;
  texts: NotificationTexts;
}
