import { intersectsBounds } from '../geometry/bounds';
import { listPolygons, type AreaGeometry } from '../geometry/types';
import { flattenPath, measureFlatBox, type FlatPolygon } from './flat-path';
import {
  getTileBox,
  listChildTiles,
  projectPosition,
  type Box,
  type PlanarPolygon,
  type Tile,
} from './tile-coordinates';

/** An area in world coordinates. */
export interface ProjectedArea {
  polygons: FlatPolygon[];
  box: Box;
}

/**
 * Geometry continues this many tile widths past each edge of its tile. The renderer clips at the
 * edge, so the outline along the cut is never drawn.
 */
export const TILE_MARGIN = 1 / 128;

export function measureBox(polygons: PlanarPolygon[]): Box {
  return measureFlatBox(
    polygons.map(([outerRing = []]) => [flattenPath(outerRing, (point) => point)]),
  );
}

export function projectArea(geometry: AreaGeometry): ProjectedArea {
  const polygons = listPolygons(geometry).map((rings) =>
    rings.map((ring) => flattenPath(ring, projectPosition)),
  );
  return { polygons, box: measureFlatBox(polygons) };
}

export interface TileAreas<Area> {
  tile: Tile;
  areas: Area[];
}

function* splitAmongTiles<Area extends ProjectedArea>(
  candidates: Area[],
  tiles: Tile[],
  maxZoom: number,
): Generator<TileAreas<Area>> {
  const groups = tiles.map((tile) => ({
    tile,
    box: getTileBox(tile, TILE_MARGIN),
    areas: [] as Area[],
  }));
  candidates.forEach((area) => {
    for (const group of groups) if (intersectsBounds(area.box, group.box)) group.areas.push(area);
  });
  for (const { tile, areas } of groups) {
    if (areas.length === 0) continue;
    yield { tile, areas };
    if (tile.z < maxZoom) yield* splitAmongTiles(areas, listChildTiles(tile), maxZoom);
  }
}

/**
 * Yields, depth first, each tile from zoom 0 to `maxZoom` that the box of an area reaches, margin
 * included. The areas of a tile keep their order.
 */
export function groupAreasByTile<Area extends ProjectedArea>(
  areas: Area[],
  maxZoom: number,
): Generator<TileAreas<Area>> {
  return splitAmongTiles(areas, [{ z: 0, x: 0, y: 0 }], maxZoom);
}
