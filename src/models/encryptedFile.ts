import { z } from 'zod/v3';

import { keySchema } from './identity';

export const FILE_FORMAT_VERSION = 1;
/** Also the default chunk size, and the most plaintext that one part holds. */
export const MAX_CHUNK_SIZE_BYTES = 64 * 1024;

/** Everything needed to locate and decrypt a file. It holds the key, so store it only encrypted. */
export const encryptedFileSchema = z.object({
  id: z.string().uuid(),
  formatVersion: z.literal(FILE_FORMAT_VERSION),
  key: keySchema,
  chunkSizeBytes: z.number().int().min(1).max(MAX_CHUNK_SIZE_BYTES),
  /** The size of the plaintext. */
  sizeBytes: z.number().int().nonnegative().safe(),
});
export type EncryptedFile = z.infer<typeof encryptedFileSchema>;

/** What is known about a file before it is closed. */
export type FileParameters = Omit<EncryptedFile, 'sizeBytes'>;
