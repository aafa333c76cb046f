/** Invalid payloads behind valid encryption, received by the real services. */
import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { encryptMessage } from '@/crypto/ratchet';
import { AppError } from '@/models/AppError';
import { attachmentContentSchema } from '@/models/attachment';
import { EnvelopeReceiver } from '@/services/transport/EnvelopeReceiver';
import { readSessionRecord, sessionRecords } from '@/services/transport/records';

import { createPairWithDesktop } from '../support/desktops';
import { getRunParameters } from '../support/properties';
import { mutateJson } from './mutations';
import { MESSAGE_BODIES, PAYLOAD_SAMPLES } from './payloadSamples';

const registerHandler = jest.spyOn(EnvelopeReceiver.prototype, 'registerHandler');

function encryptPlaintext(sender, recipient, plaintext) {
  return sender.account.database.runTransaction(async (transaction) => {
    const record = await readSessionRecord(transaction, recipient.id);
    const header = { from: sender.id, to: recipient.id, id: randomUUID(), ts: 1 };
    const { session, ct } = encryptMessage(
      sender.adapters.crypto,
      record.session,
      header,
      plaintext,
    );
    transaction.set(sessionRecords.getKey(recipient.id), { ...record, session });
    return { ...header, ct };
  });
}

/** The recipient must empty its inbox, and log no error other than an `AppError`. */
async function assertPlaintextsAreHandled({ from, to }, plaintexts) {
  const { network, [from]: sender, [to]: recipient } = await createPairWithDesktop();
  // The sender must not react, for example by erasing itself after it is unlinked.
  await sender.setOffline(true);
  const recordError = jest.spyOn(recipient.services.crashLog, 'recordError').mockReturnValue();
  const property = fc.asyncProperty(plaintexts, async (plaintext) => {
    recordError.mockClear();
    const envelope = await encryptPlaintext(sender, recipient, plaintext);
    network.server.insertInboxDocument(recipient.id, envelope.id, envelope);
    await network.flushTasks();

    expect(recordError.mock.calls.filter(([, error]) => !(error instanceof AppError))).toEqual([]);
    expect(network.server.listEnvelopes(recipient.id)).toEqual([]);
  });
  // The runs share the devices, so a smaller input cannot be tried in the state that failed.
  await fc.assert(property, { ...getRunParameters(30), endOnFailure: true });
}

test('every payload type that a device handles has a valid sample', async () => {
  await createPairWithDesktop();
  const typesWithoutSample = registerHandler.mock.calls
    .map(([type]) => type)
    .filter(
      ({ name, schema }) =>
        !PAYLOAD_SAMPLES.some(({ type, body }) => type === name && schema.safeParse(body).success),
    );
  expect(typesWithoutSample.map(({ name }) => name)).toEqual([]);
});

test.each([...attachmentContentSchema.optionsMap.keys()])(
  'the kind %s has a valid sample',
  (kind) => {
    expect(attachmentContentSchema.parse(MESSAGE_BODIES[kind])).toMatchObject({ kind });
  },
);

test.each(PAYLOAD_SAMPLES)('any body of $name is stored or discarded', (sample) =>
  assertPlaintextsAreHandled(
    sample,
    fc
      .tuple(fc.uuid(), fc.nat(), mutateJson(sample.body))
      .map(([id, ts, body]) => `{"type":"${sample.type}","id":"${id}","ts":${ts},"body":${body}}`),
  ),
);

test.each([
  ['payload', { type: 'message', id: randomUUID(), ts: 1, body: MESSAGE_BODIES.text }],
  ['receipt', { confirmedTimestamps: [1, 2] }],
])('any %s is stored or discarded', (_name, plaintext) =>
  assertPlaintextsAreHandled({ from: 'bob', to: 'alice' }, mutateJson(plaintext)),
);
