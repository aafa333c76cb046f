import type { BackendFactory } from '@/backend/Backend';
import type { AppErrorCode } from '@/models/AppError';
import type { Envelope } from '@/models/envelope';

import { createFakeAuthGateway } from './createFakeAuthGateway';
import { createFakeBackupGateway } from './createFakeBackupGateway';
import { createFakeCallGateway } from './createFakeCallGateway';
import { createFakeContactGateway } from './createFakeContactGateway';
import { createFakeDesktopGateway } from './createFakeDesktopGateway';
import { createFakeInboxGateway } from './createFakeInboxGateway';
import { createFakeInviteGateway } from './createFakeInviteGateway';
import { FakeBlobLink } from './FakeBlobLink';
import { FakeBlobStore } from './FakeBlobStore';
import { FakeConnection } from './FakeConnection';
import type { FakeServerContext } from './FakeConnection';
import { FaultInjector } from './FaultInjector';
import type { OperationName } from './FaultInjector';

/** One device's access to the fake server, with fault injection. It outlives app restarts. */
export class FakeClient {
  /** Every envelope of this device that the server accepted, including repeats. */
  readonly sentEnvelopes: Envelope[] = [];
  readonly blobLink = new FakeBlobLink();
  private readonly server: FakeServerContext;
  private readonly faults = new FaultInjector();
  private readonly connections: FakeConnection[] = [];

  constructor(server: FakeServerContext) {
    this.server = server;
  }

  readonly createBackend: BackendFactory = (_config, authStorage) => {
    const connection = new FakeConnection(this.server, this.faults);
    this.connections.push(connection);
    return {
      auth: createFakeAuthGateway(connection, authStorage),
      backups: createFakeBackupGateway(connection),
      calls: createFakeCallGateway(connection),
      contacts: createFakeContactGateway(connection),
      desktops: createFakeDesktopGateway(connection),
      inbox: createFakeInboxGateway(connection, this.sentEnvelopes),
      invites: createFakeInviteGateway(connection),
      getBlobStore: (ownerId, area) => new FakeBlobStore(connection, this.blobLink, ownerId, area),
      resetConnection: () => Promise.resolve(connection.resetConnection()),
      dispose: () => Promise.resolve(connection.close()),
    };
  };

  /** While offline, requests reject, writes stay pending and listeners report nothing. */
  setOffline(isOffline: boolean): void {
    this.faults.isOffline = isOffline;
    this.connections.forEach((connection) => connection.resumeOperations());
  }

  /** The next `callCount` calls fail with `code` and have no effect on the server. */
  failCalls(operationName: OperationName, code: AppErrorCode, callCount = Infinity): void {
    this.faults.planFault(operationName, { type: 'error', code }, callCount);
  }

  /**
   * The next `callCount` calls take effect, but their replies are lost: a request rejects with
   * `server_unreachable`, and a write is never acknowledged.
   */
  loseReplies(operationName: OperationName, callCount = 1): void {
    this.faults.planFault(operationName, { type: 'lost_reply' }, callCount);
  }

  /** Cancels `failCalls` and `loseReplies`. */
  clearFaults(): void {
    this.faults.clearFaults();
  }

  /** The attached listeners go silent, with no error, until `resetConnection`. New ones work. */
  stallListeners(): void {
    this.connections.forEach((connection) => connection.stallListeners());
  }

  /** Simulates the end of the process: listeners end and pending writes are discarded. */
  closeConnections(): void {
    this.connections.splice(0).forEach((connection) => connection.close());
  }

  getCallCount(operationName: OperationName): number {
    return this.faults.getCallCount(operationName);
  }
}
