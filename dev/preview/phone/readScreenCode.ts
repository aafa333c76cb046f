import { decodeQRBatch } from 'qr/decode.js';

/** Excludes icons. */
const MIN_CODE_SIZE_PX = 120;
const RASTER_SIZE_PX = 600;
const QUIET_ZONE_PX = 60;

async function rasterizeSvg(svg: SVGSVGElement): Promise<ImageData> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await image.decode();

  const canvasSize = RASTER_SIZE_PX + 2 * QUIET_ZONE_PX;
  const context = new OffscreenCanvas(canvasSize, canvasSize).getContext('2d');
  if (!context) {
    throw new Error('OffscreenCanvas has no 2d context.');
  }
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvasSize, canvasSize);
  context.drawImage(image, QUIET_ZONE_PX, QUIET_ZONE_PX, RASTER_SIZE_PX, RASTER_SIZE_PX);
  return context.getImageData(0, 0, canvasSize, canvasSize);
}

/** Decodes the QR code that `page` displays. Resolves to null if it displays none. */
export async function readScreenCode(page = document): Promise<string | null> {
  const candidates = [...page.querySelectorAll('svg')].filter(
    (svg) => svg.getBoundingClientRect().width >= MIN_CODE_SIZE_PX,
  );
  const images = await Promise.all(candidates.map(rasterizeSvg));
  const results = await decodeQRBatch(images);
  return results.flat().find((result) => typeof result === 'string') ?? null;
}
