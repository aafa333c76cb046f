import type { Dimensions } from '@/models/dimensions';

/** Draws `source` at the given dimensions. Transparent areas become white. */
export async function encodeJpeg(
  source: CanvasImageSource,
  { width, height }: Dimensions,
  quality: number,
): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('getContext("2d") returned null.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await blob.arrayBuffer());
}
