import { AppError } from '@/models/AppError';
import type { Clock } from '@/platform/Clock';

/** Rejects with `server_unreachable` if `request` is still pending after `timeoutMs`. */
export function withTimeout<Result>(
  clock: Clock,
  timeoutMs: number,
  request: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(timeoutMs, () => {
      reject(new AppError('server_unreachable', `request timed out after ${timeoutMs} ms`));
    });
    request.finally(cancelTimer).then(resolve, reject);
  });
}
