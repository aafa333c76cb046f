import fc from 'fast-check';

import { remoteInputSchema } from '@/models/remoteInput';

import { createScrollGesture, movePoint } from '../../desktop/screens/call/pointerMath';
import { getRunParameters } from '../support/properties';

test('the cursor stops at the edge of the screen', () => {
  expect(movePoint({ x: 0.98, y: 0.01 }, { x: 0.04, y: -0.02 })).toEqual({ x: 1, y: 0 });
});

test('scrolling down swipes up', () => {
  expect(createScrollGesture({ x: 0.5, y: 0.75 }, 0.25).endPoint).toEqual({ x: 0.5, y: 0.5 });
});

test('any scroll is a valid swipe that is too long to be a tap', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(fraction, fraction, fc.double({ noNaN: true }), (x, y, distance) => {
      const { point, endPoint } = remoteInputSchema.parse(createScrollGesture({ x, y }, distance));
      expect(Math.abs(endPoint.y - point.y)).toBeGreaterThan(0.05);
    }),
    getRunParameters(100),
  );
});
