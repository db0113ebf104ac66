import { createDisplayContext, getTimeToday } from '../../../../__integration__/support/displayContext';
import { createProvinceOverview } from '../../../../__integration__/support/fixtures';
import { buildFloodHeadline } from '../floodHeadline';

const context = createDisplayContext();
const readAt = getTimeToday('17:55');
const staleReadAt = getTimeToday('14:00');

it('counts flooded points and provinces, stale points included', () => {
  const overview = [
    createProvinceOverview({ floodedReadTimes: [readAt, staleReadAt] }),
    createProvinceOverview({ code: 'TH-15', floodedReadTimes: [staleReadAt] }),
    createProvinceOverview({ code: 'TH-16' }),
  ];

  expect(buildFloodHeadline(overview, context)).toEqual({
    title: '3 points flooded in\u00A02\u00A0provinces',
    detail: 'Latest reading 17:55 · 2 not recently updated',
    target: { kind: 'floodList' },
  });
});

it('names and opens the only flooded province', () => {
  expect(buildFloodHeadline([createProvinceOverview({ floodedReadTimes: [readAt] })], context)).toMatchObject({
    title: '1 point flooded in Ayutthaya',
    target: { kind: 'province', provinceCode: 'TH-14' },
  });
});

it('reports no flooding from a current reading', () => {
  expect(buildFloodHeadline([createProvinceOverview({ latestFloodReadAt: readAt })], context).title).toBe(
    'No flooding reported',
  );
});

it.each([staleReadAt, null])('gives no all-clear when the latest reading is from %s', (latestFloodReadAt) => {
  expect(buildFloodHeadline([createProvinceOverview({ latestFloodReadAt })], context).title).toBe(
    'No recent flood readings',
  );
});

it('counts the provinces that a report of no flooding does not cover', () => {
  const pointCounts = { ...createProvinceOverview().pointCounts, flood: 3 };
  const overview = [readAt, staleReadAt, null].map((latestFloodReadAt) =>
    createProvinceOverview({ pointCounts, latestFloodReadAt }),
  );

  expect(buildFloodHeadline(overview, context).detail).toBe('No recent data from 2 provinces · Latest reading 17:55');
});
