import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

type ChannelNames = {
  messages: string;
  missedCalls: string;
  incomingCalls: string;
};

type ConversationContent = {
  channel: string;
  contactId: string;
  title: string;
  summary: string;
  previews: string[];
  count: number;
  sentAt: number;
};

type IncomingCallContent = {
  callId: string;
  callerName: string;
  text: string;
  isVideo: boolean;
};

type Action = {
  type: 'open_conversation' | 'answer_call' | 'decline_call';
  targetId: string;
};

export interface Spec extends TurboModule {
  setChannelNames(names: ChannelNames): void;
  /** False if the user turned off the app's notifications, or those of messages or calls. */
  areNotificationsEnabled(): Promise<boolean>;
  showConversation(content: ConversationContent): void;
  hideConversation(contactId: string): void;
  showIncomingCall(content: IncomingCallContent): void;
  hideIncomingCall(): void;
  /** Starts `onAction`, with the last action that occurred before this call, if any. */
  startActionEvents(): void;
  readonly onAction: CodegenTypes.EventEmitter<Action>;
}

export default TurboModuleRegistry.get<Spec>('NotificationsAndroid');
