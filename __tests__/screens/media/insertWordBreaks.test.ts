import { insertWordBreaks } from '@/screens/media/insertWordBreaks';

test('a zero-width space follows every underscore', () => {
  expect(insertWordBreaks('Train_to_Leeds.pdf')).toBe('Train_\u200bto_\u200bLeeds.pdf');
});
