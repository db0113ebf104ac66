// Draws assets/markers/*.png from the theme's colours. Needs Chromium and ImageMagick.
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { loadEnvironmentFile, runScript } from '../dev/runScript';
import { findChromium } from '../dev/stack/chromium';
import { MARKER_ICON_COLORS, MARKER_ICONS, MARKER_SIZES, type MarkerIcon } from '../src/features/map/mapItem';
import { MARKER_COLORS } from '../src/theme/colors';
import { MARKER_FOREGROUND_COLOR } from '../src/theme/mapColors';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets', 'markers');
const PIXEL_RATIOS = [1, 2, 3];

const TRAFFIC_LIGHT_LAMPS = [15.4, 20, 24.6].map((y) => `<circle cx="20" cy="${y}" r="1.6" stroke="none"/>`).join('');

/** Glyphs on a 40 × 40 grid, stroked in the foreground colour. `currentColor` is the marker's own colour. */
const GLYPHS: Record<MarkerIcon, string> = {
  critical: '<path d="M20 13.2v8" stroke-width="3.2"/><path d="M20 26.4v.1" stroke-width="3.6"/>',
  staleFlood: `<path d="M20 13c2.6 3.3 4.8 6 4.8 8.8a4.8 4.8 0 0 1-9.6 0c0-2.8 2.2-5.5 4.8-8.8z" fill="${MARKER_FOREGROUND_COLOR}" stroke-width="1"/>`,
  fault: '<path d="M15.5 15.5l9 9m0-9l-9 9" stroke-width="2.6"/>',
  warning: `<path d="M20 12.8l6.8 12H13.2z" fill="${MARKER_FOREGROUND_COLOR}"/><path d="M20 17v3.4m0 2.8v.1" stroke="currentColor" stroke-width="1.8"/>`,
  unknown: '<circle cx="20" cy="20" r="6.8" stroke-width="1.8"/><path d="M20 16.2V20l2.6 1.8" stroke-width="1.8"/>',
  ok: '<path d="M14.4 20.4l3.8 3.8 7.4-8" stroke-width="2.6"/>',
  trafficCount: '<path d="M15 25v-4m5 4V14.5M25 25v-7" stroke-width="2.8"/>',
  adaptiveSignal: `<rect x="16.8" y="12.8" width="6.4" height="14.4" rx="2.4" fill="${MARKER_FOREGROUND_COLOR}"/><g fill="currentColor">${TRAFFIC_LIGHT_LAMPS}</g><path d="M12.6 16.6q-1.6 3.4 0 6.8M27.4 16.6q1.6 3.4 0 6.8" stroke-width="1.5"/>`,
  signal: `<rect x="16.8" y="12.8" width="6.4" height="14.4" rx="2.4" fill="${MARKER_FOREGROUND_COLOR}"/><g fill="currentColor">${TRAFFIC_LIGHT_LAMPS}</g>`,
  lighting: `<path d="M17.6 23.4c0-2.2-2.4-3-2.4-6a4.8 4.8 0 0 1 9.6 0c0 3-2.4 3.8-2.4 6z" fill="${MARKER_FOREGROUND_COLOR}" stroke-width="1"/><path d="M18 26.6h4"/>`,
};

function createMarkerSvg(icon: MarkerIcon, size: number): string {
  const color = MARKER_ICON_COLORS[icon];
  // A stale flood is grey like every stale value, but its outline keeps it from being overlooked.
  const outlineColor = icon === 'staleFlood' ? MARKER_COLORS.critical : MARKER_FOREGROUND_COLOR;
  return `
    <svg viewBox="0 0 40 40" width="${size}" height="${size}" color="${color}" style="display: block">
      <circle cx="20" cy="20.5" r="17.3" fill="black" opacity="0.16"/>
      <circle cx="20" cy="20" r="16.5" fill="${outlineColor}"/>
      <circle cx="20" cy="20" r="14" fill="${color}"/>
      <g fill="none" stroke="${MARKER_FOREGROUND_COLOR}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">
        ${GLYPHS[icon]}
      </g>
    </svg>`;
}

async function drawMarkerImages(): Promise<void> {
  loadEnvironmentFile();
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const pixelRatio of PIXEL_RATIOS) {
      const page = await browser.newPage({ deviceScaleFactor: pixelRatio });
      const ratioSuffix = pixelRatio === 1 ? '' : `@${pixelRatio}x`;
      for (const icon of MARKER_ICONS) {
        for (const [variant, size] of Object.entries(MARKER_SIZES)) {
          await page.setContent(createMarkerSvg(icon, size));
          const outputPath = path.join(OUTPUT_DIRECTORY, `${icon}-${variant}${ratioSuffix}.png`);
          const screenshot = await page.locator('svg').screenshot({ omitBackground: true });
          // A palette makes each file about a third of the size.
          execFileSync('convert', ['-', '+dither', '-colors', '48', '-strip', outputPath], { input: screenshot });
        }
      }
    }
  } finally {
    await browser.close();
  }
}

runScript(drawMarkerImages);
