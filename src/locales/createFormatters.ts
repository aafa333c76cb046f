import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import type { Locale } from 'date-fns/locale';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { nl } from 'date-fns/locale/nl';
import type { TFunction } from 'i18next';

import type { Language } from '@/models/language';

/** Imported one by one: the `date-fns/locale` index would add every locale to the bundle. */
const DATE_LOCALES: Record<Language, Locale> = { de, en: enUS, es, fr, nl };

const DAYS_PER_WEEK = 7;
const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const GIGABYTE = 1024 * MEGABYTE;

export interface Formatters {
  /** "9:38" */
  formatTime: (timeMs: number) => string;
  /** "Today", "Yesterday", "Thursday", "2 Jan" or "2 Jan 2025" */
  formatDay: (timeMs: number) => string;
  /** "January 2027" */
  formatMonth: (timeMs: number) => string;
  /** The time if `timeMs` is today, and otherwise the day. */
  formatTimeOrDay: (timeMs: number) => string;
  /** For use inside a sentence: "today, 3:12" or "Tuesday, 9:41" */
  formatDayAndTime: (timeMs: number) => string;
  /** "0:24" or "1:02:03" */
  formatDuration: (durationMs: number) => string;
  /** "20 sec", "12 min" or "1 hr 5 min" */
  formatDurationInWords: (durationMs: number) => string;
  /** "12 kB" or "3.1 MB" */
  formatSize: (byteCount: number) => string;
}

interface FormatterOptions {
  t: TFunction;
  language: Language;
  uses24HourClock: boolean;
  /** Any time in the current calendar day. */
  todayMs: number;
}

function splitDuration(durationMs: number): Record<'hours' | 'minutes' | 'seconds', number> {
  const totalSeconds = Math.max(0, Math.round(durationMs / 1000));
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function roundToTenths(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Dutch, French and Spanish capitalize a weekday or month only at the start of a text. */
function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatDuration(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  const leadingFields = hours > 0 ? `${hours}:${padToTwoDigits(minutes)}` : minutes;
  return `${leadingFields}:${padToTwoDigits(seconds)}`;
}

export function createFormatters({
  t,
  language,
  uses24HourClock,
  todayMs,
}: FormatterOptions): Formatters {
  const patterns = t('formats.patterns', { returnObjects: true });
  const timesByMinuteOfDay: Record<number, string> = {};

  function formatWithPattern(timeMs: number, patternName: keyof typeof patterns): string {
    return format(timeMs, patterns[patternName], { locale: DATE_LOCALES[language] });
  }

  /** Cached, because each bubble calls it twice and `format` parses its pattern on every call. */
  function formatTime(timeMs: number): string {
    const date = new Date(timeMs);
    const minuteOfDay = date.getHours() * 60 + date.getMinutes();
    const patternName = uses24HourClock ? 'time24' : 'time12';
    return (timesByMinuteOfDay[minuteOfDay] ??= formatWithPattern(timeMs, patternName));
  }

  function formatWeekdayOrDate(timeMs: number): string {
    const ageInDays = differenceInCalendarDays(todayMs, timeMs);
    if (Math.abs(ageInDays) < DAYS_PER_WEEK) return formatWithPattern(timeMs, 'weekday');
    return formatWithPattern(timeMs, isSameYear(todayMs, timeMs) ? 'date' : 'dateWithYear');
  }

  function formatDay(timeMs: number): string {
    const ageInDays = differenceInCalendarDays(todayMs, timeMs);
    if (ageInDays === 0) return t('formats.today');
    if (ageInDays === 1) return t('formats.yesterday');
    return capitalizeFirstLetter(formatWeekdayOrDate(timeMs));
  }

  function formatMonth(timeMs: number): string {
    return capitalizeFirstLetter(formatWithPattern(timeMs, 'month'));
  }

  function formatTimeOrDay(timeMs: number): string {
    return differenceInCalendarDays(todayMs, timeMs) === 0 ? formatTime(timeMs) : formatDay(timeMs);
  }

  function formatDayAndTime(timeMs: number): string {
    const ageInDays = differenceInCalendarDays(todayMs, timeMs);
    const time = formatTime(timeMs);
    if (ageInDays === 0) return t('formats.todayAndTime', { time });
    if (ageInDays === 1) return t('formats.yesterdayAndTime', { time });
    return t('formats.dayAndTime', { day: formatWeekdayOrDate(timeMs), time });
  }

  function formatDurationInWords(durationMs: number): string {
    const { hours, minutes, seconds } = splitDuration(durationMs);
    if (hours > 0) return t('formats.hoursAndMinutes', { hours, minutes });
    return minutes > 0 ? t('formats.minutes', { minutes }) : t('formats.seconds', { seconds });
  }

  function formatSize(byteCount: number): string {
    if (byteCount >= GIGABYTE) {
      return t('formats.gigabytes', { size: roundToTenths(byteCount / GIGABYTE) });
    }
    if (byteCount >= MEGABYTE) {
      return t('formats.megabytes', { size: roundToTenths(byteCount / MEGABYTE) });
    }
    return t('formats.kilobytes', { size: Math.ceil(byteCount / KILOBYTE) });
  }

  return {
    formatTime,
    formatDay,
    formatMonth,
    formatTimeOrDay,
    formatDayAndTime,
    formatDuration,
    formatDurationInWords,
    formatSize,
  };
}
