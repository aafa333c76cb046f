import decodeQR from 'qr/decode.js';
import type { Image, RawPixelData } from 'react-native-nitro-image';

/** Decoding runs on the JavaScript thread, and its cost is proportional to the pixel count. */
const MAX_EDGE_PIXELS = 640;

async function readDownscaledPixels(image: Image): Promise<RawPixelData> {
  const scale = MAX_EDGE_PIXELS / Math.max(image.width, image.height);
  if (scale >= 1) {
    return image.toRawPixelDataAsync();
  }
  const downscaledImage = await image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  return downscaledImage.toRawPixelDataAsync().finally(() => downscaledImage.dispose());
}

/**
 * Resolves to the text of the QR code in `snapshot`, or to null if none is readable. Disposes of
 * `snapshot`, because its native bitmap is otherwise held until garbage collection.
 */
export async function decodeSnapshot(snapshot: Image): Promise<string | null> {
  const pixels = await readDownscaledPixels(snapshot).finally(() => snapshot.dispose());
  const { buffer, width, height, pixelFormat } = pixels;
  if (pixelFormat !== 'RGBA') {
    throw new Error(`Expected pixelFormat RGBA, received ${pixelFormat}`);
  }
  try {
    return decodeQR({ data: new Uint8Array(buffer), width, height }, { format: pixelFormat });
  } catch {
    // The decoder throws a plain Error for every image without a readable code.
    return null;
  }
}
