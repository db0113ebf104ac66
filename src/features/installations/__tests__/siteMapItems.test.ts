import type { Site } from '../../../services/api/types';
import { createSiteMapItems, listRoadChoices } from '../siteMapItems';

const SITE: Site = {
  id: 'site-1',
  systemType: 'cctv',
  name: 'สะพานบางบาล',
  roadNo: 'อย.4005',
  province: 'TH-14',
  areaCode: 'A1',
  lat: 14.37,
  lng: 100.48,
  status: 'online',
};

describe('createSiteMapItems', () => {
  it('takes the English name from the list of the user’s own sites', () => {
    const [item] = createSiteMapItems([SITE], [{ ...SITE, nameEn: 'Bang Ban bridge' }], false);
    expect(item?.site.nameEn).toBe('Bang Ban bridge');
  });

  it('greys an online site, but not a faulty one, while the status is stale', () => {
    const items = createSiteMapItems([SITE, { ...SITE, id: 'site-2', status: 'faulty' }], [], true);
    expect(items.map(({ severity }) => severity)).toEqual(['unknown', 'fault']);
  });
});

describe('listRoadChoices', () => {
  it('lists each road once, the one with the most sites first', () => {
    const otherSite = { ...SITE, roadNo: 'นน.4005', province: 'TH-55' };
    expect(listRoadChoices([otherSite, SITE, SITE])).toEqual([
      { roadNo: 'อย.4005', province: 'TH-14' },
      { roadNo: 'นน.4005', province: 'TH-55' },
    ]);
  });
});
