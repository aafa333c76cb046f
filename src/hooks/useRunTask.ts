import { useCallback } from 'react';

import { getErrorMessage } from '@/locales/getErrorMessage';

import { useToast } from './useToast';
import { useTranslateFunction } from './useTranslateFunction';
import { useUiHost } from './useUiHost';

export type RunTask = (context: string, task: Promise<unknown>, successMessage?: string) => void;

/**
 * For short work that needs no pending state. If `task` rejects, the error is shown in a toast and
 * recorded in the crash log under `context`.
 */
export function useRunTask(): RunTask {
  const t = useTranslateFunction();
  const { crashLog } = useUiHost();
  const showToast = useToast();

  return useCallback(
    (context, task, successMessage) => {
      task.then(
        () => {
          if (successMessage) showToast(successMessage);
        },
        (error: unknown) => {
          crashLog.recordError(context, error);
          showToast(getErrorMessage(t, error), 'error');
        },
      );
    },
    [crashLog, showToast, t],
  );
}
