import type { Locator } from '@playwright/test';

import type { Scenario, ScenarioContext } from '../scenario';
import { grantLocation, launchWithPins } from './setup';

interface DataScreen {
  open(context: ScenarioContext): Promise<void>;
  /** Shows once the screen has its data, in either language. */
  loadedText: string | RegExp;
}

// In each list, a screen opens from the one before it.
const PUBLIC_SCREENS: Record<string, DataScreen> = {
  home: { open: ({ app }) => app.launch(), loadedText: /Ayutthaya|อยุธยา/ },
  'near-me': { open: ({ app }) => app.openTab('nearMe'), loadedText: /Wat Kamphaeng|วัดกำแพง/ },
  map: { open: ({ app }) => app.openTab('map'), loadedText: /flooded|น้ำท่วม \d/ },
  list: { open: ({ app, t }) => app.pressButton(t('map.showList')), loadedText: 'อย.4005' },
  search: { open: ({ app }) => app.openTab('search').then(() => app.enterSearchText('4005')), loadedText: 'นน.4005' },
  point: { open: ({ app }) => app.launch('/points/wat-kamphaeng-traffic'), loadedText: /Last 24 hours|24 ชั่วโมงล่าสุด/ },
  road: { open: ({ app }) => app.launch('/roads/อย.4005'), loadedText: '0+200' },
};

const STAFF_SCREENS: Record<string, DataScreen> = {
  home: { open: ({ app }) => app.launch(), loadedText: 'อย.4005' },
  systems: { open: ({ app }) => app.openTab('systems'), loadedText: /CCTV|กล้องวงจรปิด/ },
  cameras: { open: ({ app }) => app.openTab('cameras'), loadedText: '1–4' },
  map: { open: ({ app }) => app.openTab('map'), loadedText: /faulty|มีปัญหา/ },
  alerts: { open: ({ app }) => app.openTab('alerts'), loadedText: 'อย.4005' },
};

const SITE_SCREEN: DataScreen = {
  open: ({ app }) => app.pressButton(app.getName('bang-ban-bridge')),
  loadedText: /in total|รวมทั้งช่วง/,
};

async function visitScreens(
  context: ScenarioContext,
  screens: Record<string, DataScreen>,
  stateName: string,
  expected: string | Locator,
): Promise<void> {
  for (const [screenName, screen] of Object.entries(screens)) {
    await screen.open(context);
    await context.visitState(`${screenName}-${stateName}`, expected);
  }
}

async function visitWithoutCache(context: ScenarioContext, screens: Record<string, DataScreen>): Promise<void> {
  const { app, t, faults } = context;
  await app.disableCache();
  faults.set({ delayMs: 600_000 });
  await visitScreens(context, screens, 'loading', app.getControl('progressbar').or(app.getControl('status')).first());
  await app.expireTimers();
  await context.visitState('slow', t('common.failure.slow'));
  faults.set({ status: 503 });
  await visitScreens(context, screens, 'unavailable', t('common.unavailable'));
  await app.goOffline();
  await visitScreens(context, screens, 'offline', t('common.noConnection'));
}

async function visitWithCache(context: ScenarioContext, screens: Record<string, DataScreen>): Promise<void> {
  const { app, t } = context;
  for (const screen of Object.values(screens)) {
    await screen.open(context);
    await app.getText(screen.loadedText).waitFor();
  }
  await app.goOffline();
  await visitScreens(context, screens, 'offline', t('common.banner.offline'));
}

export const FAILURE_SCENARIOS: Record<string, Scenario> = {
  async 'public-uncached'(context) {
    await grantLocation(context);
    await visitWithoutCache(context, PUBLIC_SCREENS);
  },

  async 'public-cached'(context) {
    await grantLocation(context);
    await launchWithPins(context, ['bang-ban-flood', 'sena-air']);
    await visitWithCache(context, PUBLIC_SCREENS);
  },

  async 'staff-uncached'(context) {
    await context.signIn('area1');
    await visitWithoutCache(context, STAFF_SCREENS);
  },

  async 'staff-cached'(context) {
    await context.signIn('area1');
    await visitWithCache(context, { ...STAFF_SCREENS, site: SITE_SCREEN });
  },

  async 'site-uncached'({ app, t, visitState, signIn, faults }) {
    await signIn('area1');
    faults.set({ delayMs: 600_000, pathPrefix: '/sites' });
    await app.pressButton(app.getName('bang-ban-bridge'));
    await visitState('loading', app.getControl('progressbar'));
    await app.goOffline();
    await visitState('offline', t('common.noConnection'));
  },
};
