import AxeBuilder from '@axe-core/playwright';

import { expect, test } from '../support/fixtures';
import { declareJourneyTests, type StateVisit } from './journey';
import { JOURNEYS } from './journeys';

// The opposite of the variant that the other tests use.
test.use({ locale: 'th-TH', colorScheme: 'dark', viewport: { width: 320, height: 640 }, reducedMotion: 'reduce' });

async function checkAccessibility({ app, stateName }: StateVisit): Promise<void> {
  const { violations } = await new AxeBuilder({ page: app.page })
    // The only frames are video players, which are hidden from screen readers. Without frames, one pass is enough.
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    // React Native's headings have no level.
    .disableRules('page-has-heading-one')
    .analyze();
  const failures = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(failures, `accessibility violations in state ${stateName}`).toEqual([]);
}

test.describe('every state is free of console errors and accessibility violations', () => {
  declareJourneyTests(JOURNEYS, checkAccessibility);
});
