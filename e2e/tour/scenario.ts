import type { Locator } from '@playwright/test';

import type { BackendFixtures } from '../support/backendFixtures';
import { expect, test, type AppFixtures } from '../support/fixtures';
import { AppDriver } from './appDriver';
import { suspendLongTimers } from './browserScripts';

/** The shortest timer that ends a state: that of a toast. */
const MIN_SUSPENDED_DELAY_MS = 4000;

export interface ScenarioContext
  extends
    Pick<BackendFixtures, 'apiUrl' | 'database' | 'faults' | 'simulator' | 'waitForPoint'>,
    Pick<AppFixtures, 'allowConsoleError' | 'signIn'> {
  app: AppDriver;
  t: AppDriver['t'];
  /** Declares a state. `expected` is the text or element that only shows once the app is in that state. */
  visitState: (stateName: string, expected: string | RegExp | Locator) => Promise<void>;
}

/** Leads the app through some states, on a backend of its own. */
export type Scenario = (context: ScenarioContext) => Promise<void>;

export interface StateVisit {
  app: AppDriver;
  scenarioName: string;
  stateName: string;
  expectedElement: Locator;
}

/** Declares one test per scenario, which calls `inspectState` in each of its states. */
export function declareScenarioTests(
  scenarios: Record<string, Scenario>,
  inspectState: (visit: StateVisit) => Promise<void>,
): void {
  for (const [scenarioName, runScenario] of Object.entries(scenarios)) {
    test(
      scenarioName,
      async ({ page, locale, apiUrl, database, faults, simulator, waitForPoint, allowConsoleError, signIn }) => {
        const app = new AppDriver(page, locale?.startsWith('th') ? 'th' : 'en', apiUrl);
        await page.addInitScript(suspendLongTimers, MIN_SUSPENDED_DELAY_MS);

        const visitState: ScenarioContext['visitState'] = (stateName, expected) =>
          test.step(stateName, async () => {
            const isText = typeof expected === 'string' || expected instanceof RegExp;
            const expectedElement = isText ? app.getText(expected) : expected;
            await expect(expectedElement).toBeVisible();
            await inspectState({ app, scenarioName, stateName, expectedElement });
          });

        const fixtures = { apiUrl, database, faults, simulator, waitForPoint, allowConsoleError, signIn };
        await runScenario({ ...fixtures, app, t: app.t, visitState });
      },
    );
  }
}
