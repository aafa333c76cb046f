/** Text that a person types, pastes or receives. */
import { AppError } from '@/models/AppError';
import { parseBackupCode } from '@/models/backup';
import { MAX_LABEL_LENGTH, MAX_UNNORMALIZED_LENGTH, parseLabel } from '@/models/label';
import { findLinks } from '@/models/links';
import { MESSAGE_PAYLOAD } from '@/models/messageContent';
import { parseValue } from '@/models/parsing';
import { formatInviteLink, parseInviteLink } from '@/services/invites/inviteLink';
import { sanitizeBaseName } from '@/storage/sanitizeBaseName';

import { nodeCrypto } from '../support/cryptoSessions';
import { assertOnlyErrorCodes } from '../support/properties';
import { mutateText } from './mutations';
import { MESSAGE_BODIES } from './payloadSamples';
import { createUnorderedMarks } from './worstCases';

afterEach(() => jest.restoreAllMocks());

test('an invite link gives its own token or is refused', () => {
  const token = new Uint8Array(32).fill(7);
  const link = formatInviteLink(nodeCrypto, token, 'example.org');
  return assertOnlyErrorCodes(
    ['invite_incomplete', 'invite_not_recognized'],
    mutateText(link, ['/invite', '?', '#', '%23', '-', ' ', 'U', 'ſ', 'K']),
    (text) => expect(parseInviteLink(nodeCrypto, text)).toEqual(token),
  );
});

test('a backup code gives 20 Crockford characters or is refused', () =>
  assertOnlyErrorCodes(
    ['backup_code_malformed'],
    mutateText('7K2M-9XQ4-B8RT-C3VW-5HJN', ['-', ' ', 'U', 'o', 'ß', 'ﬃ', '①']),
    (text) => expect(parseBackupCode(text)).toMatch(/^[0-9A-HJKMNP-TV-Z]{20}$/),
  ));

test('a label is bounded and has no control character, or is refused', () =>
  assertOnlyErrorCodes(['label_too_long'], mutateText('Grandma Rose', ['\n', '\u0301']), (text) =>
    expect(parseLabel(text)).toMatch(new RegExp(`^[^\\p{Cc}\u202e]{0,${MAX_LABEL_LENGTH}}$`, 'u')),
  ));

test('a file name becomes one visible path segment of bounded length', () =>
  assertOnlyErrorCodes([], mutateText('Apple pie', ['/', '\\', '.', '😀']), (text) =>
    expect(sanitizeBaseName(text)).toMatch(/^(?!\.)[^/\\\p{Cc}]{1,60}$/u),
  ));

test('a message contains only web and email links', () =>
  assertOnlyErrorCodes(
    [],
    mutateText('See https://example.org/a?b=(c) or rose@example.org', [
      '.',
      '@',
      '(',
      'file://',
      'javascript:',
    ]),
    (text) => {
      for (const { url } of findLinks(text)) expect(url).toMatch(/^(https?:\/\/|mailto:)/);
    },
  ));

test.each([
  ['backup code', parseBackupCode],
  ['label', parseLabel],
  [
    'file name',
    (name) => parseValue(MESSAGE_PAYLOAD.schema, { ...MESSAGE_BODIES.file, name }, 'message'),
  ],
])('a %s of 40,000 combining marks is refused before they are normalised', (_name, parseInput) => {
  const normalize = jest.spyOn(String.prototype, 'normalize');

  expect(() => parseInput(createUnorderedMarks(40_000))).toThrow(AppError);

  expect(normalize.mock.contexts.join('').length).toBeLessThanOrEqual(MAX_UNNORMALIZED_LENGTH);
});
