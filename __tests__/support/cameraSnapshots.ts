/** Stand-ins for the `Image` objects of react-native-nitro-image. */
import encodeQR from 'qr';

const BLACK = [0, 0, 0, 255];
const WHITE = [255, 255, 255, 255];

function createSnapshot(rows: boolean[][], pixelFormat: string) {
  const size = { width: rows[0].length, height: rows.length };
  const { buffer } = Uint8Array.from(rows.flat().flatMap((isDark) => (isDark ? BLACK : WHITE)));
  return {
    ...size,
    dispose: jest.fn(),
    toRawPixelDataAsync: async () => ({ ...size, buffer, pixelFormat }),
  };
}

export function createQrSnapshot(text: string) {
  return createSnapshot(encodeQR(text, 'raw', { border: 4, scale: 4 }), 'RGBA');
}

export function createBlankSnapshot(pixelFormat = 'RGBA') {
  return createSnapshot(Array(64).fill(Array(64).fill(false)), pixelFormat);
}
