import { expect } from '@playwright/test';

import type { Scenario } from '../scenario';

export const SETTINGS_SCENARIOS: Record<string, Scenario> = {
  async settings({ app, t, visitState, signIn }) {
    await app.launch();
    await app.pressButton(t('common.settings'));
    await visitState('public', t('settings.language'));
    await app.pressButton(t('settings.privacy.title'));
    await visitState('privacy', t('settings.privacy.location.body'));

    await signIn('allAreas');
    await app.pressButton(t('common.settings'));
    await visitState('staff', t('account.signOut'));
    await app.getControl('switch').click();
    await visitState('public-view', app.page.getByRole('switch', { checked: true }));
    await app.pressButton(t('account.signOut'));
    await visitState('sign-out-dialog', t('account.signOutMessage'));
  },

  async 'sign-in'({ app, t, visitState, signIn, faults }) {
    const submitButton = app.page.getByRole('button', { name: t('account.signIn'), exact: true });
    const passwordField = app.page.getByLabel(t('account.password'), { exact: true });
    await app.launch();
    await app.pressButton(t('common.settings'));
    await app.pressButton(t('account.signInTitle'));
    await visitState('empty', t('account.signInHint'));
    await submitButton.click();
    await visitState('missing-fields', t('account.passwordRequired'));

    await signIn('noRole');
    await visitState('no-staff-access', t('account.failure.noStaffAccess'));
    await passwordField.fill('incorrect');
    await submitButton.click();
    await visitState('wrong-password', t('account.failure.wrongPassword'));

    await expect(async () => {
      await passwordField.fill('incorrect');
      await submitButton.click();
      await app.getText(t('account.failure.throttled')).waitFor({ timeout: 500 });
    }).toPass({ intervals: [0] });
    await visitState('throttled', t('account.failure.throttled'));

    faults.set({ delayMs: 600_000 });
    await passwordField.fill('incorrect');
    await submitButton.click();
    await visitState('pending', submitButton.and(app.page.locator('[aria-busy="true"]')));
    await app.expireTimers();
    await visitState('unreachable', t('account.failure.unreachable'));
    await app.goOffline();
    await visitState('offline', t('account.failure.offline'));
  },

  async session({ app, t, visitState, signIn, faults }) {
    await signIn('area1');
    faults.set({ status: 401 });
    await app.disableCache();
    await app.launch();
    await visitState('ended-toast', t('common.sessionEnded'));
  },

  async crash({ app, t, visitState, allowConsoleError }) {
    allowConsoleError(/Simulated render error/);
    await app.launch('/points/wat-kamphaeng-traffic');
    await app.getText(t('points.traffic.vehicleTypes')).waitFor();
    // Every chart rounds its scale with this function, and the crash screen does not call it.
    await app.page.evaluate(() => {
      Math.log10 = () => {
        throw new Error('Simulated render error');
      };
    });
    await app.getControl('img', t('points.traffic.chartUnit')).click();
    await visitState('render-error', t('common.crash.title'));
  },
};
