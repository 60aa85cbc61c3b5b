import baseGeography from '@mining-claims/app/assets/base-geography.json';
import {
  buildOwnBase,
  MAPBOX_CONTOUR_SOURCE,
  MAPBOX_STYLE_URLS,
} from '@mining-claims/app/src/layers/style/base-style';
import { BASE_COLORS } from '@mining-claims/app/src/layers/style/colors';
import { buildPlaceLabelLayers } from '@mining-claims/app/src/layers/style/feature-style';
import type { MapContent, MapLayer, MapSource } from '@mining-claims/app/src/platform/map-view';
import type { ColorScheme } from '@mining-claims/app/src/ui/theme';
import { PROVINCE_CODES } from '@mining-claims/core/provinces/province-config';
import type { FeatureCollection, MultiPolygon } from 'geojson';
import { PLACE_LAYER_ID } from './protocol';

interface Palette {
  scheme: ColorScheme;
  land: string;
  woodland: string;
  contour: string;
}

const PALETTES_BY_STYLE_URL: Record<string, Palette> = {
  [MAPBOX_STYLE_URLS.streets.light]: {
    scheme: 'light',
    land: '#F0EEE3',
    woodland: '#E2E9D4',
    contour: '#D9D4C0',
  },
  [MAPBOX_STYLE_URLS.streets.dark]: {
    scheme: 'dark',
    land: '#1A211E',
    woodland: '#1B2821',
    contour: '#2B342F',
  },
  [MAPBOX_STYLE_URLS.satellite.light]: {
    scheme: 'dark',
    land: '#47572F',
    woodland: '#2C4126',
    contour: 'transparent',
  },
  [MAPBOX_STYLE_URLS.terrain.light]: {
    scheme: 'light',
    land: '#ECE6D0',
    woodland: '#D3E2BC',
    contour: '#BFAF88',
  },
};

// prettier-ignore
const WORLD_RING = [[-180, -85], [180, -85], [180, 85], [-180, 85], [-180, -85]];

/** The world with a hole for each land mass. It hides the terrain that is generated under the sea. */
function buildSeaSource(): MapSource {
  const land = (baseGeography as FeatureCollection<MultiPolygon>).features.filter(
    ({ properties }) => properties?.kind === 'land',
  );
  const shores = land.flatMap(({ geometry }) =>
    geometry.coordinates.flatMap((rings) => rings.slice(0, 1)),
  );
  return { type: 'geojson', data: { type: 'Polygon', coordinates: [WORLD_RING, ...shores] } };
}

const SOURCES: MapContent['sources'] = {
  'sample-sea': buildSeaSource(),
  'sample-terrain': MAPBOX_CONTOUR_SOURCE,
  ...Object.fromEntries(
    PROVINCE_CODES.map((code) => [
      `sample-places-${code}`,
      { type: 'vector', url: `mapbox://places/${code}` },
    ]),
  ),
};

function buildGroundLayers({ scheme, land, woodland, contour }: Palette): MapLayer[] {
  const source = 'sample-terrain';
  return [
    { id: 'sample-land', type: 'background', paint: { 'background-color': land } },
    {
      id: 'sample-woodland',
      type: 'fill',
      source,
      'source-layer': 'landcover',
      paint: { 'fill-color': woodland, 'fill-antialias': false },
    },
    {
      id: 'sample-contours',
      type: 'line',
      source,
      'source-layer': 'contour',
      minzoom: 9,
      paint: { 'line-color': contour, 'line-width': ['match', ['get', 'index'], 5, 1, 0.6] },
    },
    {
      id: 'sample-sea',
      type: 'fill',
      source: 'sample-sea',
      paint: { 'fill-color': BASE_COLORS[scheme].water },
    },
  ];
}

/** Returns a generated base map that stands in for the Mapbox style at `styleUrl`. */
export function buildSampleBaseStyle(styleUrl: string): MapContent {
  const palette = PALETTES_BY_STYLE_URL[styleUrl];
  if (!palette) throw new Error(`The preview has no stand-in for styleUrl ${styleUrl}`);
  const { scheme } = palette;
  const ownBase = buildOwnBase(scheme);
  const lakeAndBorderLayers = ownBase.layers.filter(
    ({ id }) => id === 'base-lakes' || id === 'base-borders',
  );
  const labelLayers = PROVINCE_CODES.flatMap((code) =>
    buildPlaceLabelLayers({
      scheme,
      from: { source: `sample-places-${code}`, 'source-layer': PLACE_LAYER_ID },
    }),
  );
  return {
    sources: { ...ownBase.sources, ...SOURCES },
    layers: [...buildGroundLayers(palette), ...lakeAndBorderLayers, ...labelLayers],
  };
}
