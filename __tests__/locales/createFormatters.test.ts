import { createFormatters } from '@/locales/createFormatters';
import { createI18n } from '@/locales/createI18n';

const options = {
  t: createI18n(['en-GB']).t,
  language: 'en',
  todayMs: Date.parse('2027-01-09T00:00'),
};
const formatters = createFormatters({ ...options, uses24HourClock: true });

test.each([
  ['2027-01-09T09:38', '9:38'],
  ['2027-01-08T23:59', 'Yesterday'],
  ['2027-01-07T12:00', 'Thursday'],
  ['2027-01-02T12:00', '2 Jan'],
  ['2026-12-24T12:00', '24 Dec 2026'],
])('formatTimeOrDay shows %s as %s', (localTime, expected) => {
  expect(formatters.formatTimeOrDay(Date.parse(localTime))).toBe(expected);
});

test.each([
  ['2027-01-09T03:12', 'today, 3:12'],
  ['2027-01-08T18:00', 'yesterday, 18:00'],
  ['2027-01-12T09:41', 'Tuesday, 9:41'],
])('formatDayAndTime shows %s as %s', (localTime, expected) => {
  expect(formatters.formatDayAndTime(Date.parse(localTime))).toBe(expected);
});

test('formatTime follows the 12-hour clock setting', () => {
  const { formatTime } = createFormatters({ ...options, uses24HourClock: false });

  expect(formatTime(Date.parse('2027-01-09T18:05'))).toBe('6:05 PM');
});

test.each([
  [0, '0:00'],
  [59_600, '1:00'],
  [3_723_000, '1:02:03'],
])('formatDuration shows %d ms as %s', (durationMs, expected) => {
  expect(formatters.formatDuration(durationMs)).toBe(expected);
});

test.each([
  [20_000, '20\u00a0sec'],
  [724_000, '12\u00a0min'],
  [3_900_000, '1\u00a0hr 5\u00a0min'],
])('formatDurationInWords shows %d ms as %s', (durationMs, expected) => {
  expect(formatters.formatDurationInWords(durationMs)).toBe(expected);
});

test.each([
  [0, '0\u00a0kB'],
  [1, '1\u00a0kB'],
  [3_250_000, '3.1\u00a0MB'],
  [100 * 2 ** 20, '100\u00a0MB'],
  [1.5 * 2 ** 30, '1.5\u00a0GB'],
])('formatSize shows %d bytes as %s', (byteCount, expected) => {
  expect(formatters.formatSize(byteCount)).toBe(expected);
});

describe('in other languages', () => {
  function createLocalFormatters(language) {
    const { t } = createI18n([language]);
    return createFormatters({ ...options, t, language, uses24HourClock: true });
  }

  test.each([
    ['de', '24. Dez. 2026'],
    ['es', '24 dic 2026'],
    ['fr', '24 déc. 2026'],
    ['nl', '24 dec. 2026'],
  ])('a date in %s is %s', (language, expected) => {
    const { formatDay } = createLocalFormatters(language);
    expect(formatDay(Date.parse('2026-12-24T12:00'))).toBe(expected);
  });

  test('a French weekday is capitalized alone but not inside a sentence', () => {
    const { formatDay, formatDayAndTime } = createLocalFormatters('fr');
    const timeMs = Date.parse('2027-01-07T09:05');
    expect([formatDay(timeMs), formatDayAndTime(timeMs)]).toEqual(['Jeudi', 'jeudi, 09:05']);
  });

  test('a size has the local decimal separator and unit', () => {
    expect(createLocalFormatters('fr').formatSize(3.1 * 1024 * 1024)).toBe('3,1\u00a0Mo');
  });

  test('a duration has local units', () => {
    expect(createLocalFormatters('de').formatDurationInWords(65 * 60_000)).toBe(
      '1\u00a0Std. 5\u00a0Min.',
    );
  });
});
