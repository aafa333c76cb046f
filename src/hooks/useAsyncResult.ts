import { useCallback, useEffect, useState } from 'react';

import { useUiHost } from './useUiHost';

export type AsyncResult<Value> =
  { status: 'loading' } | { status: 'failed'; error: unknown } | { status: 'loaded'; value: Value };

/**
 * Calls `load` on mounting and on each `reload`. `load` must be memoised; to load something else,
 * remount the component with a new `key`. Failures go to the crash log under `context`.
 */
export function useAsyncResult<Value>(
  context: string,
  load: () => Promise<Value>,
): [result: AsyncResult<Value>, reload: () => void] {
  const { crashLog } = useUiHost();
  const [result, setResult] = useState<AsyncResult<Value>>({ status: 'loading' });
  const isLoading = result.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    let isCancelled = false;
    load().then(
      (value) => {
        if (!isCancelled) setResult({ status: 'loaded', value });
      },
      (error: unknown) => {
        crashLog.recordError(context, error);
        if (!isCancelled) setResult({ status: 'failed', error });
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [context, crashLog, isLoading, load]);

  return [result, useCallback(() => setResult({ status: 'loading' }), [])];
}
