import type { Unsubscribe } from '@/platform/Unsubscribe';
import { computeBackoffMs } from '@/services/scheduling/computeBackoffMs';
import { Timer } from '@/services/scheduling/Timer';

import type { InboxProcessor } from './InboxProcessor';
import type { TransportDependencies } from './TransportDependencies';

const FOREGROUND_CHECK_INTERVAL_MS = 2 * 60 * 1000;
/** Each check is a billed query, and the SDK itself replaces a stream whose keep-alives stop. */
const BACKGROUND_CHECK_INTERVAL_MS = 15 * 60 * 1000;
/** The time that a working listener on a slow link can need to report a waiting envelope. */
const STALL_GRACE_PERIOD_MS = 30_000;

interface InboxListenerDependencies extends TransportDependencies {
  processor: InboxProcessor;
  onDrained: () => void;
}

/** Keeps a listener on the inbox while signed in, and replaces one that fails or stalls. */
export class InboxListener {
  private readonly reattachTimer: Timer;
  private readonly stallCheckTimer: Timer;
  private readonly connectionHolds = new Set<symbol>();
  private subscriptions: Unsubscribe[] = [];
  private unsubscribeFromInbox?: Unsubscribe;
  private failureCount = 0;
  private hasReportedSinceCheck = false;

  constructor(private readonly dependencies: InboxListenerDependencies) {
    this.reattachTimer = new Timer(dependencies.clock);
    this.stallCheckTimer = new Timer(dependencies.clock);
  }

  start(): void {
    const { auth, lifecycle, network } = this.dependencies;
    this.subscriptions = [
      auth.store.subscribe((state, previousState) => {
        if (state.status !== previousState.status) this.attachListener();
      }),
      lifecycle.subscribe((isForeground) => {
        if (!isForeground) return;
        if (this.connectionHolds.size > 0) this.attachListener();
        else this.resetConnection();
      }),
      network.subscribe((connectionType) => {
        if (connectionType !== 'none') this.resetConnection();
      }),
    ];
    this.attachListener();
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.detachListener();
    this.dependencies.processor.clearDocuments();
  }

  /** Until the returned function is called, entering the foreground keeps the connection. */
  holdConnection(): Unsubscribe {
    const hold = Symbol('holdConnection');
    this.connectionHolds.add(hold);
    return () => void this.connectionHolds.delete(hold);
  }

  private attachListener(): void {
    const { auth, backend, identity, processor } = this.dependencies;
    this.detachListener();
    if (auth.store.getState().status !== 'signed_in') return;
    this.scheduleStallCheck();
    this.unsubscribeFromInbox = backend.inbox.subscribeToInbox(
      identity.fingerprint,
      (documents) => {
        this.failureCount = 0;
        this.hasReportedSinceCheck = true;
        processor.addDocuments(documents);
      },
      (error) => this.handleListenerError(error),
      this.dependencies.onDrained,
    );
  }

  private detachListener(): void {
    this.unsubscribeFromInbox?.();
    this.unsubscribeFromInbox = undefined;
    this.reattachTimer.cancel();
    this.stallCheckTimer.cancel();
  }

  private handleListenerError(error: unknown): void {
    this.dependencies.crashLog.recordError('inbox.listen', error);
    this.detachListener();
    this.failureCount += 1;
    this.reattachTimer.start(computeBackoffMs(this.failureCount), () => this.attachListener());
  }

  /** The SDK would need about 45 seconds to notice a connection that died without an error. */
  private resetConnection(): void {
    const { backend, crashLog } = this.dependencies;
    crashLog.runInBackground('inbox.resetConnection', backend.resetConnection());
    this.attachListener();
  }

  private scheduleStallCheck(): void {
    const intervalMs = this.dependencies.lifecycle.isForeground()
      ? FOREGROUND_CHECK_INTERVAL_MS
      : BACKGROUND_CHECK_INTERVAL_MS;
    this.stallCheckTimer.start(intervalMs, () => {
      this.scheduleStallCheck();
      this.dependencies.crashLog.runInBackground('inbox.checkForStall', this.checkForStall());
    });
  }

  private async checkForStall(): Promise<void> {
    const { auth, backend, identity, processor } = this.dependencies;
    if (!auth.store.getState().isOnline || processor.hasPendingDocuments()) return;
    this.hasReportedSinceCheck = false;
    const envelopeId = await backend.inbox.fetchOldestEnvelopeId(identity.fingerprint);
    if (envelopeId === null || !this.unsubscribeFromInbox) return;

    // The period grows with each reset, so that a large backlog on a slow link can finish loading.
    this.stallCheckTimer.start(
      STALL_GRACE_PERIOD_MS + computeBackoffMs(this.failureCount + 1),
      () => {
        if (this.hasReportedSinceCheck) {
          this.scheduleStallCheck();
        } else {
          this.failureCount += 1;
          this.resetConnection();
        }
      },
    );
  }
}
