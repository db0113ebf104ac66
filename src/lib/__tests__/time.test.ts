import * as fc from 'fast-check';

import { createDisplayContext, FIXED_NOW } from '../../../__integration__/support/displayContext';
import {
  DAY_MS,
  formatClockTime,
  formatDuration,
  formatFullTimestamp,
  formatHourRange,
  formatTimestamp,
  HOUR_MS,
  MINUTE_MS,
} from '../time';

afterEach(() => jest.restoreAllMocks());

describe('formatClockTime', () => {
  it('agrees with the Asia/Bangkok time zone at any instant', () => {
    const reference = new Intl.DateTimeFormat('en-GB', { timeZone: 'Asia/Bangkok', timeStyle: 'short' });
    const instants = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2100, 0) });

    fc.assert(
      fc.property(instants, (instant) => formatClockTime(instant) === reference.format(instant)),
      { seed: 7 },
    );
  });

  it('ignores the time zone of the phone', () => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(480);
    jest.spyOn(Date.prototype, 'getHours').mockReturnValue(2);

    expect(formatClockTime('2027-01-10T10:55:00Z')).toBe('17:55');
  });

  it('needs no time zone data, which dayjs misreads on Hermes', () => {
    const throwUnsupported = () => {
      throw new RangeError('time zone data is unavailable');
    };
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(throwUnsupported);
    jest.spyOn(Date.prototype, 'toLocaleString').mockImplementation(throwUnsupported);

    expect(formatClockTime('2027-01-10T10:55:00Z')).toBe('17:55');
  });
});

describe('formatTimestamp', () => {
  it.each([
    ['today in Thailand, though yesterday in UTC', '2027-01-09T17:00:00Z', 'en', '00:00'],
    ['yesterday', '2027-01-09T16:59:00Z', 'en', '9\u00A0Jan 23:59'],
    ['another year', '2026-12-31T01:00:00Z', 'en', '31\u00A0Dec\u00A02026 08:00'],
    ['today in Thai', '2027-01-10T10:55:00Z', 'th', '17:55\u00A0น.'],
    ['another year in the Buddhist era', '2026-12-31T01:00:00Z', 'th', '31\u00A0ธ.ค.\u00A02569 08:00\u00A0น.'],
  ] as const)('formats %s', (_case, instant, language, expected) => {
    expect(formatTimestamp(instant, FIXED_NOW, language)).toBe(expected);
  });
});

it('formatFullTimestamp changes the year at midnight in Thailand', () => {
  expect(formatFullTimestamp('2026-12-31T17:00:00Z', 'th')).toBe('1\u00A0ม.ค.\u00A02570 00:00\u00A0น.');
});

it('formatHourRange crosses midnight', () => {
  expect(formatHourRange('2027-01-10T23:00:00+07:00')).toBe('23:00–00:00');
});

it.each([
  [-MINUTE_MS, 'under 1 min'],
  [MINUTE_MS - 1, 'under 1 min'],
  [41 * MINUTE_MS, '41 min'],
  [3 * HOUR_MS, '3 h'],
  [5 * HOUR_MS + 12 * MINUTE_MS, '5 h 12 min'],
  [DAY_MS + 3 * HOUR_MS + MINUTE_MS, '1 day 3 h'],
  [3 * DAY_MS + 5 * HOUR_MS, '3 days'],
])('formatDuration writes %d ms as "%s"', (durationMs, expected) => {
  expect(formatDuration(durationMs, createDisplayContext().t)).toBe(expected);
});
