/** Argon2id cost parameters. They are stored beside each salt, so the defaults can be raised. */
import { z } from 'zod/v3';

/** The lower bounds refuse a weakened header, and the upper bounds one that exhausts the phone. */
export const argon2CostSchema = z.object({
  memoryKib: z
    .number()
    .int()
    .min(64 * 1024)
    .max(256 * 1024),
  iterationCount: z.number().int().min(3).max(10),
  parallelism: z.number().int().min(1).max(8),
});

export type Argon2Cost = z.infer<typeof argon2CostSchema>;

export const DEFAULT_ARGON2_COST: Argon2Cost = {
  memoryKib: 64 * 1024,
  iterationCount: 3,
  parallelism: 4,
};

export const ARGON2_SALT_BYTE_COUNT = 16;
export const ARGON2_KEY_BYTE_COUNT = 32;
