import { findLinks } from '@/models/links';

test.each([
  ['See https://example.com/a?b=1.', 'https://example.com/a?b=1'],
  ['(www.example.com)', 'https://www.example.com'],
  ['Https://example.com/Menu', 'https://example.com/Menu'],
  ['http://example.com', 'http://example.com'],
  ['https://example.com/@anna', 'https://example.com/@anna'],
  ['https://example.org/wiki/Pie_(food)', 'https://example.org/wiki/Pie_(food)'],
  ['Write to anna@example.com!', 'mailto:anna@example.com'],
])('%s links to %s', (text, expectedUrl) => {
  expect(findLinks(text).map(({ url }) => url)).toEqual([expectedUrl]);
});

test.each([
  'At 9.30, or later...maybe',
  'Tickets.pdf',
  'javascript:alert(document.cookie)',
  'file:///data/notes.txt',
  'ftp://example.com/file',
  'https://bank.example.com@example.org/login',
  '\u202ehttps://example.com',
])('%j has no link', (text) => {
  expect(findLinks(text)).toEqual([]);
});

test('the indexes of a link count UTF-16 code units', () => {
  const text = '🎂 at example.com today';

  const [{ startIndex, endIndex }] = findLinks(text);

  expect(text.slice(startIndex, endIndex)).toBe('example.com');
});
