import { createPoint } from '../../../__integration__/support/fixtures';
import { createOfflineSearchIndex, searchOfflineIndex } from '../offlineSearch';

const PROVINCE = { code: 'TH-14', name: 'พระนครศรีอยุธยา', nameEn: 'Ayutthaya' };
const ROAD = { roadNo: 'ชม.3035', name: 'บ้านร้อยจันทร์', nameEn: null, provinces: ['TH-50'], pointCount: 3 };
const index = createOfflineSearchIndex([createPoint()], [ROAD], [PROVINCE]);

it.each(['4005', 'อย.4005', 'อย 4005', 'อย4005', '๔๐๐๕'])('finds the road of a cached point by "%s"', (text) => {
  expect(searchOfflineIndex(index, text).roads).toMatchObject([{ roadNo: 'อย.4005', provinces: ['TH-14'] }]);
});

it('finds a cached road by part of its name', () => {
  expect(searchOfflineIndex(index, 'ร้อยจันทร์').roads).toEqual([ROAD]);
});

it('finds a province in any letter case', () => {
  expect(searchOfflineIndex(index, 'AYUT').provinces).toEqual([PROVINCE]);
});

it('finds a place without its spaces', () => {
  expect(searchOfflineIndex(index, 'bangban').places).toHaveLength(1);
});

it('finds nothing for text of dots only', () => {
  expect(searchOfflineIndex(index, '..')).toEqual({ roads: [], provinces: [], places: [] });
});
