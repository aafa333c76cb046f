import { createStore } from 'zustand/vanilla';

import { type Call, isAwaitingLocalAnswer } from '@/models/call';
import { isBlocked } from '@/models/contact';
import type { NotificationAction } from '@/platform/Notifier';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { observeOngoingCall } from '@/services/callPresence/observeOngoingCall';

import type { NotificationDependencies } from './NotificationDependencies';
import { observeUnreadMessages } from './observeUnreadMessages';

interface NotificationState {
  /** The contact whose notification was tapped, until the UI has opened that conversation. */
  pendingContactId: string | null;
}

/** Notifies of messages and calls, and carries out the notifications' actions. It needs no UI. */
export class NotificationService {
  readonly store = createStore<NotificationState>(() => ({ pendingContactId: null }));
  private subscriptions: Unsubscribe[] = [];
  private notifiedCallId: string | null = null;

  constructor(private readonly dependencies: NotificationDependencies) {}

  start(): void {
    const { contacts, lifecycle, notifier, texts } = this.dependencies;
    if (!notifier) return;
    notifier.setChannelNames(texts.getChannelNames());
    // A process that ended while ringing leaves its notification behind.
    notifier.hideIncomingCall();

    this.subscriptions = [
      observeUnreadMessages(this.dependencies),
      observeOngoingCall(this.dependencies, 'notifications.ring', () => this.updateIncomingCall()),
      lifecycle.subscribe(() => {
        // The language may have changed.
        notifier.setChannelNames(texts.getChannelNames());
        this.updateIncomingCall();
      }),
      contacts.store.subscribe((state) => {
        for (const { id } of state.contacts.filter(isBlocked)) notifier.hideConversation(id);
      }),
      notifier.subscribeToActions((action) => this.handleAction(action)),
    ];
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.dependencies.notifier?.hideIncomingCall();
  }

  clearPendingContact(): void {
    this.store.setState({ pendingContactId: null });
  }

  private getRingingCall(): Call | null {
    const { call } = this.dependencies.calls.store.getState();
    return call && isAwaitingLocalAnswer(call) ? call : null;
  }

  /** Posts a call at most once, because each post turns the display on again. */
  private updateIncomingCall(): void {
    const { lifecycle, notifier, texts } = this.dependencies;
    const call = this.getRingingCall();
    if (this.notifiedCallId !== null && this.notifiedCallId !== call?.id) {
      this.notifiedCallId = null;
      notifier?.hideIncomingCall();
    }
    if (call && this.notifiedCallId === null && !lifecycle.isForeground()) {
      this.notifiedCallId = call.id;
      notifier?.showIncomingCall({
        callId: call.id,
        callerName: texts.getContactName(call.contactId),
        text: texts.describeIncomingCall(call),
        isVideo: call.mode === 'video',
      });
    }
  }

  private handleAction({ type, targetId }: NotificationAction): void {
    const { calls, crashLog } = this.dependencies;
    if (type === 'open_conversation') {
      this.store.setState({ pendingContactId: targetId });
      return;
    }
    const call = this.getRingingCall();
    if (call?.id !== targetId) return;
    if (type === 'decline_call') calls.endCall();
    else crashLog.runInBackground('notifications.answer', this.answerCall(call));
  }

  /** Without the microphone the call keeps ringing on its screen, whose Answer asks for it. */
  private async answerCall({ mode }: Call): Promise<void> {
    const { calls, permissions } = this.dependencies;
    if ((await permissions.getStatus('microphone')) !== 'granted') return;
    const isCameraOn = mode === 'video' && (await permissions.getStatus('camera')) === 'granted';
    await calls.answerCall({ isCameraOn });
  }
}
