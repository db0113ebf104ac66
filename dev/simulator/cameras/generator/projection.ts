import type { SceneSettings } from './sceneSettings';

export const FRAME_WIDTH = 640;
export const FRAME_HEIGHT = 360;
export const NEAR_Z = 6;
export const FAR_Z = 420;

const FOCAL_LENGTH = 540;

/** Metres: x to the right of the centre line, y above the road, z away from the camera. */
export type Vector = [x: number, y: number, z: number];
export type Span = [from: number, to: number];

/** SVG markup with the depth by which it is sorted. */
export interface Sprite {
  z: number;
  markup: string;
}

export function projectPoint(scene: SceneSettings, [x, y, z]: Vector): { x: number; y: number; scale: number } {
  const scale = FOCAL_LENGTH / z;
  const bendOffset = scene.bend * (z / 100) ** 1.7;
  return {
    x: scene.vanishingPoint.x + (x + bendOffset - scene.camera.x) * scale,
    y: scene.vanishingPoint.y + (scene.camera.height - y) * scale,
    scale,
  };
}

export function scaleColor(color: string, factor: number): string {
  const channels = [1, 3, 5].map((index) => Number.parseInt(color.slice(index, index + 2), 16));
  const scaled = channels.map((channel) => Math.min(255, Math.round(channel * factor)));
  return `#${scaled.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Returns a value in [0, 1) that depends only on `seed`, so that every run draws the same scene. */
export function getNoise(seed: number): number {
  const value = Math.sin(seed * 127.1 + 3.7) * 43758.5453;
  return value - Math.floor(value);
}

export function pickItem<T>(items: readonly T[], index: number): T {
  return items[Math.floor(index) % items.length] as T;
}

export function listSteps([from, to]: Span, step: number): number[] {
  return Array.from({ length: Math.ceil((to - from) / step) }, (_, index) => from + index * step);
}

export function drawPolygon(scene: SceneSettings, corners: Vector[], fill: string, opacity = 1): string {
  const points = corners.map((corner) => projectPoint(scene, corner)).map(({ x, y }) => `${x},${y}`);
  return `<polygon points="${points.join(' ')}" fill="${fill}" opacity="${opacity}"/>`;
}

/** Draws an area of the ground that follows the bend of the road. */
export function drawGroundStrip(scene: SceneSettings, xSpan: Span, zSpan: Span, fill: string, opacity = 1): string {
  const depths = [...listSteps(zSpan, 3), zSpan[1]];
  const leftEdge = depths.map((z): Vector => [xSpan[0], 0, z]);
  const rightEdge = depths.map((z): Vector => [xSpan[1], 0, z]).reverse();
  return drawPolygon(scene, [...leftEdge, ...rightEdge], fill, opacity);
}

/** Draws a rectangle that faces the camera. */
export function drawPanel(scene: SceneSettings, [x0, x1]: Span, [y0, y1]: Span, z: number, fill: string): string {
  // prettier-ignore
  return drawPolygon(scene, [[x0, y0, z], [x1, y0, z], [x1, y1, z], [x0, y1, z]], fill);
}

/** Draws the three visible faces of a box, each shaded differently. */
export function drawBox(scene: SceneSettings, xSpan: Span, ySpan: Span, zSpan: Span, color: string): string {
  const [[x0, x1], [y0, y1], [z0, z1]] = [xSpan, ySpan, zSpan];
  const isSeenFromRight = projectPoint(scene, [x1, y0, z1]).x > projectPoint(scene, [x1, y0, z0]).x;
  const sideX = isSeenFromRight ? x1 : x0;
  // prettier-ignore
  const side: Vector[] = [[sideX, y0, z0], [sideX, y0, z1], [sideX, y1, z1], [sideX, y1, z0]];
  // prettier-ignore
  const top: Vector[] = [[x0, y1, z0], [x1, y1, z0], [x1, y1, z1], [x0, y1, z1]];
  return (
    drawPolygon(scene, side, scaleColor(color, scene.brightness * 0.7)) +
    drawPolygon(scene, top, scaleColor(color, scene.brightness * 1.04)) +
    drawPanel(scene, xSpan, ySpan, z0, scaleColor(color, scene.brightness * 0.87))
  );
}

/** Places markup that is drawn in metres, with its origin at `position` and y pointing down. */
export function drawBillboard(scene: SceneSettings, position: Vector, markup: string): string {
  const { x, y, scale } = projectPoint(scene, position);
  return `<g transform="translate(${x} ${y}) scale(${scale})">${markup}</g>`;
}
