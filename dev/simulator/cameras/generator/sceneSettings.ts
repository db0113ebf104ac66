import type { SceneName } from '../scenes';

export type RoadsideKind = 'tree' | 'palm' | 'house' | 'pole' | 'lamp';

export interface SceneSettings {
  /** Metres to the right of the centre line, and above the road. */
  camera: { x: number; height: number };
  /** Screen position of the vanishing point, in pixels. */
  vanishingPoint: { x: number; y: number };
  /** Sideways displacement of the road in metres, 100 m from the camera. */
  bend: number;
  sky: [top: string, horizon: string];
  sun?: { x: number; y: number; color: string };
  cloudColor?: string;
  mountains: { color: string; height: number };
  fieldColors: string[];
  foliageColor: string;
  roadColor: string;
  /** Factor on the colour of vehicles and roadside objects: 1 is daylight. */
  brightness: number;
  left: RoadsideKind[];
  right: RoadsideKind[];
  water?: { kind: 'river' | 'sea' | 'flood'; color: string };
  hasCrosswalk?: boolean;
}

export const SCENE_SETTINGS: Record<SceneName, SceneSettings> = {
  paddies: {
    camera: { x: -4, height: 6 },
    vanishingPoint: { x: 250, y: 118 },
    bend: 0,
    sky: ['#4F9BE0', '#D5ECF8'],
    cloudColor: '#FFFFFF',
    mountains: { color: '#7FA6B8', height: 26 },
    fieldColors: ['#7DB548', '#93C455', '#68A63F', '#A9CE62'],
    foliageColor: '#2F7A3D',
    roadColor: '#5B606B',
    brightness: 1,
    left: ['palm'],
    right: ['pole'],
  },
  village: {
    camera: { x: 2.5, height: 6.5 },
    vanishingPoint: { x: 372, y: 104 },
    bend: 0,
    sky: ['#7DB8E8', '#F3EBD8'],
    cloudColor: '#FFFFFF',
    mountains: { color: '#9DB5A6', height: 14 },
    fieldColors: ['#C9B48C', '#BFA97F', '#B3B274'],
    foliageColor: '#3F8445',
    roadColor: '#6C6E74',
    brightness: 1,
    left: ['house', 'house', 'tree'],
    right: ['house', 'pole', 'house', 'palm'],
    hasCrosswalk: true,
  },
  hills: {
    camera: { x: -2, height: 7.5 },
    vanishingPoint: { x: 270, y: 142 },
    bend: 17,
    sky: ['#8FC3DD', '#F0F4E4'],
    mountains: { color: '#3E7A66', height: 105 },
    fieldColors: ['#5E9A4C', '#6BA556', '#548F48'],
    foliageColor: '#24633C',
    roadColor: '#555A63',
    brightness: 0.97,
    left: ['tree'],
    right: ['tree', 'pole'],
  },
  bridge: {
    camera: { x: 6.5, height: 7 },
    vanishingPoint: { x: 450, y: 108 },
    bend: 0,
    sky: ['#3F8FDB', '#C9E6F7'],
    cloudColor: '#FFFFFF',
    mountains: { color: '#6E9AA8', height: 40 },
    fieldColors: ['#74AB52', '#86B95C'],
    foliageColor: '#2E7444',
    roadColor: '#777B83',
    brightness: 1,
    left: ['tree', 'palm'],
    right: ['tree', 'house'],
    water: { kind: 'river', color: '#4C9BB8' },
  },
  sunset: {
    camera: { x: 1, height: 5.5 },
    vanishingPoint: { x: 340, y: 140 },
    bend: -5,
    sky: ['#5B4B9A', '#FFB763'],
    sun: { x: 460, y: 98, color: '#FFF0BE' },
    cloudColor: '#FFC2A0',
    mountains: { color: '#7A4A6E', height: 44 },
    fieldColors: ['#A9803A', '#BC9143', '#8F7136'],
    foliageColor: '#44502F',
    roadColor: '#574A56',
    brightness: 0.76,
    left: ['pole', 'palm'],
    right: ['palm'],
  },
  night: {
    camera: { x: -2.5, height: 6 },
    vanishingPoint: { x: 290, y: 124 },
    bend: 4,
    sky: ['#0A1230', '#2F4677'],
    sun: { x: 520, y: 48, color: '#E8EEFF' },
    mountains: { color: '#121D3C', height: 46 },
    fieldColors: ['#172C30', '#1A3335'],
    foliageColor: '#24504A',
    roadColor: '#2B3040',
    brightness: 0.55,
    left: ['tree', 'house'],
    right: ['lamp'],
  },
  coast: {
    camera: { x: -5.5, height: 7 },
    vanishingPoint: { x: 270, y: 112 },
    bend: -7,
    sky: ['#2E9BE6', '#D8F3FA'],
    cloudColor: '#FFFFFF',
    mountains: { color: '#6FA9B5', height: 20 },
    fieldColors: ['#EAD9A8', '#E4D19C'],
    foliageColor: '#2C8A4B',
    roadColor: '#62666F',
    brightness: 1,
    left: ['palm', 'palm', 'house'],
    right: ['palm'],
    water: { kind: 'sea', color: '#1FB0C4' },
  },
  forest: {
    camera: { x: 3, height: 5 },
    vanishingPoint: { x: 400, y: 150 },
    bend: -15,
    sky: ['#BBD3D2', '#FBF3D9'],
    sun: { x: 330, y: 52, color: '#FFFDF0' },
    mountains: { color: '#7C9C8C', height: 80 },
    fieldColors: ['#A65F3A', '#9A5836', '#77753A'],
    foliageColor: '#5B8A34',
    roadColor: '#8A8781',
    brightness: 0.95,
    left: ['tree'],
    right: ['tree'],
  },
  flood: {
    camera: { x: -3, height: 6 },
    vanishingPoint: { x: 285, y: 112 },
    bend: 2,
    sky: ['#56626F', '#BCC5CA'],
    cloudColor: '#485360',
    mountains: { color: '#78878E', height: 30 },
    fieldColors: ['#5C7A4C', '#66834F'],
    foliageColor: '#386344',
    roadColor: '#454A53',
    brightness: 0.82,
    left: ['tree', 'house', 'palm'],
    right: ['pole', 'tree'],
    water: { kind: 'flood', color: '#A08A66' },
  },
};
