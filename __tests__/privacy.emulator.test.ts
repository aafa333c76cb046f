/** Reads everything that the server and the phones have stored after a conversation. */
import { inspect } from 'node:util';

import { EmulatorNetwork } from './support/EmulatorNetwork';
import { readAllDocuments } from './support/emulators';
import { waitUntil } from './support/waitUntil';

const LABELS = { inviter: 'Grandma Philippa', invitee: 'Bartholomew', renamed: 'Barty in Lisbon' };
const TEXTS = {
  delivered: 'The spare key is under the geranium',
  reply: 'My flight lands on Thursday evening',
  waiting: 'This one still waits on the server',
  queued: 'This one has not left the phone',
};
const PRIVATE_TEXTS = [...Object.values(LABELS), ...Object.values(TEXTS)];

const network = new EmulatorNetwork();
let inviter, invitee, inviteToken, serverDocuments;

/** Returns the `texts` that occur in `content`, as they are or inside base64 or hex at any offset. */
function findTexts(content: string, texts: string[]) {
  const encodedRuns = content.match(/[\w+/-]{12,}/g) ?? [];
  const decodedRuns = encodedRuns.flatMap((run) => [
    ...[0, 1, 2, 3].map((offset) => Buffer.from(run.slice(offset), 'base64')),
    ...[0, 1].map((offset) => Buffer.from(run.slice(offset), 'hex')),
  ]);
  return texts.filter((text) => [content, ...decodedRuns].some((data) => data.includes(text)));
}

function readLocalStorage({ adapters: { keyValueStore, secretStore, fileSystem } }) {
  const unlimited = { depth: null, maxArrayLength: null, maxStringLength: null };
  return inspect({ keyValueStore, secretStore, fileSystem }, unlimited);
}

beforeAll(async () => {
  inviter = await network.createPhone(LABELS.inviter);
  invitee = await network.createPhone(LABELS.invitee);
  [, inviteToken] = (await inviter.account.invites.ensureInvite()).link.split('#');
  await network.connectPhones(inviter, invitee);
  await inviter.account.contacts.renameContact(invitee.id, LABELS.renamed);

  const getLastState = async (sender, recipient) =>
    (await sender.readOutgoingStates(recipient)).at(-1);
  await inviter.sendText(invitee, TEXTS.delivered);
  await invitee.sendText(inviter, TEXTS.reply);
  await waitUntil(async () => (await getLastState(inviter, invitee)) === 'delivered');
  await waitUntil(async () => (await getLastState(invitee, inviter)) === 'delivered');

  await invitee.stopApp();
  await inviter.sendText(invitee, TEXTS.waiting);
  await waitUntil(async () => (await getLastState(inviter, invitee)) === 'sent');
  inviter.adapters.network.setConnectionType('none');
  await inviter.sendText(invitee, TEXTS.queued);

  serverDocuments = await readAllDocuments();
});
afterAll(() => network.stopPhones());

function findTextsOnServer(texts: string[]) {
  return serverDocuments.flatMap((json) => findTexts(json, texts));
}

test.each(['utf8', 'base64', 'hex'] as const)(
  'the search finds a text stored as %s',
  (encoding) => {
    const content = JSON.stringify({ ct: Buffer.from(`x${TEXTS.reply}`).toString(encoding) });
    expect(findTexts(content, PRIVATE_TEXTS)).toEqual([TEXTS.reply]);
  },
);

test('the search covers the envelope that waits on the server', () => {
  expect(findTextsOnServer([`inboxes/${invitee.id}/envelopes/`])).not.toEqual([]);
});

test('Firestore holds no message text or label', () => {
  expect(findTextsOnServer(PRIVATE_TEXTS)).toEqual([]);
});

test('Firestore holds no private key or invite token', () => {
  const { signing, agreement } = inviter.account.identity.keys;
  expect(findTextsOnServer([signing.privateKey, agreement.privateKey, inviteToken])).toEqual([]);
});

test('local storage holds no message text or label', async () => {
  expect(new Set(await inviter.readTexts(invitee))).toEqual(new Set(Object.values(TEXTS)));
  expect(findTexts(readLocalStorage(inviter), PRIVATE_TEXTS)).toEqual([]);
  expect(findTexts(readLocalStorage(invitee), PRIVATE_TEXTS)).toEqual([]);
});

test('local storage holds the sign-in only in encrypted form', () => {
  const foundTexts = findTexts(readLocalStorage(inviter), ['authUser', 'refreshToken']);
  expect(foundTexts).toEqual(['authUser']);
});
