import {
  getFreeBlobCount,
  getUploadCounterId,
  INITIAL_UPLOAD_LIMIT,
  UPLOAD_COUNTER_IDS,
} from '@/models/quota';
import { type BlobArea, type BlobStore, MAX_BLOB_SIZE_BYTES } from '@/platform/BlobStore';

import { BACKUPS, getUploadCountersPath } from '../../../functions/src/collections';
import type { CollectionPath } from '../../../functions/src/DocumentStore';
import { createRenewQuota } from '../../../functions/src/quota';
import type { FakeBlobLink } from './FakeBlobLink';
import type { FakeConnection } from './FakeConnection';
import { enforceRule, hasContact, requireActiveCaller } from './fakeRules';

/** Tests modify or delete blobs at this path of `FakeServer.documents`. */
export function getBlobsPath(ownerId: string, area: BlobArea): CollectionPath<Uint8Array> {
  return `blobs/${ownerId}/${area}`;
}

/** Blobs in memory, with the access rules of firestore.rules. */
export class FakeBlobStore implements BlobStore {
  private readonly path: CollectionPath<Uint8Array>;

  constructor(
    private readonly connection: FakeConnection,
    private readonly link: FakeBlobLink,
    private readonly ownerId: string,
    private readonly area: BlobArea,
  ) {
    this.path = getBlobsPath(ownerId, area);
  }

  put(blobKey: string, bytes: Uint8Array): Promise<void> {
    return this.connection.sendRequest('putBlob', async () => {
      enforceRule(this.isOwner() && bytes.length > 0 && bytes.length <= MAX_BLOB_SIZE_BYTES);
      await this.link.transferBytes(bytes.length);
      this.incrementUploadCounter(getUploadCounterId(blobKey));
      this.connection.server.documents.set(this.path, blobKey, new Uint8Array(bytes));
    });
  }

  get(blobKey: string): Promise<Uint8Array | null> {
    return this.connection.sendRequest('getBlob', async () => {
      enforceRule(this.canRead());
      const bytes = this.connection.server.documents.get(this.path, blobKey);
      await this.link.transferBytes(bytes?.length ?? 0);
      return bytes?.slice() ?? null;
    });
  }

  delete(blobKey: string): Promise<void> {
    return this.connection.sendRequest('deleteBlob', () => {
      enforceRule(this.isOwner());
      this.connection.server.documents.delete(this.path, blobKey);
    });
  }

  async renewQuota(): Promise<number> {
    const callable = createRenewQuota(() => this.connection.server.storageLimitBytes);
    const quota = await this.connection.invokeCallable('renewQuota', callable, {});
    return getFreeBlobCount(quota, this.area);
  }

  private incrementUploadCounter(counterId: string): void {
    const { documents } = this.connection.server;
    const account = requireActiveCaller(this.connection);
    const uploadLimits = this.area === 'backup' ? account.backupUploadLimits : account.uploadLimits;
    const path = getUploadCountersPath(this.ownerId);
    const count = (documents.get(path, counterId)?.count ?? 0) + 1;
    enforceRule(UPLOAD_COUNTER_IDS.includes(counterId));
    enforceRule(count <= (uploadLimits?.[counterId] ?? INITIAL_UPLOAD_LIMIT));
    documents.set(path, counterId, { count });
  }

  private isOwner(): boolean {
    return requireActiveCaller(this.connection).fingerprint === this.ownerId;
  }

  private hasRestoreToken(): boolean {
    const { codeHash, manifestId } = this.connection.caller?.claims ?? {};
    const backup = this.connection.server.documents.get(BACKUPS, String(codeHash));
    return backup?.ownerId === this.ownerId && backup.manifest.id === manifestId;
  }

  private canRead(): boolean {
    if (this.area === 'backup') return this.hasRestoreToken() || this.isOwner();
    return hasContact(
      this.connection,
      this.ownerId,
      requireActiveCaller(this.connection).fingerprint,
    );
  }
}
