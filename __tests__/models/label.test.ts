import { parseLabel } from '@/models/label';

test.each([
  ['surrounding and repeated whitespace', '  Aunt \n May ', 'Aunt May'],
  ['a decomposed accent', 'Rene\u0301e', 'Ren\u00e9e'],
  ['invisible characters', 'M\u200bum\u202e', 'Mum'],
])('a label with %s is normalised', (_description, input, expected) => {
  expect(parseLabel(input)).toBe(expected);
});

test('the limit of 30 counts code points', () => {
  expect(parseLabel('🌻'.repeat(30))).toBe('🌻'.repeat(30));
});

test('a label of 31 characters is refused', () => {
  expect(() => parseLabel('a'.repeat(31))).toThrow(
    expect.objectContaining({ code: 'label_too_long' }),
  );
});
