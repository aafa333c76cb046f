import { AppError } from '@/models/AppError';

const MAX_FRAME_COUNT = 8;
const MAX_CAUSE_DEPTH = 3;
const STACK_FRAME = /^\s+at /;
const LIBRARY_ERROR_CODE = /^[\w/-]{1,40}$/;

function getHeading(error: Error): string {
  if (error instanceof AppError) return `${error.name} ${error.code}: ${error.message}`;
  const code = 'code' in error ? String(error.code) : '';
  return LIBRARY_ERROR_CODE.test(code) ? `${error.name} ${code}` : error.name;
}

/**
 * Describes `error` by its name, code and stack frames. Only an `AppError` keeps its message,
 * because a library's message can quote user data.
 */
export function describeError(error: unknown, depth = 1): string {
  if (!(error instanceof Error)) return `Thrown value of type ${typeof error}`;
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line))
    .slice(0, MAX_FRAME_COUNT);
  const lines = [getHeading(error), ...frames];
  if (error.cause !== undefined && depth < MAX_CAUSE_DEPTH) {
    lines.push(`Caused by: ${describeError(error.cause, depth + 1)}`);
  }
  return lines.join('\n');
}
