import type { Backend } from '@/backend/Backend';
import type { LocalIdentity } from '@/models/identity';
import type { Clock } from '@/platform/Clock';
import type { CryptoProvider } from '@/platform/CryptoProvider';
import type { FileSystem } from '@/platform/FileSystem';
import type { NetworkMonitor } from '@/platform/NetworkMonitor';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { MessageService } from '@/services/messaging/MessageService';
import type { TransferEngine } from '@/services/transfers/TransferEngine';
import type { Transport } from '@/services/transport/createTransport';
import type { Database } from '@/storage/Database';
import type { EncryptedFileStore } from '@/storage/EncryptedFileStore';

import type { AttachmentRepository } from './AttachmentRepository';
import type { AttachmentTaskQueue } from './AttachmentTaskQueue';

export interface AttachmentServiceDependencies {
  backend: Backend;
  clock: Clock;
  crashLog: CrashLog;
  crypto: CryptoProvider;
  database: Database;
  fileSystem: FileSystem;
  identity: LocalIdentity;
  messages: MessageService;
  network: NetworkMonitor;
  transfers: TransferEngine;
  transport: Transport;
}

/** What the parts of `AttachmentService` share. */
export interface AttachmentContext extends AttachmentServiceDependencies {
  files: EncryptedFileStore;
  repository: AttachmentRepository;
  tasks: AttachmentTaskQueue;
}
