import type { TFunction } from 'i18next';

import { createI18n } from '@/locales/createI18n';
import { getContactName } from '@/locales/getContactName';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import type { ConnectionTexts } from '@/platform/PushGateway';
import { describeMessage } from '@/screens/chats/describeMessage';
import type { ContactService } from '@/services/contacts/ContactService';
import type { AuthService } from '@/services/identity/AuthService';
import type {
  NotificationDependencies,
  NotificationTexts,
} from '@/services/notifications/NotificationDependencies';
import { NotificationService } from '@/services/notifications/NotificationService';
import { BackgroundDeliveryService } from '@/services/reachability/BackgroundDeliveryService';
import { ReachabilityService } from '@/services/reachability/ReachabilityService';

/** The services through which messages and calls reach the user while the app is not open. */
export interface BackgroundServices {
  backgroundDelivery: BackgroundDeliveryService;
  notifications: NotificationService;
  reachability: ReachabilityService;
}

type BackgroundContext = PlatformAdapters &
  Omit<NotificationDependencies, 'texts'> & { auth: AuthService };

function createNotificationTexts(
  getT: () => TFunction,
  contacts: ContactService,
): NotificationTexts {
  return {
    getChannelNames() {
      const t = getT();
      return {
        messages: t('notifications.channels.messages'),
        missedCalls: t('notifications.channels.missedCalls'),
        incomingCalls: t('notifications.channels.incomingCalls'),
      };
    },
    getContactName: (contactId) => getContactName(getT(), contacts.getContact(contactId)),
    describeUnread: (channel, count) => getT()(`notifications.unread.${channel}`, { count }),
    describeMessage: (message) => describeMessage(getT(), message),
    describeIncomingCall(call) {
      const t = getT();
      const mode = t(`callHistory.mode.${call.mode}`);
      return call.mode === 'video' ? mode : t('notifications.recordedCall', { mode });
    },
  };
}

function createConnectionTexts(t: TFunction): ConnectionTexts {
  return {
    channelName: t('notifications.channels.connection'),
    title: t('notifications.connection.title'),
    text: t('notifications.connection.text'),
  };
}

export function createBackgroundServices(context: BackgroundContext): BackgroundServices {
  // These services run with no UI, so their texts cannot come from the UI's i18next instance.
  const getT = (): TFunction => createI18n(context.systemPreferences.getValues().languageTags).t;
  const texts = createNotificationTexts(getT, context.contacts);
  const backgroundDelivery = new BackgroundDeliveryService({
    ...context,
    getConnectionTexts: () => createConnectionTexts(getT()),
  });
  return {
    backgroundDelivery,
    notifications: new NotificationService({ ...context, texts }),
    reachability: new ReachabilityService({ ...context, backgroundDelivery }),
  };
}
