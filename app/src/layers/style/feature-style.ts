import type { ExpressionSpecification } from '@mapbox/mapbox-gl-style-spec';
import type { LayerSymbol, LegendClass } from '@mining-claims/core/layers/layer-definition';
import type { MapLayer } from '../../platform/map-view';
import { getImageName } from '../symbol-shapes';
import { BASE_COLORS, HEATMAP_RAMP } from './colors';
import type { StyleContext } from './style-context';

type SymbolOfKind<Kind> = Extract<LayerSymbol, { kind: Kind }>;

const IS_AREA: ExpressionSpecification = [
  'match',
  ['geometry-type'],
  ['Polygon', 'MultiPolygon'],
  true,
  false,
];
const BY_FALLING_IMPORTANCE: ExpressionSpecification = [
  '-',
  1,
  ['coalesce', ['get', 'importance'], 0],
];
const POINT_LABEL_MIN_ZOOM = 12.5;

/** Selects a value by the feature's category. The last class is the fallback. */
function matchCategory(
  classes: LegendClass[],
  getValue: (legendClass: LegendClass) => string,
): ExpressionSpecification | string {
  const fallback = classes.map(getValue).at(-1) ?? '';
  const cases = classes
    .slice(0, -1)
    .flatMap((legendClass) => [legendClass.category, getValue(legendClass)]);
  return cases.length === 0 ? fallback : ['match', ['get', 'category'], ...cases, fallback];
}

function matchColor(classes: LegendClass[]): ExpressionSpecification | string {
  return matchCategory(classes, ({ color }) => color);
}

function scaleWithZoom(
  atZoom5: number | ExpressionSpecification,
  atZoom13: number | ExpressionSpecification,
): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], 5, atZoom5, 13, atZoom13];
}

export function buildPointLayers(
  { shape, classes, isSizedByValue }: SymbolOfKind<'point'>,
  { from, opacity, scheme }: StyleContext,
): MapLayer[] {
  const valueScale = isSizedByValue
    ? ['interpolate', ['linear'], ['coalesce', ['get', 'value'], 0], 50, 0.5, 90, 0.9, 100, 1.4]
    : 1;
  const matchImage = (imageShape: typeof shape): ExpressionSpecification | string =>
    matchCategory(classes, ({ color }) => getImageName(imageShape, color));
  return [
    {
      ...from,
      id: `${from.source}-points`,
      type: 'symbol',
      layout: {
        // An arrow without an azimuth would point north, so it is drawn as a ring.
        'icon-image':
          shape === 'arrow'
            ? ['case', ['has', 'value'], matchImage('arrow'), matchImage('ring')]
            : matchImage(shape),
        'icon-size': scaleWithZoom(['*', 0.45, valueScale], ['*', 0.9, valueScale]),
        // Below this zoom, collisions thin the points out by importance.
        'icon-allow-overlap': ['step', ['zoom'], false, 11, true],
        'icon-padding': 0,
        'symbol-sort-key': BY_FALLING_IMPORTANCE,
        ...(shape === 'arrow' && {
          'icon-rotate': ['coalesce', ['get', 'value'], 0],
          'icon-rotation-alignment': 'map',
        }),
        'text-field': [
          'step',
          ['zoom'],
          '',
          POINT_LABEL_MIN_ZOOM,
          shape === 'diamond' || shape === 'picks' ? ['coalesce', ['get', 'name'], ''] : '',
        ],
        'text-size': 11,
        'text-anchor': 'top',
        'text-offset': [0, 0.9],
        'text-optional': true,
      },
      paint: {
        'icon-opacity': opacity,
        'text-opacity': opacity,
        'text-color': BASE_COLORS[scheme].label,
        'text-halo-color': BASE_COLORS[scheme].halo,
        'text-halo-width': 1.2,
      },
    },
  ];
}

export function buildLineLayers(
  { classes, isDashed }: SymbolOfKind<'line'>,
  { from, opacity }: StyleContext,
): MapLayer[] {
  return [
    {
      ...from,
      id: `${from.source}-line`,
      type: 'line',
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': matchColor(classes),
        'line-width': scaleWithZoom(0.5, 1.8),
        'line-opacity': opacity,
        ...(isDashed && { 'line-dasharray': [4, 2.5] }),
      },
    },
  ];
}

