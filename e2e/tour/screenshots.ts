import type { CDPSession, Page } from '@playwright/test';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../dev/stack/processes';
import { test } from '../support/fixtures';
import { recordMediaQueries } from './browserScripts';
import { declareScenarioTests, type StateVisit } from './scenario';
import { SCENARIOS } from './scenarios';

interface Phone {
  viewport: { width: number; height: number };
  insets: { top?: number; bottom: number; left?: number; right?: number };
}

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const DEFAULT_FONT_SIZE = 16;
/** Covers the layout passes and the map's redraw after a resize. */
const RENDER_DELAY_MS = 300;

const PHONES = {
  320: { viewport: { width: 320, height: 640 }, insets: { top: 24, bottom: 16 } },
  390: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
} satisfies Record<number, Phone>;

/** Returns the choice that an environment variable names, or all of them when it is not set. */
function filterChoices<Choice extends string | number>(
  variableName: string,
  value: string | undefined,
  choices: Choice[],
): Choice[] {
  const matches = choices.filter((choice) => !value || String(choice) === value);
  if (matches.length === 0) throw new Error(`${variableName} must be one of ${choices.join(', ')}, got ${value}`);
  return matches;
}

const WIDTHS = filterChoices<keyof typeof PHONES>('SCREENSHOT_WIDTH', process.env.SCREENSHOT_WIDTH, [320, 390]);
const COLOR_SCHEMES = filterChoices<'light' | 'dark'>('SCREENSHOT_SCHEME', process.env.SCREENSHOT_SCHEME, [
  'light',
  'dark',
]);
const [TEXT_PERCENT] = filterChoices(
  'SCREENSHOT_TEXT_PERCENT',
  process.env.SCREENSHOT_TEXT_PERCENT,
  [100, 130, 150, 200],
);
// States are reached on the narrowest phone, so a map that was fitted there also fits the others.
const SCENARIO_PHONE = PHONES[WIDTHS[0]!];

/** Emulation lasts only while its session is attached. */
let devtools: CDPSession;

function rotatePhone({ viewport: { width, height }, insets: { top, bottom } }: Phone): Phone {
  return { viewport: { width: height, height: width }, insets: { left: top, right: top, bottom } };
}

async function emulatePhone(page: Page, { viewport, insets }: Phone): Promise<void> {
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
}

async function captureVariants({ app, scenarioName, stateName, expectedElement }: StateVisit): Promise<void> {
  const { page, language } = app;
  const viewport = page.viewportSize()!;
  const orientPhone = (phone: Phone): Phone => (viewport.width > viewport.height ? rotatePhone(phone) : phone);

  for (const width of WIDTHS) {
    await emulatePhone(page, orientPhone(PHONES[width]));
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(() => window.dispatchMediaQueryEvents());
      await page.waitForTimeout(RENDER_DELAY_MS);
      await expectedElement.evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
      const variantName = `${language}-${colorScheme}-${width}${TEXT_PERCENT === 100 ? '' : `-text${TEXT_PERCENT}`}`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${scenarioName}-${stateName}.png`) });
    }
  }
  await emulatePhone(page, { ...SCENARIO_PHONE, viewport });
}

test.beforeEach(async ({ context, page }) => {
  await page.addInitScript(recordMediaQueries);
  devtools = await context.newCDPSession(page);
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: (DEFAULT_FONT_SIZE * TEXT_PERCENT!) / 100 } });
  await emulatePhone(page, SCENARIO_PHONE);
});

declareScenarioTests(SCENARIOS, captureVariants);
