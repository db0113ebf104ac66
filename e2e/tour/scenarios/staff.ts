import type { Scenario, ScenarioContext } from '../scenario';
import { insertFaults } from './setup';

/** Opens a site of the user's area from the Systems tab's search. */
export async function openSite({ app, t }: ScenarioContext, siteId: string): Promise<void> {
  await app.openTab('systems');
  await app.enterSearchText(app.getName(siteId));
  await app.pressButton(app.getName(siteId));
  await app.getText(t('staff.site.information')).waitFor();
}

export const STAFF_SCENARIOS: Record<string, Scenario> = {
  async staff({ app, t, visitState, signIn }) {
    await signIn('area1');
    await visitState('home', t('staff.home.justOffline'));
    await app.openTab('alerts');
    await visitState('alerts', t('staff.alerts.order'));
    await app.openTab('systems');
    await visitState('systems', t('staff.systemType.cctv'));
    await app.pressButton(t('staff.systemType.counting'));
    await visitState('site-list', app.getName('bang-ban-bridge'));
    await app.pressButton(t('staff.filter.allProvinces'));
    await visitState('filter-sheet', app.getControl('dialog'));
    await app.pressButton(t('common.close'));
    await app.goBack();
    await app.enterSearchText('4005');
    await visitState('site-search', app.getName('lat-chit-culvert'));
    await app.enterSearchText('zzzz');
    await visitState('site-search-no-match', t('staff.sites.noMatchHint'));
  },

  async site(context) {
    const { app, t, visitState, signIn } = context;
    await signIn('area1');
    await openSite(context, 'bang-ban-bridge');
    await visitState('live-and-offline', t('cameras.state.live'));
    await visitState('statistics', app.getControl('img', t('staff.stats.metric.speedKmh')));
    await app.selectOption(t('staff.stats.range.30d'));
    await visitState('30-days', app.getControl('img', t('staff.stats.bucket.average.day')));
    await visitState('information', t('staff.site.openInMaps'));
    await app.goBack();

    await openSite(context, 'lat-chit-culvert');
    await visitState('all-down', t('staff.siteDown'));
    await app.goBack();
    await openSite(context, 'phak-hai-cabinet');
    await visitState('no-cameras', t('staff.equipmentKind.circuit'));
    await app.goBack();
    await openSite(context, 'sena-weigh-station');
    await visitState('unknown-metric', app.getControl('img', 'Axle spacing'));
    await app.goBack();

    await context.database.query(`DELETE FROM site_stats WHERE site_id = 'southbound-sign'`);
    await openSite(context, 'southbound-sign');
    await visitState('no-statistics', t('staff.stats.emptyHint'));
    await app.goBack();
    context.faults.set({ status: 403, pathPrefix: '/sites/' });
    await app.openTab('home');
    await app.pressButton(app.getName('nam-tao-school'));
    await visitState('outside-area', t('common.failure.outsideAreaHint'));
  },

  async installations({ app, t, visitState, signIn }) {
    await signIn('area1');
    await app.openTab('map');
    await visitState('own-area', app.getControl('group', t('map.legend.label')));
    await app.enterSearchText('4005');
    await visitState('road-choice', t('staff.map.allMatches', { count: 3 }));
    await app.enterSearchText(app.getName('bang-ban-bridge'));
    await app.pressButton(app.getName('bang-ban-bridge'));
    await visitState('card', t('common.details'));
    await app.enterSearchText(app.getName('mae-rim-junction'));
    // A site of another area has no English name.
    await app.pressButton('แยกแม่ริม');
    await visitState('card-outside-area', t('staff.map.outsideArea', { code: 'A2' }));
    await app.enterSearchText('zzzz');
    await visitState('no-match', t('staff.map.noMatch', { text: 'zzzz' }));
  },

  async storm({ app, t, visitState, signIn, simulator }) {
    await simulator.startStorm();
    await signIn('area1');
    await visitState('home', t('staff.home.justOffline'));
    await app.pressButton(t('staff.home.seeAll', { count: 42 }));
    await visitState('offline-cameras', t('staff.offlineCameras.recent'));
    await app.goBack();
    await app.openTab('cameras');
    await app.enterSearchText('อย.3011');
    await visitState('wall', t('cameras.wall.otherRoads'));
    await app.openTab('alerts');
    await visitState('alerts', t('staff.siteDown'));
    await app.pressButton(t('staff.filter.allRoads'));
    await visitState('road-sheet', app.getControl('dialog'));
  },

  async 'many-faults'(context) {
    const { app, t, visitState, signIn } = context;
    await insertFaults(context);
    await signIn('allAreas');
    await visitState('home', t('staff.equipmentKind.lightingController'));
    await app.pressButton(t('staff.equipmentKind.lightingController'));
    await visitState('longest-site-name', t('staff.site.devices'));
    await app.goBack();
    await app.openTab('systems');
    await app.pressButton(t('staff.systemType.lighting'));
    await visitState('site-list', t('staff.filter.allRoads'));
    await app.goBack();
    await app.openTab('map');
    await visitState('map', app.getControl('group', t('map.legend.label')));
  },

  async 'no-faults'({ app, t, visitState, signIn, database }) {
    await database.query(`UPDATE cameras SET online = true; UPDATE equipment SET status = 'online'`);
    await signIn('area1');
    await visitState('home', t('staff.home.allWorking'));
    await app.openTab('alerts');
    await visitState('alerts', t('staff.offlineCameras.none'));
  },

  async 'stale-status'({ app, t, visitState, signIn, database }) {
    await database.query(`UPDATE device_status_writes SET written_at = now() - interval '3 hours'`);
    await signIn('area1');
    await visitState('home', app.getControl('alert'));
    await app.openTab('systems');
    await visitState('systems', t('staff.systemType.cctv'));
  },

  async 'no-areas'({ app, t, visitState, signIn }) {
    await signIn('noAreas');
    for (const tab of ['home', 'systems', 'cameras', 'alerts'] as const) {
      await app.openTab(tab);
      await visitState(tab, new RegExp(`${t('staff.noAreas')}|${t('cameras.wall.empty')}`));
    }
  },
};
