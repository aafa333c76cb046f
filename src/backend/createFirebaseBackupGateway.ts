import { signInWithCustomToken } from 'firebase/auth';
import { z } from 'zod/v3';

import { openedBackupSchema } from '@/models/backupRequests';

import type { BackupGateway } from './BackupGateway';
import type { FirebaseClient } from './createFirebaseClient';
import { throwAppError } from './firebaseErrors';
import { invokeCallable } from './requests';

const deletionResponseSchema = z.object({ isComplete: z.boolean() });
const blobKeysSchema = z.array(z.string());
const parametersResponseSchema = z.object({ version: z.number() }).passthrough();
const openResponseSchema = z.object({ token: z.string(), backup: openedBackupSchema });

export function createFirebaseBackupGateway({ auth, functions }: FirebaseClient): BackupGateway {
  return {
    async commitBackup(request) {
      await invokeCallable(functions, 'commitBackup', request, z.null());
    },
    deleteBackup: () => invokeCallable(functions, 'deleteBackup', {}, deletionResponseSchema),
    listBackupBlobs: (afterKey) =>
      invokeCallable(functions, 'listBackupBlobs', { afterKey: afterKey ?? null }, blobKeysSchema),
    getBackupParameters: (code) =>
      invokeCallable(functions, 'getBackupParameters', { code }, parametersResponseSchema),
    async openBackup(credentials) {
      const response = await invokeCallable(
        functions,
        'openBackup',
        credentials,
        openResponseSchema,
      );
      await signInWithCustomToken(auth, response.token).catch(throwAppError);
      return response.backup;
    },
  };
}
