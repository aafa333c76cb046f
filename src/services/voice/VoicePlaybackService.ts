import { createStore } from 'zustand/vanilla';

import type { AudioContent } from '@/models/attachment';
import { isBlocked } from '@/models/contact';
import type { Message, MessageReference } from '@/models/message';
import { isClip } from '@/models/voice';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { AttachmentService } from '@/services/attachments/AttachmentService';
import {
  isMainWindowVisible,
  type WindowAdapters,
} from '@/services/callPresence/isMainWindowVisible';
import type { ContactService } from '@/services/contacts/ContactService';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { MessageService } from '@/services/messaging/MessageService';
import type { PlaybackService, PlaybackState } from '@/services/playback/PlaybackService';
import type { Transport } from '@/services/transport/createTransport';
import type { Database } from '@/storage/Database';
import type { Transaction } from '@/storage/Transaction';

export interface VoicePlaybackDependencies extends WindowAdapters {
  attachments: AttachmentService;
  contacts: ContactService;
  crashLog: CrashLog;
  database: Database;
  messages: MessageService;
  playback: PlaybackService;
  transport: Transport;
}

interface VoicePlaybackState {
  /** The current playback source, if it started without a tap. */
  autoplayedClip: Message<AudioContent> | null;
}

interface QueuedClip {
  clip: Message<AudioContent>;
  unsubscribeFromDownload: Unsubscribe;
}

/**
 * Plays audio messages on request, and arriving clips automatically.
 * See docs/reference/voice.md.
 */
export class VoicePlaybackService {
  readonly store = createStore<VoicePlaybackState>(() => ({ autoplayedClip: null }));
  /** By message id, in the order of arrival. */
  private readonly queue = new Map<string, QueuedClip>();
  private subscriptions: Unsubscribe[] = [];
  /** True in the foreground, once everything that arrived before it has been received. */
  private isAutoplayEnabled = false;

  constructor(private readonly dependencies: VoicePlaybackDependencies) {
    dependencies.messages.addHooks({
      onReceived: (transaction, message) => this.markUnplayed(transaction, message),
      onDeleted: (transaction, { id }) => transaction.afterCommit(() => this.handleDeletion(id)),
    });
  }

  start(): void {
    const { lifecycle, messages, playback, transport } = this.dependencies;
    this.subscriptions = [
      transport.inboxDrained.subscribe(() => {
        this.isAutoplayEnabled = isMainWindowVisible(this.dependencies);
      }),
      lifecycle.subscribe((isForeground) => {
        if (isForeground) return;
        this.isAutoplayEnabled = false;
        this.stopAutoplay();
      }),
      messages.receivedMessages.subscribe((message) => {
        if (this.isAutoplayEnabled && isClip(message)) this.enqueueClip(message);
      }),
      playback.store.subscribe((state, previous) => this.handlePlaybackChange(state, previous)),
    ];
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.clearQueue();
  }

  /** The playback's source id is the message's id. */
  async playMessage(message: Message<AudioContent>, startPositionMs = 0): Promise<void> {
    const { attachments, crashLog, playback } = this.dependencies;
    const source = { id: message.id, openCopy: () => attachments.openAttachment(message) };
    await playback.playSource(source, startPositionMs);
    const hasStarted = playback.store.getState().playback?.sourceId === message.id;
    if (hasStarted) crashLog.runInBackground('voicePlayback.markPlayed', this.markPlayed(message));
  }

  /** Stops the autoplayed clip. The queued clips then wait for a tap. */
  stopAutoplay(): void {
    const { autoplayedClip } = this.store.getState();
    this.clearQueue();
    if (autoplayedClip) this.dependencies.playback.stopPlayback(autoplayedClip.id);
  }

  private async markUnplayed(transaction: Transaction, message: Message): Promise<void> {
    if (message.content.kind !== 'voice' && !isClip(message)) return;
    const { repository } = this.dependencies.messages;
    await repository.replaceMessage(transaction, { ...message, isUnplayed: true });
  }

  private markPlayed(reference: MessageReference): Promise<void> {
    const { database, messages } = this.dependencies;
    return database.runTransaction(async (transaction) => {
      const message = await messages.repository.readMessage(transaction, reference);
      if (!message?.isUnplayed) return;
      await messages.repository.replaceMessage(transaction, { ...message, isUnplayed: false });
    });
  }

  private handleDeletion(messageId: string): void {
    this.dequeueClip(messageId);
    this.dependencies.playback.stopPlayback(messageId);
    this.playNextClip();
  }

  private handlePlaybackChange({ playback }: PlaybackState, previous: PlaybackState): void {
    const { autoplayedClip } = this.store.getState();
    const isPaused = playback?.status === 'paused';
    if (autoplayedClip && (isPaused || playback?.sourceId !== autoplayedClip.id)) {
      this.store.setState({ autoplayedClip: null });
    }
    // Pause must not start the next clip.
    if (isPaused && previous.playback?.status !== 'paused') this.clearQueue();
    this.playNextClip();
  }

  private playNextClip(): void {
    const { attachments, contacts, crashLog } = this.dependencies;
    if (!this.isPlayerIdle()) return;
    for (const { clip } of this.queue.values()) {
      const { isAvailable, status } = attachments.getStateStore(clip).getState();
      if (status === 'downloading') return;
      this.dequeueClip(clip.id);
      const contact = contacts.getContact(clip.contactId);
      if (!isAvailable || !contact || isBlocked(contact)) continue;
      this.store.setState({ autoplayedClip: clip });
      crashLog.runInBackground('voicePlayback.autoplay', this.playMessage(clip));
      return;
    }
  }

  private isPlayerIdle(): boolean {
    const state = this.dependencies.playback.store.getState();
    return !state.isBlocked && (state.playback === null || state.playback.status === 'paused');
  }

  private enqueueClip(clip: Message<AudioContent>): void {
    const downloadStore = this.dependencies.attachments.getStateStore(clip);
    const unsubscribeFromDownload = downloadStore.subscribe(() => this.playNextClip());
    this.queue.set(clip.id, { clip, unsubscribeFromDownload });
    this.playNextClip();
  }

  private dequeueClip(messageId: string): void {
    this.queue.get(messageId)?.unsubscribeFromDownload();
    this.queue.delete(messageId);
  }

  private clearQueue(): void {
    for (const messageId of this.queue.keys()) this.dequeueClip(messageId);
  }
}
