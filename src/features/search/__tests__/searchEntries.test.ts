import { createPoint } from '../../../../__integration__/support/fixtures';
import { COLLAPSED_ROW_COUNT, listSearchEntries } from '../searchEntries';

const roads = Array.from({ length: 20 }, (_, index) => ({
  roadNo: `อย.${4000 + index}`,
  name: null,
  nameEn: null,
  provinces: ['TH-14'],
  pointCount: 0,
}));
const places = [createPoint()];

function countRoadRows(...args: Parameters<typeof listSearchEntries>) {
  return listSearchEntries(...args).filter(({ kind }) => kind === 'road').length;
}

it('leaves out empty groups', () => {
  expect(listSearchEntries({ roads: [], provinces: [], places }, []).map(({ key }) => key)).toEqual([
    'places',
    'place:flood-1',
  ]);
});

it('collapses a long group that precedes another', () => {
  expect(countRoadRows({ roads, provinces: [], places }, [])).toBe(COLLAPSED_ROW_COUNT);
});

it('lists every row of an expanded group', () => {
  expect(countRoadRows({ roads, provinces: [], places }, ['roads'])).toBe(20);
});

it('never collapses the last group', () => {
  expect(countRoadRows({ roads, provinces: [], places: [] }, [])).toBe(20);
});
