import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import worldAtlas from 'world-atlas/countries-50m.json';

import type { Coordinates } from '../../../src/lib/geo';
import { FONT_FAMILIES } from '../../../src/theme';
import type { MapColors } from '../../../src/theme/mapColors';
import { locateKilometer } from '../../simulator/roadCourse';
import { ROADS } from '../../simulator/seed/roads';
import { getPixelPosition, type Camera, type Size } from './mapCamera';

export interface MapLabel extends Coordinates {
  text: string;
}

interface BaseMap {
  camera: Camera;
  size: Size;
  colors: MapColors;
  labels: readonly MapLabel[];
  /** No label is drawn under these. */
  markers: readonly Coordinates[];
}

const THAILAND_COUNTRY_ID = '764';
const MIN_GRID_SPACING_PX = 96;
const LABEL_HEIGHT_PX = 28;
const LABEL_MARGIN_PX = 8;
/** Labels sit below a province's centre, where a marker may be drawn. */
const LABEL_OFFSET_PX = 30;
const MARKER_WIDTH_PX = 40;
const ROAD_SEGMENT_COUNT = 32;
/** Below this zoom, roads are too short on screen to carry their numbers. */
const MIN_ROAD_LABEL_WORLD_SIZE = 256 * 2 ** 9.5;

const roadCourses = ROADS.map((road) =>
  Array.from({ length: ROAD_SEGMENT_COUNT + 1 }, (_, index) =>
    locateKilometer(road, (road.lengthKm * index) / ROAD_SEGMENT_COUNT),
  ),
);
const roadLabels = ROADS.map((road) => ({ ...locateKilometer(road, road.lengthKm * 0.7), text: road.roadNo }));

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

function traceLine(context: CanvasRenderingContext2D, camera: Camera, positions: readonly Coordinates[]): void {
  positions.forEach((position, index) => {
    const { left, top } = getPixelPosition(camera, position);
    if (index === 0) context.moveTo(left, top);
    else context.lineTo(left, top);
  });
}

function drawCountries(context: CanvasRenderingContext2D, { camera, colors }: BaseMap): void {
  context.strokeStyle = colors.boundary;
  context.lineWidth = 0.75;
  for (const { id, rings } of countries) {
    context.beginPath();
    for (const ring of rings) traceLine(context, camera, ring);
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

/** Draws the roads of the development seed, along which its points lie. */
function drawRoads(context: CanvasRenderingContext2D, { camera, colors }: BaseMap): void {
  const roadWidth = Math.min(Math.max(Math.log2(camera.worldSize) - 13, 1), 8);
  context.beginPath();
  for (const course of roadCourses) traceLine(context, camera, course);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.strokeStyle = colors.highway;
  context.lineWidth = roadWidth + 2;
  context.stroke();
  context.strokeStyle = colors.road;
  context.lineWidth = roadWidth;
  context.stroke();
}

/** Skips each label that would overlap a marker or an earlier label. */
function drawLabels(context: CanvasRenderingContext2D, { camera, colors, labels, markers }: BaseMap): void {
  context.font = `12px "${FONT_FAMILIES.regular}", sans-serif`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineWidth = 3;
  context.strokeStyle = colors.land;
  context.fillStyle = colors.label;
  const occupiedBoxes = markers.map((marker) => ({ ...getPixelPosition(camera, marker), width: MARKER_WIDTH_PX }));
  for (const label of camera.worldSize < MIN_ROAD_LABEL_WORLD_SIZE ? labels : [...labels, ...roadLabels]) {
    const { left, top: anchorTop } = getPixelPosition(camera, label);
    const top = anchorTop + LABEL_OFFSET_PX;
    const width = context.measureText(label.text).width + LABEL_MARGIN_PX;
    const overlaps = occupiedBoxes.some(
      (box) => Math.abs(box.left - left) < (box.width + width) / 2 && Math.abs(box.top - top) < LABEL_HEIGHT_PX,
    );
    if (overlaps) continue;
    occupiedBoxes.push({ left, top, width });
    context.strokeText(label.text, left, top);
    context.fillText(label.text, left, top);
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
  drawRoads(context, baseMap);
  drawLabels(context, baseMap);
}
