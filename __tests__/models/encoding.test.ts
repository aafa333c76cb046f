import { decodeLikelyAscii, encodeUtf8 } from '@/models/encoding';

test.each([
  ['an empty text', ''],
  ['ASCII of several chunks', 'abc'.repeat(5000)],
  ['a multi-byte character in the first chunk', 'café ❤️'],
  ['a multi-byte character across the end of a later chunk', `${'a'.repeat(8191)}😀b`],
])('decodeLikelyAscii decodes %s', (_, text) => {
  expect(decodeLikelyAscii(encodeUtf8(text))).toBe(text);
});
