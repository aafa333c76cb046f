import fc from 'fast-check';

import { AppError } from '@/models/AppError';
import { encodeHex } from '@/models/encoding';

import { establishSession, flipFrameBit, nodeCrypto } from '../support/cryptoSessions';
import { getRunParameters } from '../support/properties';

const RUN_PARAMETERS = getRunParameters(40);

const initialEndpoints = establishSession();

function cloneEndpoints({ alice, bob }) {
  return { alice: alice.clone(), bob: bob.clone() };
}

/** A relay between the two ends of a session. Each action asserts its expected outcome. */
class UnreliableRelay {
  endpoints = cloneEndpoints(initialEndpoints);
  pending = [];
  delivered = [];

  send({ sender, plaintext }) {
    const recipient = sender === 'alice' ? 'bob' : 'alice';
    this.pending.push({
      recipient,
      plaintext,
      envelope: this.endpoints[sender].encrypt(plaintext),
    });
  }

  deliver({ index }) {
    const [message] = this.pending.splice(index % this.pending.length, 1);
    if (message) {
      expect(this.endpoints[message.recipient].decrypt(message.envelope)).toBe(message.plaintext);
      this.delivered.push(message);
    }
  }

  drop({ index }) {
    this.pending.splice(index % this.pending.length, 1);
  }

  duplicate({ index }) {
    const message = this.delivered[index % this.delivered.length];
    if (message) {
      expect(() => this.endpoints[message.recipient].decrypt(message.envelope)).toThrow(AppError);
    }
  }

  /** Delivers a modified copy. The original stays pending. */
  modify({ index, byteIndex, bitIndex }) {
    const message = this.pending[index % this.pending.length];
    if (message) {
      const modified = flipFrameBit(message.envelope, byteIndex, bitIndex);
      expect(() => this.endpoints[message.recipient].decrypt(modified)).toThrow(AppError);
    }
  }

  /** Passes both sessions through JSON, as storage does. */
  restart() {
    this.endpoints = cloneEndpoints(this.endpoints);
  }

  /** Runs `actions`, then delivers every pending message and a new one in each direction. */
  runActions(actions) {
    actions.forEach((action) => this[action.type](action));
    this.send({ sender: 'alice', plaintext: 'last from Alice' });
    this.send({ sender: 'bob', plaintext: 'last from Bob' });
    while (this.pending.length > 0) {
      this.deliver({ index: 0 });
    }
  }
}

/** Sends and deliveries in any order, mixed with the actions in `faultTypes`. */
function generateActions(faultTypes) {
  const action = fc.record({
    type: fc.constantFrom('send', 'send', 'send', 'deliver', 'deliver', ...faultTypes),
    sender: fc.constantFrom('alice', 'bob'),
    plaintext: fc.string({ unit: 'grapheme' }),
    index: fc.nat(100),
    byteIndex: fc.nat(233),
    bitIndex: fc.nat(7),
  });
  return fc.array(action, { maxLength: 80, size: 'max' });
}

test.each([
  ['reordering', []],
  ['reordering and loss', ['drop']],
  ['reordering and duplication', ['duplicate']],
  ['reordering and modification', ['modify']],
  ['every fault and restarts', ['drop', 'duplicate', 'modify', 'restart']],
])('each intact message decrypts exactly once under %s', (_description, faultTypes) => {
  fc.assert(
    fc.property(generateActions(faultTypes), (actions) =>
      new UnreliableRelay().runActions(actions),
    ),
    RUN_PARAMETERS,
  );
});

test('no message key encrypts twice', () => {
  const encryptAesGcm = jest.spyOn(nodeCrypto, 'encryptAesGcm');
  const property = fc.property(generateActions(['drop', 'duplicate', 'restart']), (actions) => {
    encryptAesGcm.mockClear();

    new UnreliableRelay().runActions(actions);

    const keys = encryptAesGcm.mock.calls.map(([{ key }]) => encodeHex(key));
    expect(new Set(keys).size).toBe(keys.length);
  });
  fc.assert(property, RUN_PARAMETERS);
});

test('no skipped key remains once every message has arrived', () => {
  const property = fc.property(generateActions(['duplicate', 'modify']), (actions) => {
    const relay = new UnreliableRelay();

    relay.runActions(actions);

    const { alice, bob } = relay.endpoints;
    expect([...alice.session.skippedKeys, ...bob.session.skippedKeys]).toEqual([]);
  });
  fc.assert(property, RUN_PARAMETERS);
});
