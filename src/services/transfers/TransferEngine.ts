import { getPartCount } from '@/crypto/fileCipher';
import { AppError, hasErrorCode } from '@/models/AppError';
import { Emitter } from '@/models/Emitter';
import type { EncryptedFile } from '@/models/encryptedFile';
import { requireQuota } from '@/models/quota';
import { SerialQueue } from '@/models/SerialQueue';
import type { BlobStore } from '@/platform/BlobStore';
import type { Clock } from '@/platform/Clock';
import type { NetworkMonitor } from '@/platform/NetworkMonitor';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { AuthService } from '@/services/identity/AuthService';
import { withTimeout } from '@/services/scheduling/withTimeout';
import type { EncryptedFileStore } from '@/storage/EncryptedFileStore';

import { withAbortSignal } from './cancellation';
import { type PartOperations, PartTransfer, REQUEST_TIMEOUT_MS } from './PartTransfer';
import { RequestScheduler, type TransferPriority } from './RequestScheduler';

const MAX_SUSPENSION_MS = 10_000;

export interface Transfer {
  files: EncryptedFileStore;
  file: EncryptedFile;
  blobStore: BlobStore;
  /** The prefix of the keys of the file's parts. */
  blobKey: string;
  priority: TransferPriority;
  signal: AbortSignal;
  /** Receives the number of consecutive parts, from the first, that are transferred. */
  onProgress: (partCount: number) => void;
}

type RemoteFile = Pick<Transfer, 'blobKey' | 'blobStore' | 'signal'>;

interface TransferEngineDependencies {
  clock: Clock;
  network: NetworkMonitor;
  /** With it, transfers also wait for the sign-in. A restore runs before there is one. */
  auth?: Pick<AuthService, 'store'>;
}

export function getPartKey(blobKey: string, partIndex: number): string {
  return `${blobKey}_${partIndex}`;
}

/** The inverse of `getPartKey`. Returns null for any other `partKey`. */
export function parsePartKey(partKey: string): { blobKey: string; partIndex: number } | null {
  const [, blobKey, partIndex] = /^([\w-]+)_(\d{1,5})$/.exec(partKey) ?? [];
  return blobKey ? { blobKey, partIndex: Number(partIndex) } : null;
}

/**
 * Moves encrypted files to and from a `BlobStore`. One engine serves the whole app, so that
 * priorities hold across features. A transfer waits while offline, retries `server_unreachable`,
 * and rejects on any other error or when its `signal` is aborted.
 */
export class TransferEngine {
  private readonly uplink = new RequestScheduler();
  private readonly downlink = new RequestScheduler();
  private readonly queues = new Map<string, SerialQueue>();
  private readonly connectionChanges = new Emitter();
  private subscriptions: (Unsubscribe | undefined)[] = [];

  constructor(private readonly dependencies: TransferEngineDependencies) {}

  start(): void {
    const { auth, network } = this.dependencies;
    this.subscriptions = [
      network.subscribe(() => this.handleConnectionChange()),
      auth?.store.subscribe((state, previousState) => {
        if (state.isOnline !== previousState.isOnline) this.handleConnectionChange();
      }),
    ];
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe?.();
  }

  /**
   * To resume after a restart, pass a stored value of `onProgress` as `startPartIndex`. Rejects with
   * `quota_exceeded`, which a large file checks at its start and others only after a refusal.
   */
  uploadFile(transfer: Transfer, startPartIndex = 0): Promise<void> {
    const { blobKey, blobStore, file, files, onProgress, priority, signal } = transfer;
    const partCount = getPartCount(file);

    async function renewQuota(partIndex: number): Promise<void> {
      requireQuota(await blobStore.renewQuota(), partCount - partIndex);
    }

    async function uploadPart(partIndex: number, bytes: Uint8Array): Promise<void> {
      const partKey = getPartKey(blobKey, partIndex);
      if (priority === 'large_file' && partIndex === startPartIndex) await renewQuota(partIndex);
      try {
        await blobStore.put(partKey, bytes);
      } catch (error) {
        if (!hasErrorCode(error, 'server_refused')) throw error;
        await renewQuota(partIndex);
        await blobStore.put(partKey, bytes);
      }
    }

    return this.enqueueTransfer('upload', {
      priority,
      signal,
      startPartIndex,
      partCount,
      isLatencySampled: true,
      prepareRequest(partIndex) {
        // Reading ahead keeps disk time out of the request and of its latency sample.
        const part = files.readStoredPart(file, partIndex);
        // An aborted attempt never awaits `part`.
        void Promise.allSettled([part]);
        return async () => uploadPart(partIndex, await part);
      },
      commitPart: (partIndex) => onProgress(partIndex + 1),
    });
  }

