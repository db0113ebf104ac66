import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/th';
import buddhistEra from 'dayjs/plugin/buddhistEra';
import utc from 'dayjs/plugin/utc';
import type { TFunction } from 'i18next';

import type { Language } from '../i18n';

dayjs.extend(utc);
dayjs.extend(buddhistEra);

/** Epoch milliseconds, or an RFC 3339 string. */
export type Instant = number | string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const THAILAND_OFFSET_MS = 7 * HOUR_MS;
const MAX_DAYS_WITH_HOURS = 2;

// No-break spaces keep a date, and a time with its suffix, on one line.
const TEMPLATES: Record<Language, { time: string; date: string; dateWithYear: string }> = {
  en: { time: 'HH:mm', date: 'D\u00A0MMM', dateWithYear: 'D\u00A0MMM\u00A0YYYY' },
  th: { time: 'HH:mm\u00A0[น.]', date: 'D\u00A0MMM', dateWithYear: 'D\u00A0MMM\u00A0BBBB' },
};

export function toEpochMs(instant: Instant): number {
  return typeof instant === 'number' ? instant : Date.parse(instant);
}

/**
 * Returns a UTC-mode value whose fields read as the time in Thailand. The offset is fixed because
 * dayjs's timezone plugin is wrong on Hermes, and Thailand has no daylight saving time.
 */
function toThailandTime(instant: Instant, language: Language = 'en'): Dayjs {
  return dayjs.utc(toEpochMs(instant) + THAILAND_OFFSET_MS).locale(language);
}

export function isSameDay(first: Instant, second: Instant): boolean {
  return toThailandTime(first).isSame(toThailandTime(second), 'day');
}

/** "17:55", without a suffix in either language. */
export function formatClockTime(instant: Instant): string {
  return toThailandTime(instant).format('HH:mm');
}

/** "17:00–18:00". */
export function formatHourRange(hourStart: Instant): string {
  return `${formatClockTime(hourStart)}–${formatClockTime(toEpochMs(hourStart) + HOUR_MS)}`;
}

/** "2 Jan", with the year unless it is the year of `now`. */
export function formatDate(instant: Instant, now: number, language: Language): string {
  const time = toThailandTime(instant, language);
  const { date, dateWithYear } = TEMPLATES[language];
  return time.format(time.year() === toThailandTime(now).year() ? date : dateWithYear);
}

/** "17:55" on the day of `now`, otherwise "2 Jan 17:55". */
export function formatTimestamp(instant: Instant, now: number, language: Language): string {
  const time = toThailandTime(instant).format(TEMPLATES[language].time);
  return isSameDay(instant, now) ? time : `${formatDate(instant, now, language)} ${time}`;
}

/** "2 Jan 2027 17:55", for text that is read later, such as a shared message. */
export function formatFullTimestamp(instant: Instant, language: Language): string {
  const { dateWithYear, time } = TEMPLATES[language];
  return toThailandTime(instant, language).format(`${dateWithYear} ${time}`);
}

/** "41 min", "5 h 12 min", "1 day 3 h" or "3 days", rounded down. */
export function formatDuration(durationMs: number, t: TFunction): string {
  if (durationMs < MINUTE_MS) return t('common.duration.underMinute');

  const days = Math.floor(durationMs / DAY_MS);
  const hours = Math.floor((durationMs % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  const parts: string[] = [];
  if (days > 0) parts.push(t('common.duration.days', { count: days }));
  if (hours > 0 && days <= MAX_DAYS_WITH_HOURS) {
    parts.push(t('common.duration.hours', { count: hours }));
  }
  if (minutes > 0 && days === 0) parts.push(t('common.duration.minutes', { count: minutes }));
  return parts.join(' ');
}
