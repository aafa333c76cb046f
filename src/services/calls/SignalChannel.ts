import type { SignalDocument } from '@/backend/CallGateway';
import { decryptSignal, encryptSignal } from '@/crypto/callSignal';
import { generateUuid } from '@/crypto/random';
import { hasErrorCode } from '@/models/AppError';
import type { CallSignal, SequencedSignal } from '@/models/callSignal';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { Timer } from '@/services/scheduling/Timer';

import type { CallDependencies } from './CallDependencies';

/** Multiplied by the number of failures. A call cannot wait for the usual backoff. */
const REATTACH_DELAY_MS = 1_000;

interface SignalChannelOptions {
  callId: string;
  callKey: Uint8Array;
  onSignal: (deviceId: string, signal: CallSignal) => void;
  /** The server refused a signal, which means that the caller has deleted the call. */
  onRefused: () => void;
}

type ReceivedSignal = Pick<SignalDocument, 'from' | 'ct'>;

/** Encrypts and sequences the signals of one call, and owns its documents on the server. */
export class SignalChannel {
  private nextSequence = 0;
  /** The highest accepted sequence number, for each sender and signal type or topic. */
  private readonly acceptedSequences = new Map<string, number>();
  private readonly signalIds: string[] = [];
  private ownsCallDocument = false;
  private lastWrite = Promise.resolve();
  private unsubscribe?: Unsubscribe;
  private readonly reattachTimer: Timer;
  private failureCount = 0;

  constructor(
    private readonly dependencies: CallDependencies,
    private readonly options: SignalChannelOptions,
  ) {
    this.reattachTimer = new Timer(dependencies.clock);
  }

  startListening(): void {
    const { backend, identity } = this.dependencies;
    this.unsubscribe = backend.calls.subscribeToSignals(
      this.options.callId,
      identity.fingerprint,
      (signals) => this.receiveSignals(signals),
      (error) => this.handleListenerError(error),
    );
  }

  stopListening(): void {
    this.unsubscribe?.();
    this.reattachTimer.cancel();
  }

  createCallDocument(calleeOwnerId: string): Promise<void> {
    const { auth, backend, identity } = this.dependencies;
    this.ownsCallDocument = true;
    return backend.calls.createCall(this.options.callId, {
      callerDeviceId: identity.fingerprint,
      callerOwnerId: auth.store.getState().account?.ownerId ?? identity.fingerprint,
      calleeOwnerId,
    });
  }

  encryptSignal(to: string, signal: CallSignal): SignalDocument {
    const { crypto, identity } = this.dependencies;
    const { callId, callKey } = this.options;
    const from = identity.fingerprint;
    const sequence = this.nextSequence++;
    const ct = encryptSignal(crypto, { callId, callKey, from, to }, { sequence, signal });
    return { from, to, ct };
  }

  writeToServer(document: SignalDocument): void {
    const { backend, crashLog, crypto } = this.dependencies;
    const signalId = generateUuid(crypto);
    this.signalIds.push(signalId);
    this.lastWrite = backend.calls
      .sendSignal(this.options.callId, signalId, document)
      .catch((error: unknown) => {
        if (hasErrorCode(error, 'server_refused')) this.options.onRefused();
        else crashLog.recordError('calls.sendSignal', error);
      });
  }

  /** Takes signals from the server and from data channels. Replays and second copies are dropped. */
  receiveSignals(documents: ReceivedSignal[]): void {
    const signals = documents
      .flatMap((document) => this.decryptDocument(document) ?? [])
      .sort((first, second) => first.sequence - second.sequence);
    for (const { from, sequence, signal } of signals) {
      const streamKey = `${from}/${signal.type}/${signal.type === 'message' ? signal.topic : ''}`;
      if (sequence <= (this.acceptedSequences.get(streamKey) ?? -1)) continue;
      this.acceptedSequences.set(streamKey, sequence);
      this.options.onSignal(from, signal);
    }
  }

  waitUntilWritten(): Promise<void> {
    return this.lastWrite;
  }

  async deleteDocuments(): Promise<void> {
    const { calls } = this.dependencies.backend;
    await calls.deleteSignals(this.options.callId, this.signalIds);
    if (this.ownsCallDocument) await calls.deleteCall(this.options.callId);
  }

  /** The new listener reports every signal again, and `receiveSignals` drops the repeats. */
  private handleListenerError(error: unknown): void {
    this.failureCount += 1;
    if (this.failureCount === 1) this.dependencies.crashLog.recordError('calls.listen', error);
    this.reattachTimer.start(REATTACH_DELAY_MS * this.failureCount, () => this.startListening());
  }

  private decryptDocument({
    from,
    ct,
  }: ReceivedSignal): (SequencedSignal & { from: string }) | null {
    const { crashLog, crypto, identity } = this.dependencies;
    const { callId, callKey } = this.options;
    try {
      const context = { callId, callKey, from, to: identity.fingerprint };
      return { from, ...decryptSignal(crypto, context, ct) };
    } catch (error) {
      crashLog.recordError('calls.discardSignal', error);
      return null;
    }
  }
}