  /**
   * Resumes after the parts on disk, and passes each new part to `onPlaintext` in order.
   * A damaged part rejects with `blob_missing` or `decryption_failed`.
   */
  async downloadFile(
    transfer: Transfer,
    onPlaintext?: (plaintext: Uint8Array) => void,
  ): Promise<void> {
    const { blobKey, blobStore, file, files, onProgress, priority, signal } = transfer;
    const startPartIndex = await files.countStoredParts(file);
    onProgress(startPartIndex);
    await this.enqueueTransfer<Uint8Array | null>('download', {
      priority,
      signal,
      startPartIndex,
      partCount: getPartCount(file),
      isLatencySampled: true,
      prepareRequest: (partIndex) => () => blobStore.get(getPartKey(blobKey, partIndex)),
      async commitPart(partIndex, ciphertext) {
        if (!ciphertext) throw new AppError('blob_missing', `part ${partIndex} does not exist`);
        const plaintext = await files.writeStoredPart(file, partIndex, ciphertext);
        onPlaintext?.(plaintext);
        onProgress(partIndex + 1);
      },
    });
  }

  deleteParts({ blobKey, blobStore, signal }: RemoteFile, partCount: number): Promise<void> {
    return this.enqueueTransfer('delete', {
      priority: 'background',
      signal,
      startPartIndex: 0,
      partCount,
      isLatencySampled: false,
      prepareRequest: (partIndex) => () => blobStore.delete(getPartKey(blobKey, partIndex)),
    });
  }

  /** Resolves to the number of parts that fit in the account's quota. */
  async fetchFreePartCount({ blobStore, signal }: Omit<RemoteFile, 'blobKey'>): Promise<number> {
    let freePartCount = 0;
    await this.enqueueTransfer<number>('upload', {
      priority: 'background',
      signal,
      startPartIndex: 0,
      partCount: 1,
      isLatencySampled: false,
      prepareRequest: () => () => blobStore.renewQuota(),
      commitPart(_partIndex, response) {
        freePartCount = response;
      },
    });
    return freePartCount;
  }

  hasPart({ blobKey, blobStore, signal }: RemoteFile, partIndex: number): Promise<boolean> {
    const request = withAbortSignal(signal, blobStore.get(getPartKey(blobKey, partIndex)));
    return withTimeout(this.dependencies.clock, REQUEST_TIMEOUT_MS, request).then(Boolean);
  }

  /** Leaves the uplink to `request`, such as an envelope write, until it settles or 10 s pass. */
  prioritizeRequest<Result>(request: Promise<Result>): Promise<Result> {
    void this.uplink.suspendDuring(
      withTimeout(this.dependencies.clock, MAX_SUSPENSION_MS, request),
    );
    return request;
  }

  /** Transfers of one type and priority run one at a time, so that they finish in order. */
  private async enqueueTransfer<Response>(
    type: 'upload' | 'download' | 'delete',
    operations: PartOperations<Response>,
  ): Promise<void> {
    const queueName = `${type}/${operations.priority}`;
    const queue = this.queues.get(queueName) ?? new SerialQueue();
    this.queues.set(queueName, queue);
    const transfer = new PartTransfer(operations, {
      clock: this.dependencies.clock,
      connectionChanges: this.connectionChanges,
      isOnline: () => this.isOnline(),
      scheduler: type === 'download' ? this.downlink : this.uplink,
    });
    const earlierTransfers = queue.waitUntilIdle();
    const completion = queue.runTask(() => transfer.run());
    await withAbortSignal(operations.signal, earlierTransfers);
    await completion;
  }

  private isOnline(): boolean {
    const { auth, network } = this.dependencies;
    return auth?.store.getState().isOnline ?? network.getConnectionType() !== 'none';
  }

  private handleConnectionChange(): void {
    this.uplink.concurrencyLimit.reset();
    this.downlink.concurrencyLimit.reset();
    this.connectionChanges.emit();
  }
}
