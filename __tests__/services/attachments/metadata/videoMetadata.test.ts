import {
  iterateSampleRanges,
  listChildBoxes,
  readTrackHandler,
} from '@/services/attachments/metadata/mp4Boxes';
import { analyzeVideo, applyPatches } from '@/services/attachments/metadata/videoMetadata';

import { LATITUDE, readSample } from '../../../support/mediaSamples';

async function sanitize(video, blockSize = video.length) {
  const { mimeType, patches } = await analyzeVideo({
    sizeBytes: video.length,
    readBytes: async (position, byteCount) => video.subarray(position, position + byteCount),
  });
  const bytes = Buffer.from(video);
  for (let position = 0; position < bytes.length; position += blockSize) {
    applyPatches(bytes.subarray(position, position + blockSize), position, patches);
  }
  return { mimeType, bytes };
}

/** Returns the samples of each track, by handler. */
function readTracks(video) {
  const listBoxes = (parent, type) =>
    listChildBoxes(video, parent).filter((box) => box.type === type);
  const [movie] = listBoxes({ dataStart: 0, end: video.length }, 'moov');
  return Object.fromEntries(
    listBoxes(movie, 'trak').map((track) => [
      readTrackHandler(video, track),
      Array.from(iterateSampleRanges(video, track), ({ position, byteCount }) =>
        video.subarray(position, position + byteCount),
      ),
    ]),
  );
}

// The MP4 has its location in metadata keys and in a subtitle track; the MOV, in a ©xyz box.
describe.each([
  ['location.mp4', 'video/mp4'],
  ['location.mov', 'video/quicktime'],
])('%s', (fileName, expectedMimeType) => {
  const video = readSample(fileName);

  test(`is detected as ${expectedMimeType}`, async () => {
    expect((await sanitize(video)).mimeType).toBe(expectedMimeType);
  });

  test('loses its location', async () => {
    expect(video.includes(LATITUDE)).toBe(true);
    expect((await sanitize(video)).bytes.includes(LATITUDE)).toBe(false);
  });

  test('keeps its video and audio tracks, and no other', async () => {
    const { vide, soun } = readTracks(video);
    expect(readTracks((await sanitize(video)).bytes)).toStrictEqual({ vide, soun });
  });

  test('is patched identically when patches span blocks', async () => {
    expect(await sanitize(video, 3)).toEqual(await sanitize(video));
  });
});

test('erases an unknown top-level box', async () => {
  const video = Buffer.concat([
    readSample('location.mp4'),
    Buffer.from(`\0\0\0\x0fuuid${LATITUDE}`),
  ]);
  expect(`${(await sanitize(video)).bytes.subarray(-11)}`).toBe('free\0\0\0\0\0\0\0');
});

test('replaces trailing data that is not a box with a free box', async () => {
  const video = Buffer.concat([readSample('location.mp4'), Buffer.from(`position${LATITUDE}`)]);
  expect(`${(await sanitize(video)).bytes.subarray(-15)}`).toBe('\0\0\0\x0ffree\0\0\0\0\0\0\0');
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['WebM', Buffer.from('1a45dfa39f4286810142f7810142f281', 'hex')],
  ['a truncated file', readSample('location.mov').subarray(0, -100)],
])('refuses %s', async (_name, video) => {
  await expect(sanitize(video)).rejects.toMatchObject({ code: 'video_unsupported' });
});
