import { RIVER_SPAN } from './landscape';
import {
  drawBillboard,
  drawBox,
  drawPanel,
  drawPolygon,
  getNoise,
  listSteps,
  pickItem,
  scaleColor,
  type Span,
  type Sprite,
  type Vector,
} from './projection';
import type { RoadsideKind, SceneSettings } from './sceneSettings';

/** -1 is the left of the road and 1 the right. */
type Side = -1 | 1;
type DrawRoadside = (scene: SceneSettings, side: Side, z: number, noise: number) => string;

const WALL_COLORS = ['#F4E7CE', '#DDEBF0', '#F3D2B6', '#DCE8C8'];
const ROOF_COLORS = ['#B8503A', '#3D6FA8', '#8A5A3C'];
const SHADOW = '<ellipse cx="0.6" rx="2.1" ry="0.35" opacity="0.16"/>';

const drawTree: DrawRoadside = (scene, side, z, noise) => {
  const shadeFoliage = (factor: number): string => scaleColor(scene.foliageColor, factor + noise * 0.15);
  return drawBillboard(
    scene,
    [side * (7.5 + noise * 4), 0, z],
    `<g transform="scale(${0.85 + noise * 0.4})">${SHADOW}
      <path d="M-0.22 0L-0.12 -3.4H0.12L0.22 0Z" fill="${scaleColor('#6B4A32', scene.brightness)}"/>
      <g fill="${shadeFoliage(0.78)}"><circle cx="1.1" cy="-3.5" r="1.35"/><circle cx="-1.1" cy="-3.4" r="1.25"/></g>
      <circle cy="-4.5" r="1.65" fill="${shadeFoliage(0.95)}"/><circle cx="-0.6" cy="-4.9" r="0.95" fill="${shadeFoliage(1.14)}"/></g>`,
  );
};

const drawPalm: DrawRoadside = (scene, side, z, noise) => {
  const lean = noise * 1.4 - 0.7;
  const height = 5.6 + noise * 2;
  const fronds = [-55, -18, 22].flatMap((angle) =>
    [-1, 1].map(
      (direction) =>
        `<path transform="scale(${direction} 1) rotate(${angle})" d="M0 0Q1.3 -1.1 2.5 0.5Q1.3 -0.2 0 0Z" fill="${scaleColor(scene.foliageColor, 1 - angle / 200)}"/>`,
    ),
  );
  return drawBillboard(
    scene,
    [side * (6.8 + noise * 3), 0, z],
    `${SHADOW}<path d="M0 0Q0 ${-height / 2} ${lean} ${-height}" stroke="${scaleColor('#846648', scene.brightness ** 2)}" stroke-width="0.26" fill="none"/>
      <g transform="translate(${lean} ${-height})">${fronds.join('')}</g>`,
  );
};

const drawHouse: DrawRoadside = (scene, side, z, noise) => {
  const x = side * (10.2 + noise * 1.5);
  const roofColor = scaleColor(pickItem(ROOF_COLORS, noise * 31), scene.brightness);
  const wallColor = pickItem(WALL_COLORS, noise * 17);
  const windowColor = scene.brightness < 0.6 ? '#FFD98A' : '#47566B';
  const drawRoofSlope = (eaveX: number, color: string): string =>
    // prettier-ignore
    drawPolygon(scene, [[eaveX, 2.7, z - 0.4], [x, 4.5, z - 0.4], [x, 4.5, z + 7], [eaveX, 2.7, z + 7]], color);
  // prettier-ignore
  const gable: Vector[] = [[x - 2.5, 2.9, z], [x, 4.4, z], [x + 2.5, 2.9, z]];
  return [
    drawBox(scene, [x - 2.5, x + 2.5], [0, 3], [z, z + 6.5], wallColor),
    drawRoofSlope(x + side * 3, scaleColor(roofColor, 0.8)),
    drawPolygon(scene, gable, scaleColor(wallColor, scene.brightness * 0.78)),
    drawRoofSlope(x - side * 3, roofColor),
    ...[-1.8, 0.8].map((offset) => drawPanel(scene, [x + offset, x + offset + 1], [1.1, 2.2], z, windowColor)),
  ].join('');
};

