/** Single requests to the server: each has a timeout, and rejects only with an `AppError`. */
import { httpsCallable } from 'firebase/functions';
import type { Functions } from 'firebase/functions';
import type { z } from 'zod/v3';

import { AppError } from '@/models/AppError';

import { throwAppError } from './firebaseErrors';

/** Long enough for a function's cold start over a weak link. */
const REQUEST_TIMEOUT_MS = 40_000;

export function parseServerData<Data>(schema: z.ZodType<Data>, data: unknown): Data {
  const result = schema.safeParse(data);
  if (!result.success) {
    throw new AppError('server_refused', 'The response does not match its schema');
  }
  return result.data;
}

export async function invokeCallable<Response>(
  functions: Functions,
  functionName: string,
  request: object,
  responseSchema: z.ZodType<Response>,
): Promise<Response> {
  const callFunction = httpsCallable(functions, functionName, { timeout: REQUEST_TIMEOUT_MS });
  const { data } = await callFunction(request).catch(throwAppError);
  return parseServerData(responseSchema, data);
}

/** Awaits an operation of `firebase/firestore/lite`, which has no timeout of its own. */
export function awaitLiteRequest<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise<Result>((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new AppError('server_unreachable', `No response within ${REQUEST_TIMEOUT_MS} ms`));
    }, REQUEST_TIMEOUT_MS);
    request.finally(() => clearTimeout(timer)).then(resolve, reject);
  }).catch(throwAppError);
}
