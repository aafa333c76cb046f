import * as nodeCrypto from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/v2/https';
import type {
  CallableFunction,
  CallableOptions,
  FunctionsErrorCode,
} from 'firebase-functions/v2/https';

import { AppError } from '@/models/AppError';
import type { AppErrorCode } from '@/models/AppError';
import { createNodeApiCrypto } from '@/platform/shared/createNodeApiCrypto';

import { createFirestoreStore } from './createFirestoreStore';
import type { Callable, CallableContext } from './defineCallable';

const crypto = createNodeApiCrypto(nodeCrypto);

const ERROR_STATUSES: Partial<Record<AppErrorCode, FunctionsErrorCode>> = {
  backup_code_unknown: 'not-found',
  backup_locked_out: 'resource-exhausted',
  identity_moved: 'permission-denied',
  invite_limit_reached: 'resource-exhausted',
  malformed_data: 'invalid-argument',
  passphrase_wrong: 'permission-denied',
  server_refused: 'permission-denied',
  server_unreachable: 'unauthenticated',
};

/** Serves `callable` as a Cloud Function. An `AppError`'s code travels in the error's details. */
export function createHttpsFunction<Response>(
  callable: Callable<Response>,
  options: CallableOptions<unknown> = {},
): CallableFunction<unknown, Promise<Response>> {
  return onCall(options, async ({ auth, data }) => {
    const context: CallableContext = {
      caller: auth ? { uid: auth.uid, claims: auth.token } : null,
      nowMs: Date.now(),
      store: createFirestoreStore(getFirestore()),
      crypto,
      createCustomToken: ({ uid, claims }) => getAuth().createCustomToken(uid, claims),
    };
    try {
      return await callable(context, data);
    } catch (error) {
      if (error instanceof AppError) {
        const status = ERROR_STATUSES[error.code] ?? 'failed-precondition';
        throw new HttpsError(status, error.message, { appErrorCode: error.code });
      }
      throw error;
    }
  });
}
