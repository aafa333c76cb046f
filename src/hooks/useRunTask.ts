import { useCallback } from 'react';

import { getErrorMessage } from '@/locales/getErrorMessage';

import { useToastControls } from './useToast';
import { useTranslateFunction } from './useTranslateFunction';
import { useUiHost } from './useUiHost';

export type RunTask = (context: string, task: Promise<unknown>, successMessage?: string) => void;

/**
 * For short work that needs no pending state. If `task` rejects, the error is shown in a toast and
 * recorded in the crash log under `context`. The next task with that `context` hides the toast.
 */
export function useRunTask(): RunTask {
  const t = useTranslateFunction();
  const { crashLog } = useUiHost();
  const { hideToast, showToast } = useToastControls();

  return useCallback(
    (context, task, successMessage) => {
      hideToast(context);
      task.then(
        () => {
          if (successMessage) showToast(successMessage);
        },
        (error: unknown) => {
          crashLog.recordError(context, error);
          showToast(getErrorMessage(t, error), 'error', context);
        },
      );
    },
    [crashLog, hideToast, showToast, t],
  );
}
