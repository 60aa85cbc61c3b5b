import {
  BackgroundLayer,
  CircleLayer,
  FillLayer,
  HeatmapLayer,
  HillshadeLayer,
  LineLayer,
  RasterDemSource,
  RasterLayer,
  RasterSource,
  ShapeSource,
  SymbolLayer,
  Terrain,
  VectorSource,
} from '@rnmapbox/maps';
import type { FeatureCollection } from 'geojson';
import { createElement, Fragment, memo, type ComponentType, type ReactNode } from 'react';
import type { MapContent, MapLayer, MapSource } from '../../map-view';

const TERRAIN_EXAGGERATION = 1.4;
const MAX_ZOOM = 22;

const LAYER_COMPONENTS: Record<MapLayer['type'], unknown> = {
  background: BackgroundLayer,
  fill: FillLayer,
  line: LineLayer,
  circle: CircleLayer,
  symbol: SymbolLayer,
  heatmap: HeatmapLayer,
  raster: RasterLayer,
  hillshade: HillshadeLayer,
};

/** `fill-color` becomes `fillColor`, as the library's `style` prop spells it. */
function toCamelCaseKeys(properties: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(properties).map(([name, value]) => [
      name.replace(/-([a-z])/g, (_match, letter: string) => letter.toUpperCase()),
      value,
    ]),
  );
}

interface LayerProps {
  layer: MapLayer;
  font: string | null;
}

const Layer = memo(function Layer({ layer, font }: LayerProps): ReactNode {
  const fontProperty = font && layer.type === 'symbol' ? { 'text-font': [font] } : {};
  return createElement(LAYER_COMPONENTS[layer.type] as ComponentType<Record<string, unknown>>, {
    id: layer.id,
    sourceID: layer.source,
    sourceLayerID: layer['source-layer'],
    filter: layer.filter,
    minZoomLevel: layer.minzoom,
    maxZoomLevel: layer.maxzoom,
    style: toCamelCaseKeys({ ...layer.layout, ...layer.paint, ...fontProperty }),
  });
});

interface SourceProps {
  id: string;
  source: MapSource;
  isTerrain: boolean;
}

/** Memoised, because `ShapeSource` serialises its data on every render. */
const Source = memo(function Source({ id, source, isTerrain }: SourceProps): ReactNode {
  if (source.type === 'geojson')
    return (
      <ShapeSource id={id} tolerance={source.tolerance} shape={source.data as FeatureCollection} />
    );

  const location = source.url
    ? { url: source.url }
    : {
        tileUrlTemplates: source.tiles,
        minZoomLevel: source.minzoom ?? 0,
        maxZoomLevel: source.maxzoom ?? MAX_ZOOM,
      };
  switch (source.type) {
    case 'vector':
      return <VectorSource id={id} {...location} />;
    case 'raster':
      return <RasterSource id={id} tileSize={source.tileSize} {...location} />;
    case 'raster-dem':
      return (
        <RasterDemSource id={id} tileSize={source.tileSize} {...location}>
          {isTerrain ? <Terrain style={{ exaggeration: TERRAIN_EXAGGERATION }} /> : undefined}
        </RasterDemSource>
      );
  }
});

/** A native source reads its type and URL once, so a change of either needs another component. */
function getSourceKey(id: string, source: MapSource | undefined): string {
  const url = source?.type === 'geojson' ? undefined : (source?.url ?? source?.tiles);
  return JSON.stringify([id, source?.type, url]);
}

/**
 * Sources precede layers and are sorted by ID. React Native inserts children first to last and
 * removes them last to first, so a source is never moved or removed while a layer uses it.
 */
function renderSources({ sources, terrainSourceId }: MapContent): ReactNode {
  return Object.entries(sources)
    .sort(([firstId], [secondId]) => (firstId < secondId ? -1 : 1))
    .map(([id, source]) => (
      <Source
        key={getSourceKey(id, source)}
        id={id}
        source={source}
        isTerrain={id === terrainSourceId}
      />
    ));
}

/**
 * A native layer is added on top, so the stacking order is the mounting order. Each layer's
 * fragment contains the layers above it: where the list changes, all from there up mount again.
 * `aboveLayerID` is no alternative, since iOS never adds a layer that mounts before its target.
 */
function renderLayers({ layers, sources }: MapContent, font: string | null): ReactNode {
  return layers.reduceRight<ReactNode>((layersAbove, layer) => {
    const sourceKey = layer.source ? getSourceKey(layer.source, sources[layer.source]) : '';
    return (
      <Fragment key={`${layer.id} ${layer.type} ${sourceKey}`}>
        <Layer layer={layer} font={font} />
        {layersAbove}
      </Fragment>
    );
  }, null);
}

/** Renders style-specification content. `font` is null to use the default of Mapbox's styles. */
export const MapboxContent = memo(function MapboxContent({
  content,
  font,
}: {
  content: MapContent;
  font: string | null;
}): ReactNode {
  return (
    <>
      {renderSources(content)}
      {renderLayers(content, font)}
    </>
  );
});