export function buildAreaLayers(
  { classes, fill }: SymbolOfKind<'area'>,
  { from, opacity, scheme }: StyleContext,
): MapLayer[] {
  const id = from.source;
  const color = matchColor(classes);
  const fillOpacity = {
    solid: scheme === 'dark' ? 0.28 : 0.62,
    tint: 0.28,
    hatch: 0.08,
    outline: 0.04,
  }[fill];
  const layers: MapLayer[] = [
    {
      ...from,
      id: `${id}-fill`,
      type: 'fill',
      filter: IS_AREA,
      paint: { 'fill-color': color, 'fill-opacity': fillOpacity * opacity },
    },
  ];
  if (fill === 'hatch') {
    layers.push({
      ...from,
      id: `${id}-hatch`,
      type: 'fill',
      filter: IS_AREA,
      paint: {
        'fill-pattern': matchCategory(classes, (legendClass) =>
          getImageName('hatch', legendClass.color),
        ),
        'fill-opacity': opacity,
      },
    });
  }
  // A tint may be made of blocks, whose outlines would show as seams.
  if (fill === 'tint') return layers;
  const linePaint =
    fill === 'solid'
      ? {
          'line-color': BASE_COLORS[scheme].label,
          'line-width': 0.5,
          'line-opacity': 0.2 * opacity,
        }
      : { 'line-color': color, 'line-width': scaleWithZoom(0.6, 1.6), 'line-opacity': opacity };
  return [...layers, { ...from, id: `${id}-line`, type: 'line', paint: linePaint }];
}

/** Lakes and streams take the base map's water colour. */
export function buildWaterLayers({ from, opacity, scheme }: StyleContext): MapLayer[] {
  const { water } = BASE_COLORS[scheme];
  return [
    {
      ...from,
      id: `${from.source}-fill`,
      type: 'fill',
      filter: IS_AREA,
      paint: { 'fill-color': water, 'fill-opacity': opacity },
    },
    {
      ...from,
      id: `${from.source}-line`,
      type: 'line',
      filter: ['!', IS_AREA],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': water,
        'line-width': scaleWithZoom(0.5, 2.8),
        'line-opacity': opacity,
      },
    },
  ];
}

export function buildHeatmapLayers({ from, opacity }: StyleContext): MapLayer[] {
  const [low, middle, high] = HEATMAP_RAMP;
  return [
    {
      ...from,
      id: `${from.source}-heat`,
      type: 'heatmap',
      paint: {
        'heatmap-weight': ['get', 'importance'],
        // From zoom 8 the radius is about 1.5 km of ground, so that neighbouring 1 km cells merge.
        'heatmap-radius': ['interpolate', ['exponential', 2], ['zoom'], 4, 7, 8, 10, 13, 260],
        'heatmap-intensity': ['interpolate', ['linear'], ['zoom'], 4, 0.4, 9, 1.3],
        'heatmap-color': [
          'interpolate',
          ['linear'],
          ['heatmap-density'],
          0,
          'rgba(201, 167, 235, 0)',
          0.25,
          low,
          0.6,
          middle,
          1,
          high,
        ],
        'heatmap-opacity': 0.6 * opacity,
      },
    },
  ];
}

export function buildPlaceLabelLayers({
  from,
  scheme,
}: Pick<StyleContext, 'from' | 'scheme'>): MapLayer[] {
  const { label, waterLabel, halo } = BASE_COLORS[scheme];
  const isSettlement = ['==', ['get', 'category'], 'settlement'];
  return [
    {
      ...from,
      id: `${from.source}-label`,
      type: 'symbol',
      layout: {
        'text-field': ['get', 'name'],
        'text-size': ['case', isSettlement, 12.5, 11],
        'text-padding': 12,
        'text-max-width': 8,
        'symbol-sort-key': BY_FALLING_IMPORTANCE,
      },
      paint: {
        'text-color': ['match', ['get', 'category'], 'water', waterLabel, label],
        'text-halo-color': halo,
        'text-halo-width': 1.4,
      },
    },
  ];
}
