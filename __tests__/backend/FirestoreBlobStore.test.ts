import { FirestoreBlobStore } from '@/backend/FirestoreBlobStore';

jest.mock('firebase/firestore/lite', () => ({
  doc: jest.fn(),
  getDoc: async () => ({ exists: () => true, data: () => ({ ciphertext: 'not base64!' }) }),
}));

test("reports a blob that the phone's strict base64 decoder rejects as malformed", async () => {
  const decodeStrictBase64 = () => {
    throw new Error('Input is not valid base64-encoded data');
  };
  const blobStore = new FirestoreBlobStore({}, decodeStrictBase64, 'owner', 'attachments');

  await expect(blobStore.get('blob')).rejects.toMatchObject({ code: 'malformed_data' });
});
