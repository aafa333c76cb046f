import { saveDocuments } from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import Share from 'react-native-share';

import { createNativeFileExporter } from '@/platform/native/media/createNativeFileExporter';

jest.mock('@react-native-documents/picker', () =>
  jest.requireActual('../../../support/documentPickerMock'),
);
jest.mock('@react-native-documents/viewer', () => ({ viewDocument: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { uri: 'file:///plaintext/1.pdf', name: 'Tickets.pdf', mimeType: 'application/pdf' };
const exporter = createNativeFileExporter();

test('openFile rejects with viewer_missing if no app opens the type', async () => {
  viewDocument.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(exporter.openFile(FILE)).rejects.toMatchObject({ code: 'viewer_missing' });
});

test('shareFile passes no file name and does not fail on a cancellation', async () => {
  await exporter.shareFile(FILE);

  expect(Share.open).toHaveBeenCalledWith({
    url: FILE.uri,
    type: FILE.mimeType,
    failOnCancel: false,
  });
});

test('saveFile asks for a copy, because iOS moves the file by default', async () => {
  saveDocuments.mockResolvedValue([{ error: null }]);

  await exporter.saveFile(FILE);

  expect(saveDocuments).toHaveBeenLastCalledWith(expect.objectContaining({ copy: true }));
});

test('saveFile resolves to false after a cancellation', async () => {
  saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await exporter.saveFile(FILE)).toBe(false);
});

test('saveFile rejects if the response reports a write error', async () => {
  saveDocuments.mockResolvedValue([{ error: 'No output stream found for destination file' }]);

  await expect(exporter.saveFile(FILE)).rejects.toMatchObject({ code: 'storage_write_failed' });
});
