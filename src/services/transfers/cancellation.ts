/** React Native's `AbortSignal` has neither `throwIfAborted` nor `reason`. */

function createAbortError(): Error {
  return new Error('the transfer was aborted');
}

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw createAbortError();
}

/** Settles like `operation`, or rejects as soon as `signal` is aborted. */
export function withAbortSignal<Result>(
  signal: AbortSignal,
  operation: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(createAbortError());
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    operation.finally(() => signal.removeEventListener('abort', handleAbort)).then(resolve, reject);
  });
}
