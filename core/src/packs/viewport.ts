import type { Feature, FeatureCollection, MultiPolygon } from 'geojson';
import { getClaimStatus } from '../claims/claim-status';
import { getBounds, getBoundsCentre } from '../geometry/bounds';
import { toPosition, type Bounds, type Geometry } from '../geometry/types';
import { listLayers } from '../layers/catalog';
import type { LayerDefinition } from '../layers/layer-definition';
import { PROVINCES } from '../provinces/provinces';
import { buildGridLines } from '../tiles/grid-lines';
import {
  MAX_OVERVIEW_ZOOM,
  type FeatureTileProperties,
  type TenureTileProperties,
} from '../tiles/tile-properties';
import { fromEpochDay, type CalendarDate } from '../time/calendar-date';
import type { DecodedRegion } from './overview-codec';
import { findPackLayer, type Pack } from './pack';
import {
  countRows,
  listAllFeatures,
  listOverviewRegions,
  listThinnedFeatures,
  listTitles,
  type LayerView,
  type RowSet,
  type RowTotals,
} from './viewport-queries';

export interface ViewportRequest {
  layerIds: string[];
  bounds: Bounds;
  zoom: number;
  /** The date in the province. An overview is merged by each title's status on it. */
  today: CalendarDate;
}

/** Over all layers. */
export const MAX_VIEWPORT_FEATURE_COUNT = 5000;
/** The part of the limit that is shared out. The rest is for merged overviews and the grid. */
const FEATURE_BUDGET = 4500;
const MAX_TITLE_COUNT = 2500;
const MAX_LAYER_FEATURE_COUNT = 800;
/** A layer whose share is smaller is thinned as at the next lower zoom, to a quarter of the bins. */
const MIN_FINE_THINNING_COUNT = 600;
/** A layer with more vertices in view is drawn from an overview, or from a coarser one. */
const MAX_TITLE_VERTEX_COUNT = 30_000;
const MAX_AREA_VERTEX_COUNT = 20_000;
/** The layers with many areas in view share this equally. */
const AREA_VERTEX_BUDGET = 30_000;
/** The grid is drawn this far from the middle of the viewport, which a tilted one exceeds. */
const MAX_GRID_REACH_DEGREES = 0.5;

/** The rows of one layer that are generalised in one way. */
interface Selection extends RowTotals {
  definition: LayerDefinition;
  view: LayerView;
  rowSet: RowSet;
}

function isPointLayer({ symbol }: LayerDefinition): boolean {
  return symbol.kind === 'point' || symbol.kind === 'labels' || symbol.kind === 'heatmap';
}

/** Says whether a row with `geometry` is drawn as an area, and so belongs in the overviews. */
export function isDrawnAsArea(layer: LayerDefinition, { type }: Geometry): boolean {
  return !isPointLayer(layer) && (type === 'Polygon' || type === 'MultiPolygon');
}

function listRowSets(definition: LayerDefinition, { file, layer }: LayerView): RowSet[] {
  if (definition.symbol.kind === 'tenure') return ['titles'];
  const rowSets: RowSet[] = [];
  if (layer.maxOverviewZoom !== null) rowSets.push('areas');
  if (file.rankedLayerIndexes.includes(layer.index)) rowSets.push('ranked');
  return rowSets;
}

function mergeRegions<Properties>(
  regions: DecodedRegion<Properties>[],
  getKey: (properties: Properties) => string,
): Feature<MultiPolygon, Properties>[] {
  const featuresByKey = new Map<string, Feature<MultiPolygon, Properties>>();
  for (const { properties, polygons } of regions) {
    const key = getKey(properties);
    const feature = featuresByKey.get(key) ?? {
      type: 'Feature',
      properties,
      geometry: { type: 'MultiPolygon', coordinates: [] },
    };
    for (const polygon of polygons) feature.geometry.coordinates.push(polygon);
    featuresByKey.set(key, feature);
  }
  return [...featuresByKey.values()];
}

async function listTenureOverview(view: LayerView, today: CalendarDate): Promise<Feature[]> {
  const statusesByDay = new Map<number | undefined, string>();
  return mergeRegions(
    await listOverviewRegions<TenureTileProperties>(view, MAX_TITLE_VERTEX_COUNT),
    ({ kind, right, expiryDay }) => {
      if (!statusesByDay.has(expiryDay)) {
        const expiresAt = expiryDay === undefined ? null : fromEpochDay(expiryDay);
        const status = getClaimStatus({ kind: 'claim', expiresAt, removedAt: null }, today);
        statusesByDay.set(expiryDay, status);
      }
      return `${kind} ${right} ${statusesByDay.get(expiryDay)}`;
    },
  );
}

function toPointFeature(feature: Feature<Geometry>): Feature {
  const { geometry } = feature;
  if (geometry.type === 'Point' || geometry.type === 'MultiPoint') return feature;
  const coordinates = toPosition(getBoundsCentre(getBounds(geometry)));
  return { ...feature, geometry: { type: 'Point', coordinates } };
}

