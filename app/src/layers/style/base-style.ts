import type { FeatureCollection } from 'geojson';
import baseGeography from '../../../assets/base-geography.json';
import type { MapContent, MapLayer, MapSource } from '../../platform/map-view';
import type { ColorScheme } from '../../ui/theme';
import { BASE_COLORS, CONTOUR_COLOR } from './colors';
import type { StyleContext } from './style-context';

export const BASE_MAPS = ['streets', 'satellite', 'terrain'] as const;
export type BaseMap = (typeof BASE_MAPS)[number];

/** Only the streets style has a dark variant. */
export const MAPBOX_STYLE_URLS: Record<BaseMap, Record<ColorScheme, string>> = {
  streets: { light: 'mapbox://styles/mapbox/streets-v12', dark: 'mapbox://styles/mapbox/dark-v11' },
  satellite: {
    light: 'mapbox://styles/mapbox/satellite-streets-v12',
    dark: 'mapbox://styles/mapbox/satellite-streets-v12',
  },
  terrain: {
    light: 'mapbox://styles/mapbox/outdoors-v12',
    dark: 'mapbox://styles/mapbox/outdoors-v12',
  },
};

export const MAPBOX_ELEVATION_SOURCE: MapSource = {
  type: 'raster-dem',
  url: 'mapbox://mapbox.mapbox-terrain-dem-v1',
  tileSize: 514,
  maxzoom: 14,
};
export const MAPBOX_CONTOUR_SOURCE: MapSource = {
  type: 'vector',
  url: 'mapbox://mapbox.mapbox-terrain-v2',
};

const BASE_SOURCE: MapSource = { type: 'geojson', data: baseGeography as FeatureCollection };

/** The app's own base map: bundled coasts, large lakes and borders. It needs no network. */
export function buildOwnBase(scheme: ColorScheme): MapContent {
  const { land, water, border } = BASE_COLORS[scheme];
  const source = 'base';
  return {
    sources: { [source]: BASE_SOURCE },
    layers: [
      { id: 'base-sea', type: 'background', paint: { 'background-color': water } },
      {
        id: 'base-land',
        type: 'fill',
        source,
        filter: ['==', ['get', 'kind'], 'land'],
        paint: { 'fill-color': land },
      },
      {
        id: 'base-lakes',
        type: 'fill',
        source,
        filter: ['==', ['get', 'kind'], 'lake'],
        paint: { 'fill-color': water },
      },
      {
        id: 'base-borders',
        type: 'line',
        source,
        maxzoom: 9,
        filter: ['==', ['get', 'kind'], 'border'],
        paint: { 'line-color': border, 'line-width': 1, 'line-dasharray': [4, 2] },
      },
    ],
  };
}

export function buildGridLayers({ from, opacity, scheme }: StyleContext): MapLayer[] {
  return [
    {
      ...from,
      id: `${from.source}-line`,
      type: 'line',
      paint: {
        'line-color': BASE_COLORS[scheme].grid,
        'line-width': 0.5,
        'line-opacity': [
          'interpolate',
          ['linear'],
          ['zoom'],
          11,
          0.08 * opacity,
          13,
          0.3 * opacity,
        ],
      },
    },
  ];
}

export function buildRasterLayers({ from, opacity }: StyleContext): MapLayer[] {
  return [
    {
      id: `${from.source}-raster`,
      source: from.source,
      type: 'raster',
      paint: { 'raster-opacity': 0.8 * opacity },
    },
  ];
}

export function buildHillshadeLayers({ from, opacity }: StyleContext): MapLayer[] {
  return [
    {
      id: `${from.source}-relief`,
      source: from.source,
      type: 'hillshade',
      paint: { 'hillshade-exaggeration': 0.4 * opacity },
    },
  ];
}

export function buildContourLayers({ from, opacity, scheme }: StyleContext): MapLayer[] {
  const contours = { source: from.source, 'source-layer': 'contour' };
  // In Mapbox Terrain v2, `index` is 5 or 10 on every fifth or tenth line, and `ele` is in metres.
  return [
    {
      ...contours,
      id: `${from.source}-line`,
      type: 'line',
      paint: {
        'line-color': CONTOUR_COLOR,
        'line-width': ['match', ['get', 'index'], [5, 10], 1, 0.5],
        'line-opacity': 0.6 * opacity,
      },
    },
    {
      ...contours,
      id: `${from.source}-label`,
      type: 'symbol',
      filter: ['match', ['get', 'index'], [5, 10], true, false],
      layout: {
        'symbol-placement': 'line',
        'text-field': ['concat', ['get', 'ele'], ' m'],
        'text-size': 10,
      },
      paint: {
        'text-color': BASE_COLORS[scheme].label,
        'text-halo-color': BASE_COLORS[scheme].halo,
        'text-halo-width': 1,
        'text-opacity': opacity,
      },
    },
  ];
}
