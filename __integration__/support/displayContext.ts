import { createI18n, type Language } from '../../src/i18n';
import type { DisplayContext } from '../../src/lib/displayContext';

/** 18:05 on 10 January 2027 in Thailand. */
export const FIXED_NOW = Date.parse('2027-01-10T18:05:00+07:00');

/** An RFC 3339 time on the day of FIXED_NOW, from a clock time such as "17:55". */
export function getTimeToday(clockTime: string) {
  return `2027-01-10T${clockTime}:00+07:00`;
}

export function createDisplayContext(language: Language = 'en', now = FIXED_NOW): DisplayContext {
  return { t: createI18n(language).t, language, now };
}
