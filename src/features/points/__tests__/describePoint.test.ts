import { createDisplayContext, getTimeToday } from '../../../../__integration__/support/displayContext';
import { createFloodPoint, createPoint } from '../../../../__integration__/support/fixtures';
import {
  createAirPoint,
  createLightingPoint,
  createSignPoint,
  createTrafficPoint,
} from '../../../../__integration__/support/layerFixtures';
import type { FloodSummary } from '../../../services/api/types';
import { describePoint, formatPointLocation } from '../describePoint';

const context = createDisplayContext();

function describeFlood(reading: Partial<FloodSummary>, displayContext = context) {
  return describePoint(createFloodPoint({}, { readAt: getTimeToday('17:55'), ...reading }), displayContext);
}

describe('a flood point', () => {
  it('gives its passability, level, depth, trend and time', () => {
    expect(describeFlood({})).toMatchObject({
      statusLabel: 'Impassable',
      tone: 'critical',
      valueText: 'Flooded, 42 cm, rising',
      timeText: 'Read at 17:55',
      summaryText: '42 cm · 17:55',
    });
  });

  it('is never called normal while impassable', () => {
    expect(describeFlood({ level: 'normal', waterCm: 5, trend: 'steady' })).toMatchObject({
      statusLabel: 'Impassable',
      valueText: 'Impassable, 5 cm',
    });
  });

  it('does not infer passability from depth', () => {
    expect(describeFlood({ passable: null, waterCm: 150 }).statusLabel).toBe('Flooded');
  });

  it('says when a flooded road is passable', () => {
    expect(describeFlood({ passable: true }).valueText).toBe('Flooded but passable, 42 cm, rising');
  });

  it('does not show a missing depth as 0 cm', () => {
    expect(describeFlood({ waterCm: null, trend: null })).toMatchObject({
      valueText: 'Flooded',
      summaryText: 'Read at 17:55',
    });
  });

  it('keeps its word and turns grey when stale', () => {
    expect(describeFlood({ readAt: getTimeToday('15:05') })).toMatchObject({
      statusLabel: 'Impassable',
      tone: 'neutral',
      timeText: 'Last updated 15:05',
    });
  });

  it('is worded in Thai', () => {
    expect(describeFlood({}, createDisplayContext('th'))).toMatchObject({
      statusLabel: 'ผ่านไม่ได้',
      valueText: 'น้ำท่วม · 42 ซม. · น้ำเพิ่มขึ้น',
      timeText: 'วัดเมื่อ 17:55\u00A0น.',
    });
  });
});

describe('a traffic point', () => {
  it('counts its age from the end of its hour', () => {
    expect(describePoint(createTrafficPoint({}, { hourStart: getTimeToday('16:00') }), context)).toMatchObject({
      isStale: false,
      summaryText: '950 vehicles/h · 17:00',
    });
  });

  it('has no label or rating without a usual peak', () => {
    const reading = { hourStart: getTimeToday('17:00'), usualPeakTotal: 0, peakRatio: null, trafficLevel: null };

    expect(describePoint(createTrafficPoint({}, reading), context)).toMatchObject({
      statusLabel: null,
      tone: 'accent',
    });
  });
});

describe('an air point', () => {
  it('names its source and time on a card and on a row', () => {
    expect(describePoint(createAirPoint({}, { measuredAt: getTimeToday('17:00') }), context)).toMatchObject({
      valueText: 'AQI 78 · 23.6 µg/m³',
      timeText: 'Air4Thai · 17:00',
      summaryText: 'AQI 78 · Air4Thai 17:00',
    });
  });

  it('keeps its source when stale', () => {
    const point = createAirPoint({}, { measuredAt: '2027-01-09T08:00:00+07:00' });

    expect(describePoint(point, context).summaryText).toBe('Air4Thai · Last updated 9\u00A0Jan 08:00');
  });
});

it('marks a sign that is not working as critical', () => {
  const point = createSignPoint({ working: false, checkedAt: getTimeToday('18:00') });

  expect(describePoint(point, context)).toMatchObject({ statusLabel: 'Not working', tone: 'critical' });
});

it('gives a lighting cabinet its size and no time', () => {
  expect(describePoint(createLightingPoint(), context)).toMatchObject({
    valueText: '36 lamps · 2 circuits',
    timeText: null,
  });
});

it('calls a point without a reading temporarily unavailable', () => {
  expect(describePoint(createPoint(), context)).toMatchObject({
    valueText: 'Temporarily unavailable (field network or power)',
    tone: 'neutral',
  });
});

it('keeps kilometre 0 in a location', () => {
  expect(formatPointLocation(createPoint({ kilometer: 0 }), 'Ayutthaya', context.t)).toBe(
    'อย.4005 · km\u00A00+000 · Ayutthaya',
  );
});
