import type { TFunction } from 'i18next';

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

import { createTranslator, type Translator } from './createTranslator';

/** The services through which messages and calls reach the user while the app is not open. */
export interface BackgroundServices {
  backgroundDelivery: BackgroundDeliveryService;
  notifications: NotificationService;
  reachability: ReachabilityService;
}

type BackgroundContext = PlatformAdapters &
  Omit<NotificationDependencies, 'texts'> & { auth: AuthService };

function createNotificationTexts(
  { getTranslateFunction }: Translator,
  contacts: ContactService,
): NotificationTexts {
  return {
    getChannelNames() {
      const t = getTranslateFunction();
      return {
        messages: t('notifications.channels.messages'),
        missedCalls: t('notifications.channels.missedCalls'),
        incomingCalls: t('notifications.channels.incomingCalls'),
      };
    },
    getContactName: (contactId) =>
      getContactName(getTranslateFunction(), contacts.getContact(contactId)),
    describeUnread: (channel, count) =>
      getTranslateFunction()(`notifications.unread.${channel}`, { count }),
    describeMessage: (message) => describeMessage(getTranslateFunction(), message),
    describeIncomingCall(call) {
      const t = getTranslateFunction();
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
  const translator = createTranslator(context.systemPreferences);
  const texts = createNotificationTexts(translator, context.contacts);
  const backgroundDelivery = new BackgroundDeliveryService({
    ...context,
    getConnectionTexts: () => createConnectionTexts(translator.getTranslateFunction()),
  });
  return {
    backgroundDelivery,
    notifications: new NotificationService({ ...context, texts }),
    reachability: new ReachabilityService({ ...context, backgroundDelivery }),
  };
}
