export const MAX_SCALE = 4;

export interface Position {
  x: number;
  y: number;
}

/** The picture's scale, and the offset of its centre from the viewport's centre. */
export interface Zoom extends Position {
  scale: number;
}

export interface Size {
  width: number;
  height: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const CENTER: Position = { x: 0, y: 0 };

/** The box that holds the picture. Cameras are at most 4:3 tall, and a taller box could pan the picture out of view. */
export function getPictureSize(viewport: Size): Size {
  return { width: viewport.width, height: Math.min(viewport.height, (viewport.width * 3) / 4) };
}

/** The part of the viewport that a 16:9 picture covers, which is where labels belong. */
export function getCoveredSize({ width, height }: Size, scale: number): Size {
  return { width: Math.min(width, ((height * 16) / 9) * scale), height: Math.min(height, ((width * 9) / 16) * scale) };
}

function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function clampZoom({ scale, x, y }: Zoom, viewport: Size): Zoom {
  const picture = getPictureSize(viewport);
  const maxX = Math.max(0, picture.width * scale - viewport.width) / 2;
  const maxY = Math.max(0, picture.height * scale - viewport.height) / 2;
  return { scale, x: clampNumber(x, -maxX, maxX), y: clampNumber(y, -maxY, maxY) };
}

/** Scales by `factor` and moves the part of the picture that was at `from` to `to`, both relative to the centre. */
export function transformZoom(zoom: Zoom, factor: number, from: Position, to: Position): Zoom {
  const scale = clampNumber(zoom.scale * factor, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  return { scale, x: to.x - (from.x - zoom.x) * ratio, y: to.y - (from.y - zoom.y) * ratio };
}

function getCentroid([first = CENTER, second = first]: Position[]): Position {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

function getSpread([first, second]: Position[]): number {
  return first && second ? Math.max(1, Math.hypot(first.x - second.x, first.y - second.y)) : 1;
}

/** One finger pans and two pinch. A step in which a finger lands or lifts changes nothing. */
export function applyTouchStep(zoom: Zoom, previous: Position[], current: Position[]): Zoom {
  if (previous.length !== current.length) return zoom;
  return transformZoom(zoom, getSpread(current) / getSpread(previous), getCentroid(previous), getCentroid(current));
}
