import { createDisplayContext, getTimeToday } from '../../../../__integration__/support/displayContext';
import { createFloodPoint } from '../../../../__integration__/support/fixtures';
import { createAirPoint } from '../../../../__integration__/support/layerFixtures';
import { buildShareText } from '../shareText';

const context = createDisplayContext();

it('gives the road, kilometre, status and dated time', () => {
  const point = createFloodPoint({}, { readAt: getTimeToday('17:55') });

  expect(buildShareText(point, 'Ayutthaya', context).split('\n')).toEqual([
    'Bang Ban bridge',
    'อย.4005 · km\u00A012+500 · Ayutthaya',
    'Impassable · Flooded, 42 cm, rising',
    'Read at 10\u00A0Jan\u00A02027 17:55 · Kilopost',
  ]);
});

it('marks a stale reading', () => {
  const point = createFloodPoint({}, { readAt: getTimeToday('12:00') });

  expect(buildShareText(point, null, context)).toContain('Last updated 10\u00A0Jan\u00A02027 12:00');
});

it('names the source of an air reading', () => {
  expect(buildShareText(createAirPoint(), null, context)).toContain('Air4Thai');
});
