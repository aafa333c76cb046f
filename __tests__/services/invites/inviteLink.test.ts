import { decodeHex, encodeHex } from '@/models/encoding';
import { formatInviteLink, parseInviteLink } from '@/services/invites/inviteLink';

import { matchErrorCode, nodeCrypto } from '../../support/cryptoSessions';

const TOKEN_HEX = '000102030405060708090a0b0c0d0e0f101112131415161718191a1b1c1d1e1f';
const link = formatInviteLink(nodeCrypto, decodeHex(TOKEN_HEX), 'family.example');
const appLink = formatInviteLink(nodeCrypto, decodeHex(TOKEN_HEX), undefined);
const [baseUrl, fragment] = link.split('#');

test('a link carries the token in its fragment, which browsers do not send to the host', () => {
  expect(link).toMatch(/^https:\/\/family\.example\/invite#[0-9A-Z]{56}$/);
});

test('a link uses the app scheme when no web host is configured', () => {
  expect(appLink).toBe(`porchlight://invite#${fragment}`);
});

test.each([
  ['the link', link],
  ['an app-scheme link', appLink],
  ['a link with a query before the fragment', `${baseUrl}?fbclid=IwAR0_x-1&a=b#${fragment}`],
  ['a link with a query after the fragment', `${link}?utm_source=mail`],
  ['a link with a slash before the fragment', `${baseUrl}/#${fragment}`],
  ['a link followed by a full stop', `${link}.`],
  ['a link in brackets', `(<${link}>)`],
  ['a sentence', `Hi Mum! Tap this invite: ${link} and then press Accept.\nLove, Ana`],
  ['a sentence with no space after the link', `${link}thanks`],
  ['a lower-case link', link.toLowerCase()],
  ['an upper-case link', link.toUpperCase()],
  ['a link wrapped over two lines', `${link.slice(0, 60)}\r\n  ${link.slice(60)}`],
  ['a link with a zero-width space', `${link.slice(0, 60)}\u200b${link.slice(60)}`],
  ['a redirect to the link', `https://redirect.example/?url=${encodeURIComponent(link)}&id=1`],
  ['a link typed with O for 0 and l for 1', link.replaceAll('0', 'O').replaceAll('1', 'l')],
  ['a shortened link followed by the complete one', `${link.slice(0, 40)}… ${link}`],
  ['the fragment alone', ` ${fragment}\n`],
])('the token is found in %s', (_description, text) => {
  expect(encodeHex(parseInviteLink(nodeCrypto, text))).toBe(TOKEN_HEX);
});

test('a link truncated anywhere after its path is incomplete', () => {
  for (let length = baseUrl.length; length < link.length; length += 1) {
    expect(() => parseInviteLink(nodeCrypto, link.slice(0, length))).toThrow(
      matchErrorCode('invite_incomplete'),
    );
  }
});

test.each([
  ['a truncated link inside a sentence', `Tap ${link.slice(0, -6)} and then press Accept`],
  ['a link with a mistyped character', `${baseUrl}#Z${fragment.slice(1)}`],
])('%s is incomplete', (_description, text) => {
  expect(() => parseInviteLink(nodeCrypto, text)).toThrow(matchErrorCode('invite_incomplete'));
});

test.each([
  ['empty text', ''],
  ['a sentence without a link', 'Here is the invite'],
  ["another service's invite", 'https://chat.example/invite/abc123'],
  ['a Wi-Fi QR code', 'WIFI:S:Home;T:WPA;P:password;;'],
  ['oversized text', link.padEnd(1_000_000)],
])('%s is not recognized', (_description, text) => {
  expect(() => parseInviteLink(nodeCrypto, text)).toThrow(matchErrorCode('invite_not_recognized'));
});
