import { parseValue, type Schema } from '@/models/parsing';
import type { CryptoProvider } from '@/platform/CryptoProvider';

import type { DocumentStore } from './DocumentStore';

/** The uid and custom claims of a verified ID token. */
export interface Caller {
  uid: string;
  claims: Record<string, unknown>;
}

export interface CallableContext {
  /** Null if the client is signed out. */
  caller: Caller | null;
  nowMs: number;
  store: DocumentStore;
  crypto: CryptoProvider;
  createCustomToken: (caller: Caller) => Promise<string>;
}

/** Refuses a request by throwing an `AppError`, whose code reaches the client. */
export type Callable<Response> = (context: CallableContext, data: unknown) => Promise<Response>;

/** Returns a callable that runs `handleRequest` only on data that matches `requestSchema`. */
export function defineCallable<Request, Response>(
  requestSchema: Schema<Request>,
  handleRequest: (context: CallableContext, request: Request) => Promise<Response>,
): Callable<Response> {
  return async (context, data) =>
    handleRequest(context, parseValue(requestSchema, data, 'request'));
}
