import {
  drawBillboard,
  drawBox,
  drawGroundStrip,
  drawPanel,
  getNoise,
  listSteps,
  NEAR_Z,
  pickItem,
  scaleColor,
  type Span,
  type Sprite,
} from './projection';
import type { SceneSettings } from './sceneSettings';

interface VehiclePart {
  height: Span;
  /** Metres behind the front bumper. */
  length: Span;
  /** Defaults to the vehicle's paint. */
  color?: string;
}

interface VehicleModel {
  width: number;
  length: number;
  /** Lowest level first. */
  levels: VehiclePart[][];
}

const GLASS = '#2E3F55';
const PAINT_COLORS = ['#F5F6F8', '#D9453F', '#2F6BD6', '#F2B632', '#C3C9D2', '#1F9E7A', '#EC7A2B'];

const CAR: VehicleModel = {
  width: 1.75,
  length: 4.3,
  levels: [
    [{ height: [0.28, 0.92], length: [0, 4.3] }],
    [{ height: [0.92, 1.36], length: [1.2, 3.5], color: GLASS }],
    [{ height: [1.36, 1.43], length: [1.3, 3.4] }],
  ],
};
const PICKUP: VehicleModel = {
  width: 1.85,
  length: 5.2,
  levels: [
    [{ height: [0.35, 1.1], length: [0, 5.2] }],
    [
      { height: [1.1, 1.65], length: [1.2, 3], color: GLASS },
      { height: [1.1, 1.12], length: [3.15, 5.05], color: '#3A3F49' },
    ],
    [{ height: [1.65, 1.73], length: [1.25, 3] }],
  ],
};
const TRUCK: VehicleModel = {
  width: 2.3,
  length: 7.4,
  levels: [
    [{ height: [0.45, 1.5], length: [0, 7.4] }],
    [
      { height: [1.5, 2.3], length: [0.05, 1.8], color: GLASS },
      { height: [2.3, 2.45], length: [0.05, 1.8] },
      { height: [1.2, 3.2], length: [2, 7.4], color: '#E9ECEF' },
    ],
  ],
};
const BUS: VehicleModel = {
  width: 2.4,
  length: 9.5,
  levels: [
    [{ height: [0.4, 1.6], length: [0, 9.5] }],
    [{ height: [1.6, 2.5], length: [0.05, 9.45], color: GLASS }],
    [{ height: [2.5, 2.85], length: [0, 9.5], color: '#F5F6F8' }],
  ],
};
const MODELS = [CAR, PICKUP, TRUCK, CAR, PICKUP, CAR, BUS];

const VEHICLES_PER_LOOP = 2;
const VISIBLE_DEPTH = 300;

function drawLights(scene: SceneSettings, xSpan: Span, z: number, isApproaching: boolean): string {
  const color = isApproaching ? '#FFF8DC' : '#FF3B30';
  const hasGlow = isApproaching && scene.brightness < 0.85;
  return [xSpan[0] + 0.28, xSpan[1] - 0.28]
    .map(
      (x) =>
        drawPanel(scene, [x - 0.19, x + 0.19], [0.62, 0.8], z, color) +
        (hasGlow ? drawBillboard(scene, [x, 0.7, z], '<circle r="0.85" fill="url(#glow)"/>') : ''),
    )
    .join('');
}

function drawVehicle(scene: SceneSettings, seed: number, z: number, isApproaching: boolean): string {
  const model = pickItem(MODELS, getNoise(seed) * 70);
  const paint = pickItem(PAINT_COLORS, getNoise(seed + 0.5) * 70);
  // Traffic keeps left.
  const laneX = isApproaching ? 1.8 : -1.8;
  const xSpan: Span = [laneX - model.width / 2, laneX + model.width / 2];

  const wheels = [z + model.length - 1.2, z + 0.4].flatMap((wheelZ) =>
    [xSpan[0], xSpan[1] - 0.3].map((x) => drawBox(scene, [x, x + 0.3], [0, 0.6], [wheelZ, wheelZ + 0.7], '#1B1D22')),
  );
  const parts = model.levels.flatMap((level) =>
    level
      .map((part) => {
        const [from, to] = part.length;
        const zSpan: Span = isApproaching ? [z + from, z + to] : [z + model.length - to, z + model.length - from];
        return { z: zSpan[0], markup: drawBox(scene, xSpan, part.height, zSpan, part.color ?? paint) };
      })
      .sort((first, second) => second.z - first.z)
      .map(({ markup }) => markup),
  );
  return [
    drawGroundStrip(scene, [xSpan[0] - 0.1, xSpan[1] + 0.4], [z - 0.2, z + model.length], '#000000', 0.28),
    ...wheels,
    ...parts,
    drawPanel(scene, [laneX - 0.25, laneX + 0.25], [0.42, 0.58], z, scaleColor('#FFFFFF', scene.brightness)),
    drawLights(scene, xSpan, z, isApproaching),
  ].join('');
}

/** Each lane repeats its vehicles over the distance that they cover in one loop, so the loop has no visible cut. */
export function drawTraffic(scene: SceneSettings, loopPhase: number): Sprite[] {
  const loopDistance = scene.water?.kind === 'flood' ? 44 : 76;
  const gap = loopDistance / VEHICLES_PER_LOOP;

  return [true, false].flatMap((isApproaching) => {
    const laneSeed = scene.vanishingPoint.x + scene.vanishingPoint.y + (isApproaching ? 7 : 0);
    const travel = (isApproaching ? -1 : 1) * loopPhase * loopDistance + getNoise(laneSeed) * gap;
    return listSteps([-2 * loopDistance, VISIBLE_DEPTH + loopDistance], gap).flatMap((startZ, index) => {
      const z = startZ + travel;
      if (z < NEAR_Z / 3 || z > VISIBLE_DEPTH) return [];
      return [{ z, markup: drawVehicle(scene, laneSeed + (index % VEHICLES_PER_LOOP), z, isApproaching) }];
    });
  });
}
