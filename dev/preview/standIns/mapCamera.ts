import { projectToMercator, RADIANS_PER_DEGREE, type Coordinates, type MercatorPoint } from '../../../src/lib/geo';
import { getRegionBounds, type MapRegion } from '../../../src/lib/region';

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the Web Mercator position of the top-left pixel. `worldSize` is the world's width in pixels. */
export interface Camera extends MercatorPoint {
  worldSize: number;
}

const MIN_WORLD_SIZE = 256 * 2 ** 4;
const MAX_WORLD_SIZE = 256 * 2 ** 19;

function getLatitude(mercatorY: number): number {
  return Math.atan(Math.sinh(Math.PI * (1 - 2 * mercatorY))) / RADIANS_PER_DEGREE;
}

/** Returns the closest camera that shows all of `region` in the top-left `size` pixels. */
export function fitCamera(region: MapRegion, { width, height }: Size): Camera {
  const { south, west, north, east } = getRegionBounds(region);
  const topLeft = projectToMercator({ lat: north, lng: west });
  const bottomRight = projectToMercator({ lat: south, lng: east });
  const worldSize = Math.min(width / (bottomRight.x - topLeft.x), height / (bottomRight.y - topLeft.y));
  return {
    x: (topLeft.x + bottomRight.x - width / worldSize) / 2,
    y: (topLeft.y + bottomRight.y - height / worldSize) / 2,
    worldSize,
  };
}

export function getCameraRegion({ x, y, worldSize }: Camera, { width, height }: Size): MapRegion {
  const north = getLatitude(y);
  const south = getLatitude(y + height / worldSize);
  return {
    latitude: (north + south) / 2,
    longitude: (x + width / worldSize / 2) * 360 - 180,
    latitudeDelta: north - south,
    longitudeDelta: (width / worldSize) * 360,
  };
}

export function panCamera(camera: Camera, deltaX: number, deltaY: number): Camera {
  return { ...camera, x: camera.x - deltaX / camera.worldSize, y: camera.y - deltaY / camera.worldSize };
}

/** Zooms by `factor`, keeping the position under the pixel (`left`, `top`) fixed. */
export function zoomCamera(camera: Camera, factor: number, left: number, top: number): Camera {
  const worldSize = Math.max(MIN_WORLD_SIZE, Math.min(MAX_WORLD_SIZE, camera.worldSize * factor));
  const shift = 1 / camera.worldSize - 1 / worldSize;
  return { x: camera.x + left * shift, y: camera.y + top * shift, worldSize };
}

export function getPixelPosition(camera: Camera, position: Coordinates): { left: number; top: number } {
  const { x, y } = projectToMercator(position);
  return { left: (x - camera.x) * camera.worldSize, top: (y - camera.y) * camera.worldSize };
}
