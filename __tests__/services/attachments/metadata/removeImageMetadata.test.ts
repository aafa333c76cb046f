import { crc32 } from 'node:zlib';

import { removeImageMetadata } from '@/services/attachments/metadata/removeImageMetadata';

import {
  createExif,
  createJpegWithExif,
  insertJpegSegment,
  LATITUDE,
  readSample,
} from '../../../support/mediaSamples';

const jpeg = readSample('plain.jpg');
const png = readSample('plain.png');
const webp = readSample('plain.webp');
const ROTATION_ONLY_EXIF = Buffer.from(
  '4d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

const sanitize = (bytes) => removeImageMetadata(bytes).bytes;

function insertPngChunk(type, data) {
  const chunk = Buffer.concat([
    Buffer.alloc(4),
    Buffer.from(type),
    Buffer.from(data),
    Buffer.alloc(4),
  ]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  const headerEnd = 33;
  return Buffer.concat([png.subarray(0, headerEnd), chunk, png.subarray(headerEnd)]);
}

function appendWebpChunk(type, flag, data) {
  const padding = Buffer.alloc(data.length % 2);
  const image = Buffer.concat([
    webp,
    Buffer.from(type),
    Buffer.alloc(4),
    Buffer.from(data),
    padding,
  ]);
  image.writeUInt32LE(data.length, webp.length + 4);
  image.writeUInt32LE(image.length - 8, 4);
  image[20] |= flag;
  return image;
}

test.each([
  ['plain.jpg', 'image/jpeg'],
  ['progressive.jpg', 'image/jpeg'],
  ['plain.png', 'image/png'],
  ['plain.webp', 'image/webp'],
])('%s has no metadata, and is returned unchanged as %s', (fileName, mimeType) => {
  expect(removeImageMetadata(readSample(fileName))).toEqual({
    mimeType,
    bytes: readSample(fileName),
  });
});

test.each([
  ['JPEG EXIF', createJpegWithExif(), jpeg],
  ['truncated JPEG EXIF', createJpegWithExif(createExif(6).subarray(0, 25)), jpeg],
  ['JPEG XMP', insertJpegSegment(jpeg, 0xe1, 'http://ns.adobe.com/xap/1.0/\0', LATITUDE), jpeg],
  ['JPEG IPTC', insertJpegSegment(jpeg, 0xed, 'Photoshop 3.0\0', LATITUDE), jpeg],
  ['a JPEG comment', insertJpegSegment(jpeg, 0xfe, LATITUDE), jpeg],
  ['the video of a motion photo', Buffer.concat([jpeg, readSample('location.mp4')]), jpeg],
  ['a second JPEG image', Buffer.concat([jpeg, createJpegWithExif()]), jpeg],
  ['PNG EXIF', insertPngChunk('eXIf', createExif(1)), png],
  ['PNG text', insertPngChunk('iTXt', LATITUDE), png],
  ['WebP EXIF', appendWebpChunk('EXIF', 0x08, createExif(1)), webp],
  ['WebP XMP', appendWebpChunk('XMP ', 0x04, LATITUDE), webp],
])('removes %s', (_name, image, expected) => {
  expect(sanitize(image)).toEqual(expected);
});

describe.each([
  ['JPEG', createJpegWithExif],
  ['PNG', (exif) => insertPngChunk('eXIf', exif)],
  ['WebP', (exif) => appendWebpChunk('EXIF', 0x08, exif)],
])('a rotated %s', (_name, createImage) => {
  test.each([false, true])('keeps only its orientation (little-endian: %s)', (isLittleEndian) => {
    expect(sanitize(createImage(createExif(6, isLittleEndian)))).toEqual(
      createImage(ROTATION_ONLY_EXIF),
    );
  });
});

test('keeps the colour profile of a JPEG', () => {
  const image = insertJpegSegment(jpeg, 0xe2, 'ICC_PROFILE\0', 'Display P3');
  expect(sanitize(image)).toEqual(image);
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['HEIC', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
  ['GIF', Buffer.from('GIF89a')],
  ['a truncated JPEG', jpeg.subarray(0, -10)],
  ['a truncated PNG', png.subarray(0, -20)],
  ['a truncated WebP', webp.subarray(0, -10)],
])('refuses %s', (_name, bytes) => {
  expect(() => sanitize(bytes)).toThrow(expect.objectContaining({ code: 'photo_unsupported' }));
});
