import type { Position } from '@mining-claims/core/geometry/types';
import { listLegendClasses } from '@mining-claims/core/layers/catalog';
import type { LayerDefinition } from '@mining-claims/core/layers/layer-definition';
import { buildOverview, type OverviewArea } from '@mining-claims/core/tiles/overview';
import { projectArea } from '@mining-claims/core/tiles/projected-area';
import { TILE_SCREEN_PIXELS } from '@mining-claims/core/tiles/tile-coordinates';
import {
  toTileLines,
  toTilePoint,
  toTileRings,
  type TileFrame,
} from '@mining-claims/core/tiles/tile-geometry';
import type { FeatureTileProperties } from '@mining-claims/core/tiles/tile-properties';
import { encodeTile, getTileFrame, isWithinSize, toOverviewFeatures } from './encode-tile';
import {
  listOverviewAreas,
  listTileAreas,
  listTileLines,
  listTilePoints,
  type FeatureTileQuery,
} from './feature-tile-repository';
import { GEOMETRY_TYPE, type TileFeature } from './write-vector-tile';

const MAX_FEATURE_TILE_BYTES = 128_000;

/** The share of a tile that areas may take when it also has lines. */
const MAX_AREA_BYTES_WITH_LINES = 96_000;

/** More features of one geometry type than this do not fit in a tile. */
const MAX_FEATURE_COUNT = 12_000;

/** Below `maxZoom`, a square with a side of this many screen pixels keeps one point. */
const POINT_SPACING_PIXELS = { point: 16, labels: 32, heatmap: 8 };

/** The share of its lines or points that an oversized tile keeps on each further attempt. */
const THINNING_RATIO = 0.75;

interface RenderContext {
  layer: LayerDefinition;
  frame: TileFrame;
  query: FeatureTileQuery;
}

async function listPointFeatures(
  { layer, frame, query }: RenderContext,
  spacingPixels: number,
): Promise<TileFeature[]> {
  const binsPerSide = frame.z < layer.maxZoom ? TILE_SCREEN_PIXELS / spacingPixels : null;
  const rows = await listTilePoints(query, binsPerSide, MAX_FEATURE_COUNT);
  return rows.map(({ lon, lat, ...tags }) => ({
    type: GEOMETRY_TYPE.point,
    geometry: [toTilePoint(frame, [lon, lat])],
    tags,
  }));
}

async function listLineFeatures({ frame, query }: RenderContext): Promise<TileFeature[]> {
  const rows = await listTileLines(query, MAX_FEATURE_COUNT);
  return rows.flatMap(({ geometry, ...tags }) => {
    const lines = toTileLines(frame, (geometry?.coordinates ?? []) as Position[][]);
    return lines.length > 0 ? [{ type: GEOMETRY_TYPE.line, geometry: lines, tags }] : [];
  });
}

/** Returns the categories that restrict staking, with those that close the ground last. */
function listRestrictedCategories(layer: LayerDefinition): string[] {
  const classes = listLegendClasses(layer);
  return [
    ...classes.filter(({ restriction }) => restriction && restriction.effect !== 'closed'),
    ...classes.filter(({ restriction }) => restriction?.effect === 'closed'),
  ].map(({ category }) => category);
}

/** Restricted ground is always drawn, and wins a pixel from the other areas. */
async function loadOverviewAreas({
  layer,
  query,
}: RenderContext): Promise<OverviewArea<FeatureTileProperties>[]> {
  const restrictedCategories = listRestrictedCategories(layer);
  const rows = await listOverviewAreas(query, restrictedCategories);
  const propertiesByCategory = new Map<string, FeatureTileProperties>();
  return rows.map(({ category, geometry }) => {
    const overviewProperties = propertiesByCategory.get(category) ?? { category, importance: 1 };
    propertiesByCategory.set(category, overviewProperties);
    const priority = restrictedCategories.indexOf(category) + 1;
    const { polygons, box } = projectArea(geometry);
    return { polygons, box, overviewProperties, priority, isAlwaysDrawn: priority > 0 };
  });
}

/** Returns one feature an area if they fit in `maxBytes`, or else the finest overview that does. */
async function listAreaFeatures(context: RenderContext, maxBytes: number): Promise<TileFeature[]> {
  const { layer, frame, query } = context;
  const isSmallEnough = async (features: TileFeature[]): Promise<boolean> =>
    isWithinSize(await encodeTile(layer.id, frame.extent, features), maxBytes);

  const rows = await listTileAreas(query, MAX_FEATURE_COUNT + 1);
  if (rows.length <= MAX_FEATURE_COUNT) {
    const features = rows.flatMap(({ geometry, ...tags }): TileFeature[] => {
      const rings = geometry ? toTileRings(frame, projectArea(geometry)) : [];
      return rings.length > 0 ? [{ type: GEOMETRY_TYPE.polygon, geometry: rings, tags }] : [];
    });
    if (await isSmallEnough(features)) return features;
  }

  const areas = await loadOverviewAreas(context);
  for (let pixelsPerSide = TILE_SCREEN_PIXELS; ; pixelsPerSide /= 2) {
    const regions = buildOverview(areas, frame, { pixelsPerSide, hasMargin: true });
    const features = toOverviewFeatures(regions, frame.extent / pixelsPerSide);
    if (await isSmallEnough(features)) return features;
  }
}

/** Encodes all of `areas`, and as many of `rankedFeatures` as fit, from the first. */
async function encodeWithinSize(
  { layer, frame }: RenderContext,
  areas: TileFeature[],
  rankedFeatures: TileFeature[],
): Promise<Buffer | null> {
  for (let count = rankedFeatures.length; ; count = Math.floor(count * THINNING_RATIO)) {
    const features = [...areas, ...rankedFeatures.slice(0, count)];
    const data = await encodeTile(layer.id, frame.extent, features);
    if (count === 0 || isWithinSize(data, MAX_FEATURE_TILE_BYTES)) return data;
  }
}

/** Returns the gzipped tile, or null when it is empty. `query.database` must be one snapshot. */
export async function renderFeatureTile(
  layer: LayerDefinition,
  query: FeatureTileQuery,
): Promise<Buffer | null> {
  const context = { layer, frame: getTileFrame(layer, query.tile), query };
  const { kind } = layer.symbol;
  if (kind === 'point' || kind === 'labels' || kind === 'heatmap') {
    const points = await listPointFeatures(context, POINT_SPACING_PIXELS[kind]);
    return encodeWithinSize(context, [], points);
  }
  const lines = await listLineFeatures(context);
  const maxAreaBytes = lines.length > 0 ? MAX_AREA_BYTES_WITH_LINES : MAX_FEATURE_TILE_BYTES;
  return encodeWithinSize(context, await listAreaFeatures(context, maxAreaBytes), lines);
}
