import type { Site } from '../../../services/api/types';
import { createSiteMapItems } from '../siteMapItems';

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
