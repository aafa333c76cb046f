import { applyZoomStep, MAX_SCALE } from '@/screens/media/viewer/zoomTransform';

const LAYOUT = { viewport: { width: 300, height: 600 }, image: { width: 300, height: 200 } };
const CENTER = { x: 0, y: 0 };
const FITTED = { ...CENTER, scale: 1 };

const zoomAt = (transform, point, scaleFactor) =>
  applyZoomStep(transform, { scaleFactor, from: point, to: point }, LAYOUT);

test('a zoom keeps the touched point in place', () => {
  expect(zoomAt(FITTED, { x: 100, y: 0 }, 2)).toEqual({ scale: 2, x: -100, y: 0 });
});

test('a zoom stops at the maximum scale', () => {
  expect(zoomAt(FITTED, CENTER, 100).scale).toBe(MAX_SCALE);
});

test('zooming out fully centres the image', () => {
  expect(zoomAt({ scale: 4, x: 300, y: -90 }, CENTER, 0.1)).toEqual(FITTED);
});

test('a drag stops at the edge of the image', () => {
  const step = { scaleFactor: 1, from: CENTER, to: { x: 900, y: 900 } };

  expect(applyZoomStep({ ...CENTER, scale: 2 }, step, LAYOUT)).toEqual({ scale: 2, x: 150, y: 0 });
});
