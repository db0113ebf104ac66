import type { Curve, Point, PointProfile } from '../model';
import { getRoad } from './roads';

type PointEntry = [
  id: string,
  name: string,
  nameEn: string,
  roadNo: string,
  kilometer: number,
  profile: PointProfile & Pick<Point, 'silentHours'>,
];

// prettier-ignore
const RISING_DEPTH: Curve = [[-22, 0], [-16, 3], [-11, 12], [-6, 23], [-1, 36], [0, 42], [4, 62], [18, 96], [24, 42]];
// prettier-ignore
const FALLING_DEPTH: Curve = [[-24, 12], [-9, 38], [-1, 20], [0, 18], [9, 0], [26, 0], [40, 38], [48, 18]];
// prettier-ignore
const STEADY_DEPTH: Curve = [[-20, 0], [-5, 8], [0, 8]];
// prettier-ignore
const DEEP_DEPTH: Curve = [[-30, 5], [-5, 65]];
const DRY_DEPTH: Curve = [[0, 0]];

function createAirProfile(pm25AtSeeding: number, stationName: string): PointProfile {
  return { layer: 'air', pm25AtSeeding, stationName, source: 'Air4Thai' };
}

// Together these show every state that a point can have. Tests refer to them by id.
// prettier-ignore
const POINT_ENTRIES: PointEntry[] = [
  ['bang-ban-signal', 'แยกบางบาล', 'Bang Ban junction', 'อย.4005', 0.2, { layer: 'signal', isAdaptive: true }],
  ['wat-kamphaeng-traffic', 'วัดกำแพง', 'Wat Kamphaeng', 'อย.4005', 2.85, { layer: 'traffic', peakTotal: 1000, usualPeakTotal: 1000, totalAtSeeding: 950 }],
  ['northbound-sign', 'ป้ายขาขึ้นเหนือ', 'Northbound sign', 'อย.4005', 6.1, { layer: 'vms', isWorking: true }],
  ['bang-luang-flood', 'คลองบางหลวง', 'Khlong Bang Luang', 'อย.4005', 9.4, { layer: 'flood', depthCurve: STEADY_DEPTH, closureDepthCm: 30 }],
  ['bang-ban-flood', 'สะพานบางบาล', 'Bang Ban bridge', 'อย.4005', 12.5, { layer: 'flood', depthCurve: RISING_DEPTH, closureDepthCm: 30 }],
  ['nam-tao-air', 'โรงเรียนวัดน้ำเต้า', 'Nam Tao school', 'อย.4005', 15, createAirProfile(7.9, 'Pratu Chai, Ayutthaya')],
  ['lat-chit-flood', 'ท่อลอดลาดชิด', 'Lat Chit culvert', 'อย.4005', 18.7, { layer: 'flood', depthCurve: DRY_DEPTH, closureDepthCm: 30, silentHours: 3 }],
  ['phak-hai-lighting', 'ตู้ควบคุมผักไห่', 'Phak Hai cabinet', 'อย.4005', 21.3, { layer: 'lighting', lampCount: 36, circuitCount: 2 }],
  ['sena-air', 'ตลาดเสนา', 'Sena market', 'อย.3011', 19.4, createAirProfile(23.6, 'Pratu Chai, Ayutthaya')],
  ['southbound-sign', 'ป้ายขาล่องใต้', 'Southbound sign', 'อย.3011', 11.2, { layer: 'vms', isWorking: false }],
  ['bang-sai-traffic', 'ตลาดบางไทร', 'Bang Sai market', 'อย.3011', 3.6, { layer: 'traffic', peakTotal: 1000, usualPeakTotal: 1000, totalAtSeeding: 700 }],
  ['ban-khok-traffic', 'บ้านโคก', 'Ban Khok', 'อย.3011', 17.9, { layer: 'traffic', peakTotal: 420, usualPeakTotal: 0 }],
  ['sena-cabinet-1', 'ตู้ควบคุมเสนา 1', 'Sena cabinet 1', 'อย.3011', 18.6, { layer: 'lighting', lampCount: 24, circuitCount: 2 }],
  ['sena-cabinet-2', 'ตู้ควบคุมเสนา 2', 'Sena cabinet 2', 'อย.3011', 18.6, { layer: 'lighting', lampCount: 12, circuitCount: 1 }],
  ['ban-pho-traffic', 'แยกบ้านโพ', 'Ban Pho junction', 'อย.2008', 4.3, { layer: 'traffic', peakTotal: 1100, usualPeakTotal: 1100, totalAtSeeding: 410, silentHours: 3 }],
  ['ban-pho-signal', 'สัญญาณไฟบ้านโพ', 'Ban Pho signal', 'อย.2008', 4.35, { layer: 'signal', isAdaptive: false }],
  ['ban-pom-flood', 'คันกั้นน้ำบ้านป้อม', 'Ban Pom dike', 'อย.4016', 9.8, { layer: 'flood', depthCurve: DEEP_DEPTH, isDepthUnreported: true }],
  ['hua-wiang-flood', 'คลองหัวเวียง', 'Hua Wiang canal', 'อย.4038', 5.2, { layer: 'flood', depthCurve: DRY_DEPTH, silentHours: Infinity }],
  ['hua-wiang-traffic', 'ตลาดหัวเวียง', 'Hua Wiang market', 'อย.4038', 6, { layer: 'traffic', peakTotal: 500, silentHours: Infinity }],
  ['pa-mok-flood', 'ทางลอดป่าโมก', 'Pa Mok underpass', 'อท.2034', 1.4, { layer: 'flood', depthCurve: FALLING_DEPTH, closureDepthCm: 40 }],
  ['khok-chang-flood', 'ทางน้ำล้นโคกช้าง', 'Khok Chang causeway', 'อท.4005', 14.1, { layer: 'flood', depthCurve: DEEP_DEPTH, closureDepthCm: 25, silentHours: 5 }],
  ['pak-kret-lighting', 'ตู้ควบคุมสะพานปากเกร็ด', 'Pak Kret bridge cabinet', 'ส.013', 0.4, { layer: 'lighting', lampCount: 88, circuitCount: 4 }],
  ['rangsit-air', 'ตลาดรังสิต', 'Rangsit market', 'ปท.3010', 0.8, createAirProfile(44.2, 'Khlong Luang, Pathum Thani')],
  ['saraphi-air', 'โรงเรียนสารภี', 'Saraphi school', 'ชม.3013', 8.2, createAirProfile(82.5, 'Si Phum, Chiang Mai')],
  ['mae-rim-air', 'โรงพยาบาลแม่ริม', 'Mae Rim hospital', 'ชม.3009', 1.1, createAirProfile(158.3, 'Chang Phueak, Chiang Mai')],
];

export const FIXED_POINTS: Point[] = POINT_ENTRIES.map(([id, name, nameEn, roadNo, kilometer, profile]) => ({
  id,
  name,
  nameEn,
  road: getRoad(roadNo),
  kilometer,
  ...profile,
}));
