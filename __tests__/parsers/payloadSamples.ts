/** A valid body of each payload type, with the devices that send and receive it. */
const ID = '5b0c1f0e-8a53-4c0e-9d55-0c6f6f2f7a11';
const KEY = Buffer.alloc(32, 9).toString('base64');
const SIGNATURE = Buffer.alloc(64, 9).toString('base64');
const identity = { signingPublicKey: KEY, agreementPublicKey: KEY };
const attachment = {
  formatVersion: 1,
  key: KEY,
  blobKey: ID,
  chunkSizeBytes: 65_536,
  sizeBytes: 100,
  sha256: 'a'.repeat(64),
};
const visualFields = {
  attachment,
  caption: 'Garden',
  width: 4,
  height: 3,
  preview: { mimeType: 'image/jpeg', base64: '/9j/AAAA' },
};
const audioFields = { attachment, mimeType: 'audio/mp4', durationMs: 1000, waveform: [0, 99] };
const contact = {
  id: 'b'.repeat(64),
  label: 'Rose',
  identity,
  safetyNumber: '1'.repeat(60),
  createdAt: 1,
  desktops: [identity],
};

export const MESSAGE_BODIES = {
  text: { kind: 'text', text: 'Hello', replyToId: ID },
  photo: { kind: 'photo', mimeType: 'image/jpeg', ...visualFields },
  video: { kind: 'video', mimeType: 'video/mp4', durationMs: 1000, ...visualFields },
  file: { kind: 'file', attachment, mimeType: 'text/plain', caption: '', name: 'notes.txt' },
  voice: { kind: 'voice', ...audioFields },
  ptt: { kind: 'ptt', ...audioFields },
};

/** `desktop` is linked to `alice`. */
export const PAYLOAD_SAMPLES = [
  ...Object.values(MESSAGE_BODIES).map((body) => ({
    name: `${body.kind} message`,
    type: 'message',
    body,
  })),
  { type: 'reaction', body: { messageId: ID, kind: 'love' } },
  { type: 'attachment_release', body: { blobKey: ID } },
  { type: 'profile_photo', body: { photo: { base64: '/9j/AAAA' } } },
  { type: 'call_invite', body: { callId: ID, mode: 'voice', callKey: KEY, isRecorded: true } },
  { type: 'call_outcome', body: { callId: ID, endReason: 'answered_elsewhere' } },
  { type: 'device_list', body: { desktops: [{ identity, ownerSignature: SIGNATURE }] } },
  { type: 'owner_signature', body: { ownerSignature: SIGNATURE }, from: 'desktop' },
  {
    type: 'contact_list',
    body: { ownerLabel: 'Alice', contacts: [contact] },
    from: 'alice',
    to: 'desktop',
  },
].map((sample) => ({ name: sample.type, from: 'bob', to: 'alice', ...sample }));
