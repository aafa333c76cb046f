import { useRef, useState } from 'react';

import { getErrorMessage } from '@/locales/getErrorMessage';

import { useTranslateFunction } from './useTranslateFunction';
import { useUiHost } from './useUiHost';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Has no effect while an earlier call is pending, so a double tap acts once. */
  run: (...actionArguments: Arguments) => void;
  isPending: boolean;
  /** The last call's failure. */
  error: unknown;
  /** `error` in the user's words. */
  errorMessage: string | undefined;
  clearError: () => void;
}

/** Tracks the pending and error state of `action`. Failures go to the crash log under `context`. */
export function useAsyncAction<Arguments extends unknown[]>(
  context: string,
  action: (...actionArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const t = useTranslateFunction();
  const { adapters, crashLog } = useUiHost();
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown }>();

  async function runAction(actionArguments: Arguments): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setFailure(undefined);
    try {
      await action(...actionArguments);
    } catch (error) {
      crashLog.recordError(context, error);
      adapters.haptics.playEffect('error');
      setFailure({ error });
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return {
    run: (...actionArguments) => void runAction(actionArguments),
    isPending,
    error: failure?.error,
    errorMessage: failure && getErrorMessage(t, failure.error),
    clearError: () => setFailure(undefined),
  };
}
