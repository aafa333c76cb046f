import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';

import { CachesDirectoryPath, copyFile, moveFile } from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { createNativeMediaPicker } from '@/platform/native/media/createNativeMediaPicker';

import { createExif, createJpegWithExif } from '../../../support/mediaSamples';
import { rootDirectory } from '../../../support/reactNativeFsMock';

jest.mock('@dr.pogodin/react-native-fs', () => {
  const fileSystem = jest.requireActual('../../../support/reactNativeFsMock');
  return {
    ...fileSystem,
    TemporaryDirectoryPath: fileSystem.CachesDirectoryPath,
    copyFile: jest.fn(),
    moveFile: jest.fn(),
  };
});
jest.mock('@react-native-documents/picker', () =>
  jest.requireActual('../../../support/documentPickerMock'),
);
jest.mock('react-native-create-thumbnail', () => ({
  createThumbnail: jest.fn(async () => ({ path: 'file:///caches/thumbnails/1' })),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => {
  const createImage = (width, height) => ({
    width,
    height,
    resizeAsync: createImage,
    rotateAsync: () => createImage(height, width),
    saveToFileAsync: jest.fn(),
  });
  return { Images: { loadFromFileAsync: () => createImage(32, 24) } };
});

const isAndroid = Platform.OS === 'android';
const picker = createNativeMediaPicker();

beforeEach(() => mkdirSync(CachesDirectoryPath, { recursive: true }));
afterEach(() => rmSync(rootDirectory, { recursive: true }));

async function importFirstFile(source) {
  const [file] = await picker.pickFiles(source);
  return file.createDraft('/plaintext/1');
}

test('recognises a video by its duration, and keeps its extension', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///tmp/a.MOV', duration: 0 }] });

  expect(await importFirstFile('library')).toMatchObject({
    kind: 'video',
    path: '/plaintext/1.MOV',
  });
});

test('rejects with camera_unavailable if the phone has no camera', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(picker.pickFiles('photoCamera')).rejects.toMatchObject({
    code: 'camera_unavailable',
  });
});

test.each(['library', 'documents'])(
  'resolves to no files if the %s picker is cancelled',
  async (source) => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await picker.pickFiles(source)).toEqual([]);
  },
);

test("copies a document from Android's content URI, and moves it from iOS's decoded path", async () => {
  const uri = isAndroid ? 'content://documents/raw%3A1' : 'file:///tmp/My%20notes.txt';
  pick.mockResolvedValue([{ uri, name: '../My notes.txt', size: 0, type: null }]);

  await importFirstFile('documents');

  expect(isAndroid ? copyFile : moveFile).toHaveBeenLastCalledWith(
    isAndroid ? uri : '/tmp/My notes.txt',
    '/plaintext/1',
  );
});

test("deletes the libraries' unreported copies and nothing else", async () => {
  const copyNames = isAndroid
    ? ['rn_image_picker_lib_temp_1.heic']
    : ['1.jpg', 'IMG_1.MOV', 'app.porchlight-Inbox'];
  for (const name of [...copyNames, 'thumbnails', 'plaintext'])
    writeFileSync(`${CachesDirectoryPath}/${name}`, '');

  await picker.clearCache();

  expect(readdirSync(CachesDirectoryPath)).toEqual(['plaintext']);
});

describe('createPreview', () => {
  const options = { outputPath: '/plaintext/1.preview.jpg', maxDimension: 16 };
  const video = { kind: 'video', path: '/plaintext/1.mp4', width: 1080, height: 1920 };

  test('applies the EXIF orientation only on Android, whose decoder ignores it', async () => {
    const path = `${CachesDirectoryPath}/1.jpg`;
    writeFileSync(path, createJpegWithExif(createExif(6)));

    const dimensions = await picker.createPreview({ kind: 'photo', path }, options);

    expect(dimensions).toEqual(isAndroid ? { width: 24, height: 32 } : { width: 32, height: 24 });
  });

  test("requests a frame in the video's proportions, by the platform's form of address", async () => {
    await picker.createPreview(video, options);

    expect(createThumbnail).toHaveBeenLastCalledWith({
      url: isAndroid ? 'file:///plaintext/1.mp4' : '/plaintext/1.mp4',
      maxWidth: 1080,
      maxHeight: 1920,
    });
  });

  test('rejects a video without dimensions', async () => {
    await expect(picker.createPreview({ ...video, width: 0 }, options)).rejects.toThrow('0x1920');
  });
});
