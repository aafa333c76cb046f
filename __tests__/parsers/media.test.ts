/** The metadata of picked photos and videos. */
import { readExifOrientation } from '@/models/exifOrientation';
import { removeImageMetadata } from '@/services/attachments/metadata/removeImageMetadata';
import { MAX_IMAGE_SEGMENT_COUNT } from '@/services/attachments/metadata/segmentLimit';
import { analyzeVideo } from '@/services/attachments/metadata/videoMetadata';

import { matchErrorCode } from '../support/cryptoSessions';
import { createExif, createJpegWithExif, readSample } from '../support/mediaSamples';
import { assertOnlyErrorCodes } from '../support/properties';
import { mutateBytes } from './mutations';
import {
  createDataTrack,
  createEmptyBoxes,
  createVideo,
  FRAGMENTED_IMAGE_FACTORIES,
} from './worstCases';

const RUN_COUNT = 800;

/** Fails if more than twice the video's size is read. */
function analyzeWithReadLimit(video: Buffer) {
  let readByteCount = 0;
  return analyzeVideo({
    sizeBytes: video.length,
    async readBytes(position, byteCount) {
      readByteCount += byteCount;
      if (readByteCount > 2 * video.length) throw new Error(`${readByteCount} bytes were read`);
      return video.subarray(position, position + byteCount);
    },
  });
}

test.each([
  ['JPEG', createJpegWithExif(createExif(6))],
  ['progressive JPEG', readSample('progressive.jpg')],
  ['PNG', readSample('plain.png')],
  ['WebP', readSample('plain.webp')],
])('a damaged %s gives an image that is no larger, or is refused', (_name, sample) =>
  assertOnlyErrorCodes(
    ['photo_unsupported'],
    mutateBytes(sample),
    (image) => expect(removeImageMetadata(image).bytes.length).toBeLessThanOrEqual(image.length),
    RUN_COUNT,
  ),
);

test.each([false, true])(
  'damaged EXIF data causes no error (little-endian: %s)',
  (isLittleEndian) =>
    assertOnlyErrorCodes([], mutateBytes(createExif(6, isLittleEndian)), readExifOrientation),
);

test.each(Object.entries(FRAGMENTED_IMAGE_FACTORIES))(
  'a %s with too many segments is refused',
  (_name, createImage) => {
    expect(() => removeImageMetadata(createImage(MAX_IMAGE_SEGMENT_COUNT + 1))).toThrow(
      matchErrorCode('photo_unsupported'),
    );
  },
);

test.each(['location.mp4', 'location.mov'])(
  'a damaged %s needs patches of at most its size, or is refused',
  (fileName) =>
    assertOnlyErrorCodes(
      ['video_unsupported'],
      mutateBytes(readSample(fileName)),
      async (video) => {
        const { patches } = await analyzeWithReadLimit(video);
        const patchedByteCount = patches.reduce((sum, { byteCount }) => sum + byteCount, 0);
        expect(patchedByteCount).toBeLessThanOrEqual(video.length);
      },
      RUN_COUNT,
    ),
);

test('a video with a data sample for each frame of half an hour is accepted', async () => {
  const { patches } = await analyzeWithReadLimit(createVideo(createDataTrack(54_000, 1), 54_000));
  expect(patches.length).toBeGreaterThan(54_000);
});

test.each([
  ['too many boxes in moov', createEmptyBoxes(1000)],
  ['too many chunks in one data track', createDataTrack(100_001, 1)],
  ['too many chunks in all data tracks', Buffer.concat(Array(2).fill(createDataTrack(50_001, 1)))],
  ['overlapping chunks', createDataTrack(100, 100_000)],
])('a video with %s is refused', async (_name, movieContents) => {
  await expect(
    analyzeWithReadLimit(createVideo(movieContents, 200_000)).then(() => 'accepted'),
  ).rejects.toEqual(matchErrorCode('video_unsupported'));
});
