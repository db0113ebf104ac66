import { createDisplayContext } from '../../../__integration__/support/displayContext';
import { formatDistance, formatKilometerPost, formatNumber, getLocalizedName, joinDetails } from '../format';

it('formatNumber groups thousands and rounds', () => {
  expect(formatNumber(12345.67, 1)).toBe('12,345.7');
});

it.each([
  [0, '0+000'],
  [12.5, '12+500'],
  [2.05, '2+050'],
  [2.9996, '3+000'],
])('formatKilometerPost writes %d as "%s"', (kilometer, expected) => {
  expect(formatKilometerPost(kilometer)).toBe(expected);
});

it.each([
  [0.847, '850\u00A0m'],
  [0.998, '1.0\u00A0km'],
  [2.14, '2.1\u00A0km'],
  [9.97, '10\u00A0km'],
  [1234.2, '1,234\u00A0km'],
])('formatDistance writes %d km as "%s"', (distanceKm, expected) => {
  expect(formatDistance(distanceKm, createDisplayContext().t)).toBe(expected);
});

it('joinDetails leaves out missing parts', () => {
  expect(joinDetails(['a', null, '', false, 'b'])).toBe('a · b');
});

it('getLocalizedName falls back to Thai without an English name', () => {
  expect(getLocalizedName({ name: 'บางบาล', nameEn: null }, 'en')).toBe('บางบาล');
});
