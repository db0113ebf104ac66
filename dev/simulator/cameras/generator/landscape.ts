import {
  drawGroundStrip,
  FAR_Z,
  FRAME_HEIGHT,
  FRAME_WIDTH,
  getNoise,
  listSteps,
  NEAR_Z,
  pickItem,
  scaleColor,
  type Span,
} from './projection';
import type { SceneSettings } from './sceneSettings';

export const RIVER_SPAN: Span = [NEAR_Z, 64];

const ROAD_SPAN: Span = [NEAR_Z, FAR_Z];
const FLOODED_SPAN: Span = [21, 44];

function drawSky(scene: SceneSettings): string {
  const { sky, sun, cloudColor, vanishingPoint } = scene;
  const parts = [
    `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/></linearGradient>`,
    `<rect width="${FRAME_WIDTH}" height="${vanishingPoint.y + 2}" fill="url(#sky)"/>`,
  ];
  if (sun) {
    parts.push(
      `<circle cx="${sun.x}" cy="${sun.y}" r="60" fill="url(#glow)" opacity="${scene.brightness - 0.3}"/>`,
      `<circle cx="${sun.x}" cy="${sun.y}" r="13" fill="${sun.color}"/>`,
    );
  }
  if (cloudColor) {
    for (const left of listSteps([10, FRAME_WIDTH], 150)) {
      const noise = getNoise(left + vanishingPoint.x);
      parts.push(
        `<g transform="translate(${left + noise * 70} ${24 + noise * 40}) scale(${1.25 - noise * 0.6})" fill="${cloudColor}" opacity="0.7">`,
        '<rect x="-42" width="92" height="13" rx="6.5"/><circle cx="-14" cy="0" r="12"/><circle cx="9" cy="-4" r="16"/></g>',
      );
    }
  }
  return parts.join('');
}

function drawMountains({ mountains, vanishingPoint }: SceneSettings): string {
  return [0, 1, 2]
    .map((layer) => {
      const phase = vanishingPoint.x + layer * 2.3;
      const ridge = listSteps([0, FRAME_WIDTH + 8], 8).map((x) => {
        const profile = 0.6 + 0.27 * Math.sin(x / 88 + phase) + 0.13 * Math.sin(x / 31 + phase * 2);
        return `${x},${vanishingPoint.y - mountains.height * (1 - layer * 0.3) * profile}`;
      });
      const base = `${FRAME_WIDTH},${vanishingPoint.y + 2} 0,${vanishingPoint.y + 2}`;
      return `<polygon points="${ridge.join(' ')} ${base}" fill="${mountains.color}" opacity="${0.4 + layer * 0.25}"/>`;
    })
    .join('');
}

function drawFields(scene: SceneSettings): string {
  const top = scene.vanishingPoint.y;
  const parts = [
    `<rect y="${top}" width="${FRAME_WIDTH}" height="${FRAME_HEIGHT - top}" fill="${pickItem(scene.fieldColors, 0)}"/>`,
  ];
  for (const z of listSteps(ROAD_SPAN, 22)) {
    for (const x of listSteps([-162, 162], 18)) {
      const color = pickItem(scene.fieldColors, getNoise(x * 3 + z) * 12);
      parts.push(drawGroundStrip(scene, [x, x + 17.6], [z, z + 21.2], color));
    }
  }
  return parts.join('');
}

function drawRipples(scene: SceneSettings, xSpan: Span, zSpan: Span, loopPhase: number): string {
  return listSteps([0, 46], 1)
    .map((index) => {
      const sway = 0.5 * Math.sin(2 * Math.PI * (loopPhase + getNoise(index + 0.3)));
      const x = xSpan[0] + getNoise(index) * (xSpan[1] - xSpan[0]) + sway;
      const z = zSpan[0] + getNoise(index + 0.5) * (zSpan[1] - zSpan[0]);
      return drawGroundStrip(scene, [x, x + 2.2], [z, z + z / 130], '#FFFFFF', 0.3);
    })
    .join('');
}

function drawWater(scene: SceneSettings, loopPhase: number): string {
  if (!scene.water) return '';
  const { kind, color } = scene.water;
  if (kind === 'sea') {
    const shoreX = 12.5 + 0.4 * Math.sin(2 * Math.PI * loopPhase);
    return (
      drawGroundStrip(scene, [shoreX - 0.7, 20], [NEAR_Z, 1500], '#FFFFFF', 0.8) +
      drawGroundStrip(scene, [shoreX, 3000], [NEAR_Z, 1500], color) +
      drawGroundStrip(scene, [26, 3000], [NEAR_Z, 1500], scaleColor(color, 0.85)) +
      drawRipples(scene, [14, 60], [20, 110], loopPhase)
    );
  }
  const zSpan: Span = kind === 'river' ? RIVER_SPAN : [NEAR_Z, 170];
  return drawGroundStrip(scene, [-400, 400], zSpan, color) + drawRipples(scene, [-42, 30], [14, 62], loopPhase);
}

function drawRoad(scene: SceneSettings): string {
  const white = scaleColor('#F2F2EC', scene.brightness);
  const yellow = scaleColor('#F6C63C', scene.brightness);
  const parts = [
    drawGroundStrip(scene, [-5, 5], ROAD_SPAN, scaleColor('#B4A88F', scene.brightness ** 2)),
    drawGroundStrip(scene, [-4.2, 4.2], ROAD_SPAN, scene.roadColor),
    ...[-2.7, -1.3, 0.8, 2.2].map((x) => drawGroundStrip(scene, [x, x + 0.5], ROAD_SPAN, '#000000', 0.05)),
    ...[-3.6, 3.45].map((x) => drawGroundStrip(scene, [x, x + 0.15], ROAD_SPAN, white)),
    ...listSteps([NEAR_Z, 240], 7).map((z) => drawGroundStrip(scene, [-0.08, 0.08], [z, z + 3], yellow)),
  ];
  if (scene.hasCrosswalk) {
    parts.push(
      drawGroundStrip(scene, [-3.45, 3.45], [18.5, 23.5], '#B5483E'),
      ...listSteps([-3.2, 3.2], 1).map((x) => drawGroundStrip(scene, [x, x + 0.5], [19.3, 22.6], white)),
    );
  }
  if (scene.water?.kind === 'flood') {
    for (const margin of [0, 1.2, 2.4]) {
      const zSpan: Span = [FLOODED_SPAN[0] - margin, FLOODED_SPAN[1] + margin * 4];
      parts.push(drawGroundStrip(scene, [-5.1, 5.1], zSpan, scene.water.color, 0.5));
    }
  }
  return parts.join('');
}

function drawHaze({ sky, vanishingPoint }: SceneSettings): string {
  return (
    `<linearGradient id="haze" x2="0" y2="1"><stop stop-color="${sky[1]}" stop-opacity="0.5"/><stop offset="1" stop-color="${sky[1]}" stop-opacity="0"/></linearGradient>` +
    `<rect y="${vanishingPoint.y}" width="${FRAME_WIDTH}" height="46" fill="url(#haze)"/>`
  );
}

/** Draws everything that lies flat or far away. `loopPhase` runs from 0 to 1 over one loop. */
export function drawLandscape(scene: SceneSettings, loopPhase: number): string {
  return [
    drawSky(scene),
    drawMountains(scene),
    drawFields(scene),
    drawWater(scene, loopPhase),
    drawRoad(scene),
    drawHaze(scene),
  ].join('');
}
