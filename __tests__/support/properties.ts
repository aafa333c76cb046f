/** Seeded property tests. PORCHLIGHT_PROPERTY_SEED and PORCHLIGHT_PROPERTY_RUN_FACTOR vary them. */
import fc from 'fast-check';

import { type AppErrorCode, hasErrorCode } from '@/models/AppError';

const SEED = Number(process.env.PORCHLIGHT_PROPERTY_SEED ?? 7748);
const RUN_FACTOR = Number(process.env.PORCHLIGHT_PROPERTY_RUN_FACTOR ?? 1);

export function getRunParameters(runCount: number) {
  return { seed: SEED, numRuns: runCount * RUN_FACTOR };
}

/** Asserts that `parseInput` returns, or throws an `AppError` with one of `errorCodes`. */
export function assertOnlyErrorCodes(
  errorCodes: AppErrorCode[],
  arbitrary,
  parseInput,
  runCount = 200,
) {
  const property = fc.asyncProperty(arbitrary, async (input) => {
    try {
      await parseInput(input);
    } catch (error) {
      if (!hasErrorCode(error, ...errorCodes)) throw error;
    }
  });
  return fc.assert(property, getRunParameters(runCount));
}
