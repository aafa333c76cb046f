import { AppError } from '@/models/AppError';
import type { Clock } from '@/platform/Clock';
import type { CryptoProvider } from '@/platform/CryptoProvider';
import type { Unsubscribe } from '@/platform/Unsubscribe';

import type { Callable, Caller } from '../../../functions/src/defineCallable';
import type { FakeDocumentStore } from './FakeDocumentStore';
import type { Fault, FaultInjector, OperationName } from './FaultInjector';

export interface FakeServerContext {
  clock: Pick<Clock, 'getWallTimeMs'>;
  crypto: CryptoProvider;
  documents: FakeDocumentStore;
  storageLimitBytes: number;
}

interface ListenerOptions {
  collection: string;
  /** Reads the documents and reports them. An exception ends the listener through `onError`. */
  emitSnapshot: () => void;
  onError: (error: unknown) => void;
}

interface Listener extends ListenerOptions {
  isScheduled: boolean;
  isStalled: boolean;
  unsubscribe: Unsubscribe;
}

/**
 * The link between one `Backend` and the fake server. It has the Firebase SDK's three kinds of
 * operation: requests, which fail while offline; writes, which wait; and listeners.
 */
export class FakeConnection {
  caller: Caller | null = null;
  readonly server: FakeServerContext;
  private readonly faults: FaultInjector;
  private readonly listeners = new Set<Listener>();
  private readonly pendingWrites: (() => void)[] = [];
  private isClosed = false;

  constructor(server: FakeServerContext, faults: FaultInjector) {
    this.server = server;
    this.faults = faults;
  }

  /** An HTTP request: a callable, or an operation of `firebase/firestore/lite`. */
  async sendRequest<Result>(
    operationName: OperationName,
    handleRequest: () => Result | Promise<Result>,
  ): Promise<Result> {
    const fault = this.faults.recordCall(operationName);
    if (!this.isConnected()) {
      throw new AppError('server_unreachable', `${operationName} failed: the client is offline`);
    }
    throwInjectedError(operationName, fault);
    const result = await handleRequest();
    if (fault?.type === 'lost_reply') {
      throw new AppError('server_unreachable', `${operationName} failed: the reply was lost`);
    }
    return result;
  }

  /** Runs a handler of functions/src. A fake custom token is the JSON of its `Caller`. */
  invokeCallable<Response>(
    operationName: OperationName,
    callable: Callable<Response>,
    request: object,
  ): Promise<Response> {
    const { clock, crypto, documents } = this.server;
    const context = {
      caller: this.caller,
      nowMs: clock.getWallTimeMs(),
      store: documents,
      crypto,
      createCustomToken: (caller: Caller) => Promise.resolve(JSON.stringify(caller)),
    };
    return this.sendRequest(operationName, () => callable(context, request));
  }

  /** A write of the full Firestore SDK: applied in order, and pending while offline. */
  async queueWrite(operationName: OperationName, applyWrite: () => void): Promise<void> {
    const fault = this.faults.recordCall(operationName);
    await new Promise<void>((resolve) => {
      this.pendingWrites.push(resolve);
      this.flushWrites();
    });
    throwInjectedError(operationName, fault);
    applyWrite();
    if (fault?.type === 'lost_reply') {
      await new Promise<never>(() => {});
    }
  }

  /** Emits a snapshot at first and after changes to `options.collection`, while connected. */
  addListener(operationName: OperationName, options: ListenerOptions): Unsubscribe {
    const fault = this.faults.recordCall(operationName);
    const unsubscribeFromStore = this.server.documents.subscribe(options.collection, () =>
      this.scheduleSnapshot(listener),
    );
    const listener: Listener = {
      ...options,
      emitSnapshot: () => {
        throwInjectedError(operationName, fault);
        options.emitSnapshot();
      },
      isScheduled: false,
      isStalled: false,
      unsubscribe: () => {
        unsubscribeFromStore();
        this.listeners.delete(listener);
      },
    };
    this.listeners.add(listener);
    this.scheduleSnapshot(listener);
    return listener.unsubscribe;
  }

  stallListeners(): void {
    this.listeners.forEach((listener) => (listener.isStalled = true));
  }

  resetConnection(): void {
    this.faults.recordCall('resetConnection');
    this.listeners.forEach((listener) => (listener.isStalled = false));
    this.resumeOperations();
  }

  resumeOperations(): void {
    this.flushWrites();
    this.listeners.forEach((listener) => this.scheduleSnapshot(listener));
  }

  /** Ends the listeners. Pending writes are never applied and never settle. */
  close(): void {
    this.isClosed = true;
    this.listeners.forEach((listener) => listener.unsubscribe());
  }

  private isConnected(): boolean {
    return !this.isClosed && !this.faults.isOffline;
  }

  private flushWrites(): void {
    if (this.isConnected()) {
      this.pendingWrites.splice(0).forEach((releaseWrite) => releaseWrite());
    }
  }

  private scheduleSnapshot(listener: Listener): void {
    if (!listener.isScheduled) {
      listener.isScheduled = true;
      void Promise.resolve().then(() => this.deliverSnapshot(listener));
    }
  }

  private deliverSnapshot(listener: Listener): void {
    listener.isScheduled = false;
    if (!this.listeners.has(listener) || listener.isStalled || !this.isConnected()) {
      return;
    }
    try {
      listener.emitSnapshot();
    } catch (error) {
      listener.unsubscribe();
      listener.onError(error);
    }
  }
}

function throwInjectedError(operationName: OperationName, fault: Fault | null): void {
  if (fault?.type === 'error') {
    throw new AppError(fault.code, `${operationName} failed: injected ${fault.code}`);
  }
}