const drawPole: DrawRoadside = (scene, side, z) =>
  drawBillboard(
    scene,
    [side * 5.8, 0, z],
    `<path d="M0 0V-7.6M-0.9 -7H0.9M-0.6 -6.2H0.6" stroke="${scaleColor('#8E9094', scene.brightness ** 2)}" stroke-width="0.17"/>`,
  );

const drawLamp: DrawRoadside = (scene, side, z) =>
  drawBillboard(
    scene,
    [side * 5.2, 0, z],
    `<ellipse cx="${-side * 3}" rx="6" ry="${32 / z}" fill="url(#glow)" opacity="0.42"/>
      <path d="M0 0V-6.6Q0 -7.5 ${-side * 2.2} -7.5" stroke="#596178" stroke-width="0.14" fill="none"/>
      <circle cx="${-side * 2.2}" cy="-7.4" r="1.5" fill="url(#glow)"/><ellipse cx="${-side * 2.2}" cy="-7.4" rx="0.4" ry="0.14" fill="#FFF6D8"/>`,
  );

const ROADSIDE_DRAWERS: Record<RoadsideKind, DrawRoadside> = {
  tree: drawTree,
  palm: drawPalm,
  house: drawHouse,
  pole: drawPole,
  lamp: drawLamp,
};

function drawKilometerStone(scene: SceneSettings): Sprite {
  const z = 19;
  const white = scaleColor('#FAFAF5', scene.brightness);
  const markup = `<path d="M-0.3 0V-0.85L0 -1.1L0.3 -0.85V0Z" fill="${white}"/><path d="M-0.3 -0.12H0.3M-0.16 -0.66H0.16M-0.16 -0.46H0.16" stroke="#27314A" stroke-width="0.09"/>`;
  return { z, markup: drawBillboard(scene, [scene.camera.x < 0 ? 4.7 : -4.7, 0, z], markup) };
}

function drawBridgeRailings(scene: SceneSettings): Sprite[] {
  return [-4.9, 4.7].flatMap((x) =>
    listSteps(RIVER_SPAN, 2).map((z, index) => {
      const xSpan: Span = [x, x + 0.22];
      const rail = drawBox(scene, xSpan, [0.75, 0.95], [z, z + 2], index % 2 === 0 ? '#F4F4F0' : '#D9453F');
      return { z, markup: drawBox(scene, xSpan, [0, 0.8], [z, z + 0.25], '#F4F4F0') + rail };
    }),
  );
}

function drawRoadsideRow(scene: SceneSettings, side: Side, startZ: number): Sprite[] {
  const kinds = side < 0 ? scene.left : scene.right;
  return listSteps([startZ, 260], 12).map((z, index) => ({
    z,
    markup: ROADSIDE_DRAWERS[pickItem(kinds, index)](scene, side, z, getNoise(z * side + scene.camera.x)),
  }));
}

function drawDistantTrees(scene: SceneSettings): Sprite[] {
  return listSteps([0, 60], 1).flatMap((index) => {
    const [x, z] = [getNoise(index + scene.bend) * 260 - 130, 95 + getNoise(index + 0.4) * 140];
    if (Math.abs(x) < 12 || (x > 0 && scene.water?.kind === 'sea')) return [];
    const color = scaleColor(scene.foliageColor, 0.9 + getNoise(index + 0.7) * 0.35);
    const markup = `<g fill="${color}"><circle cy="-2" r="2.4"/><circle cx="2.6" cy="-1.3" r="1.7"/><circle cx="-2.4" cy="-1.1" r="1.5"/></g>`;
    return [{ z, markup: drawBillboard(scene, [x, 0, z], markup) }];
  });
}

export function drawRoadside(scene: SceneSettings): Sprite[] {
  const hasBridge = scene.water?.kind === 'river';
  const startZ = hasBridge ? RIVER_SPAN[1] + 3 : 25;
  return [
    ...(hasBridge ? drawBridgeRailings(scene) : [drawKilometerStone(scene)]),
    ...drawRoadsideRow(scene, -1, startZ),
    ...drawRoadsideRow(scene, 1, startZ + 4),
    ...drawDistantTrees(scene),
  ];
}
