import { chromium } from '@playwright/test';
import path from 'node:path';

import { loadEnvironmentFile, runScript } from '../dev/runScript';
import { findChromium } from '../dev/stack/chromium';
import { PROJECT_DIRECTORY } from '../dev/stack/processes';

const ICON_SIZE = 1024;
const NAVY = '#172033';
const BLUE = '#5B82F2';
const WHITE = '#FFFFFF';

// Android masks an adaptive icon to a circle of 61% of its width, which the stone must fit.
const ADAPTIVE_SCALE = 0.74;

// Drawn around the origin. The even-odd rule cuts a road out of the stone, and leaves its centre line standing.
const CAP_PATH = 'M-196 -128 A196 184 0 0 1 196 -128 Z';
const BODY_PATH = `M-196 -104 H196 V222 H-196 Z
  M-34 -56 H34 L136 222 H-136 Z
  M-5 -32 H5 L7 10 H-7 Z M-8 40 H8 L11 102 H-11 Z M-12 138 H12 L16 222 H-16 Z`;
const PLINTH_PATH =
  'M-226 222 H226 a20 20 0 0 1 20 20 v30 a20 20 0 0 1 -20 20 H-226 a20 20 0 0 1 -20 -20 v-30 a20 20 0 0 1 20 -20 Z';

const ICONS = {
  'icon.png': { background: NAVY, capColor: BLUE, scale: 1.1 },
  'adaptive-icon.png': { background: 'none', capColor: BLUE, scale: ADAPTIVE_SCALE },
  'monochrome-icon.png': { background: 'none', capColor: WHITE, scale: ADAPTIVE_SCALE },
};

function drawIcon({ background, capColor, scale }: (typeof ICONS)['icon.png']): string {
  return `<svg width="${ICON_SIZE}" height="${ICON_SIZE}" style="position: fixed; inset: 0">
    <rect width="100%" height="100%" fill="${background}" />
    <g transform="translate(${ICON_SIZE / 2} ${ICON_SIZE / 2}) scale(${scale})">
      <path d="${CAP_PATH}" fill="${capColor}" />
      <path d="${BODY_PATH} ${PLINTH_PATH}" fill="${WHITE}" fill-rule="evenodd" />
    </g>
  </svg>`;
}

async function generateIcons(): Promise<void> {
  loadEnvironmentFile();
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
    for (const [fileName, icon] of Object.entries(ICONS)) {
      await page.setContent(drawIcon(icon));
      await page.screenshot({
        path: path.join(PROJECT_DIRECTORY, 'assets', fileName),
        omitBackground: icon.background === 'none',
      });
    }
  } finally {
    await browser.close();
  }
}

runScript(generateIcons);
