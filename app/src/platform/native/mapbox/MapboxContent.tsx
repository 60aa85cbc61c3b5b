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
import type { GeoJSON } from 'geojson';
import {
  memo,
  useMemo,
  type ComponentProps,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { MapContent, MapLayer, MapSource } from '../../map-view';

/** An invisible layer on top of the base style. Each content layer sits above the previous one. */
const ANCHOR_LAYER_ID = 'content-anchor';
const TERRAIN_EXAGGERATION = 1.4;

const LAYER_COMPONENTS = {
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

interface StyleLayerProps {
  layer: MapLayer;
  aboveLayerId: string;
  font: string | null;
}

const StyleLayer = memo(function StyleLayer({
  layer,
  aboveLayerId,
  font,
}: StyleLayerProps): ReactNode {
  const Layer = LAYER_COMPONENTS[layer.type] as ComponentType<Record<string, unknown>>;
  const style = toCamelCaseKeys({
    ...layer.layout,
    ...layer.paint,
    ...(font && layer.type === 'symbol' && { 'text-font': [font] }),
  });
  const optionalProps = {
    sourceID: layer.source,
    sourceLayerID: layer['source-layer'],
    filter: layer.filter,
    minZoomLevel: layer.minzoom,
    maxZoomLevel: layer.maxzoom,
  };
  // On Android, a prop that is present and undefined is an error.
  const props = Object.fromEntries(
    Object.entries(optionalProps).filter(([, value]) => value !== undefined),
  );
  return <Layer id={layer.id} aboveLayerID={aboveLayerId} style={style} {...props} />;
});

function GeoJsonSource({
  id,
  data,
  children,
}: {
  id: string;
  data: GeoJSON;
  children: ReactElement[];
}): ReactNode {
  // The library serialises `shape` on every render unless it is already a string.
  const shape = useMemo(() => JSON.stringify(data), [data]);
  return (
    <ShapeSource id={id} shape={shape as unknown as ComponentProps<typeof ShapeSource>['shape']}>
      {children}
    </ShapeSource>
  );
}

function renderSource(id: string, source: MapSource, children: ReactElement[]): ReactNode {
  if (source.type === 'geojson')
    return (
      <GeoJsonSource key={id} id={id} data={source.data as GeoJSON}>
        {children}
      </GeoJsonSource>
    );
  // The native source reads its URL once, so another URL needs another component.
  const key = `${id} ${source.url ?? source.tiles?.join()}`;
  const location = source.url
    ? { url: source.url }
    : {
        tileUrlTemplates: source.tiles,
        minZoomLevel: source.minzoom ?? 0,
        maxZoomLevel: source.maxzoom ?? 22,
      };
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

/** Renders style-specification content. `font` is null to use the default of Mapbox's styles. */
export function MapboxContent({
  content,
  font,
}: {
  content: MapContent;
  font: string | null;
}): ReactNode {
  // A layer is a child of its source, so that it is removed before the source is.
  const renderLayersOf = (sourceId: string | undefined): ReactElement[] =>
    content.layers.flatMap((layer, index) =>
      layer.source === sourceId
        ? [
            <StyleLayer
              key={layer.id}
              layer={layer}
              aboveLayerId={content.layers[index - 1]?.id ?? ANCHOR_LAYER_ID}
              font={font}
            />,
          ]
        : [],
    );
  const renderTerrainOf = (sourceId: string): ReactElement[] =>
    sourceId === content.terrainSourceId
      ? [<Terrain key="terrain" style={{ exaggeration: TERRAIN_EXAGGERATION }} />]
      : [];
  return (
    <>
      <BackgroundLayer id={ANCHOR_LAYER_ID} style={{ visibility: 'none' }} />
      {renderLayersOf(undefined)}
      {Object.entries(content.sources).map(([id, source]) =>
        renderSource(id, source, [...renderLayersOf(id), ...renderTerrainOf(id)]),
      )}
    </>
  );
}
