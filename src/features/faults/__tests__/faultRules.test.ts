import { createI18n } from '../../../i18n';
import { MINUTE_MS } from '../../../lib/time';
import type { FaultyDevice } from '../../../services/api/types';
import { describeEquipmentKind, isWholeSiteDown } from '../devices';
import { formatOnlineShare, isJustOffline, sortEquipmentFirst } from '../faultRules';

const NOW = Date.parse('2026-01-10T12:00:00Z');

function createDevice(deviceType: FaultyDevice['deviceType'], minutesAgo: number | null): FaultyDevice {
  return {
    id: `${deviceType}-${minutesAgo}`,
    deviceType,
    name: 'name',
    status: 'offline',
    since: minutesAgo === null ? null : new Date(NOW - minutesAgo * MINUTE_MS).toISOString(),
    systemType: 'cctv',
    siteId: 'site-1',
    siteName: 'site',
    siteNameEn: null,
    roadNo: 'อย.4005',
    areaCode: 'A1',
  };
}

describe('isJustOffline', () => {
  it.each([
    { deviceType: 'camera', minutesAgo: 60, expected: true },
    { deviceType: 'camera', minutesAgo: 61, expected: false },
    { deviceType: 'camera', minutesAgo: -1, expected: true },
    { deviceType: 'camera', minutesAgo: null, expected: false },
    { deviceType: 'equipment', minutesAgo: 5, expected: false },
  ] as const)(
    'is $expected for $deviceType offline for $minutesAgo minutes',
    ({ deviceType, minutesAgo, expected }) => {
      expect(isJustOffline(createDevice(deviceType, minutesAgo), NOW)).toBe(expected);
    },
  );
});

describe('sortEquipmentFirst', () => {
  it('keeps the order within each device type', () => {
    const devices = [
      createDevice('camera', 1),
      createDevice('equipment', 2),
      createDevice('camera', 3),
      createDevice('equipment', 4),
    ];
    expect(sortEquipmentFirst(devices).map(({ id }) => id)).toEqual([
      'equipment-2',
      'equipment-4',
      'camera-1',
      'camera-3',
    ]);
  });
});

describe('formatOnlineShare', () => {
  it.each([
    { online: 469, faulty: 14, expected: '97.1%' },
    { online: 9999, faulty: 1, expected: '99.9%' },
    { online: 12, faulty: 0, expected: '100%' },
  ])('is $expected for $online online and $faulty faulty', ({ online, faulty, expected }) => {
    expect(formatOnlineShare(online, faulty)).toBe(expected);
  });
});

describe('isWholeSiteDown', () => {
  it.each([
    { total: 3, faulty: 3, expected: true },
    { total: 3, faulty: 2, expected: false },
    { total: 1, faulty: 1, expected: false },
  ])('is $expected for $faulty of $total devices', ({ total, faulty, expected }) => {
    expect(isWholeSiteDown(total, faulty)).toBe(expected);
  });
});

describe('describeEquipmentKind', () => {
  it.each(['constructor', 'a.b:c {{count}}'])('shows the unknown kind "%s" as written', (kind) => {
    expect(describeEquipmentKind(kind, createI18n('th').t)).toEqual({ name: kind, icon: 'hardware-chip' });
  });
});
