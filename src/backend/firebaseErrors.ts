/** Converts the Firebase SDKs' errors to `AppError`s. */
import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { z } from 'zod/v3';

import { AppError } from '@/models/AppError';
import type { AppErrorCode } from '@/models/AppError';

/** The codes that a callable can choose. The server is untrusted, so others are not passed on. */
const errorDetailsSchema = z.object({
  appErrorCode: z.enum([
    'backup_code_unknown',
    'backup_locked_out',
    'desktop_limit_reached',
    'identity_moved',
    'invite_invalid',
    'invite_limit_reached',
    'invite_own',
    'malformed_data',
    'passphrase_wrong',
    'server_refused',
    'server_unreachable',
  ]),
});

/** Codes without their service prefix. The Functions SDK reports a failed fetch as `internal`. */
const RETRYABLE_CODES = new Set([
  'aborted',
  'cancelled',
  'deadline-exceeded',
  'internal',
  'internal-error',
  'network-request-failed',
  'resource-exhausted',
  'too-many-requests',
  'unauthenticated',
  'unavailable',
  'unknown',
]);

function classifyError(error: FirebaseError): AppErrorCode {
  const details = errorDetailsSchema.safeParse(error instanceof FunctionsError && error.details);
  if (details.success) {
    return details.data.appErrorCode;
  }
  const isRetryable = RETRYABLE_CODES.has(error.code.replace(/^\w+\//, ''));
  return isRetryable ? 'server_unreachable' : 'server_refused';
}

export function convertFirebaseError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  if (error instanceof FirebaseError) {
    return new AppError(classifyError(error), `Firebase error ${error.code}`, { cause: error });
  }
  return new AppError('server_unreachable', 'The request failed', { cause: error });
}

/** For `promise.catch(throwAppError)`. */
export function throwAppError(error: unknown): never {
  throw convertFirebaseError(error);
}
