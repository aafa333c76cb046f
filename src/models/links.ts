/** Finds the links in a message's text. Nothing is fetched. */
import { find } from 'linkifyjs';

export interface TextLink {
  /** As typed. */
  text: string;
  url: string;
  startIndex: number;
  endIndex: number;
}

/** linkifyjs builds its parser on first use, which most conversations never need. */
const POSSIBLE_DOMAIN = /[^\s.]\.[^\s.]/;
/** These reorder the displayed characters, so a link could appear to have another host. */
const BIDIRECTIONAL_OVERRIDES = /[\u202d\u202e]/;
/** An email address, or a web address with no user name before its host. */
const SAFE_URL = /^(mailto:|https?:\/\/[^/?#@]+([/?#]|$))/i;

export function findLinks(text: string): TextLink[] {
  if (!POSSIBLE_DOMAIN.test(text) || BIDIRECTIONAL_OVERRIDES.test(text)) return [];
  return find(text, { defaultProtocol: 'https' })
    .filter(({ href }) => SAFE_URL.test(href))
    .map(({ value, href, start, end }) => ({
      text: value,
      // Keyboards capitalise "Https", and Android matches schemes case-sensitively.
      url: href.replace(/^\w+:/, (scheme) => scheme.toLowerCase()),
      startIndex: start,
      endIndex: end,
    }));
}

/** The host of a web link, or the address of an email link. */
export function getLinkDestination({ url }: TextLink): string {
  return url.replace(/^\w+:(\/\/(www\.)?)?/, '').replace(/[/?#].*/, '');
}
