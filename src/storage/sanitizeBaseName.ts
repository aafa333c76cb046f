/** In code points. With an extension, the name stays within the 255 bytes that Android allows. */
const MAX_BASE_NAME_LENGTH = 60;
/** Separators, controls, lone surrogates, and what the receiving file system may reserve. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|\p{Cc}\p{Cs}]/gu;
/** A leading dot would hide the file. */
const LEADING_DOTS_AND_SPACES = /^[.\s]+/;

/** Turns untrusted text into one non-empty path segment. */
export function sanitizeBaseName(input: string): string {
  const baseName = input.replace(RESERVED_CHARACTERS, '_').replace(LEADING_DOTS_AND_SPACES, '');
  return [...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('') || '_';
}
