import type { Unsubscribe } from './Unsubscribe';

/** Uncaught exceptions and unhandled promise rejections. */
export interface UncaughtErrorSource {
  /** A fatal error ends the process only after the promise returned by `listener` settles. */
  subscribe(listener: (error: unknown) => Promise<void>): Unsubscribe;
}
