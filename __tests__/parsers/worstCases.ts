/** Structurally valid inputs that maximise a parser's work, for tests and bench/parsers.bench.ts. */
import { deflateRawSync } from 'node:zlib';

const RATCHET_KEY_OFFSET = 18;

function repeatHex(hex: string, count: number) {
  return Buffer.alloc((hex.length / 2) * count, hex, 'hex');
}

function encodeIntegers(...values: number[]) {
  return Buffer.from(Uint32Array.from(values).buffer).swap32();
}

/** Each function returns an image with `count` empty segments of a type that is retained. */
export const FRAGMENTED_IMAGE_FACTORIES = {
  JPEG: (count: number) =>
    Buffer.concat([repeatHex('ffd8', 1), repeatHex('ffdb0002', count), repeatHex('ffd9', 1)]),
  PNG: (count: number) =>
    Buffer.concat([
      repeatHex('89504e470d0a1a0a', 1),
      repeatHex('000000004944415400000000', count),
      repeatHex('0000000049454e4400000000', 1),
    ]),
  WebP(count: number) {
    const webp = Buffer.concat([Buffer.from('RIFF....WEBP'), repeatHex('414e4d4600000000', count)]);
    webp.writeUInt32LE(webp.length - 8, 4);
    return webp;
  },
};

function createBox(type: string, ...contents: Uint8Array[]) {
  const data = Buffer.concat(contents);
  return Buffer.concat([encodeIntegers(data.length + 8), Buffer.from(type), data]);
}

export function createEmptyBoxes(count: number) {
  return repeatHex(createBox('udta').toString('hex'), count);
}

/** Every chunk of the track starts at offset 0 and has `chunkSizeBytes`. */
export function createDataTrack(chunkCount: number, chunkSizeBytes: number) {
  const sampleTable = createBox(
    'stbl',
    createBox('stco', encodeIntegers(0, chunkCount), Buffer.alloc(4 * chunkCount)),
    createBox('stsc', encodeIntegers(0, 1, 1, 1, 1)),
    createBox('stsz', encodeIntegers(0, chunkSizeBytes, chunkCount)),
  );
  const handler = createBox('hdlr', encodeIntegers(0, 0), Buffer.from('meta'));
  return createBox('trak', createBox('mdia', handler, createBox('minf', sampleTable)));
}

export function createVideo(movieContents: Uint8Array, mediaSizeBytes: number) {
  return Buffer.concat([
    createBox('ftyp', Buffer.from('isom')),
    createBox('moov', movieContents),
    createBox('mdat', Buffer.alloc(mediaSizeBytes)),
  ]);
}

/** DEFLATE data that is about a thousandth of `sizeBytes`. */
export function createDecompressionBomb(sizeBytes: number) {
  return deflateRawSync(Buffer.alloc(sizeBytes, ' '));
}

/** Unicode normalisation sorts these combining marks, in quadratic time. */
export function createUnorderedMarks(length: number) {
  return '\u0301'.repeat(length / 2) + '\u0316'.repeat(length / 2);
}

/** Gives `envelope` a new ratchet key, so that the receiver follows both counters. */
export function forgeRatchetHeader(envelope, previousChainLength: number, index: number) {
  const frame = Buffer.from(envelope.ct, 'base64');
  frame[RATCHET_KEY_OFFSET] ^= 1;
  frame.set(encodeIntegers(previousChainLength, index), RATCHET_KEY_OFFSET + 32);
  return { ...envelope, ct: frame.toString('base64') };
}
