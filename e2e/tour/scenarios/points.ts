import type { Scenario, ScenarioContext } from '../scenario';
import { LONGEST_NAME_ROAD_NO } from './setup';

/** Visits the detail of each point, given by state name. */
async function visitPoints({ app, t, visitState }: ScenarioContext, pointIds: Record<string, string>): Promise<void> {
  for (const [stateName, pointId] of Object.entries(pointIds)) {
    await app.launch(`/points/${pointId}`);
    await app.getText(t('common.showOnMap')).waitFor();
    await app.getControl('progressbar').waitFor({ state: 'hidden' });
    await visitState(stateName, app.getControl('heading', app.getName(pointId)));
  }
}

export const POINT_SCENARIOS: Record<string, Scenario> = {
  async flood(context) {
    const { app, t, visitState } = context;
    await visitPoints(context, {
      'no-reading': 'hua-wiang-flood',
      'stale-normal': 'lat-chit-flood',
      'stale-impassable': 'khok-chang-flood',
      'no-depth': 'ban-pom-flood',
      watch: 'bang-luang-flood',
      passable: 'pa-mok-flood',
      impassable: 'bang-ban-flood',
    });
    await app.pressButton(t('points.pin.add'));
    await visitState('pinned-toast', t('points.pin.added'));

    await app.launch('/points/pa-mok-flood');
    await app.page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error('Simulated full storage');
      };
    });
    await app.pressButton(t('points.pin.add'));
    await visitState('pin-save-failure-toast', t('points.pin.saveFailed'));
  },

  async traffic(context) {
    const { app, t, visitState } = context;
    await visitPoints(context, {
      stale: 'ban-pho-traffic',
      'no-usual-peak': 'ban-khok-traffic',
      moderate: 'bang-sai-traffic',
      heavy: 'wat-kamphaeng-traffic',
    });
    await app.getControl('img', t('points.traffic.chartUnit')).click();
    await visitState('chart-value', t('points.traffic.vehicleType.truck'));
  },

  async air(context) {
    const { t, visitState } = context;
    await visitPoints(context, {
      good: 'nam-tao-air',
      sensitive: 'rangsit-air',
      unhealthy: 'saraphi-air',
      'very-unhealthy': 'mae-rim-air',
      moderate: 'sena-air',
    });
    await visitState('scale-note', t('points.air.scaleNote'));
  },

  async equipment(context) {
    await visitPoints(context, {
      'sign-working': 'northbound-sign',
      'sign-not-working': 'southbound-sign',
      'signal-adaptive': 'bang-ban-signal',
      'signal-fixed': 'ban-pho-signal',
      lighting: 'phak-hai-lighting',
    });
  },

  async point({ app, t, visitState, database, faults, waitForPoint }) {
    await database.query(
      `UPDATE points SET (name, name_en) = (SELECT name, name_en FROM roads WHERE road_no = $1) WHERE id = 'sena-air'`,
      [LONGEST_NAME_ROAD_NO],
    );
    await waitForPoint('sena-air', (point) => point?.name !== 'ตลาดเสนา');
    await app.launch('/points/sena-air');
    await visitState('longest-name', t('points.air.station'));
    await app.launch('/points/unknown');
    await visitState('not-found', t('common.unavailable'));
    faults.set({ status: 503, pathPrefix: '/flood' });
    await app.launch('/points/bang-ban-flood');
    await visitState('history-failure', t('common.retry'));
  },

  async road({ app, t, visitState, database, waitForPoint }) {
    await database.query(`UPDATE points SET road_no = 'อท.4099' WHERE id = 'khok-chang-flood'`);
    await waitForPoint('khok-chang-flood', (point) => point?.roadNo === 'อท.4099');
    await app.launch('/roads/อย.4005');
    await visitState('impassable', app.getName('bang-ban-signal'));
    await app.launch('/roads/อท.4099');
    await visitState('stale-flood', t('road.verdict.onRoad.staleImpassable', { location: '' }));
    await app.launch(`/roads/${LONGEST_NAME_ROAD_NO}`);
    await visitState('longest-name', app.getControl('radio'));
    await app.launch('/roads/ส.013');
    await app.selectOption(t('points.layer.vms'));
    await visitState('empty-layer', t('road.showAllLayers'));
    await app.launch('/roads/พบ.4008');
    await visitState('empty', t('road.emptyRoad'));
    await app.launch('/roads/อย.9999');
    await visitState('not-found', t('road.notFound'));
  },

  async province({ app, t, visitState }) {
    await app.launch();
    await app.openTab('search');
    await app.pressButton(/อยุธยา|Ayutthaya/);
    await visitState('flooded', t('road.worstFirst'));
    await app.goBack();
    await app.enterSearchText('Phuket');
    await app.pressButton(/ภูเก็ต|Phuket/);
    await visitState('empty', t('road.emptyProvince'));
  },
};
