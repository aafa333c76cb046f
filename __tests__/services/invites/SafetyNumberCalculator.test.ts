import { SafetyNumberCalculator } from '@/services/invites/SafetyNumberCalculator';

import { nodeCrypto } from '../../support/cryptoSessions';

const OWN_KEY = Buffer.alloc(32, 1).toString('base64');
const PEER_IDENTITY = { signingPublicKey: Buffer.alloc(32, 2).toString('base64') };

function createCalculator(crypto) {
  return new SafetyNumberCalculator({
    crypto,
    identity: { keys: { signing: { publicKey: OWN_KEY } } },
    lifecycle: { isForeground: () => false },
  });
}

test('computes the number that earlier releases show', async () => {
  expect(await createCalculator(nodeCrypto).computeSafetyNumber(PEER_IDENTITY)).toBe(
    '488684512705918579476451468710795391452005574110444312374645',
  );
});

test("computes this phone's half once", async () => {
  const hashSha512 = jest.fn(() => new Uint8Array(64));
  const calculator = createCalculator({ ...nodeCrypto, hashSha512 });
  await calculator.prepareOwnHalf();
  const halfHashCount = hashSha512.mock.calls.length;

  await calculator.computeSafetyNumber(PEER_IDENTITY);

  expect(hashSha512).toHaveBeenCalledTimes(2 * halfHashCount);
});
