import type { LayerDefinition } from '@mining-claims/core/layers/layer-definition';
import type { MapContent, MapLayer, MapSource } from '../../platform/map-view';
import {
  buildContourLayers,
  buildGridLayers,
  buildHillshadeLayers,
  buildOwnBase,
  buildRasterLayers,
  MAPBOX_CONTOUR_SOURCE,
  MAPBOX_ELEVATION_SOURCE,
} from './base-style';
import {
  buildAreaLayers,
  buildHeatmapLayers,
  buildLineLayers,
  buildPlaceLabelLayers,
  buildPointLayers,
  buildWaterLayers,
} from './feature-style';
import type { StyleContext } from './style-context';
import { buildTenureLayers } from './tenure-style';

/** A catalog layer that is turned on and has something to draw. Its source ID is its layer ID. */
export interface DrawnLayer {
  layer: LayerDefinition;
  source: MapSource;
  opacity: number;
}

export interface MapContentRequest extends Pick<
  StyleContext,
  'scheme' | 'isOverImagery' | 'today' | 'tenureRights'
> {
  drawnLayers: DrawnLayer[];
  hasOwnBase: boolean;
}

const RASTER_TILE_SIZE = 256;

/** From the bottom up. Areas are ranked by fill and points by shape. An upper symbol wins a collision. */
const STACKING_ORDER = [
  'terrain',
  'hillshade',
  'raster',
  'solid',
  'water',
  'contours',
  'heatmap',
  'tint',
  'outline',
  'hatch',
  'grid',
  'line',
  'tenure',
  'ring',
  'circle',
  'arrow',
  'triangle',
  'square',
  'diamond',
  'picks',
  'labels',
] as const;

function getStackingRank({ id, symbol }: LayerDefinition): number {
  if (id === 'water') return STACKING_ORDER.indexOf('water');
  if (symbol.kind === 'point') return STACKING_ORDER.indexOf(symbol.shape);
  return STACKING_ORDER.indexOf(symbol.kind === 'area' ? symbol.fill : symbol.kind);
}

/** Returns the layer's source on the network, or null when the server has no tiles for it. */
export function getRemoteSource(
  { symbol, minZoom, maxZoom }: LayerDefinition,
  tileUrl: string | null | undefined,
): MapSource | null {
  if (symbol.kind === 'hillshade' || symbol.kind === 'terrain') return MAPBOX_ELEVATION_SOURCE;
  if (symbol.kind === 'contours') return MAPBOX_CONTOUR_SOURCE;
  if (!tileUrl) return null;
  const tileSet = { tiles: [tileUrl], minzoom: minZoom, maxzoom: maxZoom };
  return symbol.kind === 'raster'
    ? { ...tileSet, type: 'raster', tileSize: RASTER_TILE_SIZE }
    : { ...tileSet, type: 'vector' };
}

function buildStyleLayers({ id, symbol }: LayerDefinition, context: StyleContext): MapLayer[] {
  switch (symbol.kind) {
    case 'tenure':
      return buildTenureLayers(context);
    case 'grid':
      return buildGridLayers(context);
    case 'point':
      return buildPointLayers(symbol, context);
    case 'line':
      return buildLineLayers(symbol, context);
    case 'area':
      return id === 'water' ? buildWaterLayers(context) : buildAreaLayers(symbol, context);
    case 'labels':
      return buildPlaceLabelLayers(context);
    case 'heatmap':
      return buildHeatmapLayers(context);
    case 'raster':
      return buildRasterLayers(context);
    case 'hillshade':
      return buildHillshadeLayers(context);
    case 'contours':
      return buildContourLayers(context);
    case 'terrain':
      return [];
  }
}

/** Builds the same style layers over vector tiles and over an offline pack's GeoJSON. */
export function buildMapContent({
  drawnLayers,
  hasOwnBase,
  ...sharedContext
}: MapContentRequest): MapContent {
  const base = hasOwnBase ? buildOwnBase(sharedContext.scheme) : { sources: {}, layers: [] };
  const stackedLayers = [...drawnLayers].sort(
    (a, b) => getStackingRank(a.layer) - getStackingRank(b.layer),
  );
  const styleLayers = stackedLayers.flatMap(({ layer, source, opacity }) => {
    const from =
      source.type === 'vector'
        ? { source: layer.id, 'source-layer': layer.id }
        : { source: layer.id };
    return buildStyleLayers(layer, { ...sharedContext, from, opacity });
  });
  return {
    sources: {
      ...base.sources,
      ...Object.fromEntries(drawnLayers.map(({ layer, source }) => [layer.id, source])),
    },
    layers: [...base.layers, ...styleLayers],
    terrainSourceId: drawnLayers.find(({ layer }) => layer.symbol.kind === 'terrain')?.layer.id,
  };
}
