import { SEED_INVENTORY } from '../../../dev/simulator/seed';
import { PIN_LIMIT } from '../../../src/stores/pinStore';
import type { Scenario } from '../scenario';
import { grantLocation, insertFloodDay, launchWithPins, LONGEST_NAME_ROAD_NO } from './setup';

export const HOME_SCENARIOS: Record<string, Scenario> = {
  async home(context) {
    const { app, t, visitState, database, waitForPoint } = context;
    await app.launch();
    await visitState('no-pins', t('home.headline.latestReading', { time: '' }));

    await launchWithPins(context, ['nam-tao-air', 'bang-ban-signal']);
    await visitState('all-normal', t('home.headline.allNormal'));
    await launchWithPins(context, ['hua-wiang-flood', 'khok-chang-flood']);
    await visitState('stale-and-no-reading', t('home.headline.wasImpassable', { roadNo: 'อท.4005' }));
    await launchWithPins(context, ['bang-ban-flood', 'sena-air', 'ban-pho-traffic']);
    await visitState('impassable', t('home.headline.impassable', { roadNo: 'อย.4005' }));

    await database.query(`UPDATE points SET removed_at = now() WHERE id = 'bang-ban-flood'`);
    await waitForPoint('bang-ban-flood', (point) => point === undefined);
    await app.disableCache();
    await app.launch();
    await visitState('removed-point', t('points.pin.gone'));
    await app.pressButton(t('points.pin.removeNamed', { name: app.getName('bang-ban-flood') }));
    await visitState('undo-toast', t('common.undo'));
  },

  async pins(context) {
    const { app, t, visitState } = context;
    const pointIds = SEED_INVENTORY.points.slice(0, PIN_LIMIT).map(({ id }) => id);
    await launchWithPins(context, pointIds);
    await visitState('full', t('home.pinCount', { pinCount: PIN_LIMIT, limit: PIN_LIMIT }));
    await visitState('cards', app.getControl('button', app.getName(pointIds[7]!)));

    await app.launch(`/points/${SEED_INVENTORY.points[PIN_LIMIT]!.id}`);
    await app.pressButton(t('points.pin.add'));
    await visitState('limit-toast', t('points.pin.limitReached', { limit: PIN_LIMIT }));

    await app.launch();
    await app.pressButton(t('common.settings'));
    await app.pressButton(t('settings.clearPins'));
    await visitState('clear-dialog', t('settings.clearPinsTitle'));
    await app.pressButton(t('settings.clearPinsConfirm'));
    await visitState('cleared-toast', t('settings.pinsCleared'));
  },

  async search({ app, t, visitState, faults }) {
    await app.launch();
    await app.openTab('search');
    await visitState('prompt', t('search.floodedProvinces'));
    await app.enterSearchText('4005');
    await visitState('roads', 'นน.4005');
    await app.enterSearchText(app.language === 'th' ? 'บุรี' : 'buri');
    await visitState('groups', app.getControl('heading', new RegExp(`^${t('search.groups.provinces')}$`)));
    await app.enterSearchText('3017');
    await visitState('longest-name', LONGEST_NAME_ROAD_NO);
    await app.enterSearchText('zzzz');
    await visitState('no-match', t('search.noResultsHint'));

    faults.set({ delayMs: 600_000 });
    await app.enterSearchText(app.getName('bang-ban-flood'));
    await visitState('saved-matches', t('search.savedResults'));
    await app.goOffline();
    await app.enterSearchText('2034');
    await visitState('offline', 'อท.2034');
  },

  async 'flood-day'(context) {
    const { app, t, visitState } = context;
    await insertFloodDay(context);
    await grantLocation(context);
    await app.launch();
    await visitState('home', /5\d\d/);
    await app.openTab('map');
    await visitState('map', app.getControl('group', t('map.legend.label')));
    await app.pressButton(t('map.showList'));
    await visitState('list', t('points.flood.impassable'));
    await app.openTab('nearMe');
    await visitState('near-me', t('nearby.positionTime', { time: '' }));
    await app.openTab('search');
    await visitState('search', t('search.floodedProvinces'));
    await app.pressButton(/อยุธยา|Ayutthaya/);
    await visitState('province', t('road.worstFirst'));
  },
};
