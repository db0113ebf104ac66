import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { declareScenarioTests, type StateVisit } from './scenario';
import { SCENARIOS } from './scenarios';

// The opposite of the variant that the other tests use.
test.use({ locale: 'th-TH', colorScheme: 'dark', viewport: { width: 320, height: 640 }, reducedMotion: 'reduce' });

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The only frames are video players, which are hidden from screen readers. Without frames, one pass is enough.
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    // React Native's headings have no level.
    .disableRules('page-has-heading-one')
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Polls, because a sheet has no role and a toast too little contrast until it has faded in. */
async function checkAccessibility({ app, stateName }: StateVisit): Promise<void> {
  await expect.poll(() => listViolations(app.page), `accessibility violations in state ${stateName}`).toEqual([]);
}

test.describe('every state is free of console errors and accessibility violations', () => {
  test.slow();
  declareScenarioTests(SCENARIOS, checkAccessibility);
});
