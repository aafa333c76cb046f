import {
  containsAllTerms,
  createExcerpt,
  getSearchableText,
  parseSearchTerms,
} from '@/models/search';

test.each([
  ['CAFE', 'At the café'],
  ['café', 'At the CAFE'],
  ['cafe\u0301', 'At the caf\u00e9'],
  ['strasse', 'Hauptstraße 4'],
  ['soeur', 'Ma sœur'],
  ['istanbul', 'İSTANBUL'],
  ["dad's", 'Dad’s birthday'],
  [' sunday  lunch ', 'Lunch on\nSunday?'],
  ['(1+1)', 'Offer (1+1)'],
  ['🎂', 'Happy birthday 🎂'],
])('the query %j matches %j', (query, text) => {
  expect(containsAllTerms(text, parseSearchTerms(query))).toBe(true);
});

test('a text that lacks one term does not match', () => {
  expect(containsAllTerms('Lunch on Sunday?', parseSearchTerms('lunch monday'))).toBe(false);
});

test.each([
  { kind: 'text', text: 'Train at noon' },
  { kind: 'photo', caption: 'Our train' },
  { kind: 'video', caption: 'Our train' },
  { kind: 'file', name: 'Train.pdf', caption: '' },
  { kind: 'file', name: 'Tickets.pdf', caption: 'For the train' },
])('the content %j is searchable', (content) => {
  expect(containsAllTerms(getSearchableText(content), ['train'])).toBe(true);
});

test('an excerpt starts shortly before the first match', () => {
  const excerpt = createExcerpt('one two three four five six Café seven', ['cafe']);

  expect(excerpt.map(({ text }) => text).join(' ')).toBe('… three four five six Café seven');
});

test('an excerpt marks the words that contain a term', () => {
  const excerpt = createExcerpt('The cafés open on Sunday', ['cafe', 'sun']);

  expect(excerpt.map(({ isMatch }) => isMatch)).toEqual([false, true, false, false, true]);
});
