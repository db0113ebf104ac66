import { failPositionRequests } from '../browserScripts';
import type { Scenario } from '../scenario';
import { BANG_BAN_POSITION, grantLocation } from './setup';

const GULF_POSITION = { latitude: 11.5, longitude: 101 };
const APPROXIMATE_ACCURACY_METERS = 3000;

export const MAP_SCENARIOS: Record<string, Scenario> = {
  async map({ app, t, visitState }) {
    const legend = app.getControl('group', t('map.legend.label'));
    await app.launch();
    await app.openTab('map');
    for (const layer of ['traffic', 'air', 'vms', 'signal', 'lighting', 'flood'] as const) {
      await app.selectOption(t(`points.layer.${layer}`));
      await app.getText(t('map.loading')).waitFor({ state: 'hidden' });
      await visitState(layer, layer === 'lighting' ? t('map.lighting.zoomHint') : legend);
    }
    await app.enterSearchText('zzzz');
    await visitState('search-no-match', t('map.search.noMatchHint'));
    await app.enterSearchText('4005');
    await visitState('search', 'นน.4005');
    await app.pressButton('อย.4005');
    await app.pressButton(app.getName('bang-ban-flood'));
    await visitState('card', t('common.details'));
  },

  async 'co-located'({ app, t, visitState, database, waitForPoint }) {
    await database.query(`UPDATE points SET removed_at = now() WHERE layer = 'lighting' AND id NOT LIKE 'sena-%'`);
    await waitForPoint('phak-hai-lighting', (point) => point === undefined);
    await app.launch('/points/sena-cabinet-1');
    await app.pressButton(t('common.showOnMap'));
    await app.pressButton(t('common.close'));
    await app.pressButton(t('map.cluster', { count: 2, worst: '' }));
    await visitState('sheet', t('map.coLocated', { count: 2 }));
  },

  async list(context) {
    const { app, t, visitState } = context;
    await app.launch();
    await app.openTab('map');
    await app.pressButton(t('map.showList'));
    await visitState('by-status', t('points.flood.impassable'));
    await app.selectOption(t('map.sort.distance'));
    await visitState('location-prompt', t('nearby.location.askTitle'));
    await grantLocation(context);
    await app.selectOption(t('map.sort.status'));
    await app.selectOption(t('points.layer.air'));
    await app.selectOption(t('map.sort.distance'));
    await visitState('by-distance', app.getName('nam-tao-air'));
    await app.selectOption(t('points.layer.lighting'));
    await visitState('lighting', t('map.lighting.byProvince'));
    await app.enterSearchText('พบ.4008');
    await app.pressButton('พบ.4008');
    await visitState('empty', t('map.showEverywhere'));
  },

  async location(context) {
    const { app, t, visitState } = context;
    await app.launch();
    await app.openTab('nearMe');
    await visitState('prompt', t('nearby.location.askTitle'));
    await app.page.evaluate(failPositionRequests, 'PERMISSION_DENIED' as const);
    await app.pressButton(t('nearby.location.allow'));
    await visitState('denied', t('nearby.location.deniedTitle'));

    // Chromium denies every permission that is not in the granted list.
    await app.page.context().grantPermissions([]);
    await app.openTab('home');
    await app.openTab('nearMe');
    await visitState('blocked', t('nearby.location.openSettings'));

    await grantLocation(context);
    for (const [stateName, errorName, expectedText] of [
      ['services-off', 'POSITION_UNAVAILABLE', t('nearby.location.servicesOffTitle')],
      ['no-fix', 'TIMEOUT', t('nearby.location.unavailableTitle')],
      ['locating', null, t('nearby.location.locating')],
    ] as const) {
      await app.openTab('home');
      await app.page.evaluate(failPositionRequests, errorName);
      await app.openTab('nearMe');
      await visitState(stateName, expectedText);
    }
  },

  async 'near-me'(context) {
    const { app, t, visitState } = context;
    await app.launch();
    for (const [stateName, position, accuracy, expectedText] of [
      ['points', BANG_BAN_POSITION, undefined, app.getName('bang-ban-signal')],
      ['approximate', BANG_BAN_POSITION, APPROXIMATE_ACCURACY_METERS, t('nearby.location.approximateTitle')],
      ['empty', GULF_POSITION, undefined, t('nearby.emptyHint')],
    ] as const) {
      await grantLocation(context, position, accuracy);
      await app.openTab('home');
      await app.openTab('nearMe');
      await visitState(stateName, expectedText);
    }
  },
};
