import type { TFunction } from 'i18next';

import { AppError } from '@/models/AppError';

/** Maps an error to the user's words. An `AppErrorCode` missing from errors.json is a type error. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  return error instanceof AppError ? t(`errors.${error.code}`) : t('errors.unexpected');
}
