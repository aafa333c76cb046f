/** Small real images and videos, and functions that add metadata to them. */
import { readFileSync } from 'node:fs';

/** The latitude in every sample that has a location. */
export const LATITUDE = '48.8577';

export function readSample(fileName: string) {
  return readFileSync(`${__dirname}/../fixtures/media/${fileName}`);
}

/** EXIF data with a description that holds `LATITUDE`, and an orientation. */
export function createExif(orientation: number, isLittleEndian = false) {
  const tiff = Buffer.alloc(46);
  const view = new DataView(tiff.buffer);
  tiff.write(isLittleEndian ? 'II' : 'MM');
  tiff.write(LATITUDE, 38);
  const shortsByOffset = { 2: 42, 8: 2, 10: 0x010e, 12: 2, 22: 0x0112, 24: 3, 30: orientation };
  const longsByOffset = { 4: 8, 14: 8, 18: 38, 26: 1 };
  for (const [offset, value] of Object.entries(shortsByOffset))
    view.setUint16(Number(offset), value, isLittleEndian);
  for (const [offset, value] of Object.entries(longsByOffset))
    view.setUint32(Number(offset), value, isLittleEndian);
  return tiff;
}

export function insertJpegSegment(jpeg: Buffer, marker: number, ...contents) {
  const data = Buffer.concat(contents.map((content) => Buffer.from(content)));
  const header = Buffer.from([0xff, marker, 0, 0]);
  header.writeUInt16BE(data.length + 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), header, data, jpeg.subarray(2)]);
}

export function createJpegWithExif(exif = createExif(1)) {
  return insertJpegSegment(readSample('plain.jpg'), 0xe1, 'Exif\0\0', exif);
}