/** Titles and areas are either complete or an overview. Only points and lines are left out. */
async function listSelectionFeatures(
  { definition, view, rowSet, rowCount, vertexCount }: Selection,
  limit: number,
  areaVertexLimit: number,
  today: CalendarDate,
): Promise<Feature[]> {
  const isWithinLimit = rowCount <= limit;
  switch (rowSet) {
    case 'titles':
      return isWithinLimit ? listTitles(view) : listTenureOverview(view, today);
    case 'areas': {
      const isOverviewCoarse = view.zoom > (view.layer.maxOverviewZoom ?? 0) + 1;
      if (isWithinLimit && (vertexCount <= areaVertexLimit || isOverviewCoarse))
        return listAllFeatures(view, rowSet);
      const regions = await listOverviewRegions<FeatureTileProperties>(view, areaVertexLimit);
      return mergeRegions(regions, ({ category }) => category);
    }
    case 'ranked': {
      const zoom = limit < MIN_FINE_THINNING_COUNT ? Math.max(0, view.zoom - 1) : view.zoom;
      const features = await (isWithinLimit
        ? listAllFeatures(view, rowSet)
        : listThinnedFeatures({ ...view, zoom }, limit));
      return isPointLayer(definition) ? features.map(toPointFeature) : features;
    }
  }
}

/** Titles take what they need first. The others share the rest, the smallest being served first. */
function assignLimits(selections: Selection[]): { selection: Selection; limit: number }[] {
  const isTitles = ({ rowSet }: Selection): number => Number(rowSet === 'titles');
  const ordered = [...selections].sort(
    (a, b) => isTitles(b) - isTitles(a) || a.rowCount - b.rowCount,
  );
  let remainingCount = FEATURE_BUDGET;
  let remainingTitleCount = MAX_TITLE_COUNT;
  return ordered.map((selection, index) => {
    const { rowSet, rowCount, view } = selection;
    const share = Math.floor(remainingCount / (ordered.length - index));
    // At an overview zoom a title can be too small to draw.
    const titleLimit = view.zoom > MAX_OVERVIEW_ZOOM ? remainingTitleCount : 0;
    const limit = rowSet === 'titles' ? titleLimit : Math.min(share, MAX_LAYER_FEATURE_COUNT);
    const overflowCount = rowSet === 'ranked' ? limit : 0;
    const usedCount = rowCount <= limit ? rowCount : overflowCount;
    remainingCount -= usedCount;
    if (rowSet === 'titles') remainingTitleCount -= usedCount;
    return { selection, limit };
  });
}

function getAreaVertexLimit(selections: Selection[]): number {
  const areaSelections = selections.filter(({ rowSet }) => rowSet === 'areas');
  const equalShare = AREA_VERTEX_BUDGET / areaSelections.length;
  const largeSelections = areaSelections.filter(
    ({ rowCount, vertexCount }) => rowCount > MAX_LAYER_FEATURE_COUNT || vertexCount > equalShare,
  );
  return Math.min(MAX_AREA_VERTEX_COUNT, AREA_VERTEX_BUDGET / largeSelections.length);
}

function buildGridFeature({ province }: Pack, bounds: Bounds): Feature {
  const { lat, lon } = getBoundsCentre(bounds);
  const coordinates = buildGridLines(PROVINCES[province].grid, [
    Math.max(bounds[0], lon - MAX_GRID_REACH_DEGREES),
    Math.max(bounds[1], lat - MAX_GRID_REACH_DEGREES),
    Math.min(bounds[2], lon + MAX_GRID_REACH_DEGREES),
    Math.min(bounds[3], lat + MAX_GRID_REACH_DEGREES),
  ]);
  return { type: 'Feature', properties: {}, geometry: { type: 'MultiLineString', coordinates } };
}

async function listSelections(definition: LayerDefinition, view: LayerView): Promise<Selection[]> {
  const selections = await Promise.all(
    listRowSets(definition, view).map(async (rowSet) => {
      const limit = rowSet === 'titles' ? MAX_TITLE_COUNT : MAX_LAYER_FEATURE_COUNT;
      return { definition, view, rowSet, ...(await countRows(view, rowSet, limit + 1)) };
    }),
  );
  return selections.filter(({ rowCount }) => rowCount > 0);
}

/**
 * Returns GeoJSON with the properties of the vector tiles, for each of `layerIds` that the pack has.
 * It covers all held and closed ground in `bounds` with at most `MAX_VIEWPORT_FEATURE_COUNT` features.
 */
export async function queryViewport(
  pack: Pack,
  { layerIds, bounds, zoom, today }: ViewportRequest,
): Promise<Record<string, FeatureCollection>> {
  const collections: Record<string, FeatureCollection> = {};
  const pendingSelections: Promise<Selection[]>[] = [];
  for (const definition of listLayers(pack.province).filter(({ id }) => layerIds.includes(id))) {
    const location = findPackLayer(pack, definition.id);
    if (!location && definition.symbol.kind !== 'grid') continue;
    const features: Feature[] = [];
    collections[definition.id] = { type: 'FeatureCollection', features };
    if (zoom < definition.minZoom) continue;
    if (location) {
      const view = { ...location, bounds, zoom: Math.floor(zoom) };
      pendingSelections.push(listSelections(definition, view));
    } else features.push(buildGridFeature(pack, bounds));
  }
  const selections = (await Promise.all(pendingSelections)).flat();
  const areaVertexLimit = getAreaVertexLimit(selections);
  for (const { selection, limit } of assignLimits(selections)) {
    const features = await listSelectionFeatures(selection, limit, areaVertexLimit, today);
    collections[selection.definition.id]?.features.push(...features);
  }
  return collections;
}
