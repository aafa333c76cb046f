import { recognizeGesture } from '@/models/screenGesture';

const VIEW_SIZE = { width: 400, height: 400 };
const PORTRAIT = { width: 720, height: 1440 };
const LANDSCAPE = { width: 1440, height: 720 };
const CENTER = { x: 200, y: 200 };

function recognizeTap(position, screenSize) {
  return recognizeGesture(
    { start: position, end: position, durationMs: 80 },
    VIEW_SIZE,
    screenSize,
  );
}

test.each([
  [PORTRAIT, { x: 100, y: 0 }, { x: 0, y: 0 }],
  [PORTRAIT, { x: 300, y: 400 }, { x: 1, y: 1 }],
  [LANDSCAPE, { x: 400, y: 100 }, { x: 1, y: 0 }],
  [LANDSCAPE, { x: 0, y: 300 }, { x: 0, y: 1 }],
])('on a screen of %j, maps %j to the corner %j', (screenSize, position, point) => {
  expect(recognizeTap(position, screenSize)).toEqual({ type: 'tap', point });
});

test.each([
  [PORTRAIT, { x: 99, y: 200 }],
  [LANDSCAPE, { x: 200, y: 301 }],
])('on a screen of %j, discards the letterbox tap at %j', (screenSize, position) => {
  expect(recognizeTap(position, screenSize)).toBeNull();
});

test('an unsteady hold is a long press', () => {
  const stroke = { start: CENTER, end: { x: 206, y: 195 }, durationMs: 600 };

  expect(recognizeGesture(stroke, VIEW_SIZE, PORTRAIT).type).toBe('long_press');
});

test('a swipe into the letterbox ends at the edge', () => {
  const stroke = { start: CENTER, end: { x: 20, y: 200 }, durationMs: 300 };

  expect(recognizeGesture(stroke, VIEW_SIZE, PORTRAIT)).toEqual({
    type: 'swipe',
    point: { x: 0.5, y: 0.5 },
    endPoint: { x: 0, y: 0.5 },
    durationMs: 300,
  });
});
