import type { Layer, SystemType } from '../model';
import { getRandomItem } from '../random';

type NamePair = readonly [thai: string, english: string];

// Thai village names are mostly a landform followed by a plant or an animal.
// prettier-ignore
const LANDFORMS: NamePair[] = [
  ['หนอง', 'Nong'], ['ดอน', 'Don'], ['ทุ่ง', 'Thung'], ['โคก', 'Khok'], ['ท่า', 'Tha'], ['วัง', 'Wang'],
  ['ห้วย', 'Huai'], ['โนน', 'Non'], ['ดง', 'Dong'], ['บึง', 'Bueng'], ['นา', 'Na'], ['เนิน', 'Noen'],
];
// prettier-ignore
const QUALIFIERS: NamePair[] = [
  ['บัว', 'Bua'], ['ไผ่', 'Phai'], ['ยาง', 'Yang'], ['ตาล', 'Tan'], ['มะขาม', 'Makham'], ['สะแก', 'Sakae'],
  ['หว้า', 'Wa'], ['ประดู่', 'Pradu'], ['ตะเคียน', 'Takhian'], ['กระทุ่ม', 'Krathum'], ['ไทร', 'Sai'],
  ['ม่วง', 'Muang'], ['งิ้ว', 'Ngio'], ['กวาง', 'Kwang'], ['ช้าง', 'Chang'], ['เต่า', 'Tao'], ['ทอง', 'Thong'],
  ['ใหญ่', 'Yai'], ['น้ำใส', 'Nam Sai'], ['ขี้เหล็ก', 'Khi Lek'],
];

const JUNCTION: NamePair = ['แยก', 'junction'];
const MARKET: NamePair = ['ตลาด', 'market'];
const SCHOOL: NamePair = ['โรงเรียนบ้าน', 'school'];
const BRIDGE: NamePair = ['สะพาน', 'bridge'];
const CURVE: NamePair = ['โค้ง', 'curve'];

// prettier-ignore
const LANDMARKS: Record<Layer | SystemType, NamePair[]> = {
  traffic: [JUNCTION, MARKET, ['วัด', 'temple']],
  flood: [BRIDGE, ['ท่อลอด', 'culvert'], ['คลอง', 'canal']],
  air: [SCHOOL, MARKET, ['รพ.สต.', 'health centre']],
  vms: [['ป้าย', 'sign']],
  signal: [JUNCTION],
  lighting: [['ตู้ควบคุม', 'cabinet']],
  cctv: [JUNCTION, MARKET, BRIDGE],
  incident: [CURVE],
  counting: [JUNCTION, MARKET],
  crosswalk: [SCHOOL],
  wim: [['ด่านชั่งน้ำหนัก', 'weigh station']],
  tunnelBridge: [BRIDGE, ['ทางลอด', 'underpass']],
};

export function createPlaceName(id: string, category: Layer | SystemType): { name: string; nameEn: string } {
  const landmark = getRandomItem(`${id}:landmark`, LANDMARKS[category]);
  const landform = getRandomItem(`${id}:landform`, LANDFORMS);
  const qualifier = getRandomItem(`${id}:qualifier`, QUALIFIERS);
  return { name: landmark[0] + landform[0] + qualifier[0], nameEn: `${landform[1]} ${qualifier[1]} ${landmark[1]}` };
}
