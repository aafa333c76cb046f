const ZERO_WIDTH_SPACE = '\u200b';

/** Lets a line break after an underscore, so that `fileName` does not wrap inside a word. */
export function insertWordBreaks(fileName: string): string {
  return fileName.replace(/_/g, `_${ZERO_WIDTH_SPACE}`);
}
