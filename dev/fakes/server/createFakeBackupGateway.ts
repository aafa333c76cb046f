import type { BackupGateway } from '@/backend/BackupGateway';

import {
  commitBackup,
  deleteBackup,
  getBackupParameters,
  listBackupBlobs,
  openBackup,
} from '../../../functions/src/backups';
import type { Caller } from '../../../functions/src/defineCallable';
import type { FakeConnection } from './FakeConnection';

export function createFakeBackupGateway(connection: FakeConnection): BackupGateway {
  return {
    commitBackup: (request) => connection.invokeCallable('commitBackup', commitBackup, request),
    deleteBackup: () => connection.invokeCallable('deleteBackup', deleteBackup, {}),
    listBackupBlobs: (afterKey) =>
      connection.invokeCallable('listBackupBlobs', listBackupBlobs, { afterKey: afterKey ?? null }),
    getBackupParameters: (code) =>
      connection.invokeCallable('getBackupParameters', getBackupParameters, { code }),
    async openBackup(credentials) {
      const response = await connection.invokeCallable('openBackup', openBackup, credentials);
      connection.caller = JSON.parse(response.token) as Caller;
      return response.backup;
    },
  };
}
