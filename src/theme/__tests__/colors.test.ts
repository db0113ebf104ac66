import { THEMES } from '../colors';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first) + 0.05, getLuminance(second) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

it.each(Object.values(THEMES))('every text pair of the $scheme theme reaches 4.5:1', ({ colors, tones }) => {
  const combine = (foregrounds: string[], backgrounds: string[]) =>
    foregrounds.flatMap((foreground) => backgrounds.map((background) => ({ foreground, background })));
  const pairs = [
    ...combine([colors.text, colors.textSecondary, colors.accent], [colors.page, colors.card, colors.input]),
    ...combine([colors.onHeader, colors.onHeaderSecondary], [colors.header, colors.headerRaised]),
    ...combine([colors.onAccent], [colors.accent]),
    ...combine([colors.onVideo], [colors.live, colors.video]),
    ...Object.values(tones),
  ];

  expect(pairs.filter(({ foreground, background }) => getContrast(foreground, background) < MIN_TEXT_CONTRAST)).toEqual(
    [],
  );
});
