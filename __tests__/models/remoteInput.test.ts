import { computeTextEdit, MAX_REMOTE_TEXT_LENGTH, remoteInputSchema } from '@/models/remoteInput';

test.each([
  ['an appended letter', 'مرح', 'مرحب', 0, 'ب'],
  ['a deleted emoji', 'a😀', 'a', 1, ''],
  ['an emoji with the same high surrogate', '😀', '😁', 1, '😁'],
  ['a composed syllable', '안하', '안한', 1, '한'],
  ['an autocorrection', 'teh', 'the ', 2, 'he '],
])('computes the edit for %s', (_, previousText, nextText, deleteCount, text) => {
  expect(computeTextEdit(previousText, nextText)).toEqual({ type: 'text', deleteCount, text });
});

test.each([
  ['a point outside the screen', { type: 'tap', point: { x: 1.01, y: 0 } }],
  ['an unknown key', { type: 'key', key: 'power' }],
  [
    'oversized text',
    { type: 'text', deleteCount: 0, text: 'a'.repeat(MAX_REMOTE_TEXT_LENGTH + 1) },
  ],
])('rejects %s', (_, input) => {
  expect(remoteInputSchema.safeParse(input).success).toBe(false);
});
