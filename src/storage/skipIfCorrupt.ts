import { hasErrorCode } from '@/models/AppError';

/**
 * Resolves to undefined if `operation` reads a corrupt record, which `Database` has then reported.
 * A retry cannot repair that record, so a rejection would stall a queue permanently.
 */
export async function skipIfCorrupt<Result>(
  operation: Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await operation;
  } catch (error) {
    if (!hasErrorCode(error, 'storage_corrupt')) throw error;
    return undefined;
  }
}
