import { peekFrame } from '@/crypto/frame';
import { encodeBase64 } from '@/models/encoding';

import { establishSession, matchErrorCode } from '../support/cryptoSessions';

const { alice } = establishSession();
const { ct } = alice.encrypt('text');

test('a message frame names its session', () => {
  expect(peekFrame(ct)).toEqual({ type: 'message', sessionId: alice.session.id });
});

test.each([
  ['an empty frame', ''],
  ['a character outside base64', `${ct.slice(0, 8)}!${ct.slice(8)}`],
  ['a truncated session id', ct.slice(0, 8)],
  ['an unknown type', encodeBase64(Uint8Array.of(1, 9))],
])('%s is malformed', (_description, input) => {
  expect(() => peekFrame(input)).toThrow(matchErrorCode('malformed_data'));
});

test('a later version is unsupported', () => {
  expect(() => peekFrame(encodeBase64(Uint8Array.of(2, 1)))).toThrow(
    matchErrorCode('unsupported_version'),
  );
});
