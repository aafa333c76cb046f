/** How a query matches a message: every term, in any order, ignoring case and accents. */
import type { MessageContent } from './messageContent';

const NON_ASCII = /[\u0080-\uffff]/g;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
/** Characters that have a plain spelling but no Unicode decomposition. */
const PLAIN_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

const EXCERPT_LEADING_WORD_COUNT = 4;
const EXCERPT_WORD_COUNT = 30;

function foldText(text: string): string {
  // On Android, Hermes normalises through a call into Java.
  if (text.search(NON_ASCII) === -1) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(NON_ASCII, (character) => PLAIN_SPELLINGS[character] ?? character);
}

function splitIntoWords(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

export function parseSearchTerms(query: string): string[] {
  return splitIntoWords(foldText(query));
}

export function getSearchableText(content: MessageContent): string {
  switch (content.kind) {
    case 'text':
      return content.text;
    case 'photo':
    case 'video':
      return content.caption;
    case 'file':
      return `${content.name} ${content.caption}`;
    case 'removed':
      return `${content.fileName} ${content.caption}`;
    default:
      return '';
  }
}

export function containsAllTerms(text: string, terms: string[]): boolean {
  const foldedText = foldText(text);
  return terms.every((term) => foldedText.includes(term));
}

export interface ExcerptWord {
  text: string;
  isMatch: boolean;
}

/** The words of `text` around its first match. An ellipsis stands for omitted words. */
export function createExcerpt(text: string, terms: string[]): ExcerptWord[] {
  const isMatch = (word: string): boolean => terms.some((term) => foldText(word).includes(term));
  const words = splitIntoWords(text);
  const startIndex = Math.max(0, words.findIndex(isMatch) - EXCERPT_LEADING_WORD_COUNT);
  const endIndex = startIndex + EXCERPT_WORD_COUNT;
  const excerpt = words.slice(startIndex, endIndex);
  if (startIndex > 0) excerpt.unshift('…');
  if (endIndex < words.length) excerpt.push('…');
  return excerpt.map((word) => ({ text: word, isMatch: isMatch(word) }));
}
