/** The rules for display labels, the user's own and those of contacts. */
import { z } from 'zod/v3';

import { AppError, hasErrorCode } from './AppError';

/** In Unicode code points. */
export const MAX_LABEL_LENGTH = 30;
/** In UTF-16 code units. Unicode normalisation takes quadratic time on a run of combining marks. */
export const MAX_UNNORMALIZED_LENGTH = 2_000;

const WHITESPACE_AND_CONTROLS = /[\s\p{Cc}]+/gu;
/** Zero-width spaces and bidirectional controls can make two different labels look the same. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

export function normalizeLabel(input: string): string {
  return input
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(WHITESPACE_AND_CONTROLS, ' ')
    .trim()
    .normalize('NFC');
}

function isWithinLengthLimit(label: string): boolean {
  return [...label].length <= MAX_LABEL_LENGTH;
}

/** A label received from another device. It can be empty. */
export const labelSchema = z
  .string()
  .max(MAX_UNNORMALIZED_LENGTH)
  .transform(normalizeLabel)
  .refine(isWithinLengthLimit);

/** Normalises typed input. The result can be empty. Throws `label_too_long`. */
export function parseLabel(input: string): string {
  const { data: label } = labelSchema.safeParse(input);
  if (label === undefined) {
    throw new AppError('label_too_long', `label exceeds ${MAX_LABEL_LENGTH} code points`);
  }
  return label;
}

export function areLabelsEqual(first: string, second: string): boolean {
  return normalizeLabel(first).toLowerCase() === normalizeLabel(second).toLowerCase();
}

export function isLabelError(error: unknown): boolean {
  return hasErrorCode(error, 'label_required', 'label_too_long');
}
