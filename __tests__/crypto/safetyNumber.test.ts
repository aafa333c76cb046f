import { iterateSafetyNumberHalf, joinSafetyNumberHalves } from '@/crypto/safetyNumber';
import { decodeHex, encodeBase64 } from '@/models/encoding';

import { createDevice, nodeCrypto } from '../support/cryptoSessions';

const [aliceKey, bobKey, carolKey] = [1, 2, 3].map(() => createDevice().keys.signing.publicKey);

function runToCompletion(steps) {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

function computeSafetyNumber(...keys) {
  return joinSafetyNumberHalves(
    keys.map((key) => runToCompletion(iterateSafetyNumberHalf(nodeCrypto, key, 'id'))),
  );
}

test.each([
  [
    '+14152222222',
    '06863bc66d02b40d27b8d49ca7c09e9239236f9d7d25d6fcca5ce13c7064d868',
    '300354477692869396892869876765',
  ],
  [
    '+14153333333',
    'f781b6fb32fed9ba1cf2de978d4d5da28dc34046ae814402b5c0dbd96fda907b',
    '458257569162576843440918079131',
  ],
])("a half matches libsignal's test vector for %s", (identifier, key, expected) => {
  const steps = iterateSafetyNumberHalf(nodeCrypto, encodeBase64(decodeHex(key)), identifier);

  expect(runToCompletion(steps)).toBe(expected);
});

test('both contacts compute the same 60 digits', () => {
  const safetyNumber = computeSafetyNumber(aliceKey, bobKey);

  expect(safetyNumber).toMatch(/^\d{60}$/);
  expect(computeSafetyNumber(bobKey, aliceKey)).toBe(safetyNumber);
});

test('a different key gives a different number', () => {
  expect(computeSafetyNumber(aliceKey, carolKey)).not.toBe(computeSafetyNumber(aliceKey, bobKey));
});

test('a step computes a bounded number of hashes', () => {
  const hashSha512 = jest.fn(nodeCrypto.hashSha512);

  iterateSafetyNumberHalf({ ...nodeCrypto, hashSha512 }, aliceKey, 'id').next();

  expect(hashSha512).toHaveBeenCalledTimes(400);
});
