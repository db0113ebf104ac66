import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import worldAtlas from 'world-atlas/countries-50m.json';

import type { Coordinates } from '../../../src/lib/geo';
import { FONT_FAMILIES } from '../../../src/theme';
import type { MapColors } from '../../../src/theme/mapColors';
import { getPixelPosition, type Camera, type Size } from './mapCamera';

export interface MapLabel extends Coordinates {
  text: string;
}

interface BaseMap {
  camera: Camera;
  size: Size;
  colors: MapColors;
  labels: readonly MapLabel[];
}

const THAILAND_COUNTRY_ID = '764';
const MIN_GRID_SPACING_PX = 96;
const LABEL_HEIGHT_PX = 28;
/** Labels sit below a province's centre, where a marker may be drawn. */
const LABEL_OFFSET_PX = 30;

const topology = worldAtlas as unknown as Topology<{ countries: GeometryCollection }>;

function isNearThailand({ lat, lng }: Coordinates): boolean {
  return lat > -12 && lat < 35 && lng > 75 && lng < 125;
}

const countries = feature(topology, topology.objects.countries).features.map(({ id, geometry }) => {
  const polygons =
    geometry.type === 'MultiPolygon' ? geometry.coordinates : geometry.type === 'Polygon' ? [geometry.coordinates] : [];
  const rings = polygons.flat().map((ring) => ring.map(([lng = 0, lat = 0]) => ({ lat, lng })));
  return { id, rings: rings.filter((ring) => ring.some(isNearThailand)) };
});

function drawCountries(context: CanvasRenderingContext2D, { camera, colors }: BaseMap): void {
  context.strokeStyle = colors.boundary;
  context.lineWidth = 0.75;
  for (const { id, rings } of countries) {
    context.beginPath();
    for (const ring of rings) {
      ring.forEach((position, index) => {
        const { left, top } = getPixelPosition(camera, position);
        if (index === 0) context.moveTo(left, top);
        else context.lineTo(left, top);
      });
    }
    context.fillStyle = id === THAILAND_COUNTRY_ID ? colors.land : colors.park;
    context.fill();
    context.stroke();
  }
}

/** Draws tile borders, which make a pan or zoom visible far from any coast. */
function drawGrid(context: CanvasRenderingContext2D, { camera, size, colors }: BaseMap): void {
  const spacing = camera.worldSize / 2 ** Math.floor(Math.log2(camera.worldSize / MIN_GRID_SPACING_PX));
  context.save();
  context.globalAlpha = 0.45;
  context.fillStyle = colors.road;
  for (let left = -((camera.x * camera.worldSize) % spacing); left < size.width; left += spacing) {
    context.fillRect(left, 0, 1, size.height);
  }
  for (let top = -((camera.y * camera.worldSize) % spacing); top < size.height; top += spacing) {
    context.fillRect(0, top, size.width, 1);
  }
  context.restore();
}

/** Skips each label that would overlap an earlier one. */
function drawLabels(context: CanvasRenderingContext2D, { camera, colors, labels }: BaseMap): void {
  context.font = `12px "${FONT_FAMILIES.regular}", sans-serif`;
  context.textAlign = 'center';
  context.lineJoin = 'round';
  context.lineWidth = 3;
  context.strokeStyle = colors.land;
  context.fillStyle = colors.label;
  const drawnLabels: { left: number; top: number; width: number }[] = [];
  for (const label of labels) {
    const { left, top } = getPixelPosition(camera, label);
    const width = context.measureText(label.text).width + LABEL_HEIGHT_PX;
    const overlaps = drawnLabels.some(
      (other) => Math.abs(other.left - left) < (other.width + width) / 2 && Math.abs(other.top - top) < LABEL_HEIGHT_PX,
    );
    if (overlaps) continue;
    drawnLabels.push({ left, top, width });
    context.strokeText(label.text, left, top + LABEL_OFFSET_PX);
    context.fillText(label.text, left, top + LABEL_OFFSET_PX);
  }
}

export function drawBaseMap(canvas: HTMLCanvasElement, baseMap: BaseMap): void {
  const { size, colors } = baseMap;
  canvas.width = size.width * window.devicePixelRatio;
  canvas.height = size.height * window.devicePixelRatio;
  const context = canvas.getContext('2d');
  if (!context) return;
  context.scale(window.devicePixelRatio, window.devicePixelRatio);
  context.fillStyle = colors.water;
  context.fillRect(0, 0, size.width, size.height);
  drawCountries(context, baseMap);
  drawGrid(context, baseMap);
  drawLabels(context, baseMap);
}
