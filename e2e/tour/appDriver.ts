import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { SEED_INVENTORY } from '../../dev/simulator/seed';
import { createI18n, type Language } from '../../src/i18n';
import type { en } from '../../src/i18n/en';
import { getLocalizedName } from '../../src/lib/format';
import { REQUEST_TIMEOUT_MS } from '../../src/services/api/sendRequest';
import { removeCachedResponses, reportOffline } from './browserScripts';

type TextPattern = string | RegExp;

/** Operates the app in either language. Its locators match the front screen only, and the first match there. */
export class AppDriver {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    readonly language: Language,
    private readonly apiUrl: string,
  ) {
    this.t = createI18n(language).t;
  }

  /** Returns the displayed name of a seeded point or site. */
  getName(id: string): string {
    const installation = [...SEED_INVENTORY.points, ...SEED_INVENTORY.sites].find((item) => item.id === id);
    if (!installation) throw new Error(`id must name a seeded point or site, got ${id}`);
    return getLocalizedName(installation, this.language);
  }

  getText(text: TextPattern): Locator {
    const exposedElements = this.page.locator(':not([aria-hidden="true"] *):visible');
    return this.page.getByText(text).and(exposedElements).first();
  }

  getControl(role: Parameters<Page['getByRole']>[0], name?: TextPattern): Locator {
    return this.page.getByRole(role, { name }).first();
  }

  pressButton(name: TextPattern): Promise<void> {
    return this.getControl('button', name).click();
  }

  selectOption(name: TextPattern): Promise<void> {
    return this.getControl('radio', name).click();
  }

  openTab(tab: keyof typeof en.common.tabs): Promise<void> {
    return this.getControl('tab', this.t(`common.tabs.${tab}`)).click();
  }

  goBack(): Promise<void> {
    return this.pressButton(this.t('common.back'));
  }

  enterSearchText(text: string): Promise<void> {
    return this.getControl('searchbox').fill(text);
  }

  /** Starts the app anew, at a deep link or at Home. */
  async launch(path = '/'): Promise<void> {
    await this.page.goto(path);
  }

  /** Makes every later launch start with an empty cache. Pins, preferences and the session stay. */
  async disableCache(): Promise<void> {
    await this.page.addInitScript(removeCachedResponses);
  }

  /** Lasts across launches. */
  async goOffline(): Promise<void> {
    await this.page.route(`${this.apiUrl}/**`, (route) => route.abort('internetdisconnected'));
    await this.page.addInitScript(reportOffline);
    await this.page.evaluate(reportOffline);
  }

  /** Times out pending requests and dismisses toasts. */
  expireTimers(): Promise<void> {
    return this.page.evaluate((maxDelayMs) => window.expireSuspendedTimers(maxDelayMs), REQUEST_TIMEOUT_MS);
  }
}
