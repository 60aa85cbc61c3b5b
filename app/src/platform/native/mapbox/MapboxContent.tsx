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
import { createElement, memo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import type { MapContent, MapLayer, MapSource } from '../../map-view';

/** An invisible layer on top of the base style. Each content layer sits above the previous one. */
const ANCHOR_LAYER_ID = 'content-anchor';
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

interface StackedLayer {
  layer: MapLayer;
  aboveLayerId: string;
}

/** `fill-color` becomes `fillColor`, as the library's `style` prop spells it. */
function toCamelCaseKeys(properties: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(properties).map(([name, value]) => [
      name.replace(/-([a-z])/g, (_match, letter: string) => letter.toUpperCase()),
      value,
    ]),
  );
}

function renderLayer({ layer, aboveLayerId }: StackedLayer, font: string | null): ReactElement {
  const fontProperty = font && layer.type === 'symbol' ? { 'text-font': [font] } : {};
  return createElement(LAYER_COMPONENTS[layer.type] as ComponentType<Record<string, unknown>>, {
    key: layer.id,
    id: layer.id,
    aboveLayerID: aboveLayerId,
    sourceLayerID: layer['source-layer'],
    filter: layer.filter,
    minZoomLevel: layer.minzoom,
    maxZoomLevel: layer.maxzoom,
    style: toCamelCaseKeys({ ...layer.layout, ...layer.paint, ...fontProperty }),
  });
}

interface SourceProps {
  id: string;
  source: MapSource;
  layers: StackedLayer[];
  isTerrain: boolean;
  font: string | null;
}

/** Layers are children of their source, so that they are removed before it is. */
function Source({ id, source, layers, isTerrain, font }: SourceProps): ReactNode {
  const children = layers.map((layer) => renderLayer(layer, font));
  if (isTerrain)
    children.push(<Terrain key="terrain" style={{ exaggeration: TERRAIN_EXAGGERATION }} />);
  if (source.type === 'geojson')
    return (
      <ShapeSource id={id} tolerance={source.tolerance} shape={source.data as FeatureCollection}>
        {children}
      </ShapeSource>
    );

  const location = source.url
    ? { url: source.url }
    : {
        tileUrlTemplates: source.tiles,
        minZoomLevel: source.minzoom ?? 0,
        maxZoomLevel: source.maxzoom ?? MAX_ZOOM,
      };
  // The native source reads its URL once, so another URL needs another component.
  const key = source.url ?? source.tiles?.join();
  switch (source.type) {
    case 'vector':
      return (
        <VectorSource key={key} id={id} {...location}>
          {children}
        </VectorSource>
      );
    case 'raster':
      return (
        <RasterSource key={key} id={id} tileSize={source.tileSize} {...location}>
          {children}
        </RasterSource>
      );
    case 'raster-dem':
      return (
        <RasterDemSource key={key} id={id} tileSize={source.tileSize} {...location}>
          {children}
        </RasterDemSource>
      );
  }
}

/** `ShapeSource` serialises its data on every render, so an unchanged source must not render again. */
const MemoisedSource = memo(
  Source,
  ({ source: previousSource, ...previous }, { source: nextSource, ...next }) =>
    previousSource === nextSource && JSON.stringify(previous) === JSON.stringify(next),
);

/** Renders style-specification content. `font` is null to use the default of Mapbox's styles. */
export const MapboxContent = memo(function MapboxContent({
  content,
  font,
}: {
  content: MapContent;
  font: string | null;
}): ReactNode {
  const stackedLayers = content.layers.map((layer, index) => ({
    layer,
    aboveLayerId: content.layers[index - 1]?.id ?? ANCHOR_LAYER_ID,
  }));
  const listLayersOf = (sourceId: string | undefined): StackedLayer[] =>
    stackedLayers.filter(({ layer }) => layer.source === sourceId);
  return (
    <>
      <BackgroundLayer id={ANCHOR_LAYER_ID} style={{ visibility: 'none' }} />
      {listLayersOf(undefined).map((layer) => renderLayer(layer, font))}
      {Object.entries(content.sources).map(([id, source]) => (
        <MemoisedSource
          key={id}
          id={id}
          source={source}
          layers={listLayersOf(id)}
          isTerrain={id === content.terrainSourceId}
          font={font}
        />
      ))}
    </>
  );
});
