import { randomBytes, randomUUID } from 'node:crypto';

import { attachmentContentSchema, MAX_ATTACHMENT_SIZE_BYTES } from '@/models/attachment';

const attachment = {
  blobKey: randomUUID(),
  formatVersion: 1,
  key: randomBytes(32).toString('base64'),
  chunkSizeBytes: 65_536,
  sizeBytes: 1,
  sha256: '0'.repeat(64),
};
const content = { kind: 'file', attachment, mimeType: 'text/plain', caption: '', name: 'a.txt' };

const parseName = (name) => attachmentContentSchema.parse({ ...content, name }).name;

test('a name loses the bidirectional controls that could disguise its extension', () => {
  expect(parseName('photo\u202egpj.apk')).toBe('photogpj.apk');
});

test('a long name is shortened and keeps its extension', () => {
  expect(parseName(`${'a'.repeat(500)}.pdf`)).toMatch(/^a{179}…a{16}\.pdf$/);
});

test.each([
  { sizeBytes: MAX_ATTACHMENT_SIZE_BYTES + 1 },
  { chunkSizeBytes: 1 },
  { blobKey: '../backup/manifest' },
])('an attachment with %j is invalid', (changes) => {
  const result = attachmentContentSchema.safeParse({
    ...content,
    attachment: { ...attachment, ...changes },
  });
  expect(result.success).toBe(false);
});
