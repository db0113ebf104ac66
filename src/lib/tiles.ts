import { projectToMercator, type Coordinates } from './geo';
import { getRegionBounds, type MapRegion } from './region';

/** The only zoom that the server accepts. A tile is about 75 km wide in Thailand. */
const TILE_ZOOM = 9;
const TILES_PER_AXIS = 2 ** TILE_ZOOM;

/** Lists the tiles of an inclusive range as `z/x/y`. Columns wrap at the antimeridian; rows beyond a pole are omitted. */
function listTileRange(firstColumn: number, lastColumn: number, firstRow: number, lastRow: number): string[] {
  const tiles: string[] = [];
  for (let row = Math.max(firstRow, 0); row <= Math.min(lastRow, TILES_PER_AXIS - 1); row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      tiles.push(`${TILE_ZOOM}/${(column + TILES_PER_AXIS) % TILES_PER_AXIS}/${row}`);
    }
  }
  return tiles;
}

/**
 * Lists the 2×2 block of tiles around the tile corner nearest to `position`. The block extends at least half a tile
 * from the position in every direction. All positions with the same nearest corner get the same tiles in the same
 * order, so requests for them locate the user no better than to a tile-sized cell.
 */
export function listTileBlock(position: Coordinates): string[] {
  const { x, y } = projectToMercator(position);
  const cornerColumn = Math.round(x * TILES_PER_AXIS);
  const cornerRow = Math.round(y * TILES_PER_AXIS);
  return listTileRange(cornerColumn - 1, cornerColumn, cornerRow - 1, cornerRow);
}

/** Lists the tiles that intersect `region`, or returns null when there are more than `maxTileCount`. */
export function listRegionTiles(region: MapRegion, maxTileCount: number): string[] | null {
  const { south, west, north, east } = getRegionBounds(region);
  const northWest = projectToMercator({ lat: north, lng: west });
  const southEast = projectToMercator({ lat: south, lng: east });
  const firstColumn = Math.floor(northWest.x * TILES_PER_AXIS);
  const lastColumn = Math.floor(southEast.x * TILES_PER_AXIS);
  const firstRow = Math.floor(northWest.y * TILES_PER_AXIS);
  const lastRow = Math.floor(southEast.y * TILES_PER_AXIS);
  const tileCount = (lastColumn - firstColumn + 1) * (lastRow - firstRow + 1);
  return tileCount > maxTileCount ? null : listTileRange(firstColumn, lastColumn, firstRow, lastRow);
}
