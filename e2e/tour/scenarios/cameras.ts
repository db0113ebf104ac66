import { blockAutoplay } from '../browserScripts';
import type { Scenario } from '../scenario';
import { openSite } from './staff';

export const CAMERA_SCENARIOS: Record<string, Scenario> = {
  async wall({ app, t, visitState, signIn, faults }) {
    await signIn('area1');
    faults.set({ delayMs: 600_000, pathPrefix: '/media' });
    await app.openTab('cameras');
    await visitState('connecting', t('cameras.state.connecting'));
    await app.enterSearchText('zzzz');
    await visitState('no-match', t('cameras.wall.showAll'));
    faults.clear();

    await app.enterSearchText('อย.4005');
    await visitState('four', t('cameras.state.live'));
    await app.selectOption('9');
    await visitState('nine', app.page.getByText(t('cameras.state.live'), { exact: true }).nth(4));
  },

  async tile(context) {
    const { app, t, visitState, signIn } = context;
    await app.page.addInitScript(blockAutoplay);
    await signIn('area1');
    await openSite(context, 'bang-sai-curve');
    await app.getText(t('cameras.state.offline')).waitFor();
    await app.getText(t('cameras.state.noVideo')).waitFor();
    await visitState('blocked-failed-and-no-video', t('cameras.state.tapToPlay'));
  },

  async viewer(context) {
    const { app, t, visitState, signIn, database } = context;
    await signIn('area1');
    await openSite(context, 'bang-ban-bridge');
    await app.pressButton(t('cameras.state.offline'));
    await visitState('offline', t('cameras.viewer.hint'));
    await app.pressButton(t('cameras.viewer.previous'));
    await visitState('live', t('cameras.state.live'));

    const viewport = app.page.viewportSize()!;
    await app.page.setViewportSize({ width: viewport.height, height: viewport.width });
    await visitState('landscape', t('cameras.state.live'));
    await app.page.setViewportSize(viewport);

    await database.query(`DELETE FROM cameras WHERE site_id = 'bang-ban-bridge'`);
    await visitState('removed', t('cameras.viewer.missing'));
  },
};
