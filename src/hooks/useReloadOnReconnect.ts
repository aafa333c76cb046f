import { useEffect } from 'react';

import { useAccount } from './useAccount';
import type { AsyncResult } from './useAsyncResult';

/** Calls `reload` when the connection returns while `result` is a failure. */
export function useReloadOnReconnect(result: AsyncResult<unknown>, reload: () => void): void {
  const { auth } = useAccount();
  const hasFailed = result.status === 'failed';

  useEffect(() => {
    if (!hasFailed) return;
    return auth.store.subscribe((state, previousState) => {
      if (state.isOnline && !previousState.isOnline) reload();
    });
  }, [auth, hasFailed, reload]);
}
